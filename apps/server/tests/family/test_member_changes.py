from functools import partial

import pytest

from kalitka.family.tasks import apply_retention
from kalitka.households import removal
from tests.support.access import RESIDENT_PLATE, invite_member, post_face
from tests.support.doors import open_door
from tests.support.push import register_device
from tests.support.responses import list_values, read_error


def test_update_replaces_the_shared_cameras(
    member_client, personal_camera, floor_camera, share_cameras
):
    share_cameras(personal_camera)

    share_cameras(floor_camera, floor_camera)

    assert list_values(member_client, "/cameras", "id") == [floor_camera["id"]]


def test_sharing_a_camera_refreshes_the_members_list(
    member_client, floor_camera, share_cameras, socket_events
):
    share_cameras(floor_camera)

    assert "cameras" in socket_events.list_changed_resources(member_client)


def test_unsharing_a_camera_purges_the_members_cache(
    member_client, floor_camera, share_cameras, socket_events
):
    share_cameras(floor_camera)

    share_cameras()

    assert socket_events.list_payloads(member_client, "access.revoked") == [{}]


def test_revoked_members_cameras_cannot_be_changed(floor_camera, share_cameras, revoke_member):
    revoke_member()

    assert read_error(share_cameras(floor_camera)) == (409, "member_revoked")


def test_revoked_member_cannot_open_a_door(member_client, door, revoke_member):
    revoke_member()

    assert open_door(member_client, door).status_code == 404


def test_revoking_stops_a_stream_url(anonymous_client, member_camera, revoke_member):
    revoke_member()

    assert anonymous_client.get(member_camera["streamUrl"]).status_code == 404


def test_revoked_member_gets_no_push(
    member_client, vehicle, revoke_member, simulator, contract, push_sender
):
    register_device(member_client)
    revoke_member()

    simulator.start_call(contract.contract_no)
    simulator.scan_plate(contract.contract_no, RESIDENT_PLATE)

    assert push_sender.pushes == []


def test_revoked_members_face_does_not_open(member_face, revoke_member, simulator, contract):
    revoke_member()

    assert not simulator.scan_face(contract.contract_no)


def test_revoking_keeps_the_holders_face(face, member_face, revoke_member, simulator, contract):
    revoke_member()

    assert simulator.scan_face(contract.contract_no)


def test_revoking_keeps_the_members_face_at_their_own_flat(member_client, revoke_member, simulator):
    own_contract = simulator.create_contract()
    post_face(member_client, member_client.link_contract(own_contract)["doors"][0])
    simulator.scan_face(own_contract.contract_no)

    revoke_member()

    assert simulator.scan_face(own_contract.contract_no)


def test_enrolment_during_the_revocation_is_refused(
    member_client, door, revoke_member, interleave_actions
):
    _, response = interleave_actions(
        revoke_member,
        partial(post_face, member_client, door),
        pause_after=(removal, "delete_faces"),
    )

    assert response.status_code == 404


def test_revoking_purges_the_members_cache(member_client, revoke_member, socket_events):
    revoke_member()

    assert socket_events.list_payloads(member_client, "access.revoked") == [{}]


def test_revoked_member_can_be_invited_again(holder_client, address, member_client, revoke_member):
    revoke_member()

    invite_member(holder_client, address, member_client.phone)

    assert list_values(holder_client, "/family", "state") == ["active"]


@pytest.mark.parametrize(("elapsed_days", "expected_states"), [(29, ["revoked"]), (31, [])])
def test_revoked_member_is_listed_for_thirty_days(
    holder_client, revoke_member, advance_clock, elapsed_days, expected_states
):
    revoke_member()
    advance_clock(days=elapsed_days)

    apply_retention()

    assert list_values(holder_client, "/family", "state") == expected_states
