from unittest.mock import patch

import pytest

from dev.simulator.schemas import OperatorMode
from kalitka.calls.panel_commands import COMMAND_LIFETIME
from kalitka.calls.tasks import resend_panel_commands
from tests.support.access import unlink_account


@pytest.fixture
def unconfirmed_hang_up(holder_client, address, call, contract, simulator):
    """The holder unlinked a ringing flat during an operator outage, which is now over."""
    simulator.set_mode(contract.operator, OperatorMode.DOWN)
    unlink_account(holder_client, address)
    simulator.set_mode(contract.operator, OperatorMode.NORMAL)


def test_failed_hang_up_is_resent(holder_client, answered_call, contract, simulator):
    simulator.set_mode(contract.operator, OperatorMode.DOWN)
    holder_client.post(f"{answered_call.url}/end")
    simulator.set_mode(contract.operator, OperatorMode.NORMAL)

    resend_panel_commands(contract.operator)

    assert not simulator.get_call(answered_call.external_id).is_active


def test_hang_up_outlives_the_unlinked_address(unconfirmed_hang_up, call, contract, simulator):
    resend_panel_commands(contract.operator)

    assert not simulator.get_call(call.external_id).is_active


def test_confirmed_hang_up_is_not_resent(unconfirmed_hang_up, contract, operator_client):
    resend_panel_commands(contract.operator)

    with patch.object(operator_client, "end_call") as end_call:
        resend_panel_commands(contract.operator)

    end_call.assert_not_called()


def test_hang_up_is_dropped_after_its_lifetime(
    unconfirmed_hang_up, contract, operator_client, advance_clock
):
    advance_clock(seconds=COMMAND_LIFETIME.total_seconds() + 1)

    with patch.object(operator_client, "end_call") as end_call:
        resend_panel_commands(contract.operator)

    end_call.assert_not_called()
