"""The events that a camera's timeline draws."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select, true, union

from kalitka.authorization.access import CameraAccess
from kalitka.cameras import schemas
from kalitka.cameras.events import build_visibility_filter
from kalitka.cameras.models import CameraEvent
from kalitka.cameras.service import get_archive_start
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.core.query_execution import force_custom_plans
from kalitka.integrations.operator.schemas import CameraEventType

MAX_MARKER_COUNT = 2000

MarkerSelect = Select[UUID, CameraEventType, datetime]


def list_event_markers(
    access: CameraAccess, query: schemas.EventMarkerQuery
) -> list[schemas.EventMarker]:
    """Return the window's events, downsampled, and the nearest event on each side of it."""
    force_custom_plans()
    now = get_current_time()
    start, end = query.start or get_archive_start(access, now), query.end or now
    markers = select(CameraEvent.id, CameraEvent.type, CameraEvent.at).where(
        build_visibility_filter(access)
    )
    samples = _downsample_markers(markers, start, end)
    preceding = markers.where(CameraEvent.at < start).order_by(CameraEvent.at.desc()).limit(1)
    following = markers.where(CameraEvent.at > end).order_by(CameraEvent.at).limit(1)
    rows = db.session.execute(union(preceding, samples, following).order_by("at"))
    return [schemas.EventMarker.model_validate(row) for row in rows]


def _downsample_markers(markers: MarkerSelect, start: datetime, end: datetime) -> MarkerSelect:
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
