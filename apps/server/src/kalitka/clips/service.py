from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from kalitka.authorization.access import CameraAccess, require_camera_access
from kalitka.authorization.caller import Caller
from kalitka.cameras.service import get_archive_start
from kalitka.cameras.time_ranges import TimeRange
from kalitka.clips import schemas
from kalitka.clips.errors import ExportLimitError
from kalitka.clips.models import ClipExport, ExportState
from kalitka.clips.processing import build_queued_filter, process_export
from kalitka.clips.queries import select_exports, serialize_export
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.core.errors import InvalidInputError
from kalitka.core.task_queue import enqueue_task
from kalitka.realtime.events import Resource, announce_change
from kalitka.users.models import User

MAX_CLIP_DURATION = timedelta(minutes=10)
MAX_QUEUED_EXPORT_COUNT = 3
QUEUE_TIMEOUT = timedelta(minutes=10)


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
    return serialize_export(caller, export, access.camera)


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
        select_exports(user_id).where(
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
