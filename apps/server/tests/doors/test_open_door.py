from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.simulator.schemas import OperatorMode
from kalitka.core.database import db
from kalitka.doors.models import DoorOpening
from tests.support.concurrency import run_in_parallel


def open_door(client, door, idempotency_key=None, **query):
    headers = {"Idempotency-Key": idempotency_key or str(uuid4())}
    return client.post(f"/doors/{door['id']}/open", headers=headers, query_string=query)


def list_openings(app):
    with app.app_context():
        return db.session.scalars(select(DoorOpening)).all()


def test_open_sends_one_command_to_the_operator(holder_client, door, simulator):
    response = open_door(holder_client, door)

    assert response.json["result"] == "opened"
    assert [command.door_id for command in simulator.list_door_commands()] == [door["panelId"]]


def test_open_is_logged_with_its_user_and_method(app, holder_client, door):
    open_door(holder_client, door)

    [opening] = list_openings(app)
    assert (str(opening.user_id), opening.method) == (holder_client.user_id, "app")


def test_command_expires_six_seconds_after_receipt(app, holder_client, door, simulator):
    open_door(holder_client, door)

    [opening] = list_openings(app)
    [command] = simulator.list_door_commands()
    assert (command.expires_at - opening.at).total_seconds() == 6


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

    assert (response.status_code, response.json["code"]) == (502, "panel_unreachable")


def test_lost_reply_is_not_retried(holder_client, door, contract, simulator):
    simulator.set_mode(contract.operator, OperatorMode.GARBAGE)

    response = open_door(holder_client, door)

    assert (response.status_code, response.json["code"]) == (502, "door_result_unknown")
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
    app, holder_client, door, contract, simulator, mode, expected_result
):
    simulator.set_mode(contract.operator, mode)

    open_door(holder_client, door)

    assert [opening.result for opening in list_openings(app)] == [expected_result]


def test_address_id_chooses_the_log_of_a_shared_door(app, holder_client, door, neighbour_contract):
    second_address = holder_client.link_contract(neighbour_contract)

    open_door(holder_client, door, addressId=second_address["id"])

    assert [str(opening.address_id) for opening in list_openings(app)] == [second_address["id"]]


def test_family_member_opens_the_door(member_client, door):
    assert open_door(member_client, door).status_code == 200


def test_stranger_cannot_open_the_door(stranger_client, door, simulator):
    assert open_door(stranger_client, door).status_code == 404
    assert simulator.list_door_commands() == []


def test_opens_are_rate_limited_per_user(holder_client, door):
    statuses = [open_door(holder_client, door).status_code for _ in range(61)]

    assert statuses == [200] * 60 + [429]
