from unittest.mock import Mock

import limits
import pytest

from kalitka.realtime import connections


@pytest.fixture
def sleep(monkeypatch):
    sleep = Mock()
    monkeypatch.setattr(connections, "time", Mock(sleep=sleep))
    return sleep


@pytest.fixture
def socket(holder_client, connect_socket, sleep):
    return connect_socket({"token": holder_client.access_token})


def test_timer_is_acknowledged_after_8_seconds(socket, sleep):
    acknowledgement = socket.emit("timer.start", callback=True)

    assert acknowledgement == []
    sleep.assert_called_once_with(8)


def test_socket_over_the_timer_limit_is_disconnected(socket):
    for _ in range(limits.parse(connections.TIMER_LIMIT_PER_SESSION).amount):
        socket.emit("timer.start")
    assert socket.is_connected()

    socket.emit("timer.start")

    assert not socket.is_connected()
