"""Keeps a week of recordings for each stream in constant disk space, by means of hard links."""

import time
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from pathlib import Path

from dev.recordings.segments import SEGMENT_DURATION, seed_archive
from dev.simulator.buildings import RETENTION_DAYS
from dev.simulator.media.footage import get_footage_path

RETENTION = timedelta(days=RETENTION_DAYS)
# Not a whole number of days, so each gap falls at a different time of day.
GAP_PERIOD = timedelta(hours=29)
GAP_DURATION = timedelta(minutes=24)
GAP_FREE_DURATION = timedelta(hours=1)
LIVE_SEGMENT_LIFETIME = timedelta(minutes=15)
SEGMENT_DURATION_TOLERANCE = timedelta(seconds=1.5)
FIRST_SEGMENT_TIMEOUT_SECONDS = 30
FIRST_SEGMENT_POLL_INTERVAL_SECONDS = 0.05


def is_in_archive_gap(instant: datetime) -> bool:
    return instant.timestamp() % GAP_PERIOD.total_seconds() < GAP_DURATION.total_seconds()


def backfill_archive(recordings_directory: Path, stream_path: str) -> None:
    """Wait for MediaMTX to start recording `stream_path`, then fill the week before that."""
    camera_directory = recordings_directory / stream_path
    end = _wait_for_first_segment(camera_directory)
    seed_archive(camera_directory, get_footage_path(stream_path), end - RETENTION, end)
    for start, path in _list_segments(camera_directory):
        is_in_gap = is_in_archive_gap(start) and is_in_archive_gap(start + SEGMENT_DURATION)
        if is_in_gap and start < end - GAP_FREE_DURATION:
            path.unlink()


def compact_archive(camera_directory: Path, now: datetime) -> None:
    """Replace old live segments with links to the oldest segment, and apply the retention."""
    segments = _list_segments(camera_directory)
    for (start, path), (next_start, _) in pairwise(segments[1:]):
        if next_start > now - LIVE_SEGMENT_LIFETIME or path.stat().st_nlink > 1:
            continue
        path.unlink()
        # A link in place of a shorter segment would overlap the next one.
        if next_start - start >= SEGMENT_DURATION - SEGMENT_DURATION_TOLERANCE:
            path.hardlink_to(segments[0][1])
    for start, path in segments:
        if start + SEGMENT_DURATION < now - RETENTION:
            path.unlink(missing_ok=True)


def _list_segments(camera_directory: Path) -> list[tuple[datetime, Path]]:
    return sorted(
        (datetime.fromtimestamp(float(path.stem.replace("-", ".")), UTC), path)
        for path in camera_directory.glob("*.mp4")
    )


def _wait_for_first_segment(camera_directory: Path) -> datetime:
    deadline = time.monotonic() + FIRST_SEGMENT_TIMEOUT_SECONDS
    while not (segments := _list_segments(camera_directory)):
        if time.monotonic() > deadline:
            raise TimeoutError(f"MediaMTX wrote no segment to {camera_directory}")
        time.sleep(FIRST_SEGMENT_POLL_INTERVAL_SECONDS)
    return segments[0][0]
