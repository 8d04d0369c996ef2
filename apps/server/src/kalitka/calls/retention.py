from datetime import timedelta

from sqlalchemy import delete

from kalitka.calls.models import CallRecord, CallWebhookState
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db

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
