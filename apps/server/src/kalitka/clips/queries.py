"""Reads of exports, for the user who requested them."""

from uuid import UUID

from sqlalchemy import Select, select, tuple_

from kalitka.authorization.access import select_camera_access
from kalitka.authorization.caller import Caller
from kalitka.cameras.models import AddressCamera, Camera
from kalitka.cameras.service import build_snapshot_url
from kalitka.clips import schemas
from kalitka.clips.errors import ExportExpiredError
from kalitka.clips.models import ClipExport, ExportFailureReason, ExportState
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.core.errors import NotFoundError
from kalitka.core.pagination import PageQuery, fetch_page
from kalitka.media.urls import MediaResource, build_media_url


def list_exports(caller: Caller, query: PageQuery) -> schemas.ClipExportPage:
    rows, next_cursor = fetch_page(
        select_exports(caller.user_id),
        query,
        time_column=ClipExport.created_at,
        id_column=ClipExport.id,
    )
    items = [serialize_export(caller, row.ClipExport, row.Camera) for row in rows]
    return schemas.ClipExportPage(items=items, next_cursor=next_cursor)


def get_export(caller: Caller, export_id: UUID) -> schemas.ClipExport:
    return serialize_export(caller, *_require_export(caller.user_id, export_id))


def require_ready_export(user_id: UUID, export_id: UUID) -> ClipExport:
    export, _ = _require_export(user_id, export_id)
    # A file URL is issued only for a ready export, whose only later state is expired.
    if export.get_state(get_current_time()) is not ExportState.READY:
        raise ExportExpiredError(f"export_id={export_id} expired at {export.deadline_at}")
    return export


def select_exports(user_id: UUID) -> Select[ClipExport, Camera]:
    """Select the user's own exports of the cameras that they still see."""
    # In a join with the access tables, PostgreSQL would sort all the exports to return one page.
    address_cameras = db.session.execute(
        select_camera_access(user_id).with_only_columns(AddressCamera.address_id, Camera.id)
    ).all()
    is_visible = tuple_(ClipExport.address_id, ClipExport.camera_id).in_(address_cameras)
    return select(ClipExport, Camera).join(Camera).where(ClipExport.user_id == user_id, is_visible)


def serialize_export(caller: Caller, export: ClipExport, camera: Camera) -> schemas.ClipExport:
    state = export.get_state(get_current_time())
    failure_reason = export.failure_reason or ExportFailureReason.TIMED_OUT
    file_url = build_media_url(MediaResource.EXPORTS, export.id, caller.session_id, "clip.mp4")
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


def _require_export(user_id: UUID, export_id: UUID) -> tuple[ClipExport, Camera]:
    row = db.session.execute(select_exports(user_id).where(ClipExport.id == export_id)).first()
    if row is None:
        raise NotFoundError(f"export_id={export_id} was not found")
    return row
