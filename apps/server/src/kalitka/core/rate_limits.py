from contextlib import AbstractContextManager
from http import HTTPStatus
from ipaddress import IPv6Address, IPv6Network

from flask import Flask, Response, g
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug.middleware.proxy_fix import ProxyFix

from kalitka.core.rate_limit_storage import FALLBACK_STORAGE_SCHEME
from kalitka.core.redis_client import get_circuit_breaker, get_redis
from kalitka.core.settings import Settings

# One subscriber can send from every address of this network.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address() -> str:
    """Return the client's IPv4 address or IPv6 network."""
    remote_address = get_remote_address()
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


limiter = Limiter(get_client_address)


def configure_rate_limits(app: Flask) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = f"{FALLBACK_STORAGE_SCHEME}://"
    with app.app_context():
        storage_options = {"client": get_redis(), "circuit_breaker": get_circuit_breaker()}
    app.config["RATELIMIT_STORAGE_OPTIONS"] = storage_options
    limiter.init_app(app)


def configure_proxy_headers(app: Flask, settings: Settings) -> None:
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented middleware hook.
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )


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
        deduct_when=None if count_failures else is_successful,
    )


def is_successful(response: Response) -> bool:
    return response.status_code < HTTPStatus.BAD_REQUEST
