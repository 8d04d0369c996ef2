"""The pushes that start and stop a phone's ringing."""

from uuid import UUID

from sqlalchemy import bindparam

from kalitka.auth.models import DeviceSession
from kalitka.calls.models import CallRecord
from kalitka.calls.session_calls import (
    IS_SESSION_RINGING,
    fetch_session_calls,
    select_session_calls,
)
from kalitka.core.clock import get_current_time
from kalitka.core.task_queue import TaskQueue, celery, route_to_queue
from kalitka.integrations.push.sender import CallMessage, SilentMessage
from kalitka.notifications.delivery import deliver_push

RETRY_DELAY_SECONDS = 1
# Enough attempts to cover the whole ring timeout.
MAX_RING_RETRY_COUNT = 60
MAX_CALL_ENDED_RETRY_COUNT = 5


SELECT_SESSION_IF_RINGING = select_session_calls().where(
    CallRecord.id == bindparam("call_id"),
    CallRecord.expires_at > bindparam("now"),
    DeviceSession.id == bindparam("session_id"),
    IS_SESSION_RINGING,
)


@route_to_queue(TaskQueue.CALLS)
@celery.task(default_retry_delay=RETRY_DELAY_SECONDS, max_retries=MAX_RING_RETRY_COUNT)
def push_incoming_call(call_id: UUID, session_id: UUID) -> None:
    """Every attempt checks that the call still rings for this phone."""
    for session_call in fetch_session_calls(
        SELECT_SESSION_IF_RINGING, call_id=call_id, session_id=session_id, now=get_current_time()
    ):
        message = CallMessage(
            call_id=call_id,
            caller_id=session_call.call.door_id,
            caller_name=session_call.caller_name,
            started_at=session_call.call.started_at,
        )
        deliver_push(session_id, message)


@route_to_queue(TaskQueue.CALLS)
@celery.task(default_retry_delay=RETRY_DELAY_SECONDS, max_retries=MAX_CALL_ENDED_RETRY_COUNT)
def push_call_ended(call_id: UUID, session_id: UUID) -> None:
    deliver_push(session_id, SilentMessage(data={"type": "call_ended", "callId": str(call_id)}))
