from contextlib import closing

import pytest

from tests.support.deployment import wait_until
from tests.support.remote_devices import AppSocket, RemoteDeviceClient
from tests.support.responses import read_error


@pytest.fixture(scope="module", autouse=True)
def resident(running_deployment):
    """A resident who signed in before PostgreSQL stopped."""
    resident = running_deployment.create_resident()
    running_deployment.infrastructure.postgresql.kill()
    yield resident
    running_deployment.restore()


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/health/live", 200), ("/health/ready", 503), ("/metrics", 200)]
)
def test_only_the_readiness_probe_fails(running_deployment, path, expected_status):
    client = RemoteDeviceClient(running_deployment.server.web[0].url)

    assert client.get(path).status_code == expected_status


def test_open_is_refused_without_a_command(running_deployment, resident):
    assert read_error(resident.open_door()) == (503, "service_unavailable")
    assert running_deployment.list_door_commands(resident) == []


def test_socket_handshake_is_refused_so_that_the_app_retries(resident):
    with closing(AppSocket(resident.client)) as socket:
        assert wait_until(lambda: socket.refusals)[0] == {"message": "service_unavailable"}
