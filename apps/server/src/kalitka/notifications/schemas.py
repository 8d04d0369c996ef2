from typing import Annotated

from pydantic import Field

from kalitka.core.schemas import RequestSchema, ResponseSchema
from kalitka.integrations.push.sender import PushPlatform

MAX_TOKEN_LENGTH = 1024

Token = Annotated[str, Field(max_length=MAX_TOKEN_LENGTH, pattern=r"^[!-~]+$")]


class RegisterDeviceTokenRequest(RequestSchema):
    """The system issues the two tokens separately, so null keeps the registered value."""

    platform: PushPlatform
    push_token: Token | None = None
    call_token: Token | None = None


class DeviceTokenStatus(ResponseSchema):
    has_push_token: bool
    has_call_token: bool
