"""A Redis cache that lets one process fetch a value while the others wait for it."""

from collections.abc import Callable
from datetime import timedelta

import structlog
from redis import RedisError

from kalitka.core.redis_client import get_circuit_breaker, get_redis

LOCK_TIMEOUT_SECONDS = 10
LOCK_POLL_INTERVAL_SECONDS = 0.02

logger = structlog.get_logger()


def get_or_fetch(key: str, lifetime: timedelta, fetch_value: Callable[[], bytes]) -> bytes:
    """Return the cached value, or fetch and cache it. Without Redis, every caller fetches."""
    redis = get_redis()
    value = None
    try:
        if (value := _read_value(key)) is not None:
            return value
        with redis.lock(
            f"{key}:lock",
            timeout=LOCK_TIMEOUT_SECONDS,
            blocking_timeout=LOCK_TIMEOUT_SECONDS,
            sleep=LOCK_POLL_INTERVAL_SECONDS,
        ):
            if (value := _read_value(key)) is None:
                value = fetch_value()
                redis.set(key, value, ex=lifetime)
    except RedisError as error:
        logger.warning("shared_cache_unavailable", key=key, error=str(error))
    return fetch_value() if value is None else value


def _read_value(key: str) -> bytes | None:
    with get_circuit_breaker().guard_commands():
        value = get_redis().get(key)
    return value if isinstance(value, bytes) else None
