from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.fake_sms_gateway import START_TIMEOUT_SECONDS, SmsForwarder
from dev.ports import LOOPBACK_HOST
from kalitka.core.settings import SmsSettings
from tests.support.network import find_free_port


@contextmanager
def run_sms_gateway(simulator_url):
    """Yield the settings of a gateway that hands each SMS to the simulator."""
    gateway = Controller(
        SmsForwarder(simulator_url),
        hostname=LOOPBACK_HOST,
        port=find_free_port(),
        ready_timeout=START_TIMEOUT_SECONDS,
        server_hostname="localhost",
    )
    gateway.start()
    try:
        yield SmsSettings(
            smtp_host=LOOPBACK_HOST,
            smtp_port=gateway.port,
            smtp_use_tls=False,
            sender_address="kalitka@example.com",
            gateway_domain="sms.example.com",
        )
    finally:
        gateway.stop()
