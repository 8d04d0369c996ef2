"""A week of call history."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import uuid4

from dev.seed.door_openings import add_door_opening
from dev.seed.households import Household
from dev.seed.instants import get_past_instant, get_recent_instant
from dev.simulator.media.footage import read_visitor_photo
from kalitka.calls.models import CallEndReason, CallRecord, CallState
from kalitka.calls.snapshots import add_snapshot
from kalitka.core.database import db
from kalitka.doors.models import OpeningMethod
from kalitka.users.models import User

ANSWER_DELAY = timedelta(seconds=7)
VISITOR_COUNT = 3


class Outcome(NamedTuple):
    state: CallState
    end_reason: CallEndReason
    duration: timedelta


OPENED = Outcome(CallState.OPENED, CallEndReason.DOOR_OPENED, timedelta(seconds=16))
ANSWERED = Outcome(CallState.ANSWERED, CallEndReason.HUNG_UP, timedelta(seconds=31))
MISSED = Outcome(CallState.MISSED, CallEndReason.TIMEOUT, timedelta(seconds=60))


def seed_calls(home: Household, parents: Household) -> None:
    calls = [
        (home, "entrance", get_recent_instant(12), OPENED, home.holder),
        (home, "entrance", get_recent_instant(68), MISSED, None),
        (home, "gate", get_recent_instant(155), ANSWERED, home.holder),
        (home, "entrance", get_past_instant(1, "19:16"), OPENED, home.holder),
        (parents, "entrance", get_past_instant(1, "15:40"), OPENED, parents.holder),
        (home, "entrance", get_past_instant(1, "12:50"), MISSED, None),
        (home, "entrance", get_past_instant(2, "20:24"), OPENED, home.member),
        (home, "gate", get_past_instant(2, "10:08"), MISSED, None),
        (parents, "entrance", get_past_instant(3, "17:33"), ANSWERED, parents.member),
        (home, "entrance", get_past_instant(3, "09:12"), OPENED, home.holder),
        (home, "entrance", get_past_instant(4, "18:02"), ANSWERED, home.member),
        (parents, "entrance", get_past_instant(5, "11:27"), MISSED, None),
        (home, "gate", get_past_instant(5, "10:45"), OPENED, home.holder),
        (home, "entrance", get_past_instant(6, "16:19"), OPENED, home.member),
    ]
    for index, (household, door, started_at, outcome, user) in enumerate(calls):
        call = _add_call(household, door, started_at, outcome, user)
        add_snapshot(call.id, read_visitor_photo(index % VISITOR_COUNT + 1))


def _add_call(
    household: Household, door: str, started_at: datetime, outcome: Outcome, user: User | None
) -> CallRecord:
    ended_at = started_at + outcome.duration
    call = CallRecord(
        operator=household.contract.operator,
        external_id=str(uuid4()),
        address_id=household.address.id,
        door_id=household.get_door(door).id,
        state=outcome.state,
        started_at=started_at,
        answered_at=started_at + ANSWER_DELAY if user else None,
        answered_by_user_id=user.id if user else None,
        expires_at=ended_at,
        ended_at=ended_at,
        end_reason=outcome.end_reason,
        has_snapshot=True,
    )
    db.session.add(call)
    db.session.flush()
    if outcome is OPENED:
        add_door_opening(
            household, door, ended_at, OpeningMethod.CALL, user_id=call.answered_by_user_id
        )
    return call
