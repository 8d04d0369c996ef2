"""Probes and joins MP4 files without transcoding. PyAV blocks gevent: call it only in workers."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from fractions import Fraction
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.stream import Stream

from kalitka.integrations.mp4_boxes import InvalidMp4Error, list_box_types

# Apple players refuse HEVC that is tagged `hev1`, which is FFmpeg's default.
VIDEO_TAGS = {"h264": "avc1", "hevc": "hvc1"}
AUDIO_CODEC = "aac"


@dataclass(frozen=True)
class VideoFormat:
    codec: str
    width: int
    height: int


@dataclass(frozen=True)
class Mp4Properties:
    duration: timedelta
    video_format: VideoFormat
    video_tag: str
    audio_codec: str | None
    is_moov_first: bool

    @property
    def is_playable_on_phones(self) -> bool:
        return (
            self.is_moov_first
            and self.video_tag == VIDEO_TAGS.get(self.video_format.codec)
            and self.audio_codec in (AUDIO_CODEC, None)
        )


def probe_mp4(path: Path) -> Mp4Properties:
    with av.open(path, format="mp4") as container:
        if not container.streams.video:
            raise InvalidMp4Error(f"file={path.name} has no video stream")
        video = container.streams.video[0]
        codec = video.codec_context
        audio = next(iter(container.streams.audio), None)
        return Mp4Properties(
            duration=timedelta(seconds=float(_convert_to_seconds(video.duration, video))),
            video_format=VideoFormat(codec.name, codec.width, codec.height),
            video_tag=codec.codec_tag,
            audio_codec=audio.name if audio else None,
            is_moov_first=_is_moov_first(path),
        )


def join_mp4_files(input_paths: Sequence[Path], output_path: Path) -> None:
    """Join files of one `VideoFormat` back to back. Audio other than AAC is dropped."""
    with av.open(output_path, "w", "mp4", options={"movflags": "+faststart"}) as output:
        end_time = Fraction(0)
        for index, input_path in enumerate(input_paths):
            with av.open(input_path, format="mp4") as source:
                if index == 0:
                    _add_streams(source, output)
                # An edit list hides the frames between a file's first keyframe and its start.
                # The output has one edit list, so later files show those frames.
                start_time = end_time if index == 0 else end_time + _read_preroll(input_path)
                _copy_packets(source, output, start_time)
                end_time = start_time + _get_end_time(source)


def _add_streams(source: InputContainer, output: OutputContainer) -> None:
    for stream in _list_supported_streams(source):
        # Without opaque=True, PyAV opens an encoder for the stream.
        output.add_stream_from_template(stream, opaque=True)
    if tag := VIDEO_TAGS.get(source.streams.video[0].name):
        output.streams.video[0].codec_context.codec_tag = tag


def _copy_packets(source: InputContainer, output: OutputContainer, start_time: Fraction) -> None:
    output_streams = {stream.type: stream for stream in output.streams}
    streams = [
        stream for stream in _list_supported_streams(source) if stream.type in output_streams
    ]
    offsets = {
        stream.type: round(start_time / _convert_to_seconds(1, stream)) for stream in streams
    }
    for packet in source.demux(*streams):
        # The demuxer ends each stream with a packet that has no timestamps.
        if packet.stream is None or packet.dts is None or packet.pts is None:
            continue
        stream_type = packet.stream.type
        if stream_type == "audio" and packet.dts < 0:
            continue
        packet.dts += offsets[stream_type]
        packet.pts += offsets[stream_type]
        packet.stream = output_streams[stream_type]
        output.mux(packet)


def _list_supported_streams(source: InputContainer) -> list[Stream]:
    audio_streams = [stream for stream in source.streams.audio if stream.name == AUDIO_CODEC]
    return [source.streams.video[0], *audio_streams[:1]]


def _read_preroll(path: Path) -> Fraction:
    with av.open(path, format="mp4") as container:
        video = container.streams.video[0]
        first_packet = next(container.demux(video))
        return max(-_convert_to_seconds(first_packet.dts, video), Fraction(0))


def _get_end_time(source: InputContainer) -> Fraction:
    return max(
        _convert_to_seconds((stream.start_time or 0) + (stream.duration or 0), stream)
        for stream in _list_supported_streams(source)
    )


def _convert_to_seconds(timestamp: int | None, stream: Stream) -> Fraction:
    time_base = stream.time_base
    if timestamp is None or not time_base:
        raise InvalidMp4Error(f"Stream index={stream.index} has no timing")
    return Fraction(timestamp * time_base.numerator, time_base.denominator)


def _is_moov_first(path: Path) -> bool:
    box_types = [box_type for box_type in list_box_types(path) if box_type in (b"moov", b"mdat")]
    return box_types == [b"moov", b"mdat"]
