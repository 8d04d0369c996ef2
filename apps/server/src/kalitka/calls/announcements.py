"""What phones and the panel are told about a call. Everything is sent after the commit."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from kalitka.auth.models import DeviceSession
from kalitka.authorization.recipients import select_resident_ids
from kalitka.calls.models import CallRecord
from kalitka.calls.panel_commands import close_session_media
from kalitka.calls.pushes import send_call_ended_push, send_incoming_call_push
from kalitka.calls.serializers import serialize_calls
from kalitka.calls.session_calls import SessionCall, select_session_calls
from kalitka.core.database import db, run_after_commit
from kalitka.notifications.models import DeviceToken
from kalitka.realtime.events import Resource, SocketEvent, emit_to_sessions

SELECT_RESIDENT_SESSIONS = select_session_calls().where(
    CallRecord.id == bindparam("call_id"),
    DeviceSession.user_id.in_(select_resident_ids([bindparam("address_id")])),
)
SELECT_RESIDENT_SESSIONS_WITH_TOKENS = SELECT_RESIDENT_SESSIONS.add_columns(DeviceToken).outerjoin(
    DeviceToken, DeviceToken.session_id == DeviceSession.id
)
SELECT_OTHER_SESSIONS_WITH_TOKENS = (
    select(DeviceSession.id, DeviceToken)
    .outerjoin_from(DeviceSession, DeviceToken)
    .where(
        DeviceSession.user_id.in_(bindparam("user_ids")),
        DeviceSession.id.is_distinct_from(bindparam("session_id")),
    )
)


def start_ringing(call_id: UUID, address_id: UUID) -> None:
    parameters = {"call_id": call_id, "address_id": address_id}
    rows = db.session.execute(SELECT_RESIDENT_SESSIONS_WITH_TOKENS, parameters).all()
    session_calls = [SessionCall.from_row(row) for row in rows]
    _emit_call_updates(session_calls)
    for session_call, row in zip(session_calls, rows, strict=True):
        if session_call.is_ringing and row.DeviceToken:
            send_incoming_call_push(session_call, row.DeviceToken)


def announce_call(call: CallRecord) -> list[SessionCall]:
    """Emit the call's current state to every phone of its address, and return the recipients."""
    parameters = {"call_id": call.id, "address_id": call.address_id}
    rows = db.session.execute(SELECT_RESIDENT_SESSIONS, parameters)
    session_calls = [SessionCall.from_row(row) for row in rows]
    _emit_call_updates(session_calls)
    return session_calls


def _emit_call_updates(session_calls: Sequence[SessionCall]) -> None:
    session_ids = [session_call.session_id for session_call in session_calls]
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
    parameters = {"user_ids": user_ids, "session_id": call.answered_by_session_id}
    sessions = db.session.execute(SELECT_OTHER_SESSIONS_WITH_TOKENS, parameters).all()
    for _, device_token in sessions:
        if device_token:
            send_call_ended_push(call.id, device_token)
    if call.ended_at is None:
        close_session_media(call, [session_id for session_id, _ in sessions])
