"""Carries Socket.IO events between processes over Redis pub/sub."""

import time
from collections.abc import Iterator, Mapping, Sequence
from typing import Any

import redis
import structlog
from flask import Flask
from socketio import PubSubManager

from kalitka.core.redis_client import get_circuit_breaker, get_redis

REDIS_CHANNEL = "flask-socketio"
PING_INTERVAL_SECONDS = 2
PONG_TIMEOUT_SECONDS = 3
RESUBSCRIBE_INTERVAL_SECONDS = 0.5
# Each reconnecting phone refetches its data, and thousands at once would delay door opens.
DISCONNECT_INTERVAL_SECONDS = 0.05

logger = structlog.get_logger()


class RedisEventManager(PubSubManager):  # type: ignore[misc]  # python-socketio has no types.
    """Replaces python-socketio's `RedisManager`.

    That class drops the events that it cannot publish, never detects an unresponsive connection
    and waits up to 60 s to resubscribe.
    """

    def __init__(self, app: Flask, *, write_only: bool = False) -> None:
        super().__init__(channel=REDIS_CHANNEL, write_only=write_only)
        with app.app_context():
            self._client = get_redis()
            self._circuit_breaker = get_circuit_breaker()

    def _publish(self, data: Mapping[str, object]) -> None:
        message = self.json.dumps(data)
        self._circuit_breaker.submit_write(lambda: self._client.publish(self.channel, message))

    def _listen(self) -> Iterator[bytes]:
        has_missed_events = False
        while True:
            try:
                for message in self._read_subscription():
                    if has_missed_events:
                        has_missed_events = False
                        self._resynchronize_clients()
                    if message["type"] == "message":
                        yield message["data"]
            except redis.RedisError as error:
                if not has_missed_events:
                    logger.error("event_subscription_lost", error=repr(error))
                has_missed_events = True
                time.sleep(RESUBSCRIBE_INTERVAL_SECONDS)

    def _read_subscription(self) -> Iterator[Mapping[str, Any]]:
        """Yield the subscription's confirmation, then its messages and pongs, until it fails."""
        with self._client.pubsub() as subscription:
            subscription.subscribe(self.channel)
            while True:
                message = subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    subscription.ping()
                    message = subscription.get_message(timeout=PONG_TIMEOUT_SECONDS)
                if message is None:
                    raise redis.TimeoutError(f"No pong within {PONG_TIMEOUT_SECONDS} s")
                yield message

    def _resynchronize_clients(self) -> None:
        """Pub/sub has no replay, but a disconnected app reconnects and refetches its state."""
        socket_ids = [socket_id for socket_id, _ in self.get_participants("/", room=None)]
        logger.info("event_subscription_restored", socket_count=len(socket_ids))
        self.server.start_background_task(self._disconnect_sockets, socket_ids)

    def _disconnect_sockets(self, socket_ids: Sequence[str]) -> None:
        for socket_id in socket_ids:
            self.server.disconnect(socket_id, ignore_queue=True)
            time.sleep(DISCONNECT_INTERVAL_SECONDS)
