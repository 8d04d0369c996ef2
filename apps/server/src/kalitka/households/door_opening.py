"""A resident's open command, which also ends a call from that door."""

from uuid import UUID

from sqlalchemy import bindparam, or_, select

from kalitka.authorization.access import DoorAccess
from kalitka.authorization.caller import Caller
from kalitka.calls.models import CallRecord
from kalitka.calls.transitions import IS_IN_PROGRESS, IS_RINGING, mark_call_opened
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.doors.commands import OpenCommand, open_door
from kalitka.doors.models import DoorOpening, OpeningMethod

# Another member's conversation is theirs to end.
SELECT_DOOR_CALL_ID = select(CallRecord.id).where(
    CallRecord.address_id == bindparam("address_id"),
    CallRecord.door_id == bindparam("door_id"),
    CallRecord.expires_at > bindparam("now"),
    IS_IN_PROGRESS,
    or_(IS_RINGING, CallRecord.answered_by_user_id == bindparam("user_id")),
)


def open_resident_door(
    caller: Caller, access: DoorAccess, idempotency_key: str | None
) -> DoorOpening:
    call_id = _find_door_call_id(caller.user_id, access)
    command = OpenCommand(
        door=access.door,
        address_id=access.address_id,
        method=OpeningMethod.CALL if call_id else OpeningMethod.APP,
        idempotency_key=idempotency_key,
        user_id=caller.user_id,
    )
    opening = open_door(command)
    if call_id:
        mark_call_opened(call_id, caller)
        commit_transaction()
    return opening


def _find_door_call_id(user_id: UUID, access: DoorAccess) -> UUID | None:
    parameters = {
        "address_id": access.address_id,
        "door_id": access.door.id,
        "now": get_current_time(),
        "user_id": user_id,
    }
    return db.session.scalar(SELECT_DOOR_CALL_ID, parameters)
