"""Stores a new call. It takes one statement, built once, because a ring waits for it."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.dml import ReturningInsert

from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address, AddressPreference
from kalitka.auth.models import DeviceSession
from kalitka.authorization.recipients import Ids, select_resident_ids
from kalitka.calls.models import CallRecord, CallState
from kalitka.calls.transitions import RING_TIMEOUT
from kalitka.core.clock import get_current_time
from kalitka.core.query_execution import execute_prebuilt
from kalitka.core.settings import OperatorId
from kalitka.doors.models import AddressDoor, Door
from kalitka.integrations.operator.events import CallStarted
from kalitka.users.models import User

PARAMETER_COLUMNS = (
    CallRecord.operator,
    CallRecord.external_id,
    CallRecord.state,
    CallRecord.started_at,
    CallRecord.expires_at,
    CallRecord.ice_servers,
    CallRecord.has_snapshot,
)


@dataclass(frozen=True)
class NewCall:
    id: UUID
    address_id: UUID
    expires_at: datetime


def _select_address_door() -> Select[UUID, UUID]:
    return (
        select(AddressDoor.address_id, AddressDoor.door_id)
        .join_from(AddressDoor, Door)
        .join_from(AddressDoor, Address)
        .join(OperatorAccount)
        .where(
            OperatorAccount.operator == bindparam("account_operator"),
            OperatorAccount.contract_no == bindparam("contract_no"),
            Address.external_id == bindparam("external_address_id"),
            Door.external_id == bindparam("external_door_id"),
            # A delayed webhook must not show the previous owner's visitor to the new owner.
            func.least(OperatorAccount.owner_since, OperatorAccount.linked_at)
            <= bindparam("occurred_at"),
        )
    )


def _select_ringing_user_ids(address_ids: Ids) -> Select[UUID]:
    """Select the signed-in residents who accept calls from the address."""
    is_signed_in = exists().where(DeviceSession.user_id == User.id)
    has_muted_address = exists().where(
        AddressPreference.address_id.in_(address_ids),
        AddressPreference.user_id == User.id,
        AddressPreference.calls_muted,
    )
    return select(User.id).where(
        User.id.in_(select_resident_ids(address_ids)),
        User.notify_calls,
        is_signed_in,
        ~has_muted_address,
    )


def _build_call_insert() -> ReturningInsert[UUID, UUID, datetime]:
    address_door = _select_address_door().cte()
    ringing_user_ids = _select_ringing_user_ids(select(address_door.c.address_id).correlate(None))
    values: dict[InstrumentedAttribute[Any], ColumnElement[Any]] = {
        CallRecord.address_id: address_door.c.address_id,
        CallRecord.door_id: address_door.c.door_id,
        CallRecord.ringing_user_ids: func.array(ringing_user_ids.scalar_subquery()),
        **{column: bindparam(column.key, type_=column.type) for column in PARAMETER_COLUMNS},
    }
    return (
        insert(CallRecord)
        .from_select(list(values), select(*values.values()))
        .on_conflict_do_nothing()
        .returning(CallRecord.id, CallRecord.address_id, CallRecord.expires_at)
    )


INSERT_CALL = _build_call_insert()


def insert_call(operator: OperatorId, event: CallStarted) -> NewCall | None:
    """Return None for a repeated call, an unlinked flat or a door that is not the flat's."""
    started_at = min(event.occurred_at, get_current_time())
    lookup_values = {
        "account_operator": operator,
        "contract_no": event.contract_no,
        "external_address_id": event.address_id,
        "external_door_id": event.door_id,
        "occurred_at": event.occurred_at,
    }
    column_values = {
        "operator": operator,
        "external_id": event.call_id,
        "state": CallState.RINGING,
        "started_at": started_at,
        "expires_at": started_at + RING_TIMEOUT,
        "ice_servers": [server.model_dump() for server in event.ice_servers],
        "has_snapshot": event.snapshot is not None,
    }
    row = execute_prebuilt(INSERT_CALL, {**lookup_values, **column_values}).first()
    return NewCall(*row) if row else None
