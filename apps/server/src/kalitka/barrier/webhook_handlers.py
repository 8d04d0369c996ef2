from dataclasses import asdict

from sqlalchemy import select

from kalitka.authorization.recipients import (
    select_door_user_ids,
    select_holder_ids,
    select_resident_ids,
)
from kalitka.barrier.alerts import send_barrier_alert
from kalitka.barrier.attribution import attribute_event
from kalitka.barrier.models import BarrierEvent, BarrierSource
from kalitka.core.advisory_locks import acquire_advisory_lock
from kalitka.core.database import db
from kalitka.core.plates import normalize_plate
from kalitka.core.settings import OperatorId
from kalitka.doors.models import Door
from kalitka.doors.service import find_door
from kalitka.integrations.operator.events import BarrierAccessAttempted
from kalitka.realtime.events import Resource, announce_change


def handle_barrier_access_attempted(operator: OperatorId, event: BarrierAccessAttempted) -> None:
    barrier = find_door(operator, event.door_id)
    if barrier is None or _is_event_logged(barrier, event.event_id):
        return
    for attribution in attribute_event(operator, event):
        entry = BarrierEvent(
            door_id=barrier.id,
            external_id=event.event_id,
            plate=normalize_plate(event.plate or "") or event.plate,
            at=event.occurred_at,
            direction=event.direction,
            **asdict(attribution),
        )
        db.session.add(entry)
        _announce_entry(entry)


def _is_event_logged(barrier: Door, external_id: str) -> bool:
    # An event has a row for each address, so no unique constraint can reject its repetition.
    acquire_advisory_lock(f"barrier-event/{barrier.id}/{external_id}")
    statement = select(BarrierEvent.id).filter_by(door_id=barrier.id, external_id=external_id)
    return db.session.scalar(statement) is not None


def _announce_entry(entry: BarrierEvent) -> None:
    if entry.address_id is None:
        announce_change(Resource.BARRIER_LOG, select_door_user_ids(entry.door_id))
        return
    announce_change(Resource.BARRIER_LOG, select_resident_ids([entry.address_id]))
    if entry.source is BarrierSource.GUEST:
        announce_change(Resource.PASSES, select_holder_ids([entry.address_id]))
    send_barrier_alert(entry.address_id, entry)
