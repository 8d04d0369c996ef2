from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, select, tuple_

from kalitka.authorization.access import CameraAccess, require_camera_access, select_camera_access
from kalitka.authorization.caller import Caller
from kalitka.cameras.models import AddressCamera, Camera
from kalitka.cameras.service import build_snapshot_url, get_archive_start
from kalitka.cameras.time_ranges import TimeRange
from kalitka.clips import schemas
from kalitka.clips.models import ClipExport, ExportFailureReason, ExportState
from kalitka.clips.processing import build_queued_filter
from kalitka.clips.tasks import process_export
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.core.errors import ConflictError, GoneError, InvalidInputError, NotFoundError
from kalitka.core.pagination import PageQuery, fetch_page
from kalitka.core.task_queue import enqueue_task
from kalitka.media.urls import build_media_url
from kalitka.realtime.events import Resource, announce_change
from kalitka.users.models import User

EXPORT_MEDIA_TYPE = "exports"
MAX_CLIP_DURATION = timedelta(minutes=10)
MAX_QUEUED_EXPORT_COUNT = 3
QUEUE_TIMEOUT = timedelta(minutes=10)


class ExportLimitError(ConflictError):
    code = "export_limit_reached"


class ExportExpiredError(GoneError):
    code = "export_expired"


def create_export(caller: Caller, request: schemas.CreateExportRequest) -> schemas.ClipExport:
    access = require_camera_access(caller.user_id, request.camera_id)
    time_range = TimeRange(request.start, request.end)
    _validate_range(access, time_range)
    # The row lock serialises the user's requests, so neither check below can be raced.
    db.session.execute(
        select(User.id).where(User.id == caller.user_id).with_for_update(key_share=True)
    )
    export = _reuse_export(caller.user_id, access.camera.id, time_range)
    if export is None:
        export = _queue_export(caller.user_id, access, time_range)
    commit_transaction()
    return _serialize_export(caller, export, access.camera)


def list_exports(caller: Caller, query: PageQuery) -> schemas.ClipExportPage:
    rows, next_cursor = fetch_page(
        _select_exports(caller.user_id),
        query,
        time_column=ClipExport.created_at,
        id_column=ClipExport.id,
    )
    items = [_serialize_export(caller, row.ClipExport, row.Camera) for row in rows]
    return schemas.ClipExportPage(items=items, next_cursor=next_cursor)


def get_export(caller: Caller, export_id: UUID) -> schemas.ClipExport:
    return _serialize_export(caller, *_require_export(caller.user_id, export_id))


def require_ready_export(user_id: UUID, export_id: UUID) -> ClipExport:
    export, _ = _require_export(user_id, export_id)
    # A file URL is issued only for a ready export, whose only later state is expired.
    if export.get_state(get_current_time()) is not ExportState.READY:
        raise ExportExpiredError(f"export_id={export_id} expired at {export.deadline_at}")
    return export


def _validate_range(access: CameraAccess, time_range: TimeRange) -> None:
    now = get_current_time()
    fields = {}
    if time_range.start < get_archive_start(access, now):
        fields["from"] = "range_outside_retention"
    if time_range.end <= time_range.start:
        fields["to"] = "range_reversed"
    elif time_range.duration > MAX_CLIP_DURATION:
        fields["to"] = "range_too_long"
    elif time_range.end > now:
        fields["to"] = "range_in_future"
    if fields:
        raise InvalidInputError(f"range={time_range} cannot be exported", fields=fields)


def _reuse_export(user_id: UUID, camera_id: UUID, time_range: TimeRange) -> ClipExport | None:
    """Return a queued or ready export of the same range. Discard a failed or expired one."""
    export: ClipExport | None = db.session.scalar(
        _select_exports(user_id).where(
            ClipExport.camera_id == camera_id,
            ClipExport.range_start == time_range.start,
            ClipExport.range_end == time_range.end,
        )
    )
    if export and export.get_state(get_current_time()) in (ExportState.FAILED, ExportState.EXPIRED):
        export.user_id = None
        return None
    return export


def _queue_export(user_id: UUID, access: CameraAccess, time_range: TimeRange) -> ClipExport:
    now = get_current_time()
    queued_count = db.session.execute(
        select(func.count()).where(ClipExport.user_id == user_id, build_queued_filter())
    ).scalar_one()
    if queued_count >= MAX_QUEUED_EXPORT_COUNT:
        raise ExportLimitError(f"user_id={user_id} has {queued_count} queued exports")
    export = ClipExport(
        user_id=user_id,
        address_id=access.address_id,
        camera_id=access.camera.id,
        range_start=time_range.start,
        range_end=time_range.end,
        state=ExportState.QUEUED,
        created_at=now,
        deadline_at=now + QUEUE_TIMEOUT,
    )
    db.session.add(export)
    db.session.flush()
    enqueue_task(process_export, export.id)
    announce_change(Resource.EXPORTS, [user_id])
    return export


def _select_exports(user_id: UUID) -> Select[ClipExport, Camera]:
    """Select the user's own exports of the cameras that they still see."""
    # In a join with the access tables, PostgreSQL would sort all the exports to return one page.
    address_cameras = db.session.execute(
        select_camera_access(user_id).with_only_columns(AddressCamera.address_id, Camera.id)
    ).all()
    is_visible = tuple_(ClipExport.address_id, ClipExport.camera_id).in_(address_cameras)
    return select(ClipExport, Camera).join(Camera).where(ClipExport.user_id == user_id, is_visible)


def _require_export(user_id: UUID, export_id: UUID) -> tuple[ClipExport, Camera]:
    row = db.session.execute(_select_exports(user_id).where(ClipExport.id == export_id)).first()
    if row is None:
        raise NotFoundError(f"export_id={export_id} was not found")
    return row


def _serialize_export(caller: Caller, export: ClipExport, camera: Camera) -> schemas.ClipExport:
    state = export.get_state(get_current_time())
    failure_reason = export.failure_reason or ExportFailureReason.TIMED_OUT
    file_url = build_media_url(EXPORT_MEDIA_TYPE, export.id, caller.session_id, "clip.mp4")
    was_ready = state in (ExportState.READY, ExportState.EXPIRED)
    return schemas.ClipExport(
        id=export.id,
        camera_id=camera.id,
        camera_name=camera.name,
        snapshot_url=build_snapshot_url(camera.id, caller.session_id),
        start=export.range_start,
        end=export.range_end,
        state=state,
        failure_reason=failure_reason if state is ExportState.FAILED else None,
        file_url=file_url if state is ExportState.READY else None,
        size_bytes=export.size_bytes,
        missing_seconds=export.missing_seconds,
        created_at=export.created_at,
        expires_at=export.deadline_at if was_ready else None,
    )
