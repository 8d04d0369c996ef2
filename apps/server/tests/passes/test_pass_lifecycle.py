from datetime import timedelta

import pytest

from kalitka.passes.tasks import expire_passes
from tests.support.access import GUEST_PLATE, create_pass, fetch_pass, revoke_pass
from tests.support.responses import list_values


@pytest.fixture
def passes_in_every_state(holder_client, address, advance_clock):
    create_pass(holder_client, address, guestName="Expired", duration=timedelta(minutes=1))
    revoke_pass(holder_client, create_pass(holder_client, address, guestName="Revoked"))
    create_pass(holder_client, address, guestName="Current")
    create_pass(holder_client, address, guestName="Upcoming", starts_in=timedelta(days=1))
    advance_clock(minutes=2)


@pytest.mark.parametrize(
    ("state", "expected_names"),
    [
        (None, ["Upcoming", "Current", "Revoked", "Expired"]),
        ("active", ["Upcoming", "Current"]),
        ("expired", ["Expired"]),
        ("revoked", ["Revoked"]),
        ("ended", ["Revoked", "Expired"]),
    ],
)
def test_list_filters_by_state(holder_client, passes_in_every_state, state, expected_names):
    assert list_values(holder_client, "/passes", "guestName", state=state) == expected_names


def test_active_count_is_independent_of_the_filter(holder_client, passes_in_every_state):
    page = holder_client.get("/passes?state=revoked").json

    assert (page["activeCount"], page["maxActiveCount"]) == (2, 20)


def test_list_filters_by_address(holder_client, guest_pass, simulator):
    other_address = holder_client.link_contract(simulator.create_contract())

    assert holder_client.list_items("/passes", addressId=other_address["id"]) == []


def test_pass_expires_without_a_worker(holder_client, guest_pass, advance_clock):
    advance_clock(hours=2)

    assert fetch_pass(holder_client, guest_pass)["state"] == "expired"


def test_expired_code_does_not_open(guest_pass, simulator, contract, advance_clock):
    advance_clock(hours=2)

    assert not simulator.enter_code(contract.contract_no, guest_pass["code"])


def test_expiry_is_announced_once(holder_client, guest_pass, socket_events, advance_clock):
    advance_clock(hours=2)

    expire_passes()
    expire_passes()

    assert socket_events.list_changed_resources(holder_client) == ["passes"]


def test_expiry_task_keeps_a_current_pass(holder_client, guest_pass):
    expire_passes()

    assert fetch_pass(holder_client, guest_pass)["state"] == "active"


def test_revoked_code_does_not_open(holder_client, guest_pass, simulator, contract):
    revoke_pass(holder_client, guest_pass)

    assert not simulator.enter_code(contract.contract_no, guest_pass["code"])


def test_revoked_plate_does_not_open(holder_client, guest_pass, simulator, contract):
    revoke_pass(holder_client, guest_pass)

    assert not simulator.scan_plate(contract.contract_no, GUEST_PLATE)


def test_revoking_keeps_another_pass_for_the_plate(
    holder_client, address, guest_pass, simulator, contract
):
    create_pass(holder_client, address, plate=GUEST_PLATE)

    revoke_pass(holder_client, guest_pass)

    assert simulator.scan_plate(contract.contract_no, GUEST_PLATE)


def test_repeated_revoke_changes_nothing(holder_client, guest_pass):
    revoked_pass = revoke_pass(holder_client, guest_pass)

    assert revoke_pass(holder_client, guest_pass) == revoked_pass


def test_revoking_an_expired_pass_leaves_it_expired(holder_client, guest_pass, advance_clock):
    advance_clock(hours=2)

    assert revoke_pass(holder_client, guest_pass)["state"] == "expired"
