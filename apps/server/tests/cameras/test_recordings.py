from datetime import datetime, timedelta

import pytest

from kalitka.cameras.time_ranges import ceil_instant
from kalitka.core.clock import get_current_time
from tests.support.cameras import add_seconds
from tests.support.responses import read_error


@pytest.fixture
def recordings_path(personal_camera):
    return f"/cameras/{personal_camera['id']}/recordings"


@pytest.fixture
def list_range_offsets(holder_client, recordings_path):
    """List each recorded range as its start and end in seconds after `origin`."""

    def list_offsets(origin):
        return [
            [(datetime.fromisoformat(item[key]) - origin).total_seconds() for key in ("from", "to")]
            for item in holder_client.get(recordings_path).json["ranges"]
        ]

    return list_offsets


def test_gap_separates_two_ranges(record_video, past_minute, list_range_offsets):
    record_video(past_minute, 10)
    record_video(add_seconds(past_minute, 30), 10)

    assert list_range_offsets(past_minute) == [[0, 10], [30, 40]]


def test_ranges_shrink_to_whole_seconds(record_video, past_minute, list_range_offsets):
    record_video(add_seconds(past_minute, 0.4), 10)

    assert list_range_offsets(past_minute) == [[1, 10]]


def test_camera_that_never_recorded_has_no_ranges(
    archive_directory, past_minute, list_range_offsets
):
    assert list_range_offsets(past_minute) == []


def test_recording_across_midnight_is_one_range(record_video, list_range_offsets, time_machine):
    midnight = ceil_instant(get_current_time(), timedelta(days=1))
    record_video(add_seconds(midnight, -10), 20)
    time_machine.move_to(midnight + timedelta(minutes=5))

    assert list_range_offsets(midnight) == [[-10, 10]]


def test_ranges_are_clipped_to_retention(
    record_video, personal_camera, past_minute, list_range_offsets, time_machine
):
    record_video(add_seconds(past_minute, -10), 20)

    time_machine.move_to(
        past_minute + timedelta(days=personal_camera["retentionDays"], seconds=-30)
    )

    assert list_range_offsets(past_minute) == [[0, 10]]


def test_ranges_are_cached(record_video, past_minute, list_range_offsets):
    record_video(past_minute, 10)
    list_range_offsets(past_minute)

    record_video(add_seconds(past_minute, 30), 10)

    assert list_range_offsets(past_minute) == [[0, 10]]


def test_archive_is_unavailable_while_mediamtx_is_down(
    holder_client, recordings_path, disconnect_mediamtx
):
    disconnect_mediamtx()

    response = holder_client.get(recordings_path)

    assert read_error(response) == (502, "archive_unavailable")


def test_neighbour_cannot_list_a_personal_archive(neighbour_client, recordings_path):
    assert neighbour_client.get(recordings_path).status_code == 404
