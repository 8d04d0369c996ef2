from datetime import timedelta

from sqlalchemy import delete

from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.webhooks.models import WebhookReceipt

# Longer than the period in which an operator may repeat a webhook.
RECEIPT_RETENTION = timedelta(days=3)


def delete_old_receipts() -> None:
    cutoff = get_current_time() - RECEIPT_RETENTION
    db.session.execute(delete(WebhookReceipt).where(WebhookReceipt.received_at < cutoff))
    commit_transaction()
