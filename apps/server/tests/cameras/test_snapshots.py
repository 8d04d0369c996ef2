from unittest.mock import Mock

import pytest
from redis import Redis

from dev.ports import LOOPBACK_HOST, allocate_port
from kalitka.core.circuit_breaker import RedisCircuitBreaker
from kalitka.integrations.operator.schemas import JPEG_SIGNATURE
from tests.support.cameras import FLOOR_CAMERA_KEY, get_camera
from tests.support.concurrency import run_in_parallel
from tests.support.responses import read_error


@pytest.fixture
def snapshot_spy(operator_client, monkeypatch):
    spy = Mock(wraps=operator_client.get_camera_snapshot)
    monkeypatch.setattr(operator_client, "get_camera_snapshot", spy)
    return spy


@pytest.fixture
def offline_camera(floor_camera, simulator, contract):
    simulator.set_camera_status(contract.contract_no, FLOOR_CAMERA_KEY, online=False)
    return floor_camera


def test_snapshot_is_a_jpeg(anonymous_client, floor_camera):
    assert anonymous_client.get(floor_camera["snapshotUrl"]).data.startswith(JPEG_SIGNATURE)


def test_simultaneous_viewers_cause_one_fetch(app, floor_camera, neighbour_client, snapshot_spy):
    urls = [floor_camera["snapshotUrl"], get_camera(neighbour_client, "floor")["snapshotUrl"]] * 5

    responses = run_in_parallel([lambda url=url: app.test_client().get(url) for url in urls])

    assert {response.status_code for response in responses} == {200}
    snapshot_spy.assert_called_once()


def test_offline_camera_has_no_snapshot(anonymous_client, offline_camera):
    response = anonymous_client.get(offline_camera["snapshotUrl"])

    assert read_error(response) == (502, "camera_offline")


def test_offline_camera_is_asked_once(anonymous_client, offline_camera, snapshot_spy):
    anonymous_client.get(offline_camera["snapshotUrl"])
    anonymous_client.get(offline_camera["snapshotUrl"])

    snapshot_spy.assert_called_once()


def test_snapshot_is_served_while_redis_is_down(app, anonymous_client, floor_camera, monkeypatch):
    # The application's own circuit breaker would still be open in the next test.
    circuit_breaker = RedisCircuitBreaker(app.extensions["redis"])
    monkeypatch.setitem(app.extensions, "redis_circuit_breaker", circuit_breaker)
    unreachable_redis = Redis.from_url(f"redis://{LOOPBACK_HOST}:{allocate_port()}")
    monkeypatch.setitem(app.extensions, "redis", unreachable_redis)

    assert anonymous_client.get(floor_camera["snapshotUrl"]).status_code == 200


def test_cached_snapshot_is_refused_to_a_revoked_member(
    anonymous_client, member_camera, revoke_member
):
    anonymous_client.get(member_camera["snapshotUrl"])

    revoke_member()

    assert anonymous_client.get(member_camera["snapshotUrl"]).status_code == 404
