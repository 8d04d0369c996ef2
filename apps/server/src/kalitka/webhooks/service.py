from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction
from kalitka.core.query_execution import execute_prebuilt
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import OperatorEvent
from kalitka.webhooks.dispatch import dispatch_event
from kalitka.webhooks.models import WebhookReceipt

MAX_CLOCK_SKEW = timedelta(minutes=5)
INSERT_RECEIPT = (
    insert(WebhookReceipt).on_conflict_do_nothing().returning(WebhookReceipt.webhook_id)
)


def process_webhook(operator: OperatorId, webhook_id: str, event: OperatorEvent) -> None:
    receipt = {"operator": operator, "webhook_id": webhook_id}
    if execute_prebuilt(INSERT_RECEIPT, receipt).first():
        dispatch_event(operator, _clamp_future_time(event))
        commit_transaction()


def _clamp_future_time(event: OperatorEvent) -> OperatorEvent:
    """A far-future time would pin a log entry, outlast its retention or freeze a status."""
    now = get_current_time()
    if event.occurred_at <= now + MAX_CLOCK_SKEW:
        return event
    return event.model_copy(update={"occurred_at": now})
