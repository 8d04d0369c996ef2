"""A call as each phone sees it. Responses, socket events and pushes share this query."""

from dataclasses import dataclass, fields
from functools import cache
from typing import Self
from uuid import UUID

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
    session_id: UUID
    user_id: UUID
    door_name: str
    address_label: str
    answerer_name: str | None
    answerer_phone: str | None

    @classmethod
    def from_row(cls, row: AnyRow) -> Self:
        """Read a row of `select_session_calls`, and ignore the columns added to it."""
        return cls(*row[: len(fields(cls))])

    @property
    def is_ringing(self) -> bool:
        return self.user_id in self.call.ringing_user_ids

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
    return (
        select(
            CallRecord,
            DeviceSession.id,
            DeviceSession.user_id,
            Door.name,
            func.coalesce(AddressPreference.label, Address.label),
            User.name,
            User.phone,
        )
        .join_from(CallRecord, Door)
        .join_from(CallRecord, Address)
        .join(DeviceSession, true())
        .outerjoin(AddressPreference, is_viewer_preference)
        .outerjoin(User, User.id == CallRecord.answered_by_user_id)
        .execution_options(populate_existing=True)
    )


def list_session_calls(*conditions: ColumnElement[bool]) -> list[SessionCall]:
    statement = select_session_calls().where(*conditions).order_by(CallRecord.started_at)
    return [SessionCall.from_row(row) for row in db.session.execute(statement)]
