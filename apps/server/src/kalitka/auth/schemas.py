from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kalitka.auth.models import DevicePlatform
from kalitka.core.localization import Language
from kalitka.core.one_time_codes import SmsCode
from kalitka.core.pagination import Page
from kalitka.core.phones import Phone
from kalitka.core.schemas import RequestSchema, ResponseSchema
from kalitka.users.schemas import User

MAX_DEVICE_NAME_LENGTH = 200
MAX_TOKEN_LENGTH = 1000


class SendSignInCodeRequest(RequestSchema):
    phone: Phone
    language: Language = Language.RU


class SentCode(ResponseSchema):
    resend_after_seconds: int


class VerifySignInCodeRequest(RequestSchema):
    phone: Phone
    code: SmsCode
    language: Language = Field(default=Language.RU, description="The language of a new user.")
    device_name: Annotated[str, Field(max_length=MAX_DEVICE_NAME_LENGTH)] | None = None
    platform: DevicePlatform | None = None


class SignInResult(ResponseSchema):
    access_token: str
    refresh_token: str
    user: User


class RefreshAccessTokenRequest(RequestSchema):
    refresh_token: str = Field(max_length=MAX_TOKEN_LENGTH)


class RefreshResult(ResponseSchema):
    access_token: str


class DeviceSession(ResponseSchema):
    id: UUID
    device_name: str | None
    platform: DevicePlatform | None
    created_at: datetime
    last_seen_at: datetime
    is_current: bool


class DeviceSessionPage(Page[DeviceSession]):
    """The user's signed-in devices."""
