"""Builds the `Call` that responses and socket events share."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam

from kalitka.authorization.access import CameraAccess, select_camera_access
from kalitka.calls import schemas
from kalitka.calls.models import CallRecord
from kalitka.calls.session_calls import SessionCall
from kalitka.cameras.models import AddressCamera, Camera
from kalitka.cameras.service import get_archive_start
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.media.urls import MediaResource, build_media_url

SELECT_DOOR_CAMERAS = (
    select_camera_access(bindparam("user_id"))
    .where(Camera.door_id.is_not(None))
    .order_by(AddressCamera.sort_index)
)


def serialize_calls(session_calls: Sequence[SessionCall]) -> list[schemas.Call]:
    # Only ended calls link to the archive, which keeps the camera query off the ring path.
    user_ids = {item.user_id for item in session_calls if item.call.ended_at}
    cameras_by_user_id = {user_id: _list_door_cameras(user_id) for user_id in user_ids}
    return [
        _build_schema(item, cameras_by_user_id[item.user_id] if item.call.ended_at else [])
        for item in session_calls
    ]


def serialize_call(session_call: SessionCall) -> schemas.Call:
    return serialize_calls([session_call])[0]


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


def _build_schema(session_call: SessionCall, cameras: Sequence[CameraAccess]) -> schemas.Call:
    call, session_id = session_call.call, session_call.session_id
    has_media = call.has_participant(session_call.user_id, session_id)

    def build_url(file_name: str) -> str:
        return build_media_url(MediaResource.CALLS, call.id, session_id, file_name)

    return schemas.Call(
        id=call.id,
        address_id=call.address_id,
        address_label=session_call.address_label,
        door_id=call.door_id,
        door_name=session_call.door_name,
        state=call.state,
        started_at=call.started_at,
        answered_at=call.answered_at,
        ended_at=call.ended_at,
        end_reason=call.end_reason,
        expires_at=call.expires_at,
        answered_by=call.answered_by_user_id,
        answerer=_serialize_answerer(session_call),
        is_ringing=session_call.is_ringing,
        is_answered_here=session_id == call.answered_by_session_id,
        snapshot_url=build_url("snapshot.jpg") if call.has_snapshot else None,
        live_snapshot_url=build_url("live.jpg") if has_media else None,
        ice_servers=call.ice_servers if has_media else [],
        archive_camera_id=_find_archive_camera_id(call, cameras),
    )


def _serialize_answerer(session_call: SessionCall) -> schemas.CallAnswerer | None:
    if session_call.answerer_phone is None:
        return None
    return schemas.CallAnswerer(
        name=session_call.answerer_name,
        phone=session_call.answerer_phone,
        is_current_user=session_call.call.answered_by_user_id == session_call.user_id,
    )
