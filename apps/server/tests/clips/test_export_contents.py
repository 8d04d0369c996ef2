from zoneinfo import ZoneInfo

import av
import pytest

from kalitka.clips.mp4_files import probe_mp4
from tests.support.cameras import add_seconds


@pytest.fixture
def record_with_gap(record_video, past_minute):
    """Record seconds 0 to 10 and 30 to 40 of `past_minute`."""

    def record_both_sides(**options):
        record_video(past_minute, 10, **options)
        record_video(add_seconds(past_minute, 30), 10, **options)

    return record_both_sides


def list_expected_frames(origin, start_second, end_second):
    return [add_seconds(origin, tenth / 10) for tenth in range(start_second * 10, end_second * 10)]


def test_five_minute_export_holds_exactly_the_requested_frames(
    record_video, export_range, past_minute, download_frame_times
):
    record_video(past_minute, 310)

    export = export_range(add_seconds(past_minute, 3), 300)

    assert download_frame_times(export["fileUrl"]) == list_expected_frames(past_minute, 3, 303)


def test_export_starts_at_the_instant_given_in_another_time_zone(
    record_video, export_range, past_minute, download_frame_times
):
    record_video(past_minute, 20)
    start = add_seconds(past_minute, 7).astimezone(ZoneInfo("Asia/Vladivostok"))

    export = export_range(start, 5)

    assert download_frame_times(export["fileUrl"])[0] == start


def test_export_without_a_gap_misses_nothing(ready_export):
    assert ready_export["missingSeconds"] == 0


@pytest.mark.parametrize("options", [{}, {"video_codec": "hevc", "audio_codec": "aac"}], ids=str)
def test_export_across_a_gap_holds_both_sides(
    record_with_gap, export_range, past_minute, download_frame_times, options
):
    record_with_gap(**options)

    export = export_range(add_seconds(past_minute, 3), 32)

    expected = list_expected_frames(past_minute, 3, 10) + list_expected_frames(past_minute, 30, 35)
    assert download_frame_times(export["fileUrl"]) == expected


def test_export_across_a_gap_states_the_missing_time(record_with_gap, export_range, past_minute):
    record_with_gap()

    assert export_range(past_minute, 45)["missingSeconds"] == 25


def test_export_that_starts_in_a_gap_starts_with_the_next_recording(
    record_video, export_range, past_minute, download_frame_times
):
    recording_start = add_seconds(past_minute, 20.4)
    record_video(recording_start, 10)

    export = export_range(past_minute, 25)

    assert download_frame_times(export["fileUrl"])[0] == recording_start


def test_joined_file_has_moov_first(record_with_gap, export_range, past_minute, download_video):
    record_with_gap()

    content = download_video(export_range(past_minute, 40)["fileUrl"]).read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


def test_joined_hevc_is_tagged_hvc1(record_with_gap, export_range, past_minute, download_video):
    record_with_gap(video_codec="hevc")

    path = download_video(export_range(past_minute, 40)["fileUrl"])

    assert probe_mp4(path).video_tag == "hvc1"


def test_joined_aac_audio_lasts_as_long_as_the_video(
    record_with_gap, export_range, past_minute, download_video
):
    record_with_gap(audio_codec="aac")

    path = download_video(export_range(add_seconds(past_minute, 3), 32)["fileUrl"])

    with av.open(path) as container:
        audio_seconds = sum(frame.samples / frame.rate for frame in container.decode(audio=0))
    assert audio_seconds == pytest.approx(12, abs=0.1)


def test_audio_other_than_aac_is_dropped(record_video, export_range, past_minute, download_video):
    record_video(past_minute, 5, audio_codec="libopus")

    path = download_video(export_range(past_minute, 5)["fileUrl"])

    assert probe_mp4(path).audio_codec is None


@pytest.mark.parametrize("audio_codecs", [("aac", None), (None, "aac")], ids=str)
def test_export_survives_a_microphone_switch(record_video, export_range, past_minute, audio_codecs):
    record_video(past_minute, 10, audio_codec=audio_codecs[0])
    record_video(add_seconds(past_minute, 10), 10, audio_codec=audio_codecs[1])

    export = export_range(past_minute, 20)

    assert (export["state"], export["missingSeconds"]) == ("ready", 0)


def test_shorter_part_with_another_frame_size_counts_as_missing(
    record_video, export_range, past_minute
):
    record_video(past_minute, 3, frame_size="640x360")
    record_video(add_seconds(past_minute, 5), 15)

    assert export_range(past_minute, 20)["missingSeconds"] == 5
