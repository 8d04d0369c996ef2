from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dev.simulator.schemas import OperatorMode
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.client import OperatorClient
from kalitka.integrations.operator.errors import (
    OperatorReplyError,
    OperatorUnavailableError,
    PanelUnreachableError,
)


@pytest.fixture
def send_command(operator_client, contract):
    """Each call sends the same command."""
    command = {"command_id": uuid4(), "expires_at": datetime.now(UTC) + timedelta(seconds=6)}
    return lambda: operator_client.open_door(contract.door_ids["entrance"], **command)


def list_results(simulator):
    return [command.result for command in simulator.list_door_commands()]


def test_repeated_command_triggers_the_relay_once(simulator, send_command):
    send_command()
    send_command()

    assert list_results(simulator) == ["opened", "duplicate"]


def test_offline_door_is_unreachable(simulator, contract, send_command):
    simulator.set_door_status(contract.contract_no, online=False)

    with pytest.raises(PanelUnreachableError):
        send_command()


def test_command_held_by_a_hanging_operator_expires(simulator, send_command, advance_clock):
    simulator.set_mode(OperatorId.OP_A, OperatorMode.HANGING)

    with ThreadPoolExecutor() as executor:
        executor.submit(send_command)
        advance_clock(seconds=6)
        simulator.set_mode(OperatorId.OP_A, OperatorMode.NORMAL)

    assert list_results(simulator) == ["expired"]


def test_operator_that_is_down_executes_nothing(simulator, send_command):
    simulator.set_mode(OperatorId.OP_A, OperatorMode.DOWN)

    with pytest.raises(OperatorUnavailableError):
        send_command()
    assert list_results(simulator) == []


def test_garbage_mode_loses_the_reply_to_an_executed_command(simulator, send_command):
    simulator.set_mode(OperatorId.OP_A, OperatorMode.GARBAGE)

    with pytest.raises(OperatorReplyError):
        send_command()
    assert list_results(simulator) == ["opened"]


def test_mode_applies_to_one_operator(simulator, send_command):
    simulator.set_mode(OperatorId.OP_B, OperatorMode.HANGING)

    send_command()

    assert list_results(simulator) == ["opened"]


def test_other_operators_token_is_refused(simulator_server, contract):
    settings = simulator_server.get_operator_settings(OperatorId.OP_A)
    settings.api_token = simulator_server.get_operator_settings(OperatorId.OP_B).api_token

    with (
        closing(OperatorClient(settings)) as client,
        pytest.raises(OperatorUnavailableError, match="unauthorized"),
    ):
        client.get_contract(contract.contract_no)
