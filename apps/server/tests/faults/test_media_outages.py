"""Doors and calls depend on neither S3 nor MediaMTX."""

import signal

import pytest

from tests.support.deployment import wait_until


@pytest.fixture(params=[signal.SIGKILL, signal.SIGSTOP], ids=["killed", "frozen"])
def stopped_mediamtx(request, mediamtx_process):
    mediamtx_process.send_signal(request.param)


@pytest.fixture
def check_call(deployment, resident, app_socket, list_call_pushes):
    """Check a whole call: the socket event, the push, the visitor's picture and Open."""

    def ring_and_open():
        call = deployment.start_call(resident)
        [payload] = wait_until(lambda: app_socket.list_payloads("call.updated")[:1])
        wait_until(list_call_pushes)
        assert payload["isRinging"]
        assert resident.client.get(payload["snapshotUrl"]).mimetype == "image/jpeg"
        assert resident.client.post(f"{call.url}/open").json["state"] == "opened"

    return ring_and_open


def test_call_rings_and_opens_without_s3(deployment, stop_service, check_call):
    stop_service(deployment.infrastructure.s3)

    check_call()


def test_call_rings_and_opens_without_mediamtx(stopped_mediamtx, check_call):
    check_call()


def test_door_opens_without_s3(deployment, stop_service, resident):
    stop_service(deployment.infrastructure.s3)

    assert resident.open_door().status_code == 200


def test_door_opens_without_mediamtx(stopped_mediamtx, resident):
    assert resident.open_door().status_code == 200
