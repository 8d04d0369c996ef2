"""The cameras: FFmpeg processes that loop footage into MediaMTX without transcoding."""

from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager

from dev.simulator.media.footage import FOOTAGE_DIRECTORY, get_footage_path
from dev.simulator.media.mediamtx import get_publish_url
from dev.simulator.media.processes import run_process
from dev.simulator.settings import MediaMtxPorts


@contextmanager
def publish_footage(ports: MediaMtxPorts, stream_paths: Sequence[str]) -> Iterator[None]:
    with ExitStack() as stack:
        for stream_path in stream_paths:
            command = (
                f"ffmpeg -v fatal -re -stream_loop -1 -i {get_footage_path(stream_path).name} "
                f"-c copy -f rtsp -rtsp_transport tcp {get_publish_url(ports, stream_path)}"
            )
            stack.enter_context(run_process(command.split(), FOOTAGE_DIRECTORY))
        yield
