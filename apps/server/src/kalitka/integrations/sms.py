"""SMS delivery through an email-to-SMS gateway."""

import smtplib
import ssl

import structlog
from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from kalitka.core.errors import ServiceUnavailableError
from kalitka.core.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class SmsUnavailableError(ServiceUnavailableError):
    code = "sms_unavailable"


class GatewayConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout and certificate verification."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings().sms
        host = smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.smtp_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


def configure_sms(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.sms.sender_address
    Mail(app)


def send_sms(phone: str, text: str) -> None:
    """Mail `text` to `<phone without the plus sign>@<gateway_domain>`."""
    recipient = f"{phone.removeprefix('+')}@{get_settings().sms.gateway_domain}"
    try:
        with GatewayConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(recipients=[recipient], body=text))
    except OSError as error:
        logger.warning("sms_delivery_failed", error_type=type(error).__name__)
        raise SmsUnavailableError("The SMS gateway did not accept the message") from error
