"""The pushes that start and stop a phone's ringing, and the missed-call notification."""

from collections.abc import Sequence
from uuid import UUID

from kalitka.auth.models import DeviceSession
from kalitka.calls.models import CallRecord
from kalitka.calls.views import IS_SESSION_RINGING, list_call_views
from kalitka.core.clock import get_current_time
from kalitka.core.localization import Language
from kalitka.core.task_queue import TaskQueue, celery, publish_task, route_to_queue
from kalitka.integrations.push.sender import CallMessage, SilentMessage
from kalitka.notifications.alerts import Alert, AlertChannel, AlertType, send_alert
from kalitka.notifications.delivery import deliver_push

RETRY_DELAY_SECONDS = 1
# Enough attempts to cover the whole ring timeout.
MAX_RING_RETRY_COUNT = 60
MAX_CALL_ENDED_RETRY_COUNT = 5

MISSED_CALL_TITLE = {Language.EN: "Missed call", Language.RU: "Пропущенный звонок"}


@route_to_queue(TaskQueue.CALLS)
@celery.task
def dispatch_call_pushes(call_id: UUID) -> None:
    """Start one task for each phone, so that a slow or retried push delays no other."""
    for view in list_call_views(CallRecord.id == call_id, IS_SESSION_RINGING):
        publish_task(push_incoming_call, call_id, view.session.id)


@route_to_queue(TaskQueue.CALLS)
@celery.task(default_retry_delay=RETRY_DELAY_SECONDS, max_retries=MAX_RING_RETRY_COUNT)
def push_incoming_call(call_id: UUID, session_id: UUID) -> None:
    """Every attempt checks that the call still rings for this phone."""
    for view in list_call_views(
        CallRecord.id == call_id,
        CallRecord.expires_at > get_current_time(),
        DeviceSession.id == session_id,
        IS_SESSION_RINGING,
    ):
        message = CallMessage(
            call_id=call_id,
            caller_id=view.call.door_id,
            caller_name=view.caller_name,
            started_at=view.call.started_at,
        )
        deliver_push(session_id, message)


@route_to_queue(TaskQueue.CALLS)
@celery.task(default_retry_delay=RETRY_DELAY_SECONDS, max_retries=MAX_CALL_ENDED_RETRY_COUNT)
def push_call_ended(call_id: UUID, session_id: UUID) -> None:
    deliver_push(session_id, SilentMessage(data={"type": "call_ended", "callId": str(call_id)}))


def send_missed_call_alerts(call_id: UUID, user_ids: Sequence[UUID]) -> None:
    """Send each user an alert of their own, because the address label is personal."""
    views = list_call_views(CallRecord.id == call_id, DeviceSession.user_id.in_(user_ids))
    view_by_user_id = {view.session.user_id: view for view in views}
    for user_id, view in view_by_user_id.items():
        alert = Alert(
            type=AlertType.MISSED_CALL,
            channel=AlertChannel.CALLS,
            title=MISSED_CALL_TITLE,
            body=view.caller_name,
            data={"addressId": view.call.address_id, "callId": view.call.id},
        )
        send_alert(alert, [user_id])
