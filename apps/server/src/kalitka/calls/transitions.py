"""The call state machine.

Each transition is one conditional UPDATE, so of several concurrent requests only one takes effect,
and it holds the row lock while it schedules the side effects. Nothing here commits.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, update

from kalitka.authorization.caller import Caller
from kalitka.calls.alerts import send_missed_call_alerts
from kalitka.calls.announcements import announce_call, stop_ringing
from kalitka.calls.models import CallEndReason, CallRecord, CallState
from kalitka.calls.panel_commands import hang_up_panel
from kalitka.core.clock import get_current_time
from kalitka.core.database import db

RING_TIMEOUT = timedelta(seconds=60)
HEARTBEAT_TIMEOUT = timedelta(seconds=20)
TALK_LIMIT = timedelta(minutes=3)

MISSED_CALL_ALERT_REASONS = {CallEndReason.TIMEOUT, CallEndReason.PANEL_HUNG_UP}
PANEL_END_REASONS = {CallEndReason.PANEL_HUNG_UP, CallEndReason.ANSWERED_ON_HANDSET}

IS_RINGING = CallRecord.state == CallState.RINGING
IS_IN_PROGRESS = CallRecord.ended_at.is_(None)


def accept_call(call_id: UUID, caller: Caller) -> None:
    now = get_current_time()
    for call in _update_calls(
        CallRecord.id == call_id,
        IS_RINGING,
        state=CallState.ANSWERED,
        answered_at=now,
        answered_by_user_id=caller.user_id,
        answered_by_session_id=caller.session_id,
        expires_at=now + HEARTBEAT_TIMEOUT,
    ):
        stop_ringing(call, call.ringing_user_ids)
        announce_call(call)


def decline_calls(user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Stop the user's phones. A call that rings for nobody else becomes missed."""
    for call in _update_calls(
        *conditions,
        IS_IN_PROGRESS,
        CallRecord.ringing_user_ids.contains([user_id]),
        ringing_user_ids=func.array_remove(CallRecord.ringing_user_ids, user_id),
    ):
        stop_ringing(call, [user_id])
        if call.ringing_user_ids:
            announce_call(call)
        else:
            end_calls(CallRecord.id == call.id, reason=CallEndReason.DECLINED)


def extend_call(call_id: UUID, session_id: UUID) -> None:
    _update_calls(
        CallRecord.id == call_id,
        CallRecord.answered_by_session_id == session_id,
        IS_IN_PROGRESS,
        expires_at=func.least(
            get_current_time() + HEARTBEAT_TIMEOUT, CallRecord.answered_at + TALK_LIMIT
        ),
    )


def mark_call_opened(call_id: UUID, caller: Caller) -> None:
    """Record a confirmed open, even if the call ended while the command was in flight."""
    now = get_current_time()
    ended_at = func.coalesce(CallRecord.ended_at, now)
    for call in _update_calls(
        CallRecord.id == call_id,
        CallRecord.state != CallState.OPENED,
        state=CallState.OPENED,
        answered_at=func.coalesce(CallRecord.answered_at, ended_at),
        answered_by_user_id=caller.user_id,
        answered_by_session_id=caller.session_id,
        ended_at=ended_at,
        end_reason=CallEndReason.DOOR_OPENED,
    ):
        _finish_call(call)


def mark_answered_on_handset(*conditions: ColumnElement[bool], answered_at: datetime) -> None:
    """Follow with `end_calls`, because the conversation continues outside the app."""
    _update_calls(*conditions, IS_RINGING, state=CallState.ANSWERED, answered_at=answered_at)


def end_calls(
    *conditions: ColumnElement[bool],
    reason: CallEndReason | ColumnElement[str],
    ended_at: datetime | None = None,
) -> None:
    """End the matching calls in progress: ringing becomes missed, and answered stays answered."""
    end_time = func.least(ended_at or get_current_time(), CallRecord.expires_at)
    for call in _update_calls(
        *conditions,
        IS_IN_PROGRESS,
        state=case((IS_RINGING, CallState.MISSED.value), else_=CallRecord.state),
        # The operator's clock may be behind ours.
        ended_at=func.greatest(end_time, CallRecord.started_at, CallRecord.answered_at),
        end_reason=reason,
    ):
        _finish_call(call)


def end_expired_calls(*conditions: ColumnElement[bool]) -> None:
    is_at_talk_limit = CallRecord.expires_at >= CallRecord.answered_at + TALK_LIMIT
    reason = case(
        (IS_RINGING, CallEndReason.TIMEOUT.value),
        (is_at_talk_limit, CallEndReason.TALK_LIMIT.value),
        else_=CallEndReason.CONNECTION_LOST.value,
    )
    end_calls(*conditions, CallRecord.expires_at <= get_current_time(), reason=reason)


def _update_calls(*conditions: ColumnElement[bool], **values: object) -> Sequence[CallRecord]:
    return db.session.scalars(
        update(CallRecord)
        .where(*conditions)
        .values(**values)
        .returning(CallRecord)
        .execution_options(synchronize_session=False, populate_existing=True)
    ).all()


def _finish_call(call: CallRecord) -> None:
    ringing_user_ids = call.ringing_user_ids
    # ICE servers can include TURN credentials, which the history must not keep.
    call.ice_servers = []
    stop_ringing(call, ringing_user_ids)
    recipients = announce_call(call)
    if call.end_reason not in PANEL_END_REASONS:
        hang_up_panel(call)
    if call.state is CallState.MISSED and call.end_reason in MISSED_CALL_ALERT_REASONS:
        send_missed_call_alerts([item for item in recipients if item.user_id in ringing_user_ids])
