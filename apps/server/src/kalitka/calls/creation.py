"""Stores a new call. The statements are built once, because a ring waits for them."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address, AddressPreference
from kalitka.auth.models import DeviceSession
from kalitka.authorization.recipients import select_resident_ids
from kalitka.calls.models import CallRecord, CallState
from kalitka.calls.transitions import RING_TIMEOUT
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.core.settings import OperatorId
from kalitka.doors.models import AddressDoor, Door
from kalitka.integrations.operator.events import CallStarted
from kalitka.users.models import User


@dataclass(frozen=True)
class NewCall:
    id: UUID
    address_id: UUID
    expires_at: datetime


def _build_ringing_user_ids(address_id: BindParameter[UUID]) -> ColumnElement[list[UUID]]:
    """Build the array of the signed-in residents who accept calls from the address."""
    is_signed_in = exists().where(DeviceSession.user_id == User.id)
    has_muted_address = exists().where(
        AddressPreference.address_id == address_id,
        AddressPreference.user_id == User.id,
        AddressPreference.calls_muted,
    )
    user_ids = select(User.id).where(
        User.id.in_(select_resident_ids([address_id])),
        User.notify_calls,
        is_signed_in,
        ~has_muted_address,
    )
    return func.array(user_ids.scalar_subquery())


SELECT_ADDRESS_DOOR = (
    select(AddressDoor.address_id, AddressDoor.door_id)
    .join_from(AddressDoor, Door)
    .join_from(AddressDoor, Address)
    .join(OperatorAccount)
    .where(
        OperatorAccount.operator == bindparam("operator"),
        OperatorAccount.contract_no == bindparam("contract_no"),
        Address.external_id == bindparam("address_id"),
        Door.external_id == bindparam("door_id"),
        # A delayed webhook must not show the previous owner's visitor to the new owner.
        func.least(OperatorAccount.owner_since, OperatorAccount.linked_at)
        <= bindparam("occurred_at"),
    )
)
INSERT_CALL = (
    insert(CallRecord)
    .values(ringing_user_ids=_build_ringing_user_ids(bindparam("ringing_address_id")))
    .on_conflict_do_nothing()
    .returning(CallRecord.id, CallRecord.address_id, CallRecord.expires_at)
    .execution_options(dml_strategy="raw")
)


def insert_call(operator: OperatorId, event: CallStarted) -> NewCall | None:
    """Return None for a repeated call, an unlinked flat or a door that is not the flat's."""
    event_fields = {"operator": operator, **dict(event)}
    address_door = db.session.execute(SELECT_ADDRESS_DOOR, event_fields).first()
    if address_door is None:
        return None
    started_at = min(event.occurred_at, get_current_time())
    values = {
        "operator": operator,
        "external_id": event.call_id,
        "address_id": address_door.address_id,
        "door_id": address_door.door_id,
        "state": CallState.RINGING,
        "started_at": started_at,
        "expires_at": started_at + RING_TIMEOUT,
        "ringing_address_id": address_door.address_id,
        "ice_servers": [server.model_dump() for server in event.ice_servers],
        "has_snapshot": event.snapshot is not None,
    }
    row = db.session.execute(INSERT_CALL, values).first()
    return NewCall(*row) if row else None
