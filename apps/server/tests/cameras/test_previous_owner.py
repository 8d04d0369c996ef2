"""A flat's new owner sees nothing that its personal camera recorded before."""

from datetime import datetime

import pytest

from tests.support.cameras import (
    FLOOR_CAMERA_KEY,
    PERSONAL_CAMERA_KEY,
    add_seconds,
    build_chunk_url,
    post_export,
)


@pytest.fixture
def owner_since(past_minute):
    return add_seconds(past_minute, 10)


@pytest.fixture
def contract(simulator, owner_since):
    return simulator.create_contract(owner_since=owner_since)


def test_ranges_start_with_the_ownership(
    holder_client, personal_camera, record_video, past_minute, owner_since
):
    record_video(past_minute, 20)

    ranges = holder_client.get(f"/cameras/{personal_camera['id']}/recordings").json["ranges"]

    assert datetime.fromisoformat(ranges[0]["from"]) == owner_since


def test_earlier_chunk_is_refused(anonymous_client, personal_camera, record_video, past_minute):
    record_video(past_minute, 20)

    response = anonymous_client.get(build_chunk_url(personal_camera, past_minute, 20))

    assert response.status_code == 404


def test_earlier_export_is_refused(holder_client, personal_camera, past_minute):
    response = post_export(holder_client, personal_camera, past_minute, 20)

    assert response.json["fields"] == {"from": "range_outside_retention"}


def test_earlier_event_is_not_listed(holder_client, detect_event, past_minute):
    detect_event(PERSONAL_CAMERA_KEY, occurred_at=past_minute)

    assert holder_client.list_items("/events") == []


def test_earlier_event_has_no_marker(holder_client, personal_camera, detect_event, past_minute):
    detect_event(PERSONAL_CAMERA_KEY, occurred_at=past_minute)

    assert holder_client.list_items(f"/cameras/{personal_camera['id']}/event-markers") == []


def test_earlier_event_of_a_common_camera_is_listed(holder_client, detect_event, past_minute):
    detect_event(FLOOR_CAMERA_KEY, occurred_at=past_minute)

    assert len(holder_client.list_items("/events")) == 1
