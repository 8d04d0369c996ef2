"""A call as each phone sees it. Responses, socket events and pushes share this query."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Self
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, bindparam, func, select, true

from kalitka.addresses.models import Address, AddressPreference
from kalitka.auth.models import DeviceSession
from kalitka.authorization.access import CameraAccess, select_camera_access
from kalitka.calls import schemas
from kalitka.calls.models import CallRecord
from kalitka.cameras.models import AddressCamera, Camera
from kalitka.cameras.service import get_archive_start
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.core.pagination import AnyRow, AnySelect
from kalitka.doors.models import Door
from kalitka.media.urls import build_media_url
from kalitka.users.models import User

CALL_MEDIA_TYPE = "calls"
IS_SESSION_RINGING = DeviceSession.user_id == any_(CallRecord.ringing_user_ids)
SELECT_DOOR_CAMERAS = (
    select_camera_access(bindparam("user_id"))
    .where(Camera.door_id.is_not(None))
    .order_by(AddressCamera.sort_index)
)


@dataclass(frozen=True)
class CallView:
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
def select_call_views() -> AnySelect:
    """Select the fields of `CallView`. The caller must filter both the calls and the sessions."""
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


def list_call_views(*conditions: ColumnElement[bool]) -> list[CallView]:
    return fetch_call_views(select_call_views().where(*conditions).order_by(CallRecord.started_at))


def fetch_call_views(statement: AnySelect, **parameters: object) -> list[CallView]:
    return [CallView.from_row(row) for row in db.session.execute(statement, parameters)]


def serialize_calls(views: Sequence[CallView]) -> list[schemas.Call]:
    # Only ended calls link to the archive, which keeps the camera query off the ring path.
    user_ids = {view.session.user_id for view in views if view.call.ended_at}
    cameras = {user_id: _list_door_cameras(user_id) for user_id in user_ids}
    return [
        _build_call(view, cameras[view.session.user_id] if view.call.ended_at else [])
        for view in views
    ]


def serialize_call(view: CallView) -> schemas.Call:
    return serialize_calls([view])[0]


def _list_door_cameras(user_id: UUID) -> list[CameraAccess]:
    rows = db.session.execute(SELECT_DOOR_CAMERAS, {"user_id": user_id})
    return [CameraAccess(*row) for row in rows]


def _find_archive_camera_id(call: CallRecord, cameras: Sequence[CameraAccess]) -> UUID | None:
    now = get_current_time()
    for access in cameras:
        is_retained = get_archive_start(access, now) <= call.started_at
        if access.camera.door_id == call.door_id and is_retained:
            return access.camera.id
    return None


def _build_call(view: CallView, cameras: Sequence[CameraAccess]) -> schemas.Call:
    call, session = view.call, view.session
    has_media = call.has_participant(session.user_id, session.id)

    def build_url(file_name: str) -> str:
        return build_media_url(CALL_MEDIA_TYPE, call.id, session.id, file_name)

    return schemas.Call(
        id=call.id,
        address_id=call.address_id,
        address_label=view.address_label,
        door_id=call.door_id,
        door_name=view.door_name,
        state=call.state,
        started_at=call.started_at,
        answered_at=call.answered_at,
        ended_at=call.ended_at,
        end_reason=call.end_reason,
        expires_at=call.expires_at,
        answered_by=call.answered_by_user_id,
        answerer=_serialize_answerer(view),
        is_ringing=session.user_id in call.ringing_user_ids,
        is_answered_here=session.id == call.answered_by_session_id,
        snapshot_url=build_url("snapshot.jpg") if call.has_snapshot else None,
        live_snapshot_url=build_url("live.jpg") if has_media else None,
        ice_servers=call.ice_servers if has_media else [],
        archive_camera_id=_find_archive_camera_id(call, cameras),
    )


def _serialize_answerer(view: CallView) -> schemas.CallAnswerer | None:
    user = view.answerer
    if user is None:
        return None
    return schemas.CallAnswerer(
        name=user.name,
        phone=user.phone,
        is_current_user=user.id == view.session.user_id,
    )
