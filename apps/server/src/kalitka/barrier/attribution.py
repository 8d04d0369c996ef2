"""Decides whose log shows a car, by the registrations at the time of its passage.

The plate's earliest resident registration takes precedence over all others, so adding a
neighbour's plate as a vehicle or to a pass reveals none of its movements.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from kalitka.barrier.models import BarrierSource, DenialReason
from kalitka.core.database import db
from kalitka.core.plates import normalize_plate
from kalitka.core.settings import OperatorId
from kalitka.credentials.models import Credential
from kalitka.integrations.operator.events import BarrierAccessAttempted
from kalitka.passes.models import GuestPass
from kalitka.vehicles.models import Vehicle

# The barrier's clock may be behind ours when a driver adds a plate while waiting there.
CLOCK_SKEW_TOLERANCE = timedelta(minutes=1)


@dataclass(frozen=True, kw_only=True)
class Attribution:
    source: BarrierSource
    address_id: UUID | None = None
    pass_id: UUID | None = None
    label: str | None = None
    denial_reason: DenialReason | None = None


def attribute_event(operator: OperatorId, event: BarrierAccessAttempted) -> list[Attribution]:
    if event.is_emergency_vehicle:
        return [Attribution(source=BarrierSource.EMERGENCY)]
    plate = normalize_plate(event.plate or "")
    if plate is None:
        return []
    is_registration = and_(
        Credential.operator == operator,
        Credential.value == plate,
        Credential.external_door_ids.contains([event.door_id]),
        Credential.created_at <= event.occurred_at + CLOCK_SKEW_TOLERANCE,
    )
    if attribution := _attribute_to_resident(event, is_registration):
        return [attribution]
    return _attribute_to_passes(event, is_registration)


def _attribute_to_resident(
    event: BarrierAccessAttempted, is_registration: ColumnElement[bool]
) -> Attribution | None:
    registrations = db.session.execute(
        select(Vehicle, Credential)
        .join(Credential)
        .where(is_registration)
        .order_by(Credential.created_at)
    )
    for vehicle, credential in registrations:
        if credential.is_valid_at(event.occurred_at):
            denial_reason = _get_refusal_reason(credential, event.occurred_at)
            return Attribution(
                source=BarrierSource.RESIDENT if event.opened else BarrierSource.DENIED,
                address_id=vehicle.address_id,
                label=vehicle.label,
                denial_reason=None if event.opened else denial_reason,
            )
    return None


def _attribute_to_passes(
    event: BarrierAccessAttempted, is_registration: ColumnElement[bool]
) -> list[Attribution]:
    registrations = db.session.execute(
        select(GuestPass, Credential)
        .join(Credential, GuestPass.plate_credential_id == Credential.id)
        .where(is_registration)
        .order_by(func.coalesce(GuestPass.revoked_at, GuestPass.valid_to))
    ).all()
    valid_registrations = [
        row for row in registrations if row.Credential.is_valid_at(event.occurred_at)
    ]
    if event.opened or valid_registrations:
        registrations = valid_registrations

    # An address gets one entry, for its pass that ends last.
    attributions = {}
    for guest_pass, credential in registrations:
        denial_reason = _get_pass_denial_reason(guest_pass, credential, event.occurred_at)
        attributions[guest_pass.address_id] = Attribution(
            source=BarrierSource.GUEST if event.opened else BarrierSource.DENIED,
            address_id=guest_pass.address_id,
            pass_id=guest_pass.id,
            label=guest_pass.guest_name,
            denial_reason=None if event.opened else denial_reason,
        )
    return list(attributions.values())


def _get_pass_denial_reason(
    guest_pass: GuestPass, credential: Credential, instant: datetime
) -> DenialReason:
    if guest_pass.revoked_at and guest_pass.revoked_at <= instant:
        return DenialReason.PASS_REVOKED
    if guest_pass.valid_to <= instant:
        return DenialReason.PASS_EXPIRED
    if instant < guest_pass.valid_from:
        return DenialReason.PASS_NOT_STARTED
    return _get_refusal_reason(credential, instant)


def _get_refusal_reason(credential: Credential, instant: datetime) -> DenialReason:
    """Explain the denial of a plate that should have opened the barrier."""
    if credential.is_confirmed_at(instant):
        return DenialReason.BARRIER_REFUSED
    return DenialReason.NOT_ACTIVATED
