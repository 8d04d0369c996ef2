from datetime import timedelta
from functools import partial

import pytest

from kalitka.core.clock import get_current_time
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import CallEndReason
from kalitka.integrations.push.sender import CallMessage
from tests.support.concurrency import run_in_parallel
from tests.support.push import list_messages, register_device
from tests.support.responses import list_values


@pytest.fixture
def count_rings(holder_client, push_sender, list_call_events):
    register_device(holder_client)
    return lambda: {
        "socket": sum(event["isRinging"] for event in list_call_events(holder_client)),
        "push": len(list_messages(push_sender, holder_client, CallMessage)),
    }


def list_states(client):
    return list_values(client, "/calls", "state")


def test_repeated_start_makes_one_call(holder_client, send_call_started, count_rings):
    send_call_started()
    send_call_started()

    assert list_states(holder_client) == ["ringing"]
    assert count_rings() == {"socket": 1, "push": 1}


def test_repeated_end_is_announced_once(holder_client, call, send_call_ended, list_call_events):
    send_call_ended(call_id=call.external_id)
    send_call_ended(call_id=call.external_id)

    assert len(list_call_events(holder_client)) == 1


def test_end_before_start_never_rings(send_call_started, send_call_ended, count_rings):
    send_call_ended()
    send_call_started()

    assert count_rings() == {"socket": 0, "push": 0}


@pytest.mark.parametrize(
    ("reason", "expected_state"),
    [
        (CallEndReason.HUNG_UP, "missed"),
        (CallEndReason.TIMED_OUT, "missed"),
        (CallEndReason.ANSWERED_ON_HANDSET, "answered"),
    ],
)
def test_end_before_start_is_recorded(
    holder_client, send_call_started, send_call_ended, reason, expected_state
):
    send_call_ended(reason=reason)
    send_call_started()

    assert list_states(holder_client) == [expected_state]


def test_concurrent_start_and_end_leave_no_call_ringing(
    holder_client, send_call_started, send_call_ended
):
    for index in range(10):
        senders = (send_call_started, send_call_ended)
        run_in_parallel([partial(send, call_id=f"call-{index}") for send in senders])

    assert list_states(holder_client) == ["missed"] * 10


def test_start_delivered_after_the_ring_timeout_is_missed_without_ringing(
    holder_client, send_call_started, count_rings
):
    send_call_started(occurred_at=get_current_time() - timedelta(seconds=60))

    assert list_states(holder_client) == ["missed"]
    assert count_rings() == {"socket": 0, "push": 0}


def test_start_dated_in_the_future_does_not_extend_the_ring(
    holder_client, send_call_started, advance_clock
):
    send_call_started(occurred_at=get_current_time() + timedelta(hours=1))

    advance_clock(seconds=60)

    assert list_states(holder_client) == ["missed"]


@pytest.mark.parametrize("field", ["contract_no", "address_id", "door_id"])
def test_start_with_an_unknown_id_is_ignored(holder_client, send_call_started, field):
    send_call_started(**{field: "unknown"})

    assert list_states(holder_client) == []


def test_other_operator_cannot_start_a_call(holder_client, send_call_started):
    send_call_started(OperatorId.OP_B)

    assert list_states(holder_client) == []


def test_other_operator_cannot_end_a_call(holder_client, call, send_call_ended):
    send_call_ended(OperatorId.OP_B, call_id=call.external_id)

    assert list_states(holder_client) == ["ringing"]
