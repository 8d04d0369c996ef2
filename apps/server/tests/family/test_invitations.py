from functools import partial
from unittest.mock import DEFAULT, patch

from kalitka.family import invitations
from kalitka.integrations.sms import SmsUnavailableError, send_sms
from tests.support.access import INVITED_PHONE, invite_member, post_invitation
from tests.support.cameras import get_camera
from tests.support.concurrency import run_in_parallel
from tests.support.devices import read_sms_code
from tests.support.push import register_device
from tests.support.responses import list_values, read_error


def test_unknown_phone_stays_invited(holder_client, address, floor_camera):
    member = invite_member(holder_client, address, "8 (912) 000-00-10", [floor_camera])

    assert (member["phone"], member["state"]) == ("+79120000010", "invited")
    assert member["cameraIds"] == [floor_camera["id"]]


def test_invitee_gets_an_sms_that_names_the_holders_phone(holder_client, address, simulator):
    invite_member(holder_client, address)

    [text] = simulator.list_sms_texts(INVITED_PHONE)
    assert text.startswith("+7 912 000-00-01 has shared their intercom with you.")


def test_sms_is_resent_after_a_gateway_failure(holder_client, address, simulator):
    outcomes = [SmsUnavailableError("The gateway is down"), DEFAULT]

    with patch("kalitka.family.invitation_sms.send_sms", wraps=send_sms, side_effect=outcomes):
        invite_member(holder_client, address)

    assert len(simulator.list_sms_texts(INVITED_PHONE)) == 1


def test_sign_in_gives_the_address(holder_client, address, sign_in):
    invite_member(holder_client, address)

    invitee_client = sign_in(INVITED_PHONE)

    assert list_values(invitee_client, "/addresses", "id") == [address["id"]]


def test_sign_in_gives_only_the_shared_camera(holder_client, address, floor_camera, sign_in):
    invite_member(holder_client, address, cameras=[floor_camera])

    invitee_client = sign_in(INVITED_PHONE)

    assert list_values(invitee_client, "/cameras", "id") == [floor_camera["id"]]


def test_sign_in_activates_the_invitations_of_every_holder(
    holder_client, address, neighbour_client, neighbour_address, sign_in
):
    invite_member(holder_client, address)
    invite_member(neighbour_client, neighbour_address)

    assert list_values(sign_in(INVITED_PHONE), "/addresses", "role") == ["family", "family"]


def test_signed_in_user_joins_at_once(holder_client, address, stranger_client):
    invite_member(holder_client, address, stranger_client.phone)

    assert list_values(stranger_client, "/addresses", "id") == [address["id"]]


def test_joining_refreshes_the_members_addresses(
    holder_client, address, stranger_client, socket_events
):
    invite_member(holder_client, address, stranger_client.phone)

    assert "addresses" in socket_events.list_changed_resources(stranger_client)


def test_invitation_concurrent_with_the_first_sign_in_activates(
    holder_client, address, anonymous_client, simulator, interleave_actions
):
    anonymous_client.post("/auth/code", json={"phone": INVITED_PHONE})
    body = {"phone": INVITED_PHONE, "code": read_sms_code(simulator, INVITED_PHONE)}

    interleave_actions(
        partial(invite_member, holder_client, address),
        partial(anonymous_client.post, "/auth/verify", json=body),
        pause_after=(invitations, "send_invitation"),
    )

    assert list_values(holder_client, "/family", "state") == ["active"]


def test_holder_is_alerted_when_the_invitee_joins(holder_client, address, sign_in, push_sender):
    register_device(holder_client)
    invite_member(holder_client, address)

    sign_in(INVITED_PHONE)

    [alert] = push_sender.alerts
    assert alert.body == "+7 912 000-00-10 can now open doors and answer calls"
    assert alert.data == {"type": "family_joined", "addressId": address["id"]}


def test_joining_refreshes_the_holders_list(holder_client, address, sign_in, socket_events):
    invite_member(holder_client, address)
    socket_events.clear()

    sign_in(INVITED_PHONE)

    assert socket_events.list_changed_resources(holder_client) == ["family"]


def test_revoked_invitation_does_not_activate(holder_client, address, sign_in):
    holder_client.delete(f"/family/{invite_member(holder_client, address)['id']}")

    assert sign_in(INVITED_PHONE).list_items("/addresses") == []


def test_inviting_yourself_is_refused(holder_client, address):
    response = post_invitation(holder_client, address, holder_client.phone)

    assert read_error(response) == (409, "cannot_invite_self")


def test_same_phone_in_another_spelling_is_already_invited(holder_client, address):
    invite_member(holder_client, address, "+79120000010")

    response = post_invitation(holder_client, address, "8 912 000 00 10")

    assert read_error(response) == (409, "already_invited")


def test_parallel_invitations_send_one_sms(holder_client, address, simulator):
    responses = run_in_parallel([partial(post_invitation, holder_client, address)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert len(simulator.list_sms_texts(INVITED_PHONE)) == 1


def test_account_has_at_most_ten_members(holder_client, address):
    for digit in range(10):
        invite_member(holder_client, address, f"+7912000010{digit}")

    assert read_error(post_invitation(holder_client, address)) == (409, "family_limit_reached")


def test_neighbours_camera_cannot_be_shared(holder_client, address, neighbour_client):
    neighbour_camera = get_camera(neighbour_client, group="personal")

    response = post_invitation(holder_client, address, cameras=[neighbour_camera])

    assert response.json["fields"] == {"cameraIds": "unknown_camera"}
    assert holder_client.list_items("/family") == []
