import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from kalitka.calls.models import CallEndReason, CallState
from kalitka.core.pagination import Page, PageQuery
from kalitka.core.schemas import AddressQuery, RequestSchema, ResponseSchema
from kalitka.integrations.operator.schemas import Sdp

# Lenient SDP parsers start a field after any whitespace, not only after a line break.
MEDIA_KIND_PATTERN = re.compile(r"(?<!\S)m=(\S*)")
DIRECTION_PATTERN = re.compile(r"(?<!\S)a=(sendrecv|sendonly|recvonly|inactive)")


def _validate_video_offer(sdp: str) -> str:
    # The panel's stream serves its audio to any offer that asks, even before an accept.
    is_receive_only = set(DIRECTION_PATTERN.findall(sdp)) == {"recvonly"}
    if MEDIA_KIND_PATTERN.findall(sdp) != ["video"] or not is_receive_only:
        raise PydanticCustomError("invalid_offer", "Expected exactly one recvonly video section")
    return sdp


def _validate_audio_offer(sdp: str) -> str:
    if MEDIA_KIND_PATTERN.findall(sdp) != ["audio"]:
        raise PydanticCustomError("invalid_offer", "Expected exactly one audio section")
    return sdp


class CallVideoOffer(RequestSchema):
    sdp: Annotated[Sdp, AfterValidator(_validate_video_offer)]


class CallAudioOffer(RequestSchema):
    sdp: Annotated[Sdp, AfterValidator(_validate_audio_offer)]


class CallMediaAnswer(ResponseSchema):
    sdp: str


class IceServer(ResponseSchema):
    urls: list[str]
    username: str | None
    credential: str | None


class CallAnswerer(ResponseSchema):
    name: str | None
    phone: str
    is_current_user: bool


class Call(ResponseSchema):
    """A call as one phone sees it. It is also the payload of the `call.updated` event."""

    id: UUID
    address_id: UUID
    address_label: str
    door_id: UUID
    door_name: str
    state: CallState
    started_at: datetime
    answered_at: datetime | None
    ended_at: datetime | None
    end_reason: CallEndReason | None
    expires_at: datetime = Field(description="The server ends a call in progress at this instant.")
    answered_by: UUID | None = Field(description="The id of the user who accepted or opened.")
    answerer: CallAnswerer | None = Field(description="The details of that user.")
    is_ringing: bool = Field(description="This phone should ring.")
    is_answered_here: bool = Field(description="This phone accepted the call or opened the door.")
    snapshot_url: str | None
    live_snapshot_url: str | None = Field(description="The panel's current JPEG.")
    ice_servers: list[IceServer]
    archive_camera_id: UUID | None = Field(
        description="A camera at the door whose archive this user may open. Set once the call ends."
    )


class CallPage(Page[Call]):
    """The history, newest first, or the active calls, oldest first."""


class CallQuery(AddressQuery, PageQuery):
    state: CallState | None = None
