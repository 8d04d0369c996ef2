import json

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from kalitka.core.settings import ApnsSettings, FcmSettings
from tests.integrations.push.stub_servers import (
    OAUTH_PATH,
    Http1Handler,
    Http2Handler,
    run_stub_server,
)


def encode_private_key(key) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture
def apns_server():
    with run_stub_server(Http2Handler) as server:
        yield server


@pytest.fixture(scope="session")
def apns_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def apns_settings(apns_server, apns_key, tmp_path):
    key_file = tmp_path / "apns.p8"
    key_file.write_text(encode_private_key(apns_key))
    return ApnsSettings(
        url=apns_server.url,
        team_id="TEAM123456",
        key_id="KEY1234567",
        private_key_file=key_file,
        bundle_id="app.kalitka",
    )


@pytest.fixture
def fcm_server():
    with run_stub_server(Http1Handler) as server:
        yield server


@pytest.fixture(scope="session")
def fcm_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def fcm_settings(fcm_server, fcm_key, tmp_path):
    service_account = {
        "type": "service_account",
        "project_id": "kalitka-test",
        "client_email": "push@kalitka.test",
        "private_key": encode_private_key(fcm_key),
        "token_uri": fcm_server.url + OAUTH_PATH,
    }
    service_account_file = tmp_path / "service-account.json"
    service_account_file.write_text(json.dumps(service_account))
    return FcmSettings(url=fcm_server.url, service_account_file=service_account_file)
