from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.clock import get_current_time
from kalitka.core.database import Model
from kalitka.core.settings import OperatorId


class WebhookReceipt(Model):
    """Marks a webhook as processed. It is committed together with the webhook's effects."""

    __tablename__ = "webhook_receipts"

    operator: Mapped[OperatorId] = mapped_column(primary_key=True)
    webhook_id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
