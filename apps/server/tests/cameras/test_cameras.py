from datetime import timedelta
from itertools import groupby

from kalitka.core.clock import get_current_time
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import CameraStatusChanged
from tests.support.cameras import FLOOR_CAMERA_KEY, get_camera


def build_offline_event(contract, occurred_at):
    camera_id = contract.camera_ids[FLOOR_CAMERA_KEY]
    return CameraStatusChanged(occurred_at=occurred_at, camera_id=camera_id, online=False)


def test_cameras_are_listed_by_group(holder_client):
    groups = [camera["group"] for camera in holder_client.list_items("/cameras")]

    assert [group for group, _ in groupby(groups)] == ["yard", "floor", "personal"]


def test_cameras_are_filtered_by_address(holder_client, simulator):
    other_address = holder_client.link_contract(simulator.create_contract(OperatorId.OP_B))

    cameras = holder_client.list_items("/cameras", addressId=other_address["id"])

    assert {camera["addressId"] for camera in cameras} == {other_address["id"]}


def test_get_camera_matches_the_list(holder_client, personal_camera):
    assert holder_client.get(f"/cameras/{personal_camera['id']}").json == personal_camera


def test_member_lists_only_the_shared_camera(member_client, member_camera):
    assert member_client.list_items("/cameras") == [member_camera]


def test_member_cannot_get_an_unshared_camera(member_client, member_camera, floor_camera):
    assert member_client.get(f"/cameras/{floor_camera['id']}").status_code == 404


def test_neighbour_cannot_get_a_personal_camera(neighbour_client, personal_camera):
    assert neighbour_client.get(f"/cameras/{personal_camera['id']}").status_code == 404


def test_media_urls_outlast_the_access_token(holder_client, personal_camera, advance_clock):
    advance_clock(hours=1)

    assert get_camera(holder_client, group="personal") == personal_camera


def test_notification_toggle_is_stored(holder_client, floor_camera):
    holder_client.patch(f"/cameras/{floor_camera['id']}", json={"eventNotificationsEnabled": True})

    assert get_camera(holder_client, group="floor")["eventNotificationsEnabled"]


def test_notification_toggle_is_per_user(holder_client, neighbour_client, floor_camera):
    holder_client.patch(f"/cameras/{floor_camera['id']}", json={"eventNotificationsEnabled": True})

    assert not get_camera(neighbour_client, group="floor")["eventNotificationsEnabled"]


def test_notification_toggle_is_per_camera(holder_client, floor_camera):
    holder_client.patch(f"/cameras/{floor_camera['id']}", json={"eventNotificationsEnabled": True})

    yard_camera_id = get_camera(holder_client, group="yard")["id"]
    assert not holder_client.get(f"/cameras/{yard_camera_id}").json["eventNotificationsEnabled"]


def test_status_webhook_marks_the_camera_offline(holder_client, simulator, contract):
    simulator.set_camera_status(contract.contract_no, FLOOR_CAMERA_KEY, online=False)

    assert not get_camera(holder_client, group="floor")["online"]


def test_status_change_is_announced(holder_client, simulator, contract, socket_events):
    simulator.set_camera_status(contract.contract_no, FLOOR_CAMERA_KEY, online=False)

    assert socket_events.list_changed_resources(holder_client) == ["cameras"]


def test_older_status_webhook_is_ignored(holder_client, simulator, contract):
    simulator.set_camera_status(contract.contract_no, FLOOR_CAMERA_KEY, online=True)
    older_event = build_offline_event(contract, get_current_time() - timedelta(minutes=1))

    simulator.send_event(OperatorId.OP_A, older_event)

    assert get_camera(holder_client, group="floor")["online"]


def test_other_operator_cannot_change_the_status(holder_client, simulator, contract):
    simulator.send_event(OperatorId.OP_B, build_offline_event(contract, get_current_time()))

    assert get_camera(holder_client, group="floor")["online"]
