from kalitka.authorization.recipients import select_door_user_ids
from kalitka.core.settings import OperatorId
from kalitka.doors.device_status import update_device_status
from kalitka.doors.models import Door
from kalitka.integrations.operator.events import DoorStatusChanged
from kalitka.realtime.events import Resource, announce_change


def handle_door_status_changed(operator: OperatorId, event: DoorStatusChanged) -> None:
    if door_id := update_device_status(Door, operator, event.door_id, event):
        announce_change(Resource.ADDRESSES, select_door_user_ids(door_id))
