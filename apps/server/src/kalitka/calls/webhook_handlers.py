from datetime import datetime
from uuid import UUID

from prometheus_client import Histogram
from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address, AddressPreference
from kalitka.auth.models import DeviceSession
from kalitka.authorization.recipients import select_resident_ids
from kalitka.calls import transitions
from kalitka.calls.announcements import announce_call
from kalitka.calls.models import CallEndReason, CallRecord, CallState, CallWebhookState
from kalitka.calls.pushes import dispatch_call_pushes
from kalitka.calls.snapshots import add_snapshot
from kalitka.core.clock import get_current_time
from kalitka.core.database import db, run_after_commit
from kalitka.core.request_logging import get_request_time
from kalitka.core.settings import OperatorId
from kalitka.core.task_queue import enqueue_task
from kalitka.doors.models import AddressDoor, Door
from kalitka.integrations.operator import events
from kalitka.users.models import User

END_REASONS = {
    events.CallEndReason.HUNG_UP: CallEndReason.PANEL_HUNG_UP,
    events.CallEndReason.TIMED_OUT: CallEndReason.TIMEOUT,
    events.CallEndReason.ANSWERED_ON_HANDSET: CallEndReason.ANSWERED_ON_HANDSET,
}

ring_latency_histogram = Histogram(
    "kalitka_ring_latency_seconds",
    "Time from the receipt of call.started until its socket events are published.",
    ["operator"],
)


def handle_call_started(operator: OperatorId, event: events.CallStarted) -> None:
    webhook_state = _lock_webhook_state(operator, event.call_id)
    call = _insert_call(operator, event)
    if call is None:
        return
    if event.snapshot:
        add_snapshot(call.id, event.snapshot)

    if webhook_state.end_reason and webhook_state.ended_at:
        _end_call(CallRecord.id == call.id, webhook_state.end_reason, webhook_state.ended_at)
    elif call.expires_at <= get_current_time():
        transitions.end_expired_calls(CallRecord.id == call.id)
    else:
        announce_call(call)
        run_after_commit(lambda: _record_ring_latency(operator))
        enqueue_task(dispatch_call_pushes, call.id)


def handle_call_ended(operator: OperatorId, event: events.CallEnded) -> None:
    ended_at = min(event.occurred_at, get_current_time())
    _lock_webhook_state(operator, event.call_id, ended_at=ended_at, end_reason=event.reason)
    is_event_call = and_(CallRecord.operator == operator, CallRecord.external_id == event.call_id)
    _end_call(is_event_call, event.reason, ended_at)


def _lock_webhook_state(
    operator: OperatorId, external_id: str, **values: object
) -> CallWebhookState:
    values["updated_at"] = get_current_time()
    return db.session.scalars(
        insert(CallWebhookState)
        .values(operator=operator, external_id=external_id, **values)
        .on_conflict_do_update(index_elements=["operator", "external_id"], set_=values)
        .returning(CallWebhookState)
    ).one()


def _insert_call(operator: OperatorId, event: events.CallStarted) -> CallRecord | None:
    """Return None for a repeated call, an unlinked flat or a door that is not the flat's."""
    address_door = db.session.scalar(
        select(AddressDoor)
        .join_from(AddressDoor, Door)
        .join_from(AddressDoor, Address)
        .join(OperatorAccount)
        .where(
            OperatorAccount.operator == operator,
            OperatorAccount.contract_no == event.contract_no,
            Address.external_id == event.address_id,
            Door.external_id == event.door_id,
            # A delayed webhook must not show the previous owner's visitor to the new owner.
            func.least(OperatorAccount.owner_since, OperatorAccount.linked_at) <= event.occurred_at,
        )
    )
    if address_door is None:
        return None
    started_at = min(event.occurred_at, get_current_time())
    return db.session.scalar(
        insert(CallRecord)
        .values(
            operator=operator,
            external_id=event.call_id,
            address_id=address_door.address_id,
            door_id=address_door.door_id,
            state=CallState.RINGING,
            started_at=started_at,
            expires_at=started_at + transitions.RING_TIMEOUT,
            ringing_user_ids=_build_ringing_user_ids(address_door.address_id),
            ice_servers=[server.model_dump() for server in event.ice_servers],
            has_snapshot=event.snapshot is not None,
        )
        .on_conflict_do_nothing()
        .returning(CallRecord)
    )


def _build_ringing_user_ids(address_id: UUID) -> ColumnElement[list[UUID]]:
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


def _end_call(
    is_event_call: ColumnElement[bool], reason: events.CallEndReason, ended_at: datetime
) -> None:
    if reason is events.CallEndReason.ANSWERED_ON_HANDSET:
        transitions.mark_answered_on_handset(is_event_call, answered_at=ended_at)
    transitions.end_calls(is_event_call, reason=END_REASONS[reason], ended_at=ended_at)


def _record_ring_latency(operator: OperatorId) -> None:
    latency = get_current_time() - get_request_time()
    ring_latency_histogram.labels(operator=operator).observe(latency.total_seconds())
