from functools import partial

import pytest

from kalitka.integrations.operator.client import OperatorClient
from tests.support.concurrency import run_in_parallel
from tests.support.responses import list_values, read_error


def open_call_door(client, call, idempotency_key="first-tap"):
    return client.post(f"{call.url}/open", headers={"Idempotency-Key": idempotency_key})


@pytest.fixture
def offline_panel(call, contract, simulator):
    simulator.set_door_status(contract.contract_no, online=False)


def test_open_while_ringing_ends_the_call_as_opened(holder_client, call):
    result = open_call_door(holder_client, call).json

    assert (result["state"], result["isRinging"]) == ("opened", False)
    assert result["endedAt"] is not None


def test_open_after_accept_ends_the_call_as_opened(holder_client, answered_call):
    assert open_call_door(holder_client, answered_call).json["state"] == "opened"


def test_open_commands_the_door_that_rang(holder_client, start_call, contract, simulator):
    open_call_door(holder_client, start_call("gate"))

    [command] = simulator.list_door_commands()
    assert command.door_id == contract.door_ids["gate"]


def test_open_hangs_up_the_panel(holder_client, call, simulator):
    open_call_door(holder_client, call)

    assert not simulator.get_call(call.external_id).is_active


def test_open_is_logged_with_the_call_method(holder_client, call):
    open_call_door(holder_client, call)

    assert list_values(holder_client, "/door-log", "method") == ["call"]


def test_resent_open_succeeds_with_one_command(holder_client, call, simulator):
    open_call_door(holder_client, call)

    assert open_call_door(holder_client, call).json["state"] == "opened"
    assert len(simulator.list_door_commands()) == 1


def test_parallel_duplicates_succeed_with_one_command(holder_client, call, simulator):
    responses = run_in_parallel([lambda: open_call_door(holder_client, call)] * 5)

    assert {response.json["state"] for response in responses} == {"opened"}
    assert len(simulator.list_door_commands()) == 1


@pytest.mark.usefixtures("offline_panel")
def test_failed_open_leaves_the_call_up(holder_client, call, simulator):
    response = open_call_door(holder_client, call)

    assert read_error(response) == (502, "panel_unreachable")
    assert holder_client.get(call.url).json["isRinging"] is True
    assert simulator.get_call(call.external_id).is_active


@pytest.mark.usefixtures("offline_panel")
def test_failed_open_can_be_retried(holder_client, call, contract, simulator):
    open_call_door(holder_client, call)
    simulator.set_door_status(contract.contract_no, online=True)

    assert open_call_door(holder_client, call, "second-tap").json["state"] == "opened"


def test_open_after_the_call_ended_sends_no_command(holder_client, call, simulator):
    simulator.end_call(call.external_id)

    assert open_call_door(holder_client, call).json["code"] == "call_ended"
    assert simulator.list_door_commands() == []


def test_open_during_another_members_conversation_sends_no_command(
    holder_client, member_client, family_call, simulator
):
    holder_client.post(f"{family_call.url}/accept")

    assert open_call_door(member_client, family_call).json["code"] == "call_already_answered"
    assert simulator.list_door_commands() == []


def test_call_is_opened_when_the_panel_hangs_up_before_it_confirms(
    holder_client, call, simulator, interleave_actions
):
    response, _ = interleave_actions(
        partial(open_call_door, holder_client, call),
        partial(simulator.end_call, call.external_id),
        pause_after=(OperatorClient, "open_door"),
    )

    assert response.json["state"] == "opened"
