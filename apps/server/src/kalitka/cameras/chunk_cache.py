"""A size-bounded disk cache, shared without locks by the web processes of one host."""

import os
import time
from collections.abc import Callable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

PARTIAL_SUFFIX = ".partial"
# A partial file that is not written for this long belongs to a killed process.
PARTIAL_FILE_TIMEOUT_SECONDS = 60
# A cache that never fills must not keep video after the operator has deleted it.
MAX_IDLE_SECONDS = 24 * 60 * 60


@dataclass(frozen=True)
class ChunkCache:
    directory: Path
    max_bytes: int

    def get_or_create(self, file_name: str, write_file: Callable[[Path], None]) -> Path:
        """Return the path of `file_name`, calling `write_file` when it is not cached."""
        path = self.directory / file_name
        try:
            # The modification time orders the files for least-recently-used eviction.
            os.utime(path)
        except FileNotFoundError:
            self._create_file(path, write_file)
            self._evict_files(kept_path=path)
        return path

    def _create_file(self, path: Path, write_file: Callable[[Path], None]) -> None:
        self.directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        partial_path = self.directory / f"{uuid4()}{PARTIAL_SUFFIX}"
        try:
            write_file(partial_path)
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)

    def _evict_files(self, kept_path: Path) -> None:
        files = sorted(self._stat_files(), key=lambda file: file[1].st_mtime_ns)
        total_bytes = sum(status.st_size for _, status in files)
        for path, status in files:
            if total_bytes <= self.max_bytes and _get_idle_seconds(status) < MAX_IDLE_SECONDS:
                return
            if path != kept_path and not _is_being_written(path, status):
                path.unlink(missing_ok=True)
                total_bytes -= status.st_size

    def _stat_files(self) -> Iterator[tuple[Path, os.stat_result]]:
        for path in self.directory.iterdir():
            # Another process may evict the file between the listing and the call to stat.
            with suppress(FileNotFoundError):
                yield path, path.stat()


def _get_idle_seconds(status: os.stat_result) -> float:
    return time.time() - status.st_mtime


def _is_being_written(path: Path, status: os.stat_result) -> bool:
    return (
        path.suffix == PARTIAL_SUFFIX and _get_idle_seconds(status) < PARTIAL_FILE_TIMEOUT_SECONDS
    )
