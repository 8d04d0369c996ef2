"""Active, expired and revoked guest passes, with their uses."""

from datetime import datetime, timedelta
from uuid import UUID

import time_machine

from dev.seed.door_openings import add_door_opening
from dev.seed.households import Household
from dev.seed.instants import get_past_instant, get_recent_instant
from dev.seed.names import translate_name
from dev.simulator.control_client import SimulatorControlClient
from kalitka.core.database import commit_transaction
from kalitka.doors.models import OpeningMethod
from kalitka.integrations.operator.schemas import BarrierDirection
from kalitka.passes.models import PassType
from kalitka.passes.schemas import CreatePassRequest
from kalitka.passes.service import create_pass, expire_passes, revoke_pass

GUEST_PLATE = "А123ВС77"
DELIVERY_PLATE = "Т789УХ50"


def seed_passes(simulator: SimulatorControlClient, home: Household) -> None:
    _seed_revoked_pass(home)
    _seed_expired_pass(simulator, home)
    _seed_active_passes(simulator, home)


def _seed_revoked_pass(home: Household) -> None:
    pass_id = _create_pass(home, "Cleaner", PassType.DOOR, get_past_instant(5, "09:00"), hours=168)
    for at in (get_past_instant(5, "10:04"), get_past_instant(3, "09:57")):
        add_door_opening(home, "entrance", at, OpeningMethod.GUEST, pass_id=pass_id)
    commit_transaction()
    with time_machine.travel(get_past_instant(3, "14:30").timestamp()):
        revoke_pass(home.holder.id, pass_id)


def _seed_expired_pass(simulator: SimulatorControlClient, home: Household) -> None:
    valid_from = get_past_instant(1, "12:00")
    _create_pass(home, "Sofa delivery", PassType.BARRIER, valid_from, hours=4, plate=DELIVERY_PLATE)
    # The last arrival is after the pass has expired, so the barrier log has a denial.
    for local_time, direction in [
        ("13:12", BarrierDirection.IN),
        ("13:54", BarrierDirection.OUT),
        ("17:40", BarrierDirection.IN),
    ]:
        at = get_past_instant(1, local_time)
        simulator.scan_plate(
            home.contract.contract_no, DELIVERY_PLATE, direction=direction, occurred_at=at
        )
    expire_passes()


def _seed_active_passes(simulator: SimulatorControlClient, home: Household) -> None:
    valid_from = get_recent_instant(120).replace(minute=0, second=0, microsecond=0)
    pass_id = _create_pass(
        home, "Weekend guests", PassType.BOTH, valid_from, hours=72, plate=GUEST_PLATE
    )
    arrived_at = get_recent_instant(45)
    simulator.scan_plate(home.contract.contract_no, GUEST_PLATE, occurred_at=arrived_at)
    entered_at = arrived_at + timedelta(minutes=4)
    add_door_opening(home, "entrance", entered_at, OpeningMethod.GUEST, pass_id=pass_id)
    commit_transaction()
    _create_pass(home, "Courier", PassType.DOOR, valid_from + timedelta(hours=2), hours=4)


def _create_pass(
    home: Household,
    guest_name: str,
    pass_type: PassType,
    valid_from: datetime,
    *,
    hours: int,
    plate: str | None = None,
) -> UUID:
    request = CreatePassRequest(
        address_id=home.address.id,
        type=pass_type,
        guest_name=translate_name(guest_name, home.holder.language),
        plate=plate,
        valid_from=valid_from,
        valid_to=valid_from + timedelta(hours=hours),
    )
    # The service refuses an ended pass, and a passage counts only after the pass was created.
    with time_machine.travel(valid_from.timestamp()):
        return create_pass(home.holder.id, request).id
