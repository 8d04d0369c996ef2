"""Loopback servers that answer as APNs (HTTP/2 only) and FCM with its OAuth endpoint."""

import json
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler
from socketserver import BaseRequestHandler, ThreadingTCPServer
from typing import Any

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

from dev.ports import LOOPBACK_HOST
from dev.production.environment import OAUTH_PATH

ACCESS_TOKEN = "stub-access-token"


@dataclass
class RecordedRequest:
    path: str
    headers: dict[str, str]
    body: bytes = b""
    received_at: float = field(default_factory=time.perf_counter)

    @property
    def json(self) -> dict[str, Any]:
        return dict(json.loads(self.body))


@dataclass
class StubResponse:
    status: int = 200
    body: object = None
    headers: dict[str, str] = field(default_factory=dict)

    def encode_body(self) -> bytes:
        return b"" if self.body is None else json.dumps(self.body).encode()


class StubServer(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, handler_class: type[BaseRequestHandler]) -> None:
        super().__init__((LOOPBACK_HOST, 0), handler_class)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_address[1]}"
        self.push_requests: list[RecordedRequest] = []
        self.oauth_requests: list[RecordedRequest] = []
        self.push_response = StubResponse()
        self.oauth_response = StubResponse(body={"access_token": ACCESS_TOKEN, "expires_in": 3600})

    def record_request(self, request: RecordedRequest) -> StubResponse:
        if request.path == OAUTH_PATH:
            self.oauth_requests.append(request)
            return self.oauth_response
        self.push_requests.append(request)
        return self.push_response


class Http2Handler(BaseRequestHandler):
    server: StubServer

    def handle(self) -> None:
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        requests = {}
        while data := self.request.recv(65536):
            for event in connection.receive_data(data):
                if isinstance(event, RequestReceived):
                    headers = {str(name): str(value) for name, value in event.headers}
                    requests[event.stream_id] = RecordedRequest(headers[":path"], headers)
                elif isinstance(event, DataReceived):
                    requests[event.stream_id].body += event.data
                    connection.acknowledge_received_data(len(event.data), event.stream_id)
                elif isinstance(event, StreamEnded):
                    response = self.server.record_request(requests.pop(event.stream_id))
                    headers = {":status": str(response.status), **response.headers}
                    connection.send_headers(event.stream_id, list(headers.items()))
                    connection.send_data(event.stream_id, response.encode_body(), end_stream=True)
            self.request.sendall(connection.data_to_send())


class Http1Handler(BaseHTTPRequestHandler):
    server: StubServer
    # Like FCM, it keeps the connection open.
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"]))
        response = self.server.record_request(RecordedRequest(self.path, dict(self.headers), body))
        self.send_response_only(response.status)
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.send_header("Content-Length", str(len(response.encode_body())))
        self.end_headers()
        self.wfile.write(response.encode_body())


@contextmanager
def run_stub_server(handler_class: type[BaseRequestHandler]) -> Iterator[StubServer]:
    with StubServer(handler_class) as server:
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()
