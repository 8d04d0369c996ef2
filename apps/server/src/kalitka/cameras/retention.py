from sqlalchemy import ColumnElement, delete, exists, select

from kalitka.cameras.models import AddressCamera, Camera, CameraEvent
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db, release_connection
from kalitka.integrations.clients import get_object_storage
from kalitka.integrations.object_storage import DELETE_BATCH_SIZE


def delete_expired_events() -> None:
    _delete_events(CameraEvent.expires_at <= get_current_time())


def delete_unlinked_camera_events() -> None:
    """Delete the events of cameras that no address has, such as an unlinked flat's own."""
    camera_ids = select(Camera.id).where(~exists().where(AddressCamera.camera_id == Camera.id))
    _delete_events(CameraEvent.camera_id.in_(camera_ids))


def _delete_events(condition: ColumnElement[bool]) -> None:
    statement = select(CameraEvent).where(condition).limit(DELETE_BATCH_SIZE)
    while events := db.session.scalars(statement).all():
        release_connection()
        # Thumbnails go first: if the storage is down, the rows remain for the next sweep.
        get_object_storage().delete_objects([event.thumbnail_key for event in events])
        event_ids = [event.id for event in events]
        db.session.execute(delete(CameraEvent).where(CameraEvent.id.in_(event_ids)))
        commit_transaction()
