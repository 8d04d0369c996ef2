"""Recordings whose frames show their own Unix time, to check where a seek or an export starts.

A frame is 40 vertical bars, white for 1: the time in tenths of a second, highest bit first.
"""

import subprocess
from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal

import av

from dev.recordings.segments import build_segment_path, write_segment

BIT_COUNT = 40
FRAMES_PER_SECOND = 10
# Longer than the 1 s tolerance of the tests, so a seek that snaps to a keyframe fails them.
KEYFRAME_INTERVAL_SECONDS = 4
WHITE = 255
ENCODER_ARGUMENTS = {
    "h264": "-c:v libx264 -profile:v baseline",
    "hevc": "-c:v libx265 -x265-params log-level=error:bframes=0:open-gop=0",
}


def write_timecode_recording(
    camera_directory: Path,
    start: datetime,
    duration_seconds: int,
    *,
    video_codec: Literal["h264", "hevc"] = "h264",
    audio_codec: Literal["aac", "libopus"] | None = None,
    frame_size: str = "320x180",
) -> None:
    first_timecode = round(start.timestamp() * FRAMES_PER_SECOND)
    frame_count = duration_seconds * FRAMES_PER_SECOND
    frames = b"".join(_draw_bars(first_timecode + index) for index in range(frame_count))
    audio_arguments = f"-f lavfi -i sine=r=48000:d={duration_seconds} -c:a {audio_codec}"
    command = (
        f"ffmpeg -v error -f rawvideo -pix_fmt gray -s {BIT_COUNT}x1 -r {FRAMES_PER_SECOND} -i - "
        f"{audio_arguments if audio_codec else ''} {ENCODER_ARGUMENTS[video_codec]} "
        f"-preset ultrafast -g {KEYFRAME_INTERVAL_SECONDS * FRAMES_PER_SECOND} "
        f"-vf scale={frame_size}:flags=neighbor,setsar=1 -pix_fmt yuv420p"
    )
    with TemporaryDirectory() as directory:
        source_path = Path(directory, "timecode.mp4")
        subprocess.run([*command.split(), source_path], input=frames, check=True)
        output_path = build_segment_path(camera_directory, start)
        write_segment(source_path, output_path, timedelta(seconds=duration_seconds))


def read_frame_times(video_path: Path) -> list[datetime]:
    """Decode `video_path` as a player would, and return the time that each frame shows."""
    with av.open(video_path) as container:
        return [_read_frame_time(frame) for frame in container.decode(video=0)]


def _draw_bars(timecode: int) -> bytes:
    return bytes(WHITE * int(bit) for bit in f"{timecode:0{BIT_COUNT}b}")


def _read_frame_time(frame: av.VideoFrame) -> datetime:
    bar_width = frame.width // BIT_COUNT
    bar_centres = bytes(frame.planes[0])[bar_width // 2 : frame.width : bar_width]
    timecode = int("".join(str(round(luma / WHITE)) for luma in bar_centres), base=2)
    return datetime.fromtimestamp(timecode / FRAMES_PER_SECOND, UTC)
