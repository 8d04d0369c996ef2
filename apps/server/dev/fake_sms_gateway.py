"""An email-to-SMS gateway that hands each SMS to the simulator, which prints and lists it."""

import re
from email import message_from_bytes, policy

import httpx
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.ports import LOOPBACK_HOST, SIMULATOR_URL, SMTP_PORT
from dev.shutdown import create_shutdown_event

START_TIMEOUT_SECONDS = 30


def parse_phone(recipient: str) -> str:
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
            phone = parse_phone(recipient)
            response = await self._client.post("/control/sms", json={"phone": phone, "text": text})
            response.raise_for_status()
        return "250 Message accepted"


def run_gateway() -> None:
    shutdown_event = create_shutdown_event()
    controller = Controller(
        SmsForwarder(SIMULATOR_URL),
        hostname=LOOPBACK_HOST,
        port=SMTP_PORT,
        ready_timeout=START_TIMEOUT_SECONDS,
        # The default is a DNS lookup per connection, which takes seconds without a network.
        server_hostname="localhost",
    )
    controller.start()
    shutdown_event.wait()
    controller.stop()


if __name__ == "__main__":
    run_gateway()
