"""Entries of the door log."""

from datetime import datetime
from uuid import UUID

from dev.seed.households import Household
from dev.seed.instants import get_past_instant, get_recent_instant
from kalitka.core.database import db
from kalitka.doors.models import DoorOpening, OpeningMethod, OpeningResult


def seed_door_openings(home: Household, parents: Household) -> None:
    app_openings = [
        (home, home.holder, "gate", get_recent_instant(95)),
        (home, home.member, "entrance", get_past_instant(1, "20:41")),
        (home, home.holder, "barrier", get_past_instant(2, "22:17")),
        (home, home.member, "entrance", get_past_instant(3, "19:58")),
        (home, home.member, "gate", get_past_instant(5, "08:12")),
        (parents, parents.member, "entrance", get_past_instant(4, "13:05")),
    ]
    for household, user, door, at in app_openings:
        add_door_opening(household, door, at, OpeningMethod.APP, user_id=user.id)
    for days_ago, local_time in enumerate(["18:47", "19:22", "18:31", "21:06"], start=1):
        at = get_past_instant(days_ago, local_time)
        add_door_opening(home, "entrance", at, OpeningMethod.FACE, user_id=home.holder.id)


def add_door_opening(
    household: Household,
    door: str,
    at: datetime,
    method: OpeningMethod,
    *,
    user_id: UUID | None = None,
    pass_id: UUID | None = None,
) -> None:
    opening = DoorOpening(
        address_id=household.address.id,
        door_id=household.get_door(door).id,
        user_id=user_id,
        pass_id=pass_id,
        method=method,
        result=OpeningResult.OPENED,
        at=at,
        completed_at=at,
    )
    db.session.add(opening)
