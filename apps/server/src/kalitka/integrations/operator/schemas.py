"""Request and response bodies of the operator API."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

MAX_ID_LENGTH = 64
MAX_TEXT_LENGTH = 200
MAX_SDP_LENGTH = 32 * 1024
MAX_JPEG_BYTES = 512 * 1024
MAX_RETENTION_DAYS = 90
# Date arithmetic overflows near years 1 and 9999.
SUPPORTED_YEARS = range(1900, 3000)
JPEG_SIGNATURE = b"\xff\xd8\xff"


def validate_jpeg(content: bytes) -> bytes:
    if len(content) > MAX_JPEG_BYTES:
        raise ValueError(f"The image has {len(content)} bytes; the limit is {MAX_JPEG_BYTES}")
    if not content.startswith(JPEG_SIGNATURE):
        raise ValueError("The image does not start with the JPEG signature")
    return content


def _validate_year(instant: datetime) -> datetime:
    if instant.year not in SUPPORTED_YEARS:
        raise ValueError(f"year={instant.year} is outside {SUPPORTED_YEARS}")
    return instant


def _validate_time_zone(name: str) -> str:
    try:
        ZoneInfo(name)
    except (ZoneInfoNotFoundError, OSError) as error:
        raise ValueError(f"time_zone={name!r} is not an IANA time zone") from error
    return name


# Identifiers and stream paths become URL path segments, so they cannot start with a dot.
ExternalId = Annotated[
    str, Field(max_length=MAX_ID_LENGTH, pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$")
]
StreamPath = Annotated[
    str, Field(max_length=MAX_TEXT_LENGTH, pattern=r"^[A-Za-z0-9_-]+(/[A-Za-z0-9_-]+)*$")
]
Text = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH, pattern=r"^[^\x00]*$")]
Sdp = Annotated[str, Field(min_length=1, max_length=MAX_SDP_LENGTH, pattern=r"^[^\x00]*$")]
Timestamp = Annotated[AwareDatetime, AfterValidator(_validate_year)]
TimeZoneName = Annotated[Text, AfterValidator(_validate_time_zone)]
Jpeg = Annotated[bytes, AfterValidator(validate_jpeg)]


class OperatorSchema(BaseModel):
    """Ignores unknown fields, so an operator can add one without breaking the server."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        ser_json_bytes="base64",
        val_json_bytes="base64",
        hide_input_in_errors=True,
    )


class DoorKind(StrEnum):
    ENTRANCE = "entrance"
    GATE = "gate"


class CameraGroup(StrEnum):
    YARD = "yard"
    FLOOR = "floor"
    PERSONAL = "personal"


class CameraEventType(StrEnum):
    MOTION = "motion"
    PERSON = "person"
    VEHICLE = "vehicle"


class BarrierDirection(StrEnum):
    IN = "in"
    OUT = "out"


class CredentialKind(StrEnum):
    CODE = "code"
    PLATE = "plate"
    FACE = "face"


class OperatorErrorCode(StrEnum):
    UNAUTHORIZED = "unauthorized"
    UNAVAILABLE = "unavailable"
    INVALID_REQUEST = "invalid_request"
    WRONG_CREDENTIALS = "wrong_credentials"
    CONTRACT_NOT_FOUND = "contract_not_found"
    NOT_FOUND = "not_found"
    DEVICE_UNREACHABLE = "device_unreachable"
    COMMAND_EXPIRED = "command_expired"
    PANEL_BUSY = "panel_busy"
    CALL_GONE = "call_gone"


class OperatorErrorBody(OperatorSchema):
    code: OperatorErrorCode
    message: str


class ContractDoor(OperatorSchema):
    id: ExternalId
    name: Text
    kind: DoorKind
    is_barrier: bool
    online: bool


class ContractCamera(OperatorSchema):
    id: ExternalId
    name: Text
    group: CameraGroup
    stream_path: StreamPath = Field(description="Path name in the operator's MediaMTX.")
    retention_days: int = Field(ge=1, le=MAX_RETENTION_DAYS)
    door_id: ExternalId | None = Field(default=None, description="The door that the camera covers.")
    online: bool


class ContractAddress(OperatorSchema):
    """A flat. Neighbours receive the same ids for the doors and cameras that they share."""

    id: ExternalId
    label: Text
    street: Text
    flat: Text
    time_zone: TimeZoneName
    doors: list[ContractDoor] = Field(max_length=50)
    cameras: list[ContractCamera] = Field(max_length=200)


class Contract(OperatorSchema):
    contract_no: ExternalId
    owner_since: Timestamp = Field(description="Changes only when the owner changes.")
    addresses: list[ContractAddress] = Field(max_length=20)


class ContractCodeRequest(OperatorSchema):
    contract_no: Text = Field(description="As the resident typed it.")


class ContractVerification(ContractCodeRequest):
    """Holds exactly one of `password` and `smsCode`."""

    password: Text | None = Field(default=None, repr=False)
    sms_code: Text | None = Field(default=None, repr=False)

    @model_validator(mode="after")
    def require_one_secret(self) -> Self:
        if (self.password is None) == (self.sms_code is None):
            raise ValueError("Exactly one of password and sms_code is required")
        return self


class DoorCommand(OperatorSchema):
    command_id: UUID = Field(description="A repeated id must not trigger the relay again.")
    expires_at: Timestamp = Field(description="The relay must not trigger after this instant.")


class IceServer(OperatorSchema):
    urls: list[Text] = Field(min_length=1, max_length=10)
    username: Text | None = None
    credential: Text | None = Field(default=None, repr=False)


class MediaOffer(OperatorSchema):
    peer_id: UUID = Field(description="The phone. A new offer replaces its previous connection.")
    sdp: Sdp


class MediaAnswer(OperatorSchema):
    sdp: Sdp = Field(description="Includes every ICE candidate; there is no trickle ICE.")


class FaceEnrolment(OperatorSchema):
    credential_id: UUID = Field(description="The captured face is stored under this id.")
    contract_no: ExternalId
    expires_at: Timestamp


class OperatorCredential(OperatorSchema):
    """Opens `doorIds` from `validFrom` inclusive to `validTo` exclusive; null is unbounded."""

    id: UUID
    version: int = Field(ge=1)
    kind: CredentialKind
    value: Text | None = Field(
        default=None, repr=False, description="The door code or the plate. Unused for a face."
    )
    door_ids: list[ExternalId] = Field(max_length=50)
    valid_from: Timestamp | None = None
    valid_to: Timestamp | None = None
