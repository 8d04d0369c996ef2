"""A child process that can be started, frozen, killed and started again."""

import os
import pwd
import signal
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path
from urllib.request import Request, urlopen

START_TIMEOUT_SECONDS = 300
POLL_INTERVAL_SECONDS = 0.1
PROBE_TIMEOUT_SECONDS = 5
LOG_TAIL_LENGTH = 10_000


def is_request_successful(method: str, url: str) -> bool:
    try:
        with urlopen(Request(url, method=method), timeout=PROBE_TIMEOUT_SECONDS) as response:
            response.read()
    except OSError:
        return False
    return True


@dataclass(kw_only=True)
class Service:
    """`directory` is the working directory, and holds the output of all runs in output.log."""

    directory: Path
    command: Sequence[str]
    environment: Mapping[str, str] = field(default_factory=dict, repr=False)
    url: str = ""
    is_ready: Callable[[], bool] = lambda: True
    user: pwd.struct_passwd | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)
    _frozen_process_ids: Sequence[int] = field(default=(), init=False)

    def start(self) -> subprocess.Popen[bytes]:
        """Start the process unless it is already started."""
        if self._process is None:
            self.directory.mkdir(exist_ok=True)
            with (self.directory / "output.log").open("ab") as log_file:
                self._process = subprocess.Popen(
                    self.command,
                    cwd=self.directory,
                    env={"PATH": os.environ["PATH"], **self.environment},
                    user=self.user.pw_uid if self.user else None,
                    group=self.user.pw_gid if self.user else None,
                    stdin=subprocess.DEVNULL,
                    stdout=log_file,
                    stderr=log_file,
                )
        return self._process

    def wait_until_ready(self) -> None:
        """Raise if the process has exited by itself, which no fault may cause."""
        process = self.start()
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while process.poll() is None and time.monotonic() < deadline:
            if self.is_ready():
                return
            time.sleep(POLL_INTERVAL_SECONDS)
        raise RuntimeError(f"{process!r} is not ready:\n{self.read_log()[-LOG_TAIL_LENGTH:]}")

    def run_to_completion(self) -> None:
        process = self.start()
        if process.wait(START_TIMEOUT_SECONDS) != 0:
            raise RuntimeError(f"{process!r} failed:\n{self.read_log()}")

    def freeze(self) -> None:
        # The parent is frozen first, so that it starts no child after the second listing.
        _send_signal(self.list_process_ids()[:1], signal.SIGSTOP)
        self._frozen_process_ids = self.list_process_ids()
        _send_signal(self._frozen_process_ids, signal.SIGSTOP)

    def resume(self) -> None:
        _send_signal(self._frozen_process_ids, signal.SIGCONT)
        self._frozen_process_ids = ()

    def kill(self) -> None:
        """End the process and its children without letting them finish their work."""
        self.freeze()
        _send_signal(self._frozen_process_ids, self.kill_signal)
        self.resume()
        if self._process:
            self._process.wait()
        self._process = None

    def kill_children(self) -> None:
        _send_signal(self.list_process_ids()[1:], signal.SIGKILL)

    def list_process_ids(self) -> list[int]:
        """Return the id of the running process, then those of its children."""
        if self._process is None or self._process.poll() is not None:
            return []
        result = subprocess.run(["pgrep", "-P", str(self._process.pid)], stdout=subprocess.PIPE)
        return [self._process.pid, *map(int, result.stdout.split())]

    def read_log(self) -> str:
        return (self.directory / "output.log").read_text(errors="replace")


def _send_signal(process_ids: Sequence[int], signal_number: signal.Signals) -> None:
    for process_id in process_ids:
        with suppress(ProcessLookupError):
            os.kill(process_id, signal_number)


def restore_services(services: Sequence[Service]) -> None:
    """Resume the frozen services, start the others in parallel and wait until all are ready."""
    for service in services:
        service.resume()
        service.start()
    for service in services:
        service.wait_until_ready()


@contextmanager
def run_services(services: Sequence[Service]) -> Iterator[None]:
    try:
        restore_services(services)
        yield
    finally:
        for service in services:
            service.kill()
