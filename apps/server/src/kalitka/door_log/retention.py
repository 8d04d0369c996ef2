from datetime import timedelta

from sqlalchemy import delete

from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.doors.models import DoorOpening

OPENING_RETENTION = timedelta(days=90)


def delete_old_openings() -> None:
    cutoff = get_current_time() - OPENING_RETENTION
    db.session.execute(delete(DoorOpening).where(DoorOpening.at < cutoff))
    commit_transaction()
