"""Turns a range of a camera's archive into one checked MP4 file."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from kalitka.cameras.time_ranges import TimeRange, sum_durations
from kalitka.clips.mp4_files import Mp4Properties, join_mp4_files, probe_mp4
from kalitka.integrations.mediamtx import MediaMtxClient, MediaMtxNotFoundError
from kalitka.integrations.mp4_boxes import InvalidMp4Error

# A shorter range may hold no frame, and MediaMTX then answers 404.
MIN_PART_DURATION = timedelta(milliseconds=500)
DURATION_TOLERANCE_PER_PART = timedelta(seconds=1)


class NoRecordingError(Exception):
    """Nothing was recorded in the requested range."""


@dataclass(frozen=True)
class RenderedClip:
    path: Path
    missing_duration: timedelta


@dataclass(frozen=True)
class ClipPart:
    path: Path
    time_range: TimeRange
    properties: Mp4Properties


def render_clip(
    client: MediaMtxClient, stream_path: str, time_range: TimeRange, output_directory: Path
) -> RenderedClip:
    parts = _download_parts(client, stream_path, time_range, output_directory)
    if not parts:
        raise NoRecordingError(f"path={stream_path} has no recording in {time_range}")
    parts = _filter_joinable_parts(parts)
    path = _join_parts(parts, output_directory)
    recorded_duration = sum_durations(part.time_range for part in parts)
    _validate_clip(path, recorded_duration, tolerance=DURATION_TOLERANCE_PER_PART * len(parts))
    return RenderedClip(path, missing_duration=time_range.duration - recorded_duration)


def _download_parts(
    client: MediaMtxClient, stream_path: str, time_range: TimeRange, output_directory: Path
) -> list[ClipPart]:
    # Every request makes MediaMTX scan the whole archive, so only a range with a gap is listed.
    with suppress(MediaMtxNotFoundError):
        part = _download_part(client, stream_path, time_range, output_directory)
        if abs(part.properties.duration - time_range.duration) < MIN_PART_DURATION:
            return [part]
    return [
        _download_part(client, stream_path, TimeRange(item.start, item.end), output_directory)
        for item in client.list_recordings(stream_path, time_range.start, time_range.end)
        if item.duration >= MIN_PART_DURATION
    ]


def _download_part(
    client: MediaMtxClient, stream_path: str, time_range: TimeRange, output_directory: Path
) -> ClipPart:
    path = output_directory / f"{time_range.start.timestamp()}.mp4"
    client.download_recording(stream_path, time_range.start, time_range.end, path)
    return ClipPart(path, time_range, probe_mp4(path))


def _filter_joinable_parts(parts: list[ClipPart]) -> list[ClipPart]:
    """A track has one codec and frame size, so parts unlike the longest count as missing."""
    video_format = max(parts, key=lambda part: part.time_range.duration).properties.video_format
    return [part for part in parts if part.properties.video_format == video_format]


def _join_parts(parts: list[ClipPart], output_directory: Path) -> Path:
    if len(parts) == 1 and parts[0].properties.is_playable_on_phones:
        return parts[0].path
    output_path = output_directory / "clip.mp4"
    join_mp4_files([part.path for part in parts], output_path)
    return output_path


def _validate_clip(path: Path, expected_duration: timedelta, tolerance: timedelta) -> None:
    properties = probe_mp4(path)
    if not properties.is_playable_on_phones:
        raise InvalidMp4Error(f"Phones cannot play a clip with {properties}")
    if abs(properties.duration - expected_duration) > tolerance:
        raise InvalidMp4Error(f"Clip duration={properties.duration}, expected={expected_duration}")
