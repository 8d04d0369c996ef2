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
from kalitka.core.task_queue import TaskQueue, celery, publish_task, route_to_queue
from kalitka.integrations.push.sender import CallMessage, SilentMessage
from kalitka.notifications.delivery import deliver_push

RETRY_DELAY_SECONDS = 1
# Enough attempts to cover the whole ring timeout.
MAX_RING_RETRY_COUNT = 60
MAX_CALL_ENDED_RETRY_COUNT = 5


SELECT_RINGING_SESSIONS = select_session_calls().where(
    CallRecord.id == bindparam("call_id"), IS_SESSION_RINGING
)
SELECT_SESSION_IF_RINGING = SELECT_RINGING_SESSIONS.where(
    DeviceSession.id == bindparam("session_id"), CallRecord.expires_at > bindparam("now")
)


@route_to_queue(TaskQueue.CALLS)
@celery.task
def dispatch_call_pushes(call_id: UUID) -> None:
    """Start one task for each phone, so that a slow or retried push delays no other."""
    for session_call in fetch_session_calls(SELECT_RINGING_SESSIONS, call_id=call_id):
        publish_task(push_incoming_call, call_id, session_call.session.id)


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
