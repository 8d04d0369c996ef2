from functools import partial
from unittest.mock import patch

import pytest

from kalitka.core.clock import get_current_time
from kalitka.core.settings import OperatorId
from kalitka.households.tasks import apply_contract_changes
from kalitka.integrations.operator.client import OperatorClient
from kalitka.integrations.operator.events import ContractChanged
from tests.support.access import RESIDENT_PLATE, create_pass
from tests.support.cameras import PERSONAL_CAMERA_KEY
from tests.support.responses import list_values


@pytest.fixture
def change_equipment(holder_client, simulator, contract):
    return partial(simulator.change_equipment, contract.contract_no)


@pytest.fixture
def edit_contract(simulator_server, change_equipment, contract):
    """Replace fields of the simulator's contract record and send `contract.changed`."""

    def replace_fields(**fields):
        with simulator_server.runtime.lock_state() as state:
            state.contracts[contract.contract_no] = contract.model_copy(update=fields, deep=True)
        change_equipment()

    return replace_fields


@pytest.fixture
def added_address(holder_client, contract, edit_contract):
    [first_address] = contract.addresses
    edit_contract(addresses=[first_address, first_address.model_copy(update={"id": "storeroom"})])
    return holder_client.list_items("/addresses")[1]


def list_door_names(client):
    return [door["name"] for door in client.list_items("/addresses")[0]["doors"]]


def test_new_door_is_listed(holder_client, change_equipment):
    change_equipment(doors={"back": "Back door"})

    assert "Back door" in list_door_names(holder_client)


def test_new_door_is_announced_without_a_cache_purge(
    holder_client, change_equipment, socket_events
):
    change_equipment(doors={"back": "Back door"})

    assert "addresses" in socket_events.list_changed_resources(holder_client)
    assert socket_events.list_payloads(holder_client, "access.revoked") == []


def test_existing_code_opens_a_new_door(guest_pass, change_equipment, simulator, contract):
    change_equipment(doors={"back": "Back door"})

    assert simulator.enter_code(contract.contract_no, guest_pass["code"], "back")


def test_code_is_not_extended_to_a_door_where_it_is_in_use(
    guest_pass, stranger_client, edit_contract, simulator, contract
):
    other_contract = simulator.create_contract(building="other")
    other_gate_id = other_contract.door_ids["gate"]
    with patch("kalitka.credentials.grants.generate_numeric_code", return_value=guest_pass["code"]):
        create_pass(stranger_client, stranger_client.link_contract(other_contract))

    edit_contract(door_ids=contract.door_ids | {"other-gate": other_gate_id})

    assert sum(other_gate_id in item.door_ids for item in simulator.list_credentials()) == 1


def test_code_stops_opening_a_removed_door(
    guest_pass, change_equipment, simulator, neighbour_contract
):
    change_equipment(doors={"gate": None})

    assert not simulator.enter_code(neighbour_contract.contract_no, guest_pass["code"], "gate")


def test_plate_stops_opening_a_removed_barrier(
    vehicle, change_equipment, simulator, neighbour_contract
):
    change_equipment(doors={"barrier": None})

    assert not simulator.scan_plate(neighbour_contract.contract_no, RESIDENT_PLATE)


def test_face_at_a_removed_entrance_is_erased(face, change_equipment, simulator):
    change_equipment(doors={"entrance": None})

    assert simulator.list_faces() == []


def test_call_from_a_removed_door_ends(call, change_equipment, simulator):
    change_equipment(doors={"entrance": None})

    assert not simulator.get_call(call.external_id).is_active


def test_unrelated_change_keeps_a_call(call, change_equipment, simulator):
    change_equipment(doors={"gate": None})

    assert simulator.get_call(call.external_id).is_active


def test_renaming_a_door_changes_no_credential(
    guest_pass, vehicle, face, change_equipment, simulator
):
    credentials = simulator.list_credentials()

    change_equipment(doors={"entrance": "Main entrance"})

    assert simulator.list_credentials() == credentials


def test_removed_camera_is_unshared(holder_client, member_camera, change_equipment):
    change_equipment(cameras={PERSONAL_CAMERA_KEY: None})

    assert list_values(holder_client, "/family", "cameraIds") == [[]]


def test_removed_equipment_purges_the_households_caches(
    member_client, change_equipment, socket_events
):
    change_equipment(doors={"gate": None})

    assert socket_events.list_payloads(member_client, "access.revoked") == [{}]


def test_removed_address_is_no_longer_listed(
    holder_client, address, added_address, edit_contract, contract
):
    edit_contract(addresses=contract.addresses)

    assert list_values(holder_client, "/addresses", "id") == [address["id"]]


def test_removed_address_loses_only_its_own_credentials(
    holder_client, vehicle, added_address, edit_contract, simulator, contract
):
    create_pass(holder_client, added_address)

    edit_contract(addresses=contract.addresses)

    assert [credential.value for credential in simulator.list_credentials()] == [RESIDENT_PLATE]


def test_outage_is_not_mistaken_for_a_termination(holder_client, change_equipment, simulate_outage):
    with simulate_outage():
        change_equipment()

    assert len(holder_client.list_items("/addresses")) == 1


def test_termination_during_an_outage_is_applied_afterwards(
    holder_client, simulate_outage, simulator, contract
):
    with simulate_outage():
        simulator.terminate_contract(contract.contract_no)

    apply_contract_changes(contract.operator)

    assert holder_client.list_items("/addresses") == []


def test_contract_that_cannot_be_applied_does_not_block_the_next(
    holder_client, neighbour_client, neighbour_contract, simulate_outage, simulator, contract
):
    with simulate_outage():
        simulator.change_equipment(contract.contract_no)
        simulator.terminate_contract(neighbour_contract.contract_no)

    with patch("kalitka.households.contract_changes.update_household", side_effect=RuntimeError):
        apply_contract_changes.apply([contract.operator])
        apply_contract_changes.apply([contract.operator])

    assert neighbour_client.list_items("/addresses") == []


def test_stale_contract_does_not_overwrite_a_newer_one(
    holder_client, change_equipment, interleave_actions
):
    interleave_actions(
        change_equipment,
        partial(change_equipment, doors={"gate": None}),
        pause_after=(OperatorClient, "get_contract"),
    )

    assert list_door_names(holder_client) == ["Entrance 2", "Barrier"]


def test_other_operator_cannot_unlink_the_contract(holder_client, simulator, contract):
    event = ContractChanged(occurred_at=get_current_time(), contract_no=contract.contract_no)

    simulator.send_event(OperatorId.OP_B, event)

    assert len(holder_client.list_items("/addresses")) == 1


@pytest.fixture
def sold_contract(vehicle, simulate_outage, simulator, contract):
    """The contract has a new owner, and the server has not applied the change yet."""
    with simulate_outage():
        return simulator.change_owner(contract.contract_no)


def test_new_owners_link_removes_the_previous_household(
    holder_client, stranger_client, sold_contract, simulator
):
    stranger_client.link_contract(sold_contract)

    assert (holder_client.list_items("/addresses"), simulator.list_credentials()) == ([], [])


def test_late_owner_change_keeps_the_new_owner(stranger_client, sold_contract, change_equipment):
    stranger_client.link_contract(sold_contract)

    change_equipment()

    assert len(stranger_client.list_items("/addresses")) == 1
