from datetime import datetime
from uuid import UUID

from kalitka.core.localization import Language
from kalitka.core.schemas import OptionalName, RequestSchema, ResponseSchema


class User(ResponseSchema):
    id: UUID
    phone: str
    name: str | None
    language: Language
    notify_calls: bool
    notify_events: bool
    notify_barrier: bool
    created_at: datetime


class UpdateProfileRequest(RequestSchema):
    """An omitted field keeps its value. A null `name` clears the name."""

    name: OptionalName = None
    language: Language | None = None
    notify_calls: bool | None = None
    notify_events: bool | None = None
    notify_barrier: bool | None = None
