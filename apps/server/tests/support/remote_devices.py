"""Phones that reach a server in another process, over real HTTP and Socket.IO."""

import threading
from contextlib import suppress
from dataclasses import dataclass, replace
from functools import partialmethod

import httpx
import socketio
from werkzeug import Response

from tests.support.devices import DeviceActions, read_sms_code

REQUEST_TIMEOUT_SECONDS = 90
RECONNECT_INTERVAL_SECONDS = 0.2


@dataclass(frozen=True)
class RemoteDeviceClient(DeviceActions):
    """Has the interface of Flask's test client, so the other support functions accept it."""

    base_url: str
    access_token: str | None = None

    def send_request(self, method, path, *, query_string=None, headers=None, json=None):
        headers = dict(headers or {})
        if self.access_token:
            headers["Authorization"] = f"Bearer {self.access_token}"
        url = httpx.URL(self.base_url).join(path)
        options = {"params": query_string, "headers": headers, "json": json}
        response = httpx.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS, **options)
        return Response(response.content, response.status_code, response.headers.multi_items())

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def pin_to(self, web_service):
        """Return the same session, connected to one web instance instead of the proxy."""
        return replace(self, base_url=web_service.url)


def sign_in_remote_device(base_url, simulator, phone):
    client = RemoteDeviceClient(base_url)
    client.post("/auth/code", json={"phone": phone})
    body = {"phone": phone, "code": read_sms_code(simulator, phone)}
    return replace(client, access_token=client.post("/auth/verify", json=body).json["accessToken"])


class AppSocket:
    """Like the app, it reconnects after a transport failure, a refusal and a server disconnect."""

    def __init__(self, client):
        self.client = client
        self.connection_count = 0
        self.refusals = []
        self._events = []
        self._is_closed = threading.Event()
        self._thread = threading.Thread(target=self._stay_connected, daemon=True)
        self._thread.start()

    def list_payloads(self, event):
        return [payload for name, payload in self._events if name == event]

    def list_call_states(self, call_id):
        calls = self.list_payloads("call.updated")
        return [call["state"] for call in calls if call["id"] == call_id]

    def emit(self, event, on_acknowledgement):
        self._socket.emit(event, callback=on_acknowledgement)

    def close(self):
        self._is_closed.set()
        self._thread.join()

    def _stay_connected(self):
        socket = self._connect()
        while not self._is_closed.wait(RECONNECT_INTERVAL_SECONDS):
            if not socket.connected:
                socket = self._connect()
        socket.disconnect()

    def _connect(self):
        self._socket = socket = socketio.Client(
            reconnection=False,
            handle_sigint=False,
            websocket_extra_options={"suppress_origin": True},
        )
        socket.on("*", lambda event, payload: self._events.append((event, payload)))
        socket.on("connect_error", self.refusals.append)
        with suppress(socketio.exceptions.ConnectionError):
            socket.connect(
                self.client.base_url,
                auth={"token": self.client.access_token},
                transports=["websocket"],
                wait_timeout=5,
            )
            self.connection_count += 1
        return socket
