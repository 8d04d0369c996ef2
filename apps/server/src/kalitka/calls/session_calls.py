"""A call as each phone sees it. Responses, socket events and pushes share this query."""

from dataclasses import dataclass
from functools import cache
from typing import Self

from sqlalchemy import ColumnElement, and_, any_, func, select, true

from kalitka.addresses.models import Address, AddressPreference
from kalitka.auth.models import DeviceSession
from kalitka.calls.models import CallRecord
from kalitka.core.database import db
from kalitka.core.pagination import AnyRow, AnySelect
from kalitka.doors.models import Door
from kalitka.users.models import User

IS_SESSION_RINGING = DeviceSession.user_id == any_(CallRecord.ringing_user_ids)


@dataclass(frozen=True)
class SessionCall:
    """A call paired with one device session, whose user selects `address_label`."""

    call: CallRecord
    session: DeviceSession
    door_name: str
    address_label: str
    answerer: User | None

    @classmethod
    def from_row(cls, row: AnyRow) -> Self:
        return cls(row.CallRecord, row.DeviceSession, row.door_name, row.address_label, row.User)

    @property
    def caller_name(self) -> str:
        return f"{self.door_name} · {self.address_label}"


@cache
def select_session_calls() -> AnySelect:
    """Select the fields of `SessionCall`. The caller must filter both calls and sessions."""
    is_viewer_preference = and_(
        AddressPreference.address_id == Address.id,
        AddressPreference.user_id == DeviceSession.user_id,
    )
    address_label = func.coalesce(AddressPreference.label, Address.label).label("address_label")
    return (
        select(CallRecord, DeviceSession, Door.name.label("door_name"), address_label, User)
        .join_from(CallRecord, Door)
        .join_from(CallRecord, Address)
        .join(DeviceSession, true())
        .outerjoin(AddressPreference, is_viewer_preference)
        .outerjoin(User, User.id == CallRecord.answered_by_user_id)
        .execution_options(populate_existing=True)
    )


def list_session_calls(*conditions: ColumnElement[bool]) -> list[SessionCall]:
    return fetch_session_calls(
        select_session_calls().where(*conditions).order_by(CallRecord.started_at)
    )


def fetch_session_calls(statement: AnySelect, **parameters: object) -> list[SessionCall]:
    return [SessionCall.from_row(row) for row in db.session.execute(statement, parameters)]
