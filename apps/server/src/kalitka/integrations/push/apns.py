"""Apple Push Notification service over HTTP/2, with token-based authentication."""

import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from urllib.parse import quote

import httpx
import jwt
from pydantic import BaseModel, ValidationError

from kalitka.core.settings import ApnsSettings
from kalitka.integrations.push.incoming_call_event import build_incoming_call_event
from kalitka.integrations.push.sender import (
    AlertMessage,
    CallMessage,
    Push,
    PushError,
    PushMessage,
    PushTokenRejectedError,
    SilentMessage,
)
from kalitka.integrations.push.transport import (
    CONNECTION_LIMITS,
    REQUEST_TIMEOUT_SECONDS,
    post_push,
)

# APNs refuses a provider token after 60 minutes, and a replacement within 20 minutes.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
# DeviceTokenNotForTopic is not listed: a mistyped bundle_id would delete every iOS token.
REJECTED_TOKEN_REASONS = {"BadDeviceToken", "ExpiredToken", "Unregistered"}


class ApnsErrorResponse(BaseModel):
    reason: str


class ApnsSender:
    def __init__(self, settings: ApnsSettings) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(settings.private_key_file.read_text(), "ES256")
        self._tls_context = httpx.create_ssl_context()
        self._idle_clients: list[httpx.Client] = []
        self._provider_token = ""
        self._provider_token_issued_at = 0
        self._provider_token_lock = threading.Lock()

    def send_push(self, push: Push) -> None:
        headers = {
            "authorization": f"bearer {self._get_provider_token()}",
            **_build_headers(push.message, self._settings.bundle_id),
        }
        path = f"/3/device/{quote(push.token, safe='')}"
        with self._acquire_client() as client:
            response = post_push(client, path, headers, _build_payload(push.message))
        if response.is_success:
            return
        reason = _parse_error_reason(response)
        error_class = PushTokenRejectedError if reason in REJECTED_TOKEN_REASONS else PushError
        raise error_class(f"APNs status={response.status_code} reason={reason}")

    @contextmanager
    def _acquire_client(self) -> Iterator[httpx.Client]:
        """Threads that share an httpx HTTP/2 connection can open its streams out of order."""
        try:
            client = self._idle_clients.pop()
        except IndexError:
            client = httpx.Client(
                base_url=self._settings.url,
                http1=False,
                http2=True,
                verify=self._tls_context,
                timeout=REQUEST_TIMEOUT_SECONDS,
                limits=CONNECTION_LIMITS,
            )
        try:
            yield client
        finally:
            self._idle_clients.append(client)

    def _get_provider_token(self) -> str:
        with self._provider_token_lock:
            now = int(time.time())
            if now - self._provider_token_issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
                self._provider_token = jwt.encode(
                    {"iss": self._settings.team_id, "iat": now},
                    self._private_key,
                    algorithm="ES256",
                    headers={"kid": self._settings.key_id},
                )
                self._provider_token_issued_at = now
            return self._provider_token


def _build_headers(message: PushMessage, bundle_id: str) -> dict[str, str]:
    """An `apns-expiration` of 0 tells APNs not to store the push for later delivery."""
    match message:
        case AlertMessage():
            return {"apns-push-type": "alert", "apns-topic": bundle_id, "apns-priority": "10"}
        case CallMessage():
            return {
                "apns-push-type": "voip",
                "apns-topic": f"{bundle_id}.voip",
                "apns-priority": "10",
                "apns-expiration": "0",
            }
        case SilentMessage():
            return {
                "apns-push-type": "background",
                "apns-topic": bundle_id,
                "apns-priority": "5",
                "apns-expiration": "0",
            }


def _build_payload(message: PushMessage) -> dict[str, object]:
    """expo-notifications passes only the top-level `body` key to JavaScript as `data`."""
    match message:
        case AlertMessage():
            alert = {"title": message.title, "body": message.body}
            aps = {"alert": alert, "sound": "default", "thread-id": message.channel}
            return {"aps": aps, "body": message.data}
        case CallMessage():
            return {"incomingCall": build_incoming_call_event(message)}
        case SilentMessage():
            return {"aps": {"content-available": 1}, "body": message.data}


def _parse_error_reason(response: httpx.Response) -> str | None:
    with suppress(ValidationError):
        return ApnsErrorResponse.model_validate_json(response.content).reason
    return None
