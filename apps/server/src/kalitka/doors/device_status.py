from uuid import UUID

from sqlalchemy import or_, update

from kalitka.cameras.models import Camera
from kalitka.core.database import db
from kalitka.core.settings import OperatorId
from kalitka.doors.models import Door
from kalitka.integrations.operator.events import CameraStatusChanged, DoorStatusChanged


def update_device_status(
    model: type[Camera | Door],
    operator: OperatorId,
    external_id: str,
    event: CameraStatusChanged | DoorStatusChanged,
) -> UUID | None:
    """Return the device's id, or None if the device is unknown or has a newer status."""
    return db.session.scalar(
        update(model)
        .where(
            model.operator == operator,
            model.external_id == external_id,
            # Webhooks can arrive out of order.
            or_(model.status_changed_at.is_(None), model.status_changed_at <= event.occurred_at),
        )
        .values(online=event.online, status_changed_at=event.occurred_at)
        .returning(model.id)
    )
