"""deploy/nginx.conf in a real nginx, in front of stub upstream servers."""

import shutil
import ssl
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import httpx
import pytest

from dev.ports import LOOPBACK_HOST, allocate_port
from dev.production.proxy import CERTIFICATE_FILE_NAME, run_proxy
from tests.support.concurrency import wait_until

DISCONNECT_HEADER = "X-Stub-Disconnect"


class RecordingHandler(BaseHTTPRequestHandler):
    def record_request(self):
        self.server.requests.append(self)
        if DISCONNECT_HEADER not in self.headers:
            self.send_response_only(204)
            self.end_headers()

    do_GET = do_POST = record_request  # noqa: N815


@contextmanager
def run_upstream(requests):
    with ThreadingHTTPServer((LOOPBACK_HOST, 0), RecordingHandler) as server:
        server.requests = requests
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server.server_port
        server.shutdown()


@pytest.fixture
def web_requests():
    return []


@pytest.fixture
def media_requests():
    return []


@pytest.fixture
def socket_requests():
    return []


@pytest.fixture
def proxy_client(tmp_path, web_requests, socket_requests, media_requests):
    if not shutil.which("nginx"):
        pytest.skip("not on PATH: nginx")
    port = allocate_port()
    with (
        run_upstream(web_requests) as first_web_port,
        run_upstream(web_requests) as second_web_port,
        run_upstream(socket_requests) as socket_port,
        run_upstream(media_requests) as media_port,
        run_proxy(
            tmp_path,
            port=port,
            web_ports=[first_web_port, second_web_port],
            socket_ports=[socket_port],
            media_ports=[media_port],
        ),
    ):
        tls_context = ssl.create_default_context(cafile=tmp_path / CERTIFICATE_FILE_NAME)
        with httpx.Client(base_url=f"https://{LOOPBACK_HOST}:{port}", verify=tls_context) as client:
            yield client


def test_media_request_goes_to_the_media_pool(proxy_client, web_requests, media_requests):
    proxy_client.get("/media/cameras/token/index.m3u8")

    assert (len(web_requests), len(media_requests)) == (0, 1)


def test_api_request_goes_to_the_web_pool(proxy_client, web_requests, media_requests):
    proxy_client.get("/addresses")

    assert (len(web_requests), len(media_requests)) == (1, 0)


def test_websocket_upgrade_is_forwarded_to_the_socket_pool(proxy_client, socket_requests):
    proxy_client.get("/socket.io/", headers={"Connection": "Upgrade", "Upgrade": "websocket"})

    headers = socket_requests[0].headers
    assert (headers["Connection"], headers["Upgrade"]) == ("upgrade", "websocket")


def test_metrics_are_not_public(proxy_client):
    assert proxy_client.get("/metrics").status_code == 404


def test_forwarded_address_from_the_client_is_replaced(proxy_client, web_requests):
    proxy_client.get("/addresses", headers={"X-Forwarded-For": "203.0.113.7"})

    assert web_requests[0].headers.get_all("X-Forwarded-For") == [LOOPBACK_HOST]


def test_post_is_not_retried_after_a_lost_reply(proxy_client, web_requests):
    response = proxy_client.post("/doors/1/open", headers={DISCONNECT_HEADER: "1"})

    assert response.status_code == 502
    assert len(web_requests) == 1


def test_get_is_retried_on_another_server_after_a_lost_reply(proxy_client, web_requests):
    proxy_client.get("/addresses", headers={DISCONNECT_HEADER: "1"})

    assert len(web_requests) == 2


@pytest.mark.parametrize("headers", [{}, {DISCONNECT_HEADER: "1"}], ids=["served", "failed"])
@pytest.mark.parametrize(
    "path", ["/guest/secret", "/media/cameras/secret/index.m3u8", "/socket.io/?sid=secret"]
)
def test_logs_omit_the_secret_of_a_url(proxy_client, tmp_path, path, headers):
    proxy_client.get(path, headers={"Referer": path, **headers})

    access_log = wait_until((tmp_path / "access.log").read_text)
    assert "secret" not in access_log + (tmp_path / "error.log").read_text()
