"""The inbox of every SMS that the server or an operator sends."""

import logging
from datetime import UTC, datetime
from uuid import uuid4

from dev.simulator.schemas import SmsMessage, SmsRequest
from dev.simulator.state import SimulatorState

logger = logging.getLogger(__name__)


def receive_sms(state: SimulatorState, request: SmsRequest) -> None:
    logger.info("SMS to %s: %s", request.phone, request.text)
    state.sms_messages.appendleft(
        SmsMessage(id=uuid4(), phone=request.phone, text=request.text, sent_at=datetime.now(UTC))
    )
