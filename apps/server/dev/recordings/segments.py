"""Writes recording segments in MediaMTX's layout, without waiting for a real-time recording.

MediaMTX reads the duration, size and flags of every sample from the `trun` box. FFmpeg moves
repeated values to `tfhd`, so only the initialisation section comes from FFmpeg's muxer.
"""

import io
import struct
from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

import av
from av.container import InputContainer

SEGMENT_DURATION = timedelta(minutes=3)
DEFAULT_BASE_IS_MOOF = 0x020000
# Data offset, then each sample's duration, size, flags and composition offset.
TRUN_FIELDS = 0x000F01
BOX_VERSION_1 = 0x01000000
NON_SYNC_SAMPLE = 0x010000
BOX_HEADER_BYTES = 8
MVHD_DURATION_OFFSET = 20


class Sample(NamedTuple):
    second: int
    track_id: int
    timescale: int
    decode_time: int
    duration: int
    composition_offset: int
    is_keyframe: bool
    payload: bytes


def build_segment_path(camera_directory: Path, start: datetime) -> Path:
    """Return the file name that `recordPath: .../%path/%s-%f` gives a segment."""
    return camera_directory / f"{int(start.timestamp())}-{start.microsecond:06d}.mp4"


def write_segment(source_path: Path, output_path: Path, duration: timedelta) -> None:
    """Loop `source_path`, which lasts whole seconds, for `duration` without transcoding."""
    with av.open(source_path) as source:
        header = _build_header(source, duration)
        samples = sorted(_read_samples(source))
    seconds = [list(group) for _, group in groupby(samples, key=lambda sample: sample.second)]
    output_path.parent.mkdir(parents=True, exist_ok=True)
    # MediaMTX fails a whole listing on an incomplete segment, and ignores other file names.
    partial_path = output_path.with_suffix(".partial")
    with partial_path.open("wb") as output_file:
        output_file.write(header)
        for second in range(int(duration.total_seconds())):
            source_second = second % len(seconds)
            for _, track in groupby(seconds[source_second], key=lambda sample: sample.track_id):
                output_file.write(_build_fragment(list(track), second - source_second))
    partial_path.replace(output_path)


def seed_archive(
    camera_directory: Path, footage_path: Path, start: datetime, end: datetime
) -> None:
    """Fill `start` to `end` with looped footage. Whole segments are hard links to one file."""
    segment_count, remainder = divmod(end - start, SEGMENT_DURATION)
    first_path = build_segment_path(camera_directory, start)
    if segment_count:
        write_segment(footage_path, first_path, SEGMENT_DURATION)
    for index in range(1, segment_count):
        path = build_segment_path(camera_directory, start + index * SEGMENT_DURATION)
        path.unlink(missing_ok=True)
        path.hardlink_to(first_path)
    if remainder >= timedelta(seconds=1):
        last_path = build_segment_path(camera_directory, end - remainder)
        write_segment(footage_path, last_path, remainder)


def _read_samples(source: InputContainer) -> Iterator[Sample]:
    for packet in source.demux():
        # A packet without timestamps ends the stream; a negative one is the encoder's delay.
        if packet.stream is None or packet.dts is None or packet.pts is None or packet.dts < 0:
            continue
        timescale = packet.time_base.denominator
        yield Sample(
            second=packet.dts // timescale,
            track_id=packet.stream.index + 1,
            timescale=timescale,
            decode_time=packet.dts,
            duration=packet.duration or 0,
            composition_offset=packet.pts - packet.dts,
            is_keyframe=packet.is_keyframe,
            payload=bytes(packet),
        )


def _build_header(source: InputContainer, duration: timedelta) -> bytes:
    buffer = io.BytesIO()
    options = {"movflags": "empty_moov+skip_trailer", "movie_timescale": "1000"}
    with av.open(buffer, "w", "mp4", options=options) as output:
        for stream in source.streams:
            output.add_stream_from_template(stream, opaque=True).time_base = stream.time_base
        output.start_encoding()
    header = bytearray(buffer.getvalue())
    duration_offset = header.index(b"mvhd") + MVHD_DURATION_OFFSET
    struct.pack_into(">I", header, duration_offset, duration // timedelta(milliseconds=1))
    return bytes(header)


def _build_fragment(samples: list[Sample], offset_seconds: int) -> bytes:
    moof_size = len(_build_moof(samples, offset_seconds, data_offset=0))
    moof = _build_moof(samples, offset_seconds, data_offset=moof_size + BOX_HEADER_BYTES)
    return moof + _build_box(b"mdat", *(sample.payload for sample in samples))


def _build_moof(samples: list[Sample], offset_seconds: int, data_offset: int) -> bytes:
    first = samples[0]
    decode_time = first.decode_time + offset_seconds * first.timescale
    trun_header = struct.pack(">IIi", BOX_VERSION_1 | TRUN_FIELDS, len(samples), data_offset)
    return _build_box(
        b"moof",
        _build_box(b"mfhd", struct.pack(">II", 0, first.second + offset_seconds)),
        _build_box(
            b"traf",
            _build_box(b"tfhd", struct.pack(">II", DEFAULT_BASE_IS_MOOF, first.track_id)),
            _build_box(b"tfdt", struct.pack(">IQ", BOX_VERSION_1, decode_time)),
            _build_box(b"trun", trun_header, *map(_build_trun_entry, samples)),
        ),
    )


def _build_trun_entry(sample: Sample) -> bytes:
    flags = 0 if sample.is_keyframe else NON_SYNC_SAMPLE
    size = len(sample.payload)
    return struct.pack(">IIIi", sample.duration, size, flags, sample.composition_offset)


def _build_box(box_type: bytes, *contents: bytes) -> bytes:
    body = b"".join(contents)
    return struct.pack(">I4s", BOX_HEADER_BYTES + len(body), box_type) + body
