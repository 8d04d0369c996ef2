"""Environment variables and key files for the production entry points."""

import json
import secrets
from collections.abc import Callable
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import BaseModel, SecretStr

from kalitka.core.settings import (
    ApnsSettings,
    FcmSettings,
    OperatorId,
    OperatorSettings,
    SmsSettings,
)

OAUTH_PATH = "/token"


def build_environment(
    key_directory: Path,
    *,
    get_operator_settings: Callable[[OperatorId], OperatorSettings],
    sms: SmsSettings,
    push_url: str,
) -> dict[str, str]:
    """Return the secrets and the external services' settings. APNs and FCM share `push_url`."""
    return {
        "SECRET_KEY": secrets.token_hex(),
        **format_variables("OPERATOR_A", get_operator_settings(OperatorId.OP_A)),
        **format_variables("OPERATOR_B", get_operator_settings(OperatorId.OP_B)),
        **format_variables("SMS", sms),
        **format_variables("APNS", write_apns_key(key_directory, generate_apns_key(), push_url)),
        **format_variables("FCM", write_fcm_key(key_directory, generate_fcm_key(), push_url)),
    }


def format_variables(group_name: str, settings: BaseModel) -> dict[str, str]:
    return {
        f"{group_name}__{name.upper()}": (
            value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        )
        for name, value in settings
        if value is not None
    }


def generate_apns_key() -> ec.EllipticCurvePrivateKey:
    return ec.generate_private_key(ec.SECP256R1())


def generate_fcm_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def _encode_private_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def write_apns_key(directory: Path, key: ec.EllipticCurvePrivateKey, url: str) -> ApnsSettings:
    key_file = directory / "apns.p8"
    key_file.write_text(_encode_private_key(key))
    return ApnsSettings(
        url=url,
        team_id="TEAM123456",
        key_id="KEY1234567",
        private_key_file=key_file,
        bundle_id="app.kalitka",
    )


def write_fcm_key(directory: Path, key: rsa.RSAPrivateKey, url: str) -> FcmSettings:
    service_account = {
        "type": "service_account",
        "project_id": "kalitka-test",
        "client_email": "push@kalitka.test",
        "private_key": _encode_private_key(key),
        "token_uri": url + OAUTH_PATH,
    }
    service_account_file = directory / "service-account.json"
    service_account_file.write_text(json.dumps(service_account))
    return FcmSettings(url=url, service_account_file=service_account_file)
