"""Webhook bodies that an operator sends to the server."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from kalitka.integrations.operator.schemas import (
    BarrierDirection,
    CameraEventType,
    ExternalId,
    IceServer,
    Jpeg,
    OperatorSchema,
    Text,
    Timestamp,
)


class CallEndReason(StrEnum):
    HUNG_UP = "hung_up"
    TIMED_OUT = "timed_out"
    ANSWERED_ON_HANDSET = "answered_on_handset"


class PanelOpenMethod(StrEnum):
    CODE = "code"
    FACE = "face"


class EnrolmentFailureReason(StrEnum):
    NO_FACE = "no_face"
    POOR_QUALITY = "poor_quality"


class BaseEvent(OperatorSchema):
    occurred_at: Timestamp = Field(description="The time on site, not the time of delivery.")


class CallStarted(BaseEvent):
    """A visitor dialled a flat at a panel."""

    type: Literal["call.started"] = "call.started"
    call_id: ExternalId
    door_id: ExternalId
    contract_no: ExternalId
    address_id: ExternalId
    ice_servers: list[IceServer] = Field(default_factory=list, max_length=10)
    snapshot: Jpeg | None = Field(default=None, repr=False)


class CallEnded(BaseEvent):
    """The call ended on the operator's side."""

    type: Literal["call.ended"] = "call.ended"
    call_id: ExternalId
    reason: CallEndReason


class DoorOpened(BaseEvent):
    """A credential opened a door at its panel. Open commands and barriers do not send it."""

    type: Literal["door.opened"] = "door.opened"
    door_id: ExternalId
    method: PanelOpenMethod
    credential_id: UUID


class DoorStatusChanged(BaseEvent):
    """A panel or a barrier went online or offline."""

    type: Literal["door.status_changed"] = "door.status_changed"
    door_id: ExternalId
    online: bool


class CameraStatusChanged(BaseEvent):
    """A camera went online or offline."""

    type: Literal["camera.status_changed"] = "camera.status_changed"
    camera_id: ExternalId
    online: bool


class CameraEventDetected(BaseEvent):
    """A camera detected motion, a person or a vehicle."""

    type: Literal["camera.event_detected"] = "camera.event_detected"
    event_id: ExternalId
    camera_id: ExternalId
    event_type: CameraEventType
    thumbnail: Jpeg = Field(repr=False)


class FaceEnrolled(BaseEvent):
    """An armed panel captured a face. It opens nothing until its credential is put."""

    type: Literal["face.enrolled"] = "face.enrolled"
    credential_id: UUID
    door_id: ExternalId


class FaceEnrolmentFailed(BaseEvent):
    """An armed panel could not capture a face and is free again."""

    type: Literal["face.enrolment_failed"] = "face.enrolment_failed"
    credential_id: UUID
    door_id: ExternalId
    reason: EnrolmentFailureReason


class BarrierAccessAttempted(BaseEvent):
    """A vehicle arrived at a barrier, which opened or stayed closed."""

    type: Literal["barrier.access_attempted"] = "barrier.access_attempted"
    event_id: ExternalId
    door_id: ExternalId
    plate: Text | None = Field(description="As recognised, in any alphabet; null when unread.")
    direction: BarrierDirection
    is_emergency_vehicle: bool
    opened: bool


class ContractChanged(BaseEvent):
    """The contract's owner, addresses or equipment changed, or it was terminated."""

    type: Literal["contract.changed"] = "contract.changed"
    contract_no: ExternalId


OperatorEvent = Annotated[
    CallStarted
    | CallEnded
    | DoorOpened
    | DoorStatusChanged
    | CameraStatusChanged
    | CameraEventDetected
    | FaceEnrolled
    | FaceEnrolmentFailed
    | BarrierAccessAttempted
    | ContractChanged,
    Field(discriminator="type"),
]

event_adapter: TypeAdapter[OperatorEvent] = TypeAdapter(OperatorEvent)


def parse_event(body: bytes) -> OperatorEvent:
    """Parse a raw webhook body, or raise `pydantic.ValidationError`."""
    return event_adapter.validate_json(body)
