import pytest

from dev.production import environment
from dev.push_stubs import Http1Handler, Http2Handler, run_stub_server


@pytest.fixture
def apns_server():
    with run_stub_server(Http2Handler) as server:
        yield server


@pytest.fixture(scope="session")
def apns_key():
    return environment.generate_apns_key()


@pytest.fixture
def apns_settings(apns_server, apns_key, tmp_path):
    return environment.write_apns_key(tmp_path, apns_key, apns_server.url)


@pytest.fixture
def fcm_server():
    with run_stub_server(Http1Handler) as server:
        yield server


@pytest.fixture(scope="session")
def fcm_key():
    return environment.generate_fcm_key()


@pytest.fixture
def fcm_settings(fcm_server, fcm_key, tmp_path):
    return environment.write_fcm_key(tmp_path, fcm_key, fcm_server.url)
