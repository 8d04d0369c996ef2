from datetime import timedelta

import pytest

from kalitka.core.clock import get_current_time
from kalitka.integrations.push.sender import AlertMessage
from tests.support.cameras import FLOOR_CAMERA_KEY
from tests.support.concurrency import run_in_parallel
from tests.support.push import list_messages, register_device


@pytest.fixture
def list_alerts(holder_client, push_sender):
    register_device(holder_client)
    return lambda client=holder_client: list_messages(push_sender, client, AlertMessage)


def set_notifications(client, camera, *, is_enabled):
    client.patch(f"/cameras/{camera['id']}", json={"eventNotificationsEnabled": is_enabled})


def test_alert_names_the_camera_and_the_detection(personal_camera, detect_event, list_alerts):
    detect_event(event_type="person")

    [alert] = list_alerts()
    assert (alert.title, alert.body) == (personal_camera["name"], "Person detected")


def test_alert_points_at_the_moment_of_the_event(personal_camera, detect_event, list_alerts):
    occurred_at = get_current_time() - timedelta(seconds=3)

    detect_event(occurred_at=occurred_at)

    assert list_alerts()[0].data == {
        "type": "camera_event",
        "addressId": personal_camera["addressId"],
        "cameraId": personal_camera["id"],
        "at": occurred_at.isoformat(),
    }


@pytest.mark.parametrize("camera", [FLOOR_CAMERA_KEY, "parking"])
def test_common_camera_alerts_nobody_by_default(detect_event, list_alerts, camera):
    detect_event(camera)

    assert list_alerts() == []


def test_common_camera_alerts_only_the_user_who_enabled_it(
    neighbour_client, floor_camera, detect_event, list_alerts
):
    register_device(neighbour_client)
    set_notifications(neighbour_client, floor_camera, is_enabled=True)

    detect_event(FLOOR_CAMERA_KEY)

    assert (len(list_alerts(neighbour_client)), len(list_alerts())) == (1, 0)


def test_camera_toggle_silences_a_personal_camera(
    holder_client, personal_camera, detect_event, list_alerts
):
    set_notifications(holder_client, personal_camera, is_enabled=False)

    detect_event()

    assert list_alerts() == []


def test_profile_toggle_silences_every_camera(holder_client, detect_event, list_alerts):
    holder_client.patch("/me", json={"notifyEvents": False})

    detect_event()

    assert list_alerts() == []


def test_member_is_alerted_for_a_shared_camera(
    member_client, member_camera, detect_event, list_alerts
):
    register_device(member_client)

    detect_event()

    assert len(list_alerts(member_client)) == 1


def test_member_is_not_alerted_for_an_unshared_camera(member_client, detect_event, list_alerts):
    register_device(member_client)

    detect_event()

    assert list_alerts(member_client) == []


def test_user_with_two_flats_at_one_camera_is_alerted_once(
    holder_client, simulator, floor_camera, detect_event, list_alerts
):
    holder_client.link_contract(simulator.create_contract())
    set_notifications(holder_client, floor_camera, is_enabled=True)

    detect_event(FLOOR_CAMERA_KEY)

    assert len(list_alerts()) == 1


@pytest.mark.parametrize(("interval_seconds", "expected_count"), [(50, 1), (60, 2)])
def test_camera_alerts_once_a_minute(
    detect_event, list_alerts, advance_clock, interval_seconds, expected_count
):
    detect_event()
    advance_clock(seconds=interval_seconds)

    detect_event()

    assert len(list_alerts()) == expected_count


def test_simultaneous_events_cause_one_alert(detect_event, list_alerts):
    run_in_parallel([detect_event] * 5)

    assert len(list_alerts()) == 1


def test_each_camera_has_its_own_interval(holder_client, floor_camera, detect_event, list_alerts):
    set_notifications(holder_client, floor_camera, is_enabled=True)
    detect_event(FLOOR_CAMERA_KEY)

    detect_event()

    assert len(list_alerts()) == 2


def test_late_event_causes_no_alert(detect_event, list_alerts, past_minute):
    detect_event(occurred_at=past_minute)

    assert list_alerts() == []
