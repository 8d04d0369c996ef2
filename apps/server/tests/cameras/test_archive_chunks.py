from datetime import timedelta

import pytest

from kalitka.clips.mp4_files import probe_mp4
from tests.support.cameras import add_seconds, build_chunk_url
from tests.support.responses import read_error

FRAME_INTERVAL = timedelta(milliseconds=100)


def test_chunk_starts_at_the_requested_instant_between_keyframes(
    personal_camera, record_video, past_minute, download_frame_times
):
    record_video(add_seconds(past_minute, -3), 20)

    frame_times = download_frame_times(build_chunk_url(personal_camera, past_minute, 17))

    assert frame_times[0] == past_minute


def test_chunk_after_a_gap_starts_with_the_next_recording(
    personal_camera, record_video, past_minute, download_frame_times
):
    gap_end = add_seconds(past_minute, 30)
    record_video(past_minute, 10)
    record_video(gap_end, 10)

    frame_times = download_frame_times(build_chunk_url(personal_camera, gap_end, 10))

    assert frame_times[0] == gap_end


def test_consecutive_chunks_neither_skip_nor_repeat_a_frame(
    personal_camera, record_video, past_minute, download_frame_times
):
    start = add_seconds(past_minute, -10)
    record_video(start, 20)

    first_times = download_frame_times(build_chunk_url(personal_camera, start, 10))
    second_times = download_frame_times(build_chunk_url(personal_camera, past_minute, 10))

    assert second_times[0] - first_times[-1] == FRAME_INTERVAL


def test_chunk_of_the_current_minute_is_served(
    personal_camera, record_video, past_minute, download_frame_times, time_machine
):
    record_video(past_minute, 10)
    time_machine.move_to(add_seconds(past_minute, 11))

    assert download_frame_times(build_chunk_url(personal_camera, past_minute, 8))[0] == past_minute


def test_hevc_chunk_with_audio_is_playable_on_phones(
    personal_camera, record_video, past_minute, download_video
):
    record_video(past_minute, 5, video_codec="hevc", audio_codec="aac")

    chunk_path = download_video(build_chunk_url(personal_camera, past_minute, 5))

    assert probe_mp4(chunk_path).is_playable_on_phones


@pytest.mark.parametrize(
    ("offset_seconds", "duration_seconds"),
    [
        pytest.param(20, 10, id="inside a gap"),
        pytest.param(0, 60, id="unfinished minute"),
        pytest.param(-5, 10, id="across two minutes"),
        pytest.param(5, 0, id="empty"),
        pytest.param(5, -2, id="reversed"),
    ],
)
def test_chunk_outside_one_recorded_minute_is_refused(
    anonymous_client, personal_camera, record_video, past_minute, offset_seconds, duration_seconds
):
    record_video(add_seconds(past_minute, -10), 20)
    start = add_seconds(past_minute, offset_seconds)

    response = anonymous_client.get(build_chunk_url(personal_camera, start, duration_seconds))

    assert read_error(response) == (404, "recording_not_found")


@pytest.fixture
def cached_chunk_url(member_camera, record_video, past_minute, download_video):
    record_video(past_minute, 5)
    url = build_chunk_url(member_camera, past_minute, 5)
    download_video(url)
    return url


def test_chunk_supports_range_requests(anonymous_client, cached_chunk_url):
    response = anonymous_client.get(cached_chunk_url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.data) == (206, b"ftyp")


def test_chunk_is_revalidated_by_etag(anonymous_client, cached_chunk_url):
    etag = anonymous_client.get(cached_chunk_url).headers["ETag"]

    response = anonymous_client.get(cached_chunk_url, headers={"If-None-Match": etag})

    assert response.status_code == 304


def test_cached_chunk_needs_no_mediamtx(anonymous_client, cached_chunk_url, disconnect_mediamtx):
    disconnect_mediamtx()

    assert anonymous_client.get(cached_chunk_url).status_code == 200


def test_cached_chunk_is_refused_after_retention(
    anonymous_client, member_camera, cached_chunk_url, advance_clock
):
    advance_clock(days=member_camera["retentionDays"])

    assert anonymous_client.get(cached_chunk_url).status_code == 404


def test_cached_chunk_is_refused_to_a_revoked_member(
    anonymous_client, cached_chunk_url, revoke_member
):
    revoke_member()

    assert anonymous_client.get(cached_chunk_url).status_code == 404
