"""Tells the holder that a guest opened a door with a code or the link."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, update

from kalitka.authorization.recipients import select_holder_ids
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.core.localization import Language, LocalizedText
from kalitka.doors.models import DoorOpening
from kalitka.notifications.alerts import Alert, AlertChannel, AlertType, send_alert
from kalitka.passes.models import GuestPass
from kalitka.realtime.events import Resource, announce_change

# A guest who opens the yard gate and then the entrance has arrived once.
MIN_ALERT_INTERVAL = timedelta(minutes=10)
MAX_OPENING_AGE = timedelta(minutes=10)
ALERT_TITLE: LocalizedText = {Language.EN: "Your guest has arrived", Language.RU: "К вам гости"}


def announce_arrival(opening: DoorOpening, door_name: str) -> None:
    holder_ids = select_holder_ids([opening.address_id])
    announce_change(Resource.PASSES, holder_ids)
    if get_current_time() - opening.at > MAX_OPENING_AGE:
        return
    if guest_pass := _start_alert_interval(opening.pass_id):
        alert = Alert(
            type=AlertType.GUEST_ARRIVED,
            channel=AlertChannel.ACCESS,
            title=ALERT_TITLE,
            body=f"{guest_pass.guest_name} · {door_name}",
            data={"addressId": guest_pass.address_id, "passId": guest_pass.id},
        )
        send_alert(alert, holder_ids)


def _start_alert_interval(pass_id: UUID | None) -> GuestPass | None:
    """Return None if the pass's previous interval is still running."""
    now = get_current_time()
    is_due = or_(GuestPass.alerted_at.is_(None), GuestPass.alerted_at <= now - MIN_ALERT_INTERVAL)
    statement = update(GuestPass).where(GuestPass.id == pass_id, is_due).values(alerted_at=now)
    return db.session.scalar(statement.returning(GuestPass))
