from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kalitka.core.schemas import RequestSchema, ResponseSchema
from kalitka.doors.models import OpeningResult
from kalitka.integrations.operator.schemas import DoorKind

MAX_IDEMPOTENCY_KEY_LENGTH = 64

IdempotencyKey = Annotated[str, Field(min_length=1, max_length=MAX_IDEMPOTENCY_KEY_LENGTH)]


class Door(ResponseSchema):
    id: UUID
    address_id: UUID
    name: str
    panel_id: str
    kind: DoorKind
    is_barrier: bool
    online: bool


class IdempotencyHeaders(RequestSchema):
    idempotency_key: IdempotencyKey | None = Field(
        default=None,
        alias="Idempotency-Key",
        description="Random for each tap. A request that repeats it gets the first result.",
    )


class OpenDoorResult(ResponseSchema):
    id: UUID
    at: datetime
    result: OpeningResult
