from datetime import datetime, timedelta

import pytest

from dev.simulator.media.footage import read_visitor_photo
from kalitka.core.clock import get_current_time
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import CameraEventDetected
from tests.support.cameras import FLOOR_CAMERA_KEY, PERSONAL_CAMERA_KEY, add_seconds
from tests.support.responses import list_values


@pytest.fixture
def webhook_event(holder_client, contract):
    return CameraEventDetected(
        occurred_at=get_current_time(),
        event_id="event-1",
        camera_id=contract.camera_ids[FLOOR_CAMERA_KEY],
        event_type="person",
        thumbnail=read_visitor_photo(),
    )


def test_pages_merge_all_cameras_newest_first(holder_client, detect_event, past_minute):
    for index, camera in enumerate(
        [FLOOR_CAMERA_KEY] * 4 + [PERSONAL_CAMERA_KEY, FLOOR_CAMERA_KEY]
    ):
        detect_event(camera, occurred_at=add_seconds(past_minute, index))

    pages = [holder_client.get("/events?limit=2").json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(holder_client.get("/events", query_string={"limit": 2, "cursor": cursor}).json)

    seconds = [
        [datetime.fromisoformat(event["at"]).second for event in page["items"]] for page in pages
    ]
    assert seconds == [[5, 4], [3, 2], [1, 0]]


def test_events_are_filtered_by_type(holder_client, detect_event):
    detect_event(event_type="person")
    detect_event(event_type="vehicle")

    assert list_values(holder_client, "/events", "type", type="person") == ["person"]


@pytest.mark.parametrize("path", ["/cameras/{}/events", "/events?cameraId={}"])
def test_events_are_filtered_by_camera(holder_client, floor_camera, detect_event, path):
    detect_event(FLOOR_CAMERA_KEY)
    detect_event(PERSONAL_CAMERA_KEY)

    events = holder_client.get(path.format(floor_camera["id"])).json["items"]

    assert [event["cameraName"] for event in events] == [floor_camera["name"]]


def test_events_are_filtered_by_address(holder_client, simulator, detect_event):
    other_address = holder_client.link_contract(simulator.create_contract(OperatorId.OP_B))
    detect_event()

    assert holder_client.list_items("/events", addressId=other_address["id"]) == []


def test_event_seen_from_two_addresses_is_listed_once(holder_client, simulator, detect_event):
    holder_client.link_contract(simulator.create_contract())
    detect_event(FLOOR_CAMERA_KEY)

    assert len(holder_client.list_items("/events")) == 1


def test_member_sees_only_events_of_shared_cameras(member_client, member_camera, detect_event):
    detect_event(FLOOR_CAMERA_KEY)
    detect_event(PERSONAL_CAMERA_KEY)

    assert list_values(member_client, "/events", "cameraId") == [member_camera["id"]]


def test_neighbour_sees_only_events_of_common_cameras(neighbour_client, floor_camera, detect_event):
    detect_event(FLOOR_CAMERA_KEY)
    detect_event(PERSONAL_CAMERA_KEY)

    assert list_values(neighbour_client, "/events", "cameraId") == [floor_camera["id"]]


def test_user_without_cameras_has_no_events(stranger_client, detect_event):
    detect_event(FLOOR_CAMERA_KEY)

    assert stranger_client.list_items("/events") == []


def test_event_is_announced_to_viewers(holder_client, detect_event, socket_events):
    detect_event()

    assert socket_events.list_changed_resources(holder_client) == ["events"]


def test_event_is_not_announced_without_access(member_client, detect_event, socket_events):
    detect_event()

    assert socket_events.list_changed_resources(member_client) == []


def test_event_sent_in_two_webhooks_is_stored_once(holder_client, simulator, webhook_event):
    simulator.send_event(OperatorId.OP_A, webhook_event)
    simulator.send_event(OperatorId.OP_A, webhook_event)

    assert len(holder_client.list_items("/events")) == 1


def test_other_operator_cannot_add_an_event(holder_client, simulator, webhook_event):
    simulator.send_event(OperatorId.OP_B, webhook_event)

    assert holder_client.list_items("/events") == []


def test_event_from_the_future_is_dated_on_arrival(holder_client, detect_event):
    detect_event(occurred_at=get_current_time() + timedelta(days=1))

    [event] = holder_client.list_items("/events")
    assert datetime.fromisoformat(event["at"]) <= get_current_time()


def test_thumbnail_is_the_webhook_image(anonymous_client, holder_client, simulator, webhook_event):
    simulator.send_event(OperatorId.OP_A, webhook_event)

    [thumbnail_url] = list_values(holder_client, "/events", "thumbUrl")
    assert anonymous_client.get(thumbnail_url).data == webhook_event.thumbnail


def test_thumbnail_is_refused_to_a_revoked_member(
    anonymous_client, member_client, member_camera, detect_event, revoke_member
):
    detect_event()
    [thumbnail_url] = list_values(member_client, "/events", "thumbUrl")

    revoke_member()

    assert anonymous_client.get(thumbnail_url).status_code == 404


def test_event_is_kept_without_thumbnail_while_storage_is_down(
    holder_client, detect_event, disconnect_object_storage
):
    with disconnect_object_storage():
        detect_event()

    assert list_values(holder_client, "/events", "thumbUrl") == [None]


def test_thumbnail_is_unavailable_while_storage_is_down(
    anonymous_client, holder_client, detect_event, disconnect_object_storage
):
    detect_event()
    [thumbnail_url] = list_values(holder_client, "/events", "thumbUrl")

    with disconnect_object_storage():
        assert anonymous_client.get(thumbnail_url).status_code == 503
