from unittest.mock import Mock

import pytest
import redis

from kalitka.core import circuit_breaker
from tests.support.concurrency import wait_until


@pytest.fixture
def client():
    client = Mock(ping=Mock(side_effect=redis.TimeoutError))
    yield client
    end_outage(client)


def end_outage(client):
    client.ping.side_effect = None


@pytest.fixture
def open_breaker(client):
    breaker = circuit_breaker.RedisCircuitBreaker(client)
    with pytest.raises(redis.TimeoutError), breaker.guard_commands():
        client.ping()
    return breaker


def test_commands_are_not_attempted_after_one_failure(open_breaker, client):
    with pytest.raises(redis.ConnectionError), open_breaker.guard_commands():
        client.get("key")

    client.get.assert_not_called()


def test_writes_are_not_attempted_after_one_failure(open_breaker, client):
    open_breaker.submit_write(client.publish)

    client.publish.assert_not_called()


def test_write_that_opened_the_circuit_is_repeated(client):
    send = Mock(side_effect=[redis.TimeoutError, None])
    circuit_breaker.RedisCircuitBreaker(client).submit_write(send)

    end_outage(client)

    wait_until(lambda: send.call_count == 2)


def test_buffered_writes_are_sent_in_order(open_breaker, client):
    messages = []
    open_breaker.submit_write(lambda: messages.append("ringing"))
    open_breaker.submit_write(lambda: messages.append("missed"))

    end_outage(client)

    wait_until(lambda: messages == ["ringing", "missed"])


def test_expired_write_is_dropped(open_breaker, client, monkeypatch):
    expired_write, recent_write = Mock(), Mock()
    with monkeypatch.context() as patch:
        patch.setattr(circuit_breaker, "WRITE_LIFETIME_SECONDS", 0)
        open_breaker.submit_write(expired_write)
    open_breaker.submit_write(recent_write)

    end_outage(client)

    wait_until(lambda: recent_write.called)
    expired_write.assert_not_called()
