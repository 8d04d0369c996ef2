"""What phones and the panel are told about a call. Everything is sent after the commit."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from kalitka.auth.models import DeviceSession
from kalitka.authorization.recipients import select_resident_ids
from kalitka.calls.models import CallRecord
from kalitka.calls.panel_commands import close_session_media
from kalitka.calls.pushes import push_call_ended, push_incoming_call
from kalitka.calls.serializers import serialize_calls
from kalitka.calls.session_calls import SessionCall, fetch_session_calls, select_session_calls
from kalitka.core.database import db, run_after_commit
from kalitka.core.task_queue import enqueue_task
from kalitka.realtime.events import Resource, SocketEvent, emit_to_sessions

SELECT_RESIDENT_SESSIONS = select_session_calls().where(
    CallRecord.id == bindparam("call_id"),
    DeviceSession.user_id.in_(select_resident_ids([bindparam("address_id")])),
)


def start_ringing(call: CallRecord) -> None:
    session_calls = _fetch_resident_sessions(call)
    _emit_call_updates(session_calls)
    # Each phone has its own task, so that a slow or retried push delays no other.
    for session_call in session_calls:
        if session_call.session.user_id in call.ringing_user_ids:
            enqueue_task(push_incoming_call, call.id, session_call.session.id)


def announce_call(call: CallRecord) -> None:
    """Emit the call's current state to every phone of its address."""
    _emit_call_updates(_fetch_resident_sessions(call))


def _fetch_resident_sessions(call: CallRecord) -> list[SessionCall]:
    return fetch_session_calls(
        SELECT_RESIDENT_SESSIONS, call_id=call.id, address_id=call.address_id
    )


def _emit_call_updates(session_calls: Sequence[SessionCall]) -> None:
    session_ids = [session_call.session.id for session_call in session_calls]
    payloads = [payload.model_dump(mode="json") for payload in serialize_calls(session_calls)]

    def emit_events() -> None:
        for session_id, payload in zip(session_ids, payloads, strict=True):
            emit_to_sessions(SocketEvent.CALL_UPDATED, payload, [session_id])
        emit_to_sessions(
            SocketEvent.RESOURCE_CHANGED, {"resource": Resource.CALLS.value}, session_ids
        )

    run_after_commit(emit_events)


def stop_ringing(call: CallRecord, user_ids: Sequence[UUID]) -> None:
    """Stop the users' phones, except the one that answered, and close their video."""
    call.ringing_user_ids = [
        user_id for user_id in call.ringing_user_ids if user_id not in user_ids
    ]
    session_ids = db.session.scalars(
        select(DeviceSession.id).where(
            DeviceSession.user_id.in_(user_ids),
            DeviceSession.id.is_distinct_from(call.answered_by_session_id),
        )
    ).all()
    for session_id in session_ids:
        enqueue_task(push_call_ended, call.id, session_id)
    if call.ended_at is None:
        close_session_media(call, session_ids)
