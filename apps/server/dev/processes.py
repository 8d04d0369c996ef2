"""Child processes whose lifetime is a `with` block."""

import socket
import subprocess
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

from dev.ports import LOOPBACK_HOST

START_TIMEOUT_SECONDS = 60
START_POLL_INTERVAL_SECONDS = 0.02
STOP_TIMEOUT_SECONDS = 3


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


def wait_for_port(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((LOOPBACK_HOST, port)) == 0:
                return
        time.sleep(START_POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"{process!r} did not listen on port={port}")
