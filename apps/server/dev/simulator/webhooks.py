"""Signed delivery of operator events, with retries."""

import logging
from collections import deque
from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus
from uuid import uuid4

import httpx
from standardwebhooks import Webhook

from dev.simulator.errors import SimulatorError
from dev.simulator.schemas import WebhookDelivery
from dev.simulator.settings import get_webhook_secret
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import OperatorEvent
from kalitka.integrations.operator.schemas import OperatorErrorCode

DELIVERY_TIMEOUT_SECONDS = 15
MAX_STORED_MESSAGE_COUNT = 500

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class WebhookMessage:
    delivery: WebhookDelivery
    body: str


def sign_webhook(
    operator: OperatorId, webhook_id: str, body: str, sent_at: datetime
) -> dict[str, str]:
    """Return the request headers of a Standard Webhooks message."""
    return {
        "content-type": "application/json",
        "webhook-id": webhook_id,
        "webhook-timestamp": str(int(sent_at.timestamp())),
        "webhook-signature": Webhook(get_webhook_secret(operator)).sign(webhook_id, sent_at, body),
    }


class WebhookSender:
    def __init__(self, server_url: str) -> None:
        self._http = httpx.Client(base_url=server_url, timeout=DELIVERY_TIMEOUT_SECONDS)
        self._messages: deque[WebhookMessage] = deque(maxlen=MAX_STORED_MESSAGE_COUNT)

    def send_event(self, operator: OperatorId, event: OperatorEvent) -> WebhookDelivery:
        delivery = WebhookDelivery(id=f"msg_{uuid4().hex}", operator=operator, type=event.type)
        message = WebhookMessage(delivery, event.model_dump_json())
        self._messages.append(message)
        return self._deliver_message(message)

    def repeat_delivery(self, webhook_id: str) -> WebhookDelivery:
        for message in self._messages.copy():
            if message.delivery.id == webhook_id:
                return self._deliver_message(message)
        raise SimulatorError(OperatorErrorCode.NOT_FOUND, f"webhook_id={webhook_id} is not stored")

    def retry_pending_deliveries(self) -> None:
        for message in self._messages.copy():
            if message.delivery.is_pending:
                self._deliver_message(message)

    def list_deliveries(self) -> list[WebhookDelivery]:
        return [message.delivery for message in self._messages.copy()]

    def clear_deliveries(self) -> None:
        self._messages.clear()

    def close(self) -> None:
        self._http.close()

    def _deliver_message(self, message: WebhookMessage) -> WebhookDelivery:
        delivery = message.delivery
        headers = sign_webhook(delivery.operator, delivery.id, message.body, datetime.now(UTC))
        path = f"/webhooks/{delivery.operator}"
        try:
            status = self._http.post(path, content=message.body, headers=headers).status_code
        except httpx.TransportError:
            status = None
        is_failure = status is None or status >= HTTPStatus.BAD_REQUEST
        if is_failure and not delivery.is_pending:
            logger.warning("Webhook type=%s failed with status=%s", delivery.type, status)
        delivery.status = status
        delivery.is_pending = (
            status is None
            or status == HTTPStatus.TOO_MANY_REQUESTS
            or status >= HTTPStatus.INTERNAL_SERVER_ERROR
        )
        return delivery
