"""A holder learns a member's name only after the member has used the access."""

import pytest

from tests.support.access import invite_member, post_face
from tests.support.doors import open_door
from tests.support.push import register_device
from tests.support.responses import list_values

MEMBER_NAME = "Mikhail"


@pytest.fixture
def invitee_client(stranger_client):
    stranger_client.patch("/me", json={"name": MEMBER_NAME})
    return stranger_client


@pytest.fixture(autouse=True)
def invitation(holder_client, address, invitee_client):
    register_device(holder_client)
    return invite_member(holder_client, address, invitee_client.phone)


def list_member_names(client):
    return list_values(client, "/family", "name")


def test_invitation_response_omits_the_name(invitation):
    assert (invitation["state"], invitation["name"]) == ("active", None)


def test_joined_alert_has_the_phone_instead_of_the_name(push_sender):
    [alert] = push_sender.alerts

    assert alert.body == "+7 912 000-00-04 can now open doors and answer calls"


@pytest.mark.parametrize("path", ["/family", "/faces", "/calls", "/door-log"])
def test_no_list_names_a_member_who_only_declined_a_call(holder_client, invitee_client, call, path):
    invitee_client.post(f"{call.url}/decline")

    assert MEMBER_NAME not in str(holder_client.list_items(path))


def test_name_is_listed_after_the_member_opens_a_door(holder_client, invitee_client, door):
    open_door(invitee_client, door)

    assert list_member_names(holder_client) == [MEMBER_NAME]


def test_name_is_listed_after_the_member_answers_a_call(holder_client, invitee_client, call):
    invitee_client.post(f"{call.url}/accept")

    assert list_member_names(holder_client) == [MEMBER_NAME]


def test_name_is_listed_after_the_member_enrols_a_face(holder_client, invitee_client, door):
    post_face(invitee_client, door)

    assert list_member_names(holder_client) == [MEMBER_NAME]


def test_use_by_the_holder_does_not_reveal_the_name(holder_client, face, answered_call, door):
    open_door(holder_client, door)

    assert list_member_names(holder_client) == [None]


def test_use_of_the_members_own_flat_does_not_reveal_the_name(
    holder_client, invitee_client, neighbour_contract, door
):
    own_address = invitee_client.link_contract(neighbour_contract)

    open_door(invitee_client, door, addressId=own_address["id"])

    assert list_member_names(holder_client) == [None]
