import pytest
from flask import Flask

from kalitka.core.client_address import configure_proxy_headers, get_client_address

# Documentation addresses, which only appear in headers of in-process requests.
PEER_ADDRESS = "192.0.2.1"
CLIENT_ADDRESS = "198.51.100.2"
SPOOFED_ADDRESS = "203.0.113.3"


@pytest.fixture
def resolve_client_address(settings):
    def send_request(trusted_proxy_count, headers):
        app = Flask(__name__)
        app.add_url_rule("/", view_func=get_client_address)
        proxy_settings = settings.model_copy(update={"trusted_proxy_count": trusted_proxy_count})
        configure_proxy_headers(app, proxy_settings)
        environ = {"REMOTE_ADDR": PEER_ADDRESS}
        return app.test_client().get("/", headers=headers, environ_base=environ).text

    return send_request


def test_forwarded_header_is_ignored_by_default(anonymous_client):
    with anonymous_client:
        anonymous_client.get("/health/live", headers={"X-Forwarded-For": SPOOFED_ADDRESS})

        assert get_client_address() == "127.0.0.1"


def test_only_the_trusted_proxys_entry_is_used(resolve_client_address):
    headers = {"X-Forwarded-For": f"{SPOOFED_ADDRESS}, {CLIENT_ADDRESS}"}

    assert resolve_client_address(1, headers) == CLIENT_ADDRESS


def test_other_address_headers_are_ignored(resolve_client_address):
    headers = {"X-Real-IP": SPOOFED_ADDRESS, "Forwarded": f"for={SPOOFED_ADDRESS}"}

    assert resolve_client_address(1, headers) == PEER_ADDRESS


@pytest.mark.parametrize(
    ("address", "expected_key"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::/64"),
        ("2001:db8:0:1:ffff::2", "2001:db8:0:1::/64"),
        (f"::ffff:{CLIENT_ADDRESS}", CLIENT_ADDRESS),
    ],
)
def test_ipv6_subscriber_has_one_key(resolve_client_address, address, expected_key):
    assert resolve_client_address(1, {"X-Forwarded-For": address}) == expected_key
