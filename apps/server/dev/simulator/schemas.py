"""Bodies of the control API. Doors and cameras are named by their key within a contract."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import (
    CallEndReason,
    EnrolmentFailureReason,
    OperatorEvent,
)
from kalitka.integrations.operator.schemas import (
    BarrierDirection,
    CameraEventType,
    ExternalId,
    OperatorSchema,
    Text,
)

MAX_RECORDING_DURATION = timedelta(hours=1)

LanguageCode = Literal["en", "ru"]
MediaKind = Literal["video", "audio"]


class OperatorMode(StrEnum):
    NORMAL = "normal"
    # Refuses every request with 503.
    DOWN = "down"
    # Holds every request until the mode changes.
    HANGING = "hanging"
    # Executes every request and replaces the reply with an HTML page.
    GARBAGE = "garbage"


class ModeRequest(OperatorSchema):
    operator: OperatorId
    mode: OperatorMode


class NewContractRequest(OperatorSchema):
    operator: OperatorId = OperatorId.OP_A
    language: LanguageCode = "en"
    # Contracts with the same value share a separate copy of the demo building.
    building: str | None = Field(default=None, pattern=r"^[A-Za-z0-9-]{1,36}$")
    phone: Text | None = None
    password: Text | None = None
    label: Text | None = None
    street: Text | None = None
    flat: Text | None = None
    door_names: dict[str, Text] = Field(default_factory=dict)
    camera_names: dict[str, Text] = Field(default_factory=dict)
    address_count: int = Field(default=1, ge=1, le=20)
    owner_since: AwareDatetime | None = None


class ContractLogin(OperatorSchema):
    contract_no: str
    password: str


class ContractRequest(OperatorSchema):
    contract_no: str


class EquipmentChangeRequest(ContractRequest):
    """Maps a key to the new name. Null removes the device, and an unknown key installs one."""

    doors: dict[ExternalId, Text | None] = Field(default_factory=dict)
    cameras: dict[ExternalId, Text | None] = Field(default_factory=dict)


class DoorRequest(ContractRequest):
    door: str = "entrance"


class DoorStatusRequest(DoorRequest):
    online: bool


class KeypadRequest(DoorRequest):
    code: str


class FaceScanRequest(DoorRequest):
    # Selects one of the household's faces; by default any of them matches.
    credential_id: UUID | None = None


class EnrolmentFailureRequest(ContractRequest):
    reason: EnrolmentFailureReason = EnrolmentFailureReason.POOR_QUALITY


class BarrierRequest(ContractRequest):
    plate: str | None = None
    direction: BarrierDirection = BarrierDirection.IN
    is_emergency_vehicle: bool = False
    occurred_at: AwareDatetime | None = None


class CameraStatusRequest(ContractRequest):
    camera: str
    online: bool


class CameraEventRequest(ContractRequest):
    camera: str
    type: CameraEventType = CameraEventType.MOTION
    occurred_at: AwareDatetime | None = None


class RecordingRequest(ContractRequest):
    start: AwareDatetime = Field(alias="from")
    end: AwareDatetime = Field(alias="to")

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if not timedelta(seconds=1) <= self.end - self.start <= MAX_RECORDING_DURATION:
            raise ValueError(f"to must follow from by 1 s to {MAX_RECORDING_DURATION}")
        return self


class CallEndRequest(OperatorSchema):
    reason: CallEndReason = CallEndReason.HUNG_UP


class AccessResult(OperatorSchema):
    opened: bool


class SmsRequest(OperatorSchema):
    phone: str
    text: str


class SmsMessage(SmsRequest):
    id: UUID
    sent_at: datetime


class DoorCommandRecord(OperatorSchema):
    command_id: UUID
    operator: OperatorId
    door_id: str
    door_name: str
    received_at: datetime
    expires_at: datetime
    result: Literal["opened", "duplicate", "expired", "unreachable"]


class AudioMeasurement(OperatorSchema):
    """The latest audio from a phone. `level` is its RMS amplitude, from 0 to 1."""

    frame_count: int
    level: float
    frequency_hz: float


class MediaSessionStatus(OperatorSchema):
    peer_id: UUID
    kind: MediaKind
    received_audio: AudioMeasurement | None


class CallStatus(OperatorSchema):
    call_id: str
    contract_no: str
    door_id: str
    is_active: bool
    media_sessions: list[MediaSessionStatus]


class WebhookRequest(OperatorSchema):
    operator: OperatorId
    event: OperatorEvent


class WebhookDelivery(OperatorSchema):
    """`status` is the server's latest HTTP status, or null when it did not answer."""

    id: str
    operator: OperatorId
    type: str
    status: int | None = None
    is_pending: bool = False
