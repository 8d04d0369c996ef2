from ipaddress import IPv6Address, IPv6Network

from flask import Flask
from flask_limiter.util import get_remote_address
from werkzeug.middleware.proxy_fix import ProxyFix

from kalitka.core.settings import Settings

# One subscriber can send from every address of this network.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def configure_proxy_headers(app: Flask, settings: Settings) -> None:
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented middleware hook.
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )


def get_client_address() -> str:
    """Return the client's IPv4 address or IPv6 network."""
    remote_address = get_remote_address()
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
