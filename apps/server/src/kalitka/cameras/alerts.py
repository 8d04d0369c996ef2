"""Push notifications about camera events, for the viewers who have enabled them."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.dialects.postgresql import distinct_on

from kalitka.addresses.models import Address
from kalitka.authorization.recipients import select_camera_holder_ids, select_camera_member_ids
from kalitka.cameras.models import AddressCamera, Camera, CameraEvent
from kalitka.cameras.service import build_notifications_enabled_flag
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.core.localization import Language, LocalizedText
from kalitka.integrations.operator.schemas import CameraEventType
from kalitka.notifications.alerts import Alert, AlertChannel, AlertType, send_alert
from kalitka.notifications.throttling import start_alert_interval

MIN_ALERT_INTERVAL = timedelta(minutes=1)
# An operator delivers its backlog after an outage, and those events need no alert.
MAX_EVENT_AGE = timedelta(minutes=5)
ALERT_BODIES: dict[CameraEventType, LocalizedText] = {
    CameraEventType.MOTION: {Language.EN: "Motion detected", Language.RU: "Замечено движение"},
    CameraEventType.PERSON: {Language.EN: "Person detected", Language.RU: "Замечен человек"},
    CameraEventType.VEHICLE: {Language.EN: "Vehicle detected", Language.RU: "Замечен автомобиль"},
}


def send_event_alert(camera: Camera, event: CameraEvent) -> None:
    if get_current_time() - event.at > MAX_EVENT_AGE:
        return
    if not start_alert_interval(Camera, camera.id, MIN_ALERT_INTERVAL):
        return
    for address_id, user_ids in _group_subscribers_by_address(camera.id).items():
        alert = Alert(
            type=AlertType.CAMERA_EVENT,
            channel=AlertChannel.EVENTS,
            title=camera.name,
            body=ALERT_BODIES[event.type],
            data={"addressId": address_id, "cameraId": camera.id, "at": event.at.isoformat()},
        )
        send_alert(alert, user_ids)


def _group_subscribers_by_address(camera_id: UUID) -> dict[UUID, list[UUID]]:
    residents = union(
        select_camera_holder_ids(camera_id).add_columns(Address.id.label("address_id")),
        select_camera_member_ids(camera_id).add_columns(Address.id),
    ).subquery()
    subscribers = db.session.execute(
        select(residents)
        .join(AddressCamera, AddressCamera.address_id == residents.c.address_id)
        .join(Camera)
        .where(Camera.id == camera_id, build_notifications_enabled_flag(residents.c.user_id))
        # A user who sees the camera from two addresses is alerted once.
        .ext(distinct_on(residents.c.user_id))
    )
    user_ids_by_address_id = defaultdict(list)
    for user_id, address_id in subscribers:
        user_ids_by_address_id[address_id].append(user_id)
    return user_ids_by_address_id
