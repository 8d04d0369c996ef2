from datetime import datetime

import pytest

from kalitka.cameras import event_markers
from tests.support.cameras import FLOOR_CAMERA_KEY, add_seconds


@pytest.fixture(autouse=True)
def event_every_ten_seconds(detect_event, past_minute):
    for second in range(0, 60, 10):
        detect_event(occurred_at=add_seconds(past_minute, second))


@pytest.fixture
def list_marker_seconds(holder_client, personal_camera):
    def list_seconds(**query):
        path = f"/cameras/{personal_camera['id']}/event-markers"
        markers = holder_client.list_items(path, **query)
        return [datetime.fromisoformat(marker["at"]).second for marker in markers]

    return list_seconds


def test_markers_cover_the_whole_retention_by_default(list_marker_seconds):
    assert list_marker_seconds() == [0, 10, 20, 30, 40, 50]


def test_markers_include_the_nearest_event_on_each_side(list_marker_seconds, past_minute):
    window = {
        "from": add_seconds(past_minute, 15).isoformat(),
        "to": add_seconds(past_minute, 35).isoformat(),
    }

    assert list_marker_seconds(**window) == [10, 20, 30, 40]


def test_markers_over_the_limit_are_downsampled_evenly(list_marker_seconds, monkeypatch):
    monkeypatch.setattr(event_markers, "MAX_MARKER_COUNT", 3)

    assert list_marker_seconds() == [0, 20, 40]


def test_markers_omit_other_cameras(list_marker_seconds, detect_event, past_minute):
    detect_event(FLOOR_CAMERA_KEY, occurred_at=add_seconds(past_minute, 5))

    assert 5 not in list_marker_seconds()
