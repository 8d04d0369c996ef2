"""Keeps a Redis outage from delaying requests, and a short one from losing events and tasks."""

import threading
import time
from collections import deque
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import redis
import structlog
from kombu.exceptions import OperationalError as BrokerError

PROBE_INTERVAL_SECONDS = 0.25
# No call rings longer, and after a longer outage every phone reconnects and refetches.
WRITE_LIFETIME_SECONDS = 60
MAX_BUFFERED_WRITE_COUNT = 10_000
OUTAGE_ERRORS = (redis.ConnectionError, redis.TimeoutError, BrokerError)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Write:
    send: Callable[[], object]
    deadline: float


class RedisCircuitBreaker:
    """One failure opens the circuit, and no request of this process then waits for Redis.

    A background thread closes it once Redis answers a ping, and sends the buffered writes.
    """

    def __init__(self, client: redis.Redis) -> None:
        self._client = client
        self._lock = threading.Lock()
        self._is_open = False
        self._buffered_writes: deque[Write] = deque(maxlen=MAX_BUFFERED_WRITE_COUNT)

    @contextmanager
    def guard_commands(self) -> Iterator[None]:
        """Raise `redis.ConnectionError` instead of running the block while the circuit is open."""
        if self._is_open:
            raise redis.ConnectionError("The circuit breaker is open")
        try:
            yield
        except OUTAGE_ERRORS as error:
            self._open_circuit(error)
            raise

    def submit_write(self, send: Callable[[], object]) -> None:
        """Call `send` now or after the outage. A write that timed out may be applied twice."""
        self._send_or_buffer(Write(send, deadline=time.monotonic() + WRITE_LIFETIME_SECONDS))

    def _send_or_buffer(self, write: Write) -> None:
        try:
            with self.guard_commands():
                write.send()
        except OUTAGE_ERRORS as error:
            self._open_circuit(error, write)
        except redis.RedisError:
            logger.exception("redis_write_refused")

    def _open_circuit(self, error: Exception, *failed_writes: Write) -> None:
        with self._lock:
            self._buffered_writes.extend(failed_writes)
            was_open, self._is_open = self._is_open, True
        if not was_open:
            logger.error("redis_unavailable", error=repr(error))
            threading.Thread(target=self._close_after_recovery, daemon=True).start()

    def _close_after_recovery(self) -> None:
        self._wait_for_redis()
        with self._lock:
            writes = list(self._buffered_writes)
            self._buffered_writes.clear()
            self._is_open = False
        logger.info("redis_recovered", buffered_write_count=len(writes))
        for write in writes:
            if time.monotonic() < write.deadline:
                self._send_or_buffer(write)

    def _wait_for_redis(self) -> None:
        while True:
            time.sleep(PROBE_INTERVAL_SECONDS)
            try:
                self._client.ping()
            except redis.RedisError:
                continue
            return
