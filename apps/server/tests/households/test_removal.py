from functools import partial

import pytest
from sqlalchemy import select

from kalitka.core.database import db
from kalitka.credentials.models import Credential
from kalitka.households import removal
from kalitka.passes import service as pass_service
from tests.support.access import (
    RESIDENT_PLATE,
    add_vehicle,
    post_invitation,
    post_pass,
    post_vehicle,
    unlink_account,
)
from tests.support.doors import open_door
from tests.support.responses import list_values


@pytest.fixture(params=["unlink", "user deletion", "termination", "new owner"])
def remove_household(request, holder_client, address, simulator, contract):
    return {
        "unlink": partial(unlink_account, holder_client, address),
        "user deletion": partial(holder_client.delete, "/me"),
        "termination": partial(simulator.terminate_contract, contract.contract_no),
        "new owner": partial(simulator.change_owner, contract.contract_no),
    }[request.param]


@pytest.fixture(params=["/accounts/{accountId}", "/me"])
def leave_family(request, member_client, address):
    return partial(member_client.delete, request.param.format(**address))


def test_removal_revokes_every_credential(
    guest_pass, vehicle, face, member_face, remove_household, simulator
):
    remove_household()

    assert (simulator.list_credentials(), simulator.list_faces()) == ([], [])


def test_removal_ends_a_call_in_progress(answered_call, remove_household, simulator):
    remove_household()

    assert not simulator.get_call(answered_call.external_id).is_active


def test_removal_revokes_the_members_access(member_client, remove_household):
    remove_household()

    assert member_client.list_items("/addresses") == []


def test_removal_purges_the_members_cache(member_client, remove_household, socket_events):
    remove_household()

    assert socket_events.list_payloads(member_client, "access.revoked") == [{}]


def test_pass_created_just_before_the_removal_is_revoked(
    holder_client, address, remove_household, interleave_actions, simulator
):
    interleave_actions(
        partial(post_pass, holder_client, address),
        remove_household,
        pause_after=(pass_service, "announce_change"),
    )

    assert simulator.list_credentials() == []


@pytest.mark.parametrize("post_grant", [post_invitation, post_pass, post_vehicle])
def test_grant_during_an_unlink_is_refused(holder_client, address, interleave_actions, post_grant):
    _, response = interleave_actions(
        partial(unlink_account, holder_client, address),
        partial(post_grant, holder_client, address),
        pause_after=(removal, "revoke_address_credentials"),
    )

    assert response.status_code == 404


def test_unlink_invalidates_guest_links(holder_client, address, guest_pass, anonymous_client):
    unlink_account(holder_client, address)

    assert anonymous_client.get(guest_pass["linkUrl"]).status_code == 404


def test_unlink_erases_codes_and_plates(app, holder_client, address, guest_pass):
    unlink_account(holder_client, address)

    with app.app_context():
        assert set(db.session.scalars(select(Credential.value))) == {None}


def test_unlink_keeps_a_neighbours_right_to_the_same_plate(
    holder_client, address, vehicle, neighbour_client, neighbour_address, simulator, contract
):
    add_vehicle(neighbour_client, neighbour_address, RESIDENT_PLATE)

    unlink_account(holder_client, address)

    assert simulator.scan_plate(contract.contract_no, RESIDENT_PLATE)


def test_next_holder_inherits_no_data(
    holder_client, address, member, guest_pass, vehicle, stranger_client, simulator, contract
):
    simulator.scan_plate(contract.contract_no, guest_pass["plate"])
    simulator.enter_code(contract.contract_no, guest_pass["code"])
    unlink_account(holder_client, address)

    stranger_client.link_contract(contract)

    paths = ["/family", "/passes", "/vehicles", "/barrier-log", "/door-log"]
    assert [path for path in paths if stranger_client.list_items(path)] == []


def test_leaving_removes_the_member_from_the_holders_list(holder_client, leave_family):
    leave_family()

    assert holder_client.list_items("/family") == []


def test_leaving_refreshes_the_holders_list(holder_client, leave_family, socket_events):
    leave_family()

    assert "family" in socket_events.list_changed_resources(holder_client)


def test_leaving_revokes_only_the_members_credentials(
    vehicle, member_face, leave_family, simulator
):
    leave_family()

    assert [credential.kind for credential in simulator.list_credentials()] == ["plate"]


def test_leaving_ends_the_members_call(member_client, family_call, leave_family, simulator):
    member_client.post(f"{family_call.url}/accept")

    leave_family()

    assert not simulator.get_call(family_call.external_id).is_active


def test_deleted_user_is_anonymous_in_the_door_log(holder_client, member_client, door):
    open_door(member_client, door)

    member_client.delete("/me")

    assert list_values(holder_client, "/door-log", "userPhone") == [None]
