"""Firebase Cloud Messaging HTTP v1, authenticated as a service account."""

import json
from functools import partial

import httpx
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import BaseModel, Field, ValidationError

from kalitka.core.settings import FcmSettings
from kalitka.integrations.push.incoming_call_event import build_incoming_call_event
from kalitka.integrations.push.sender import (
    AlertMessage,
    CallMessage,
    Push,
    PushError,
    PushMessage,
    PushTokenRejectedError,
    PushUnavailableError,
    SilentMessage,
)
from kalitka.integrations.push.transport import (
    CONNECTION_LIMITS,
    REQUEST_TIMEOUT_SECONDS,
    post_push,
)

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"


class FcmFieldViolation(BaseModel):
    field: str = ""


class FcmErrorDetail(BaseModel):
    error_code: str | None = Field(default=None, alias="errorCode")
    field_violations: list[FcmFieldViolation] = Field(default=[], alias="fieldViolations")


class FcmErrorStatus(BaseModel):
    status: str = "UNKNOWN"
    details: list[FcmErrorDetail] = []

    @property
    def is_token_rejected(self) -> bool:
        # INVALID_ARGUMENT also reports a bad payload, so it counts only if it names the token.
        return any(
            detail.error_code == "UNREGISTERED"
            or any(violation.field == "message.token" for violation in detail.field_violations)
            for detail in self.details
        )


class FcmErrorResponse(BaseModel):
    error: FcmErrorStatus


class FcmSender:
    def __init__(self, settings: FcmSettings) -> None:
        self._credentials = Credentials.from_service_account_file(
            settings.service_account_file, scopes=[MESSAGING_SCOPE]
        )
        self._oauth_request = partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS)
        self._client = httpx.Client(
            base_url=settings.url, timeout=REQUEST_TIMEOUT_SECONDS, limits=CONNECTION_LIMITS
        )

    def send_push(self, push: Push) -> None:
        path = f"/v1/projects/{self._credentials.project_id}/messages:send"
        headers = {"Authorization": f"Bearer {self._get_access_token()}"}
        payload = {"message": {"token": push.token, **_build_message(push.message)}}
        response = post_push(self._client, path, headers, payload)
        if response.is_success:
            return
        error = _parse_error(response)
        error_class = PushTokenRejectedError if error.is_token_rejected else PushError
        raise error_class(f"FCM status={response.status_code} reason={error.status}")

    def _get_access_token(self) -> str:
        if not self._credentials.valid:
            try:
                self._credentials.refresh(self._oauth_request)
            except GoogleAuthError as error:
                raise PushUnavailableError(f"FCM access token request failed: {error}") from error
        return str(self._credentials.token)


def _build_message(message: PushMessage) -> dict[str, object]:
    """Build a data-only message, which reaches the app's messaging service in every app state.

    expo-notifications displays `title` and `message`, and passes the JSON in `body` to JavaScript.
    """
    match message:
        case AlertMessage():
            time_to_live = "86400s"
            data = {
                "title": message.title,
                "message": message.body,
                "channelId": message.channel,
                "body": json.dumps(message.data),
            }
        case CallMessage():
            # Long enough for a switch between Wi-Fi and cellular, too short for a late ring.
            time_to_live = "5s"
            event = build_incoming_call_event(message)
            data = {"messageType": "incomingCall", "incomingCall": json.dumps(event)}
        case SilentMessage():
            time_to_live = "60s"
            data = {"body": json.dumps(message.data)}
    return {"data": data, "android": {"priority": "HIGH", "ttl": time_to_live}}


def _parse_error(response: httpx.Response) -> FcmErrorStatus:
    try:
        return FcmErrorResponse.model_validate_json(response.content).error
    except ValidationError:
        return FcmErrorStatus()
