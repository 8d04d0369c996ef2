from datetime import datetime

import pytest

from dev.simulator.schemas import OperatorMode
from tests.support.concurrency import run_in_parallel
from tests.support.doors import open_door
from tests.support.responses import list_values, read_error


def test_open_sends_one_command_to_the_operator(holder_client, door, simulator):
    response = open_door(holder_client, door)

    assert response.json["result"] == "opened"
    assert [command.door_id for command in simulator.list_door_commands()] == [door["panelId"]]


def test_command_expires_six_seconds_after_receipt(holder_client, door, simulator):
    open_door(holder_client, door)

    [received_at] = list_values(holder_client, "/door-log", "at")
    [command] = simulator.list_door_commands()
    assert (command.expires_at - datetime.fromisoformat(received_at)).total_seconds() == 6


def test_two_taps_send_two_commands(holder_client, door, simulator):
    open_door(holder_client, door)
    open_door(holder_client, door)

    assert len(simulator.list_door_commands()) == 2


def test_parallel_duplicates_share_one_command(holder_client, door, simulator):
    responses = run_in_parallel([lambda: open_door(holder_client, door, "key")] * 10)

    assert {response.json["result"] for response in responses} == {"opened"}
    assert len(simulator.list_door_commands()) == 1


def test_duplicate_of_a_failed_request_gets_the_failure(holder_client, door, contract, simulator):
    simulator.set_mode(contract.operator, OperatorMode.DOWN)
    open_door(holder_client, door, "key")
    simulator.set_mode(contract.operator, OperatorMode.NORMAL)

    response = open_door(holder_client, door, "key")

    assert response.status_code == 502
    assert simulator.list_door_commands() == []


def test_offline_panel_is_reported_as_unreachable(holder_client, door, contract, simulator):
    simulator.set_door_status(contract.contract_no, online=False)

    response = open_door(holder_client, door)

    assert read_error(response) == (502, "panel_unreachable")


def test_lost_reply_is_not_retried(holder_client, door, contract, simulator):
    simulator.set_mode(contract.operator, OperatorMode.GARBAGE)

    response = open_door(holder_client, door)

    assert read_error(response) == (502, "door_result_unknown")
    assert len(simulator.list_door_commands()) == 1


@pytest.mark.parametrize(
    ("mode", "expected_result"),
    [
        (OperatorMode.NORMAL, "opened"),
        (OperatorMode.DOWN, "unreachable"),
        (OperatorMode.GARBAGE, "unknown"),
    ],
)
def test_every_attempt_is_logged_with_its_result(
    holder_client, door, contract, simulator, mode, expected_result
):
    simulator.set_mode(contract.operator, mode)

    open_door(holder_client, door)

    assert list_values(holder_client, "/door-log", "result") == [expected_result]


def test_address_id_chooses_the_log_of_a_shared_door(holder_client, door, neighbour_contract):
    second_address = holder_client.link_contract(neighbour_contract)

    open_door(holder_client, door, addressId=second_address["id"])

    assert list_values(holder_client, "/door-log", "addressId") == [second_address["id"]]


def test_family_member_opens_the_door(member_client, door):
    assert open_door(member_client, door).status_code == 200


def test_stranger_cannot_open_the_door(stranger_client, door, simulator):
    assert open_door(stranger_client, door).status_code == 404
    assert simulator.list_door_commands() == []
