"""Tells the holder that a guest opened a door with a code or the link."""

from datetime import datetime, timedelta

from kalitka.authorization.recipients import select_holder_ids
from kalitka.core.clock import get_current_time
from kalitka.core.localization import Language, LocalizedText
from kalitka.doors.models import Door
from kalitka.notifications.alerts import Alert, AlertChannel, AlertType, send_alert
from kalitka.notifications.throttling import start_alert_interval
from kalitka.passes.models import GuestPass
from kalitka.realtime.events import Resource, announce_change

# A guest who opens the yard gate and then the entrance has arrived once.
MIN_ALERT_INTERVAL = timedelta(minutes=10)
MAX_OPENING_AGE = timedelta(minutes=10)
ALERT_TITLE: LocalizedText = {Language.EN: "Your guest has arrived", Language.RU: "К вам гости"}


def announce_arrival(guest_pass: GuestPass, door: Door, opened_at: datetime) -> None:
    holder_ids = select_holder_ids([guest_pass.address_id])
    announce_change(Resource.PASSES, holder_ids)
    if get_current_time() - opened_at > MAX_OPENING_AGE:
        return
    if not start_alert_interval(GuestPass, guest_pass.id, MIN_ALERT_INTERVAL):
        return
    alert = Alert(
        type=AlertType.GUEST_ARRIVED,
        channel=AlertChannel.ACCESS,
        title=ALERT_TITLE,
        body=f"{guest_pass.guest_name} · {door.name}",
        data={"addressId": guest_pass.address_id, "passId": guest_pass.id},
    )
    send_alert(alert, holder_ids)
