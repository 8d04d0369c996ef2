"""Reads the events that cameras detected."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    func,
    select,
    true,
    union,
)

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
from kalitka.integrations.operator.schemas import CameraEventType
from kalitka.media.urls import build_media_url

EVENT_MEDIA_TYPE = "events"
MAX_MARKER_COUNT = 2000
MARKER_COLUMNS = (CameraEvent.id, CameraEvent.type, CameraEvent.at)

MarkerSelect = Select[UUID, CameraEventType, datetime]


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


def list_event_markers(
    access: CameraAccess, query: schemas.EventMarkerQuery
) -> list[schemas.EventMarker]:
    """Return the window's events, evenly thinned, and the nearest event on each side of it."""
    now = get_current_time()
    start, end = query.start or get_archive_start(access, now), query.end or now
    markers = select(*MARKER_COLUMNS).where(_build_visibility_filter(access))
    thinned = _thin_markers(markers, start, end)
    preceding = markers.where(CameraEvent.at < start).order_by(CameraEvent.at.desc()).limit(1)
    following = markers.where(CameraEvent.at > end).order_by(CameraEvent.at).limit(1)
    rows = db.session.execute(union(preceding, thinned, following).order_by("at"))
    return [schemas.EventMarker.model_validate(row) for row in rows]


def require_event_access(user_id: UUID, event_id: UUID) -> CameraEvent:
    event = db.session.get(CameraEvent, event_id)
    if event:
        access = require_camera_access(user_id, event.camera_id)
        if event.at >= get_archive_start(access, get_current_time()):
            return event
    raise NotFoundError(f"event_id={event_id} was not found")


def _thin_markers(markers: MarkerSelect, start: datetime, end: datetime) -> MarkerSelect:
    """Over the limit, keep the first event of each of MAX_MARKER_COUNT equal intervals.

    Each interval is one index lookup, so the cost does not grow with the number of events.
    """
    window = markers.where(CameraEvent.at.between(start, end))
    times = window.with_only_columns(CameraEvent.at).limit(1)
    first_time, last_time, excess_time = db.session.execute(
        select(
            times.order_by(CameraEvent.at).scalar_subquery(),
            times.order_by(CameraEvent.at.desc()).scalar_subquery(),
            times.order_by(CameraEvent.at).offset(MAX_MARKER_COUNT).scalar_subquery(),
        )
    ).one()
    if excess_time is None:
        return window
    step = (last_time - first_time) // MAX_MARKER_COUNT + timedelta.resolution
    intervals = select(func.generate_series(first_time, last_time, step).label("start")).subquery()
    interval_end = func.least(intervals.c.start + step, last_time + timedelta.resolution)
    first_marker = (
        markers.where(CameraEvent.at >= intervals.c.start, CameraEvent.at < interval_end)
        .order_by(CameraEvent.at)
        .limit(1)
        .lateral()
    )
    return select(first_marker).select_from(intervals).join(first_marker, true())


def _fetch_event_page(
    caller: Caller, accesses: Sequence[CameraAccess], query: schemas.CameraEventQuery
) -> schemas.CameraEventPage:
    has_type = CameraEvent.type == query.type if query.type else true()
    rows, next_cursor = fetch_merged_page(
        select(*MARKER_COLUMNS, CameraEvent.camera_id, CameraEvent.has_thumbnail),
        query,
        partitions=[_build_visibility_filter(access) & has_type for access in accesses],
        time_column=CameraEvent.at,
        id_column=CameraEvent.id,
    )
    camera_names = {access.camera.id: access.camera.name for access in accesses}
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


def _build_visibility_filter(access: CameraAccess) -> ColumnElement[bool]:
    archive_start = get_archive_start(access, get_current_time())
    return and_(CameraEvent.camera_id == access.camera.id, CameraEvent.at >= archive_start)


def _build_thumbnail_url(caller: Caller, event_id: UUID) -> str:
    return build_media_url(EVENT_MEDIA_TYPE, event_id, caller.session_id, "thumbnail.jpg")
