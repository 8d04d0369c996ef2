from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from kalitka.addresses.models import Address
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.core.errors import NotFoundError
from kalitka.credentials.sync_status import SyncStatus, build_sync_status
from kalitka.doors import schemas as door_schemas
from kalitka.doors.commands import OpenCommand, open_door
from kalitka.doors.models import Door, DoorOpening, OpeningMethod
from kalitka.doors.service import list_doors
from kalitka.guest_page import schemas
from kalitka.integrations.operator.schemas import DoorKind
from kalitka.passes.alerts import announce_arrival
from kalitka.passes.models import GuestPass

# A page that is reloaded later must not claim that the door has just opened.
RESULT_DISPLAY_DURATION = timedelta(seconds=20)


@dataclass(frozen=True, kw_only=True)
class PassDetails:
    """What a guest may see. It omits the flat and the name that the holder gave the guest."""

    street: str
    entrance_names: list[str]
    doors: list[door_schemas.Door]
    code: str | None
    plate: str | None
    valid_from: datetime
    valid_to: datetime
    has_started: bool
    is_activating: bool


def require_pass(link_token: str) -> GuestPass:
    # PostgreSQL rejects a NUL character even in a comparison.
    statement = select(GuestPass).filter_by(link_token=link_token)
    guest_pass = db.session.scalar(statement) if link_token.isalnum() else None
    if guest_pass is None:
        raise NotFoundError("No pass has this link_token")
    return guest_pass


def describe_pass(guest_pass: GuestPass) -> PassDetails:
    address = db.session.get_one(Address, guest_pass.address_id)
    time_zone = ZoneInfo(address.time_zone)
    doors = list_doors([address.id])
    sync_status = db.session.scalar(
        select(build_sync_status(GuestPass.code_credential_id, GuestPass.plate_credential_id))
        .select_from(GuestPass)
        .where(GuestPass.id == guest_pass.id)
    )
    return PassDetails(
        street=address.street,
        entrance_names=[door.name for door in doors if door.kind is DoorKind.ENTRANCE],
        doors=[door for door in doors if _covers_door(guest_pass, door)],
        code=guest_pass.code,
        plate=guest_pass.plate,
        valid_from=guest_pass.valid_from.astimezone(time_zone),
        valid_to=guest_pass.valid_to.astimezone(time_zone),
        has_started=guest_pass.valid_from <= get_current_time(),
        is_activating=sync_status == SyncStatus.ACTIVATING,
    )


def open_guest_door(guest_pass: GuestPass, form: schemas.OpenDoorForm) -> None:
    doors = list_doors([guest_pass.address_id])
    if not any(door.id == form.door_id and _covers_door(guest_pass, door) for door in doors):
        raise NotFoundError(f"pass_id={guest_pass.id} does not cover door_id={form.door_id}")
    command = OpenCommand(
        door=db.session.get_one(Door, form.door_id),
        address_id=guest_pass.address_id,
        method=OpeningMethod.GUEST,
        idempotency_key=_build_idempotency_key(guest_pass.id, form.key),
        pass_id=guest_pass.id,
    )
    opening = open_door(command)
    announce_arrival(guest_pass, command.door, opening.at)
    commit_transaction()


def find_recent_opening(pass_id: UUID, form_key: UUID) -> DoorOpening | None:
    return db.session.scalar(
        select(DoorOpening)
        .filter_by(pass_id=pass_id, idempotency_key=_build_idempotency_key(pass_id, form_key))
        .where(DoorOpening.at > get_current_time() - RESULT_DISPLAY_DURATION)
    )


def _covers_door(guest_pass: GuestPass, door: door_schemas.Door) -> bool:
    return guest_pass.type.covers_barriers if door.is_barrier else guest_pass.type.covers_doors


def _build_idempotency_key(pass_id: UUID, form_key: UUID) -> str:
    return f"guest/{pass_id}/{form_key}"
