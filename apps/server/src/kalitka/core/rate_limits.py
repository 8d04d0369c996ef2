import math
import time
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask, request
from flask_limiter import Limiter
from limits import RateLimitItem, parse_many

from kalitka.core.client_address import get_client_address
from kalitka.core.errors import RateLimitError
from kalitka.core.rate_limit_storage import FALLBACK_STORAGE_SCHEME
from kalitka.core.redis_client import get_circuit_breaker, get_redis

limiter = Limiter(get_client_address)


def configure_rate_limits(app: Flask) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = f"{FALLBACK_STORAGE_SCHEME}://"
    with app.app_context():
        storage_options = {"client": get_redis(), "circuit_breaker": get_circuit_breaker()}
    app.config["RATELIMIT_STORAGE_OPTIONS"] = storage_options
    limiter.init_app(app)


@contextmanager
def limit_by_key(limit: str, key: object, *, count_failures: bool = True) -> Iterator[None]:
    """Count the block against `limit` for `key` on the current route, or raise a 429 error.

    Unlike the `limiter.limit` decorator, it takes a key that is known only inside the view.
    """
    strategy = limiter.limiter
    identifiers = (str(key), request.endpoint or "")
    items = parse_many(limit)
    check_item = strategy.hit if count_failures else strategy.test
    for item in items:
        if not check_item(item, *identifiers):
            # Redis rounds the window's remaining time to whole seconds, possibly down.
            reset_timestamp = strategy.get_window_stats(item, *identifiers).reset_time + 1
            raise build_rate_limit_error(item, reset_timestamp)
    yield
    if not count_failures:
        for item in items:
            strategy.hit(item, *identifiers)


def build_rate_limit_error(item: RateLimitItem, reset_timestamp: float) -> RateLimitError:
    return RateLimitError(
        f"The limit of {item} is exceeded",
        retry_after_seconds=math.ceil(reset_timestamp - time.time()),
    )
