"""Push messages and the interface that delivers them."""

from datetime import datetime
from enum import StrEnum
from typing import Literal, Protocol
from uuid import UUID

from pydantic import BaseModel, Field


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class AlertMessage(BaseModel):
    """A visible notification. The app receives `data` when the user taps it."""

    kind: Literal["alert"] = "alert"
    title: str
    body: str
    channel: str = Field(description="Android notification channel and iOS thread.")
    data: dict[str, str]


class CallMessage(BaseModel):
    """Rings the phone through CallKit or Telecom."""

    kind: Literal["call"] = "call"
    call_id: UUID
    caller_id: UUID
    caller_name: str
    started_at: datetime


class SilentMessage(BaseModel):
    """Wakes the app with `data` and displays nothing."""

    kind: Literal["silent"] = "silent"
    data: dict[str, str]


PushMessage = AlertMessage | CallMessage | SilentMessage


class Push(BaseModel):
    platform: PushPlatform
    token: str = Field(repr=False)
    message: PushMessage = Field(discriminator="kind")


class PushError(Exception):
    """The push was not delivered."""


class PushTokenRejectedError(PushError):
    """The device token is permanently invalid."""


class PushUnavailableError(PushError):
    """The failure is transient: a network error, a 429 or a 5xx."""

    def __init__(self, message: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class PushSender(Protocol):
    def send_push(self, push: Push) -> None:
        """Make one delivery attempt; raise `PushError` or a subclass if it fails."""
