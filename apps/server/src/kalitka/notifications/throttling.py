from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, update

from kalitka.cameras.models import Camera
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.passes.models import GuestPass


def start_alert_interval(
    model: type[Camera | GuestPass], row_id: UUID, interval: timedelta
) -> bool:
    """Return False if the row's previous interval is still running."""
    now = get_current_time()
    is_due = or_(model.alerted_at.is_(None), model.alerted_at <= now - interval)
    statement = update(model).where(model.id == row_id, is_due).values(alerted_at=now)
    return db.session.scalar(statement.returning(model.id)) is not None
