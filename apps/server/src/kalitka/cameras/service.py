from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select
from sqlalchemy.dialects.postgresql import insert

from kalitka.authorization.access import (
    CameraAccess,
    list_address_ids,
    require_camera_access,
    select_camera_access,
)
from kalitka.authorization.caller import Caller
from kalitka.cameras import schemas
from kalitka.cameras.models import AddressCamera, Camera, CameraPreference
from kalitka.core.database import commit_transaction, db
from kalitka.integrations.operator.schemas import CameraGroup
from kalitka.media.urls import MediaResource, build_media_url
from kalitka.realtime.events import Resource, announce_change

GROUP_ORDER = case({group: index for index, group in enumerate(CameraGroup)}, value=Camera.group)


def get_archive_start(access: CameraAccess, now: datetime) -> datetime:
    """Return the earliest instant whose recording and events the user may see."""
    retention_start = now - timedelta(days=access.camera.retention_days)
    if access.camera.group is CameraGroup.PERSONAL:
        return max(retention_start, access.owner_since)
    return retention_start


def build_notifications_enabled_flag(
    user_id: UUID | SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Build the user's switch for each `Camera` row. Only personal cameras are on by default."""
    preference = select(CameraPreference.event_notifications_enabled).where(
        CameraPreference.camera_id == Camera.id, CameraPreference.user_id == user_id
    )
    return func.coalesce(preference.scalar_subquery(), Camera.group == CameraGroup.PERSONAL)


def build_snapshot_url(camera_id: UUID, session_id: UUID) -> str:
    return build_media_url(MediaResource.CAMERAS, camera_id, session_id, "snapshot.jpg")


def list_cameras(caller: Caller, address_id: UUID | None) -> list[schemas.Camera]:
    address_ids = list_address_ids(caller.user_id, address_id)
    rows = db.session.execute(
        select_camera_access(caller.user_id)
        .with_only_columns(
            Camera, AddressCamera.address_id, build_notifications_enabled_flag(caller.user_id)
        )
        .where(AddressCamera.address_id.in_(address_ids))
        .order_by(GROUP_ORDER, AddressCamera.address_id, AddressCamera.sort_index)
    )
    return [_serialize_camera(caller, *row) for row in rows]


def get_camera(caller: Caller, camera_id: UUID) -> schemas.Camera:
    access = require_camera_access(caller.user_id, camera_id)
    is_enabled = db.session.scalar(
        select(build_notifications_enabled_flag(caller.user_id)).where(Camera.id == camera_id)
    )
    return _serialize_camera(caller, access.camera, access.address_id, bool(is_enabled))


def set_event_notifications(caller: Caller, camera_id: UUID, is_enabled: bool) -> schemas.Camera:
    access = require_camera_access(caller.user_id, camera_id)
    db.session.execute(
        insert(CameraPreference)
        .values(camera_id=camera_id, user_id=caller.user_id, event_notifications_enabled=is_enabled)
        .on_conflict_do_update(
            index_elements=[CameraPreference.camera_id, CameraPreference.user_id],
            set_={CameraPreference.event_notifications_enabled: is_enabled},
        )
    )
    announce_change(Resource.CAMERAS, [caller.user_id])
    commit_transaction()
    return _serialize_camera(caller, access.camera, access.address_id, is_enabled)


def _serialize_camera(
    caller: Caller, camera: Camera, address_id: UUID, event_notifications_enabled: bool
) -> schemas.Camera:
    session_id = caller.session_id
    return schemas.Camera(
        id=camera.id,
        address_id=address_id,
        name=camera.name,
        group=camera.group,
        door_id=camera.door_id,
        retention_days=camera.retention_days,
        online=camera.online,
        event_notifications_enabled=event_notifications_enabled,
        snapshot_url=build_snapshot_url(camera.id, session_id),
        stream_url=build_media_url(MediaResource.CAMERAS, camera.id, session_id, "live/index.m3u8"),
        archive_url=build_media_url(MediaResource.CAMERAS, camera.id, session_id, "archive"),
    )
