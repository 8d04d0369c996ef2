from uuid import UUID

import pytest

from kalitka.calls import pushes
from kalitka.calls.tasks import end_expired_calls
from kalitka.core.task_queue import celery
from kalitka.integrations.push.sender import (
    AlertMessage,
    CallMessage,
    PushTokenRejectedError,
    PushUnavailableError,
    SilentMessage,
)
from tests.support.push import get_call_token, get_push_token, list_messages, register_device


@pytest.fixture(autouse=True)
def register_holder_device(holder_client):
    register_device(holder_client)


def test_call_push_goes_to_the_call_token(holder_client, call, push_sender):
    assert [push.token for push in push_sender.pushes] == [get_call_token(holder_client)]


def test_call_push_names_the_call_door_and_address(holder_client, call, push_sender):
    [message] = list_messages(push_sender, holder_client, CallMessage)

    assert (str(message.call_id), message.caller_name) == (call.id, "Entrance 2 · Home")


def test_muted_address_sends_no_push(holder_client, address, start_call, simulator, push_sender):
    holder_client.patch(f"/addresses/{address['id']}", json={"callsMuted": True})

    simulator.end_call(start_call().external_id)

    assert push_sender.pushes == []


def test_signed_out_phone_gets_no_push(holder_client, contract, simulator, push_sender):
    holder_client.post("/auth/sign-out")

    simulator.start_call(contract.contract_no)

    assert push_sender.pushes == []


@pytest.mark.parametrize("task", [pushes.push_incoming_call, pushes.push_call_ended])
def test_call_push_retries_have_their_own_queue(task):
    assert celery.amqp.router.route({}, task.name)["queue"].name == "calls"


def test_transient_failure_is_retried_while_the_call_rings(holder_client, start_call, push_sender):
    push_sender.queued_errors += [PushUnavailableError("429"), PushUnavailableError("503")]

    start_call()

    assert len(list_messages(push_sender, holder_client, CallMessage)) == 1


def test_transient_failure_of_the_silent_push_is_retried(
    holder_client, call, simulator, push_sender
):
    push_sender.queued_errors.append(PushUnavailableError("503"))

    simulator.end_call(call.external_id)

    assert len(list_messages(push_sender, holder_client, SilentMessage)) == 1


def test_attempt_after_the_answer_sends_nothing(holder_client, answered_call, push_sender):
    push_sender.reset()

    pushes.push_incoming_call(UUID(answered_call.id), holder_client.caller.session_id)

    assert push_sender.pushes == []


def test_attempt_after_the_ring_timeout_sends_nothing(
    holder_client, call, push_sender, advance_clock
):
    push_sender.reset()
    advance_clock(seconds=60)

    pushes.push_incoming_call(UUID(call.id), holder_client.caller.session_id)

    assert push_sender.pushes == []


def test_rejected_call_token_is_deleted(holder_client, start_call, push_sender):
    push_sender.queued_errors.append(PushTokenRejectedError("410"))

    start_call()

    assert holder_client.get("/device-token").json == {"hasPushToken": True, "hasCallToken": False}


def test_accept_sends_a_silent_push_to_the_other_phones_only(
    holder_client, member_client, family_call, push_sender
):
    register_device(member_client)
    push_sender.reset()

    holder_client.post(f"{family_call.url}/accept")

    [push] = push_sender.pushes
    assert push.token == get_push_token(member_client)
    assert push.message == SilentMessage(data={"type": "call_ended", "callId": family_call.id})


def test_panel_hang_up_sends_a_silent_push(holder_client, call, simulator, push_sender):
    simulator.end_call(call.external_id)

    assert len(list_messages(push_sender, holder_client, SilentMessage)) == 1


def test_missed_call_alert_opens_its_record(address, call, advance_clock, push_sender):
    advance_clock(seconds=60)

    end_expired_calls()

    [alert] = push_sender.alerts
    assert (alert.title, alert.body) == ("Missed call", "Entrance 2 · Home")
    assert alert.data == {"type": "missed_call", "addressId": address["id"], "callId": call.id}


def test_missed_call_alert_is_in_the_users_language(holder_client, call, simulator, push_sender):
    holder_client.patch("/me", json={"language": "ru"})

    simulator.end_call(call.external_id)

    assert [alert.title for alert in push_sender.alerts] == ["Пропущенный звонок"]


def test_member_who_declined_gets_no_missed_call_alert(
    holder_client, family_call, simulator, push_sender
):
    holder_client.post(f"{family_call.url}/decline")
    push_sender.reset()

    simulator.end_call(family_call.external_id)

    assert list_messages(push_sender, holder_client, AlertMessage) == []


def test_answered_call_sends_no_missed_call_alert(answered_call, simulator, push_sender):
    simulator.end_call(answered_call.external_id)

    assert push_sender.alerts == []
