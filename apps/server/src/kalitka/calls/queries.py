"""Reads of calls. Each first ends the calls past their deadline, in case the worker is stopped."""

from uuid import UUID

from sqlalchemy import and_, or_, select, true

from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address
from kalitka.auth.models import DeviceSession
from kalitka.authorization.access import build_account_filter, list_address_ids
from kalitka.authorization.caller import Caller
from kalitka.calls import schemas
from kalitka.calls.models import CallRecord
from kalitka.calls.serializers import serialize_call, serialize_calls
from kalitka.calls.session_calls import (
    IS_SESSION_RINGING,
    SessionCall,
    list_session_calls,
    select_session_calls,
)
from kalitka.calls.transitions import IS_IN_PROGRESS, end_expired_calls
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.core.errors import NotFoundError
from kalitka.core.pagination import fetch_merged_page


def require_call_access(user_id: UUID, call_id: UUID) -> CallRecord:
    call = db.session.scalar(
        select(CallRecord)
        .join(Address)
        .join(OperatorAccount)
        .where(CallRecord.id == call_id, build_account_filter(user_id))
    )
    if call is None:
        raise NotFoundError(f"call_id={call_id} was not found")
    if call.ended_at is None and call.expires_at <= get_current_time():
        _apply_deadlines([call.address_id])
        # A concurrent sweep may have ended the call instead of this request.
        db.session.refresh(call)
    return call


def get_session_call(call_id: UUID, session_id: UUID) -> SessionCall:
    session_calls = list_session_calls(CallRecord.id == call_id, DeviceSession.id == session_id)
    if not session_calls:
        raise NotFoundError(f"call_id={call_id} or session_id={session_id} was deleted")
    return session_calls[0]


def get_call(caller: Caller, call_id: UUID) -> schemas.Call:
    require_call_access(caller.user_id, call_id)
    return serialize_call(get_session_call(call_id, caller.session_id))


def list_active_calls(caller: Caller) -> schemas.CallPage:
    address_ids = list_address_ids(caller.user_id)
    _apply_deadlines(address_ids)
    session_calls = list_session_calls(
        CallRecord.address_id.in_(address_ids),
        IS_IN_PROGRESS,
        DeviceSession.id == caller.session_id,
        or_(IS_SESSION_RINGING, CallRecord.answered_by_session_id == caller.session_id),
    )
    return schemas.CallPage(items=serialize_calls(session_calls))


def list_calls(caller: Caller, query: schemas.CallQuery) -> schemas.CallPage:
    address_ids = list_address_ids(caller.user_id, query.address_id)
    _apply_deadlines(address_ids)
    has_state = CallRecord.state == query.state if query.state else true()
    rows, next_cursor = fetch_merged_page(
        select_session_calls().where(DeviceSession.id == caller.session_id),
        query,
        partitions=[
            and_(CallRecord.address_id == address_id, has_state) for address_id in address_ids
        ],
        time_column=CallRecord.started_at,
        id_column=CallRecord.id,
    )
    session_calls = [SessionCall.from_row(row) for row in rows]
    return schemas.CallPage(items=serialize_calls(session_calls), next_cursor=next_cursor)


def _apply_deadlines(address_ids: list[UUID]) -> None:
    end_expired_calls(CallRecord.address_id.in_(address_ids))
    commit_transaction()
