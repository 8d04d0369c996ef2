from sqlalchemy import or_, update

from kalitka.authorization.recipients import select_door_user_ids
from kalitka.core.database import db
from kalitka.core.settings import OperatorId
from kalitka.doors.models import Door
from kalitka.integrations.operator.events import DoorStatusChanged
from kalitka.realtime.events import Resource, announce_change


def handle_door_status_changed(operator: OperatorId, event: DoorStatusChanged) -> None:
    door_id = db.session.scalar(
        update(Door)
        .where(
            Door.operator == operator,
            Door.external_id == event.door_id,
            # Webhooks can arrive out of order.
            or_(Door.status_changed_at.is_(None), Door.status_changed_at <= event.occurred_at),
        )
        .values(online=event.online, status_changed_at=event.occurred_at)
        .returning(Door.id)
    )
    if door_id:
        announce_change(Resource.ADDRESSES, select_door_user_ids(door_id))
