"""Child processes whose lifetime is a `with` block."""

import shutil
import subprocess
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

VIDEO_PROGRAMS = ("mediamtx", "ffmpeg")
STOP_TIMEOUT_SECONDS = 3


def find_missing_video_programs() -> list[str]:
    return [program for program in VIDEO_PROGRAMS if shutil.which(program) is None]


@contextmanager
def run_process(
    command: Sequence[str], working_directory: Path, environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen(
        command, stdin=subprocess.DEVNULL, cwd=working_directory, env=environment
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(STOP_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()
