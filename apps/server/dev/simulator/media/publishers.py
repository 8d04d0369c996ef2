"""The cameras: FFmpeg processes that loop footage into MediaMTX without transcoding."""

from collections.abc import Iterator, Sequence
from contextlib import AbstractContextManager, ExitStack, contextmanager
from pathlib import Path

from dev.processes import run_process
from dev.simulator.media.footage import get_footage_path
from dev.simulator.media.mediamtx import get_publish_url
from dev.simulator.settings import MediaMtxPorts


def publish_file(
    ports: MediaMtxPorts, file_path: Path, stream_path: str
) -> AbstractContextManager[object]:
    command = (
        f"ffmpeg -v fatal -re -stream_loop -1 -i {file_path.name} "
        f"-c copy -f rtsp -rtsp_transport tcp {get_publish_url(ports, stream_path)}"
    )
    return run_process(command.split(), file_path.parent)


@contextmanager
def publish_footage(ports: MediaMtxPorts, stream_paths: Sequence[str]) -> Iterator[None]:
    with ExitStack() as stack:
        for stream_path in stream_paths:
            stack.enter_context(publish_file(ports, get_footage_path(stream_path), stream_path))
        yield
