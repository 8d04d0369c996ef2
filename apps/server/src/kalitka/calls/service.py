"""What a resident does with a call. Every action is safe to repeat."""

from uuid import UUID

from kalitka.authorization.access import require_door_access
from kalitka.authorization.caller import Caller
from kalitka.calls import schemas, transitions
from kalitka.calls.errors import build_conflict_error
from kalitka.calls.models import CallEndReason, CallRecord, CallState
from kalitka.calls.queries import get_session_call, require_call_access
from kalitka.calls.serializers import serialize_call
from kalitka.calls.session_calls import SessionCall
from kalitka.core.database import commit_transaction
from kalitka.doors.commands import OpenCommand, open_door
from kalitka.doors.models import OpeningMethod


def accept_call(caller: Caller, call_id: UUID) -> schemas.Call:
    require_call_access(caller.user_id, call_id)
    transitions.accept_call(call_id, caller)
    commit_transaction()
    return serialize_call(_require_answered_here(caller, call_id))


def decline_call(caller: Caller, call_id: UUID) -> schemas.Call:
    require_call_access(caller.user_id, call_id)
    transitions.decline_calls(caller.user_id, CallRecord.id == call_id)
    commit_transaction()
    return serialize_call(get_session_call(call_id, caller.session_id))


def end_call(caller: Caller, call_id: UUID) -> schemas.Call:
    require_call_access(caller.user_id, call_id)
    transitions.end_calls(
        CallRecord.id == call_id,
        CallRecord.answered_by_session_id == caller.session_id,
        reason=CallEndReason.HUNG_UP,
    )
    commit_transaction()
    return serialize_call(_require_answered_here(caller, call_id))


def record_heartbeat(caller: Caller, call_id: UUID) -> schemas.Call:
    require_call_access(caller.user_id, call_id)
    transitions.extend_call(call_id, caller.session_id)
    commit_transaction()
    return serialize_call(_require_answered_here(caller, call_id))


def open_call_door(caller: Caller, call_id: UUID, idempotency_key: str | None) -> schemas.Call:
    call = require_call_access(caller.user_id, call_id)
    is_repeat = call.state is CallState.OPENED and call.answered_by_session_id == caller.session_id
    if not is_repeat:
        _send_open_command(caller, call, idempotency_key)
        transitions.mark_call_opened(call_id, caller)
        commit_transaction()
    return serialize_call(get_session_call(call_id, caller.session_id))


def _send_open_command(caller: Caller, call: CallRecord, idempotency_key: str | None) -> None:
    if call.state is not CallState.RINGING and not call.is_connected_to(caller.session_id):
        raise build_conflict_error(call, caller.session_id)
    command = OpenCommand(
        door=require_door_access(caller.user_id, call.door_id, call.address_id).door,
        address_id=call.address_id,
        method=OpeningMethod.CALL,
        idempotency_key=idempotency_key,
        user_id=caller.user_id,
    )
    open_door(command)


def _require_answered_here(caller: Caller, call_id: UUID) -> SessionCall:
    session_call = get_session_call(call_id, caller.session_id)
    if session_call.call.answered_by_session_id != caller.session_id:
        raise build_conflict_error(session_call.call, caller.session_id)
    return session_call
