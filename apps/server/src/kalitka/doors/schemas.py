from datetime import datetime
from uuid import UUID

from kalitka.core.schemas import ResponseSchema
from kalitka.doors.models import OpeningResult
from kalitka.integrations.operator.schemas import DoorKind


class Door(ResponseSchema):
    id: UUID
    address_id: UUID
    name: str
    panel_id: str
    kind: DoorKind
    is_barrier: bool
    online: bool


class OpenDoorResult(ResponseSchema):
    id: UUID
    at: datetime
    result: OpeningResult
