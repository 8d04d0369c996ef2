from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictBool

from kalitka.core.pagination import Page, PageQuery
from kalitka.core.schemas import AddressQuery, Instant, RequestSchema, ResponseSchema
from kalitka.integrations.operator.schemas import CameraEventType, CameraGroup


class Camera(ResponseSchema):
    id: UUID
    address_id: UUID
    name: str
    group: CameraGroup
    door_id: UUID | None
    retention_days: int
    online: bool
    event_notifications_enabled: bool
    snapshot_url: str = Field(description="A recent JPEG. The query string is ignored.")
    stream_url: str = Field(description="The live HLS playlist.")
    archive_url: str = Field(
        description="Append `/<start>-<end>.mp4`: Unix seconds inside one minute of one range."
    )


class CameraPage(Page[Camera]):
    """Yard cameras, then floor cameras, then personal ones."""


class UpdateCameraRequest(RequestSchema):
    event_notifications_enabled: StrictBool


class RecordedRange(ResponseSchema):
    start: datetime = Field(alias="from")
    end: datetime = Field(alias="to")


class Recordings(ResponseSchema):
    available_from: datetime
    available_to: datetime
    ranges: list[RecordedRange] = Field(description="Ascending, disjoint and in whole seconds.")


class CameraEvent(ResponseSchema):
    id: UUID
    camera_id: UUID
    camera_name: str
    type: CameraEventType
    at: datetime
    thumb_url: str | None


class CameraEventPage(Page[CameraEvent]):
    """Newest first."""


class CameraEventQuery(PageQuery):
    type: CameraEventType | None = None


class EventQuery(CameraEventQuery, AddressQuery):
    camera_id: UUID | None = None


class EventMarker(ResponseSchema):
    id: UUID
    type: CameraEventType
    at: datetime


class EventMarkerPage(Page[EventMarker]):
    """Oldest first."""


class EventMarkerQuery(RequestSchema):
    start: Instant | None = Field(default=None, alias="from")
    end: Instant | None = Field(default=None, alias="to")
