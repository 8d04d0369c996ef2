"""An email-to-SMS gateway that hands each SMS to the simulator, which prints and lists it."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

import httpx
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.ports import LOOPBACK_HOST, SIMULATOR_URL, SMTP_PORT
from dev.settings import DEV_SETTINGS
from dev.shutdown import create_shutdown_event
from kalitka.core.settings import SmsSettings

START_TIMEOUT_SECONDS = 30


def _parse_phone(recipient: str) -> str:
    local_part = recipient.partition("@")[0]
    return "+" + re.sub(r"\D", "", local_part)


class SmsForwarder:
    def __init__(self, simulator_url: str) -> None:
        self._client = httpx.AsyncClient(base_url=simulator_url, trust_env=False)

    # aiosmtpd finds the hook by this name.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_content().strip()
        for recipient in envelope.rcpt_tos:
            phone = _parse_phone(recipient)
            response = await self._client.post("/control/sms", json={"phone": phone, "text": text})
            response.raise_for_status()
        return "250 Message accepted"


@contextmanager
def run_sms_gateway(simulator_url: str, port: int) -> Iterator[SmsSettings]:
    """Listen on `port`, and yield the settings that point the server at it."""
    controller = Controller(
        SmsForwarder(simulator_url),
        hostname=LOOPBACK_HOST,
        port=port,
        ready_timeout=START_TIMEOUT_SECONDS,
        # The default is a DNS lookup per connection, which takes seconds without a network.
        server_hostname="localhost",
    )
    controller.start()
    try:
        yield DEV_SETTINGS.sms.model_copy(update={"smtp_port": port})
    finally:
        controller.stop()


def main() -> None:
    shutdown_event = create_shutdown_event()
    with run_sms_gateway(SIMULATOR_URL, SMTP_PORT):
        shutdown_event.wait()


if __name__ == "__main__":
    main()
