"""The pushes that start and stop a phone's ringing. The tasks are only their retries."""

from uuid import UUID

from kalitka.auth.models import DeviceSession
from kalitka.calls.models import CallRecord
from kalitka.calls.session_calls import IS_SESSION_RINGING, SessionCall, list_session_calls
from kalitka.core.clock import get_current_time
from kalitka.core.task_queue import TaskQueue, celery, route_to_queue
from kalitka.integrations.push.sender import CallMessage, SilentMessage
from kalitka.notifications.delivery import (
    URGENT_RETRY_DELAY_SECONDS,
    deliver_push,
    send_urgent_push,
)
from kalitka.notifications.models import DeviceToken

# Enough attempts to cover the whole ring timeout.
MAX_RING_RETRY_COUNT = 60
MAX_CALL_ENDED_RETRY_COUNT = 5


def send_incoming_call_push(session_call: SessionCall, device_token: DeviceToken) -> None:
    retry = push_incoming_call.s(session_call.call.id, session_call.session_id)
    send_urgent_push(device_token, _build_call_message(session_call), retry)


def send_call_ended_push(call_id: UUID, device_token: DeviceToken) -> None:
    retry = push_call_ended.s(call_id, device_token.session_id)
    send_urgent_push(device_token, _build_call_ended_message(call_id), retry)


@route_to_queue(TaskQueue.CALLS)
@celery.task(default_retry_delay=URGENT_RETRY_DELAY_SECONDS, max_retries=MAX_RING_RETRY_COUNT)
def push_incoming_call(call_id: UUID, session_id: UUID) -> None:
    """Every attempt checks that the call still rings for this phone."""
    for session_call in list_session_calls(
        CallRecord.id == call_id,
        CallRecord.expires_at > get_current_time(),
        DeviceSession.id == session_id,
        IS_SESSION_RINGING,
    ):
        deliver_push(session_id, _build_call_message(session_call))


@route_to_queue(TaskQueue.CALLS)
@celery.task(default_retry_delay=URGENT_RETRY_DELAY_SECONDS, max_retries=MAX_CALL_ENDED_RETRY_COUNT)
def push_call_ended(call_id: UUID, session_id: UUID) -> None:
    deliver_push(session_id, _build_call_ended_message(call_id))


def _build_call_message(session_call: SessionCall) -> CallMessage:
    return CallMessage(
        call_id=session_call.call.id,
        caller_id=session_call.call.door_id,
        caller_name=session_call.caller_name,
        started_at=session_call.call.started_at,
    )


def _build_call_ended_message(call_id: UUID) -> SilentMessage:
    return SilentMessage(data={"type": "call_ended", "callId": str(call_id)})
