from datetime import timedelta

from sqlalchemy import delete, select

from kalitka.calls.models import CallRecord, CallSnapshot, CallWebhookState
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.integrations.clients import get_object_storage
from kalitka.integrations.object_storage import DELETE_BATCH_SIZE

CALL_RETENTION = timedelta(days=90)
# A `call.started` that arrives later than this is too old to ring in any case.
WEBHOOK_STATE_RETENTION = timedelta(days=1)


def delete_old_calls() -> None:
    now = get_current_time()
    db.session.execute(delete(CallRecord).where(CallRecord.started_at < now - CALL_RETENTION))
    db.session.execute(
        delete(CallWebhookState).where(CallWebhookState.updated_at < now - WEBHOOK_STATE_RETENTION)
    )
    commit_transaction()


def delete_orphaned_snapshots() -> None:
    statement = (
        select(CallSnapshot)
        .where(CallSnapshot.call_id.is_(None))
        .limit(DELETE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while snapshots := db.session.scalars(statement).all():
        get_object_storage().delete_objects([snapshot.object_key for snapshot in snapshots])
        snapshot_ids = [snapshot.id for snapshot in snapshots]
        db.session.execute(delete(CallSnapshot).where(CallSnapshot.id.in_(snapshot_ids)))
        commit_transaction()
