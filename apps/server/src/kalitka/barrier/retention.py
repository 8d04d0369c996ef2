from datetime import timedelta

from sqlalchemy import delete

from kalitka.barrier.models import BarrierEvent
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db

EVENT_RETENTION = timedelta(days=90)


def delete_old_events() -> None:
    cutoff = get_current_time() - EVENT_RETENTION
    db.session.execute(delete(BarrierEvent).where(BarrierEvent.at < cutoff))
    commit_transaction()
