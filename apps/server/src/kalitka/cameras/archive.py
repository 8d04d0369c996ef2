"""A camera's recorded ranges, and the MP4 chunks in which the app plays them."""

from datetime import datetime, timedelta
from pathlib import Path

from pydantic import TypeAdapter

from kalitka.authorization.access import CameraAccess
from kalitka.cameras import schemas
from kalitka.cameras.chunk_cache import ChunkCache
from kalitka.cameras.errors import ArchiveUnavailableError, RecordingNotFoundError
from kalitka.cameras.models import Camera
from kalitka.cameras.service import get_archive_start
from kalitka.cameras.shared_cache import get_or_fetch
from kalitka.cameras.time_ranges import (
    SECOND,
    TimeRange,
    ceil_instant,
    clip_ranges,
    concatenate_ranges,
    floor_instant,
    shrink_to_whole_seconds,
)
from kalitka.core.clock import get_current_time
from kalitka.core.settings import get_settings
from kalitka.integrations.clients import get_mediamtx_client
from kalitka.integrations.mediamtx import MediaMtxError, MediaMtxNotFoundError

CHUNK_DURATION = timedelta(minutes=1)
# The oldest chunk of a listing stays playable while the app holds that listing.
RETENTION_GRACE_PERIOD = timedelta(minutes=2)
HISTORY_LIFETIME = timedelta(hours=1)
RECENT_LIFETIME = timedelta(seconds=5)
# MediaMTX has flushed everything older than this to disk.
FLUSH_DELAY = timedelta(minutes=1)

range_list_adapter = TypeAdapter(list[TimeRange])


def get_recordings(access: CameraAccess) -> schemas.Recordings:
    now = get_current_time()
    # Retention advances in whole chunks, so the oldest chunk keeps its URL between listings.
    archive_start = get_archive_start(access, ceil_instant(now, CHUNK_DURATION))
    window = TimeRange(ceil_instant(archive_start, SECOND), floor_instant(now, SECOND))
    ranges = concatenate_ranges(
        _list_history_ranges(access.camera, now), _list_recent_ranges(access.camera, now)
    )
    return schemas.Recordings(
        available_from=window.start,
        available_to=window.end,
        ranges=[schemas.RecordedRange.model_validate(item) for item in clip_ranges(ranges, window)],
    )


def get_chunk_path(access: CameraAccess, chunk: TimeRange) -> Path:
    camera = access.camera
    archive_start = get_archive_start(access, get_current_time() - RETENTION_GRACE_PERIOD)
    minute_end = floor_instant(chunk.start, CHUNK_DURATION) + CHUNK_DURATION
    if not archive_start <= chunk.start < chunk.end <= minute_end:
        raise RecordingNotFoundError(f"chunk={chunk} is not inside one minute of the archive")
    settings = get_settings()
    cache = ChunkCache(settings.chunk_cache_directory, settings.chunk_cache_max_bytes)
    file_name = f"{camera.id}-{chunk.start.timestamp():.0f}-{chunk.end.timestamp():.0f}.mp4"
    return cache.get_or_create(file_name, lambda path: _download_chunk(camera, chunk, path))


def _download_chunk(camera: Camera, chunk: TimeRange, output_path: Path) -> None:
    # MediaMTX would answer a partly recorded chunk with a short file, to be cached as whole.
    if not _is_recorded(camera, chunk):
        raise RecordingNotFoundError(f"chunk={chunk} is not inside a recorded range")
    client = get_mediamtx_client(camera.operator)
    try:
        client.download_recording(camera.stream_path, chunk.start, chunk.end, output_path)
    except MediaMtxNotFoundError as error:
        raise RecordingNotFoundError(f"chunk={chunk} has been deleted") from error
    except MediaMtxError as error:
        raise ArchiveUnavailableError(f"Downloading chunk={chunk} failed") from error


def _is_recorded(camera: Camera, chunk: TimeRange) -> bool:
    now = get_current_time()
    is_history = chunk.end <= _get_history_end(now)
    ranges = _list_history_ranges(camera, now) if is_history else _list_recent_ranges(camera, now)
    return any(item.contains_range(chunk) for item in ranges)


def _get_history_end(now: datetime) -> datetime:
    """MediaMTX opens every file that it lists, so whole past hours are listed once an hour."""
    return floor_instant(now - FLUSH_DELAY, HISTORY_LIFETIME)


def _list_history_ranges(camera: Camera, now: datetime) -> list[TimeRange]:
    end = _get_history_end(now)
    start = end - timedelta(days=camera.retention_days) - RETENTION_GRACE_PERIOD
    return _list_ranges(camera, TimeRange(start, end), HISTORY_LIFETIME)


def _list_recent_ranges(camera: Camera, now: datetime) -> list[TimeRange]:
    start = _get_history_end(now)
    end = start + HISTORY_LIFETIME + FLUSH_DELAY
    return _list_ranges(camera, TimeRange(start, end), RECENT_LIFETIME)


def _list_ranges(camera: Camera, window: TimeRange, lifetime: timedelta) -> list[TimeRange]:
    def fetch_ranges() -> bytes:
        client = get_mediamtx_client(camera.operator)
        recordings = client.list_recordings(camera.stream_path, window.start, window.end)
        ranges = shrink_to_whole_seconds(TimeRange(item.start, item.end) for item in recordings)
        return range_list_adapter.dump_json(ranges)

    key = f"recorded-ranges:{camera.operator}:{camera.stream_path}:{window}"
    try:
        ranges_json = get_or_fetch(key, lifetime, fetch_ranges)
    except MediaMtxError as error:
        raise ArchiveUnavailableError(f"Listing the recordings in {window} failed") from error
    return range_list_adapter.validate_json(ranges_json)
