"""The worker's side of an export: take a lease, render, upload and store the outcome."""

import shutil
import tempfile
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import structlog
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import ColumnElement, and_, or_, select, update

from kalitka.cameras.models import Camera
from kalitka.cameras.time_ranges import TimeRange
from kalitka.clips.models import ClipExport, ExportFailureReason, ExportState
from kalitka.clips.rendering import NoRecordingError, render_clip
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.core.task_queue import TaskQueue, celery, enqueue_task, route_to_queue
from kalitka.integrations.clients import get_mediamtx_client, get_object_storage
from kalitka.integrations.mediamtx import MediaMtxError
from kalitka.realtime.events import Resource, announce_change

FILE_RETENTION = timedelta(hours=24)
LEASE_DURATION = timedelta(minutes=2)
# Both limits end an attempt before its lease does, so two workers never hold one export.
SOFT_TIME_LIMIT = LEASE_DURATION - timedelta(seconds=20)
HARD_TIME_LIMIT = LEASE_DURATION - timedelta(seconds=10)

logger = structlog.get_logger()


def build_unleased_filter() -> ColumnElement[bool]:
    lease_expires_at = ClipExport.lease_expires_at
    return or_(lease_expires_at.is_(None), lease_expires_at <= get_current_time())


def build_queued_filter() -> ColumnElement[bool]:
    return and_(ClipExport.state == ExportState.QUEUED, ClipExport.deadline_at > get_current_time())


def requeue_unclaimed_exports() -> None:
    """Recover the exports whose message was lost or whose worker was killed."""
    statement = select(ClipExport.id).where(build_queued_filter(), build_unleased_filter())
    for export_id in db.session.scalars(statement.order_by(ClipExport.created_at)):
        enqueue_task(process_export, export_id)
    commit_transaction()


@route_to_queue(TaskQueue.EXPORTS)
@celery.task(soft_time_limit=SOFT_TIME_LIMIT.seconds, time_limit=HARD_TIME_LIMIT.seconds)
def process_export(export_id: UUID) -> None:
    """Process the export unless it is finished or leased, so duplicate messages are harmless."""
    export = db.session.scalar(
        update(ClipExport)
        .where(ClipExport.id == export_id, build_queued_filter(), build_unleased_filter())
        .values(lease_expires_at=get_current_time() + LEASE_DURATION)
        .returning(ClipExport)
    )
    if export is None:
        return
    camera = db.session.get_one(Camera, export.camera_id)
    commit_transaction()
    try:
        size_bytes, missing_duration = _render_and_upload(export, camera)
    except Exception as error:
        reason = _get_failure_reason(error)
        logger.warning("export_failed", export_id=str(export_id), reason=reason, exc_info=error)
        _finish_export(export_id, state=ExportState.FAILED, failure_reason=reason)
    else:
        _finish_export(
            export_id,
            state=ExportState.READY,
            size_bytes=size_bytes,
            missing_seconds=round(missing_duration.total_seconds()),
            deadline_at=get_current_time() + FILE_RETENTION,
        )


def _render_and_upload(export: ClipExport, camera: Camera) -> tuple[int, timedelta]:
    # The name is fixed, so that the next attempt removes the files of a killed worker.
    directory = Path(tempfile.gettempdir(), f"kalitka-export-{export.id}")
    directory.mkdir(mode=0o700, exist_ok=True)
    client = get_mediamtx_client(camera.operator)
    time_range = TimeRange(export.range_start, export.range_end)
    try:
        clip = render_clip(client, camera.stream_path, time_range, directory)
        get_object_storage().upload_file(export.object_key, clip.path, "video/mp4")
        return clip.path.stat().st_size, clip.missing_duration
    finally:
        shutil.rmtree(directory)


def _get_failure_reason(error: Exception) -> ExportFailureReason:
    match error:
        case NoRecordingError():
            return ExportFailureReason.NO_RECORDING
        case MediaMtxError():
            return ExportFailureReason.ARCHIVE_UNAVAILABLE
        case SoftTimeLimitExceeded():
            return ExportFailureReason.TIMED_OUT
        case _:
            return ExportFailureReason.PROCESSING_FAILED


def _finish_export(export_id: UUID, **values: object) -> None:
    # Past its deadline the export has been reported as failed, and must stay so.
    db.session.execute(
        update(ClipExport)
        .where(ClipExport.id == export_id, build_queued_filter())
        .values(lease_expires_at=None, **values)
    )
    announce_change(Resource.EXPORTS, select(ClipExport.user_id).where(ClipExport.id == export_id))
    commit_transaction()
