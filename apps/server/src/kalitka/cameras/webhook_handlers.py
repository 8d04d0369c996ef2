from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kalitka.authorization.recipients import select_camera_viewer_ids
from kalitka.cameras.alerts import send_event_alert
from kalitka.cameras.models import Camera, CameraEvent
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db, run_after_commit
from kalitka.core.settings import OperatorId
from kalitka.doors.device_status import update_device_status
from kalitka.integrations.clients import get_object_storage
from kalitka.integrations.operator.events import CameraEventDetected, CameraStatusChanged
from kalitka.realtime.events import Resource, announce_change


def handle_camera_status_changed(operator: OperatorId, event: CameraStatusChanged) -> None:
    if camera_id := update_device_status(Camera, operator, event.camera_id, event):
        announce_change(Resource.CAMERAS, select_camera_viewer_ids(camera_id))


def handle_camera_event_detected(operator: OperatorId, event: CameraEventDetected) -> None:
    camera = db.session.scalar(
        select(Camera).where(Camera.operator == operator, Camera.external_id == event.camera_id)
    )
    if camera is None or (camera_event := _insert_event(camera, event)) is None:
        return
    # The row is committed first, so no thumbnail exists without a row to delete it by.
    run_after_commit(lambda: _store_thumbnail(camera_event, event.thumbnail))
    announce_change(Resource.EVENTS, select_camera_viewer_ids(camera.id))
    send_event_alert(camera, camera_event)


def _insert_event(camera: Camera, event: CameraEventDetected) -> CameraEvent | None:
    """Return the new row, or None for an event that is already stored."""
    # A camera whose clock runs ahead must not pin its events to the top of the list.
    occurred_at = min(event.occurred_at, get_current_time())
    return db.session.scalar(
        insert(CameraEvent)
        .values(
            camera_id=camera.id,
            external_id=event.event_id,
            type=event.event_type,
            at=occurred_at,
            expires_at=occurred_at + timedelta(days=camera.retention_days),
        )
        .on_conflict_do_nothing()
        .returning(CameraEvent)
    )


def _store_thumbnail(camera_event: CameraEvent, thumbnail: bytes) -> None:
    get_object_storage().put_object(camera_event.thumbnail_key, thumbnail, "image/jpeg")
    camera_event.has_thumbnail = True
    commit_transaction()
