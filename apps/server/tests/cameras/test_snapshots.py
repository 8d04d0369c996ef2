from unittest.mock import Mock

import pytest
from redis import Redis

from dev.ports import LOOPBACK_HOST
from kalitka.core.settings import OperatorId
from kalitka.integrations.clients import get_operator_client
from tests.support.cameras import FLOOR_CAMERA_KEY, find_camera
from tests.support.concurrency import run_in_parallel
from tests.support.network import find_free_port

JPEG_SIGNATURE = b"\xff\xd8\xff"


@pytest.fixture
def snapshot_spy(app, monkeypatch):
    with app.app_context():
        client = get_operator_client(OperatorId.OP_A)
    spy = Mock(wraps=client.get_camera_snapshot)
    monkeypatch.setattr(client, "get_camera_snapshot", spy)
    return spy


@pytest.fixture
def offline_camera(floor_camera, simulator, contract):
    simulator.set_camera_status(contract.contract_no, FLOOR_CAMERA_KEY, online=False)
    return floor_camera


def test_snapshot_is_a_jpeg(anonymous_client, floor_camera):
    assert anonymous_client.get(floor_camera["snapshotUrl"]).data.startswith(JPEG_SIGNATURE)


def test_simultaneous_viewers_cause_one_fetch(app, floor_camera, neighbour_client, snapshot_spy):
    urls = [floor_camera["snapshotUrl"], find_camera(neighbour_client, "floor")["snapshotUrl"]] * 5

    responses = run_in_parallel([lambda url=url: app.test_client().get(url) for url in urls])

    assert {response.status_code for response in responses} == {200}
    snapshot_spy.assert_called_once()


def test_offline_camera_has_no_snapshot(anonymous_client, offline_camera):
    response = anonymous_client.get(offline_camera["snapshotUrl"])

    assert (response.status_code, response.json["code"]) == (502, "camera_offline")


def test_offline_camera_is_asked_once(anonymous_client, offline_camera, snapshot_spy):
    anonymous_client.get(offline_camera["snapshotUrl"])
    anonymous_client.get(offline_camera["snapshotUrl"])

    snapshot_spy.assert_called_once()


def test_snapshot_is_served_while_redis_is_down(app, anonymous_client, floor_camera, monkeypatch):
    unreachable_redis = Redis.from_url(f"redis://{LOOPBACK_HOST}:{find_free_port()}")
    monkeypatch.setitem(app.extensions, "redis", unreachable_redis)

    assert anonymous_client.get(floor_camera["snapshotUrl"]).status_code == 200


def test_cached_snapshot_is_refused_to_a_revoked_member(
    anonymous_client, member_camera, revoke_camera_member
):
    anonymous_client.get(member_camera["snapshotUrl"])

    revoke_camera_member()

    assert anonymous_client.get(member_camera["snapshotUrl"]).status_code == 404
