from contextlib import AbstractContextManager
from http import HTTPStatus

from flask import Flask, Response, g
from flask_limiter import Limiter

from kalitka.core.client_address import get_client_address
from kalitka.core.rate_limit_storage import FALLBACK_STORAGE_SCHEME
from kalitka.core.redis_client import get_circuit_breaker, get_redis

limiter = Limiter(get_client_address)


def configure_rate_limits(app: Flask) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = f"{FALLBACK_STORAGE_SCHEME}://"
    with app.app_context():
        storage_options = {"client": get_redis(), "circuit_breaker": get_circuit_breaker()}
    app.config["RATELIMIT_STORAGE_OPTIONS"] = storage_options
    limiter.init_app(app)


def limit_by_key(
    limit: str, key: object, *, count_failures: bool = True
) -> AbstractContextManager[None]:
    """Count the request against `limit` for `key` on the current route, or raise a 429 error."""
    # Flask-Limiter keeps one limit per `with` statement for the whole process, so a key held in
    # a closure could be charged to a concurrent request.
    g.rate_limit_key = str(key)
    return limiter.limit(
        limit,
        key_func=lambda: g.rate_limit_key,
        deduct_when=None if count_failures else _is_successful,
    )


def _is_successful(response: Response) -> bool:
    return response.status_code < HTTPStatus.BAD_REQUEST
