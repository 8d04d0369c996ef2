"""Still images from the footage loops. PyAV decodes them, so FFmpeg need not be installed."""

from datetime import datetime
from fractions import Fraction
from functools import cache
from pathlib import Path

import av

FOOTAGE_DIRECTORY = Path(__file__).resolve().parents[2] / "footage"
LOOP_SECONDS = 12
# Each loop is published to the MediaMTX path with the same name.
STREAM_PATHS = sorted(path.stem for path in FOOTAGE_DIRECTORY.glob("*.mp4"))
PANEL_STREAM_PATH = "entrance"
TIMECODE_PATH_PREFIX = "timecode-"


def get_footage_path(stream_path: str) -> Path:
    return FOOTAGE_DIRECTORY / f"{stream_path}.mp4"


def read_visitor_photo(visitor_number: int = 1) -> bytes:
    """Visitors are numbered from 1 to 3. Visitor 1 is the one in the panel's video."""
    return (FOOTAGE_DIRECTORY / f"visitor-{visitor_number}.jpg").read_bytes()


def capture_frame(stream_path: str, instant: datetime) -> bytes:
    if stream_path.startswith(TIMECODE_PATH_PREFIX):
        # A timecode archive replaces a living-room camera's recordings and has no loop of its own.
        stream_path = "living-room"
    return _encode_keyframe(stream_path, int(instant.timestamp()) % LOOP_SECONDS)


@cache
def _encode_keyframe(stream_path: str, offset_seconds: int) -> bytes:
    with av.open(get_footage_path(stream_path), "r") as container:
        container.seek(offset_seconds * av.time_base)
        frame = next(container.decode(video=0))
    encoder = av.CodecContext.create("mjpeg", "w")
    encoder.width, encoder.height = frame.width, frame.height
    encoder.pix_fmt = "yuvj420p"
    encoder.time_base = Fraction(1)
    encoder.qmin = encoder.qmax = 5
    return b"".join(bytes(packet) for packet in encoder.encode(frame) + encoder.encode(None))
