"""Reads the events that cameras detected."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, true

from kalitka.authorization.access import (
    CameraAccess,
    list_address_ids,
    require_camera_access,
    select_camera_access,
)
from kalitka.authorization.caller import Caller
from kalitka.cameras import schemas
from kalitka.cameras.models import AddressCamera, CameraEvent
from kalitka.cameras.service import get_archive_start
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.core.errors import NotFoundError
from kalitka.core.pagination import fetch_merged_page
from kalitka.media.urls import MediaResource, build_media_url


def list_events(caller: Caller, query: schemas.EventQuery) -> schemas.CameraEventPage:
    address_ids = list_address_ids(caller.user_id, query.address_id)
    if query.camera_id:
        return list_camera_events(caller, query.camera_id, query)
    rows = db.session.execute(
        select_camera_access(caller.user_id).where(AddressCamera.address_id.in_(address_ids))
    )
    return _fetch_event_page(caller, [CameraAccess(*row) for row in rows], query)


def list_camera_events(
    caller: Caller, camera_id: UUID, query: schemas.CameraEventQuery
) -> schemas.CameraEventPage:
    return _fetch_event_page(caller, [require_camera_access(caller.user_id, camera_id)], query)


def require_event_access(user_id: UUID, event_id: UUID) -> CameraEvent:
    event = db.session.get(CameraEvent, event_id)
    if event:
        access = require_camera_access(user_id, event.camera_id)
        if event.at >= get_archive_start(access, get_current_time()):
            return event
    raise NotFoundError(f"event_id={event_id} was not found")


def _fetch_event_page(
    caller: Caller, access_list: Sequence[CameraAccess], query: schemas.CameraEventQuery
) -> schemas.CameraEventPage:
    has_type = CameraEvent.type == query.type if query.type else true()
    rows, next_cursor = fetch_merged_page(
        select(CameraEvent.__table__),
        query,
        partitions=[build_visibility_filter(access) & has_type for access in access_list],
        time_column=CameraEvent.at,
        id_column=CameraEvent.id,
    )
    camera_names = {access.camera.id: access.camera.name for access in access_list}
    items = [
        schemas.CameraEvent(
            id=row.id,
            camera_id=row.camera_id,
            camera_name=camera_names[row.camera_id],
            type=row.type,
            at=row.at,
            thumb_url=_build_thumbnail_url(caller, row.id) if row.has_thumbnail else None,
        )
        for row in rows
    ]
    return schemas.CameraEventPage(items=items, next_cursor=next_cursor)


def build_visibility_filter(access: CameraAccess) -> ColumnElement[bool]:
    archive_start = get_archive_start(access, get_current_time())
    return and_(CameraEvent.camera_id == access.camera.id, CameraEvent.at >= archive_start)


def _build_thumbnail_url(caller: Caller, event_id: UUID) -> str:
    return build_media_url(MediaResource.EVENTS, event_id, caller.session_id, "thumbnail.jpg")
