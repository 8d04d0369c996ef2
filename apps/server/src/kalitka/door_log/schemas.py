from datetime import datetime
from uuid import UUID

from pydantic import Field

from kalitka.core.pagination import Page, PageQuery
from kalitka.core.schemas import AddressQuery, ResponseSchema
from kalitka.doors.models import OpeningMethod, OpeningResult


class DoorOpening(ResponseSchema):
    id: UUID
    address_id: UUID
    door_id: UUID
    door_name: str
    is_barrier: bool
    at: datetime
    method: OpeningMethod
    result: OpeningResult
    user_name: str | None
    user_phone: str | None = Field(description="Null for a guest or a deleted user.")
    is_current_user: bool
    pass_id: UUID | None
    guest_name: str | None


class DoorOpeningPage(Page[DoorOpening]):
    """Newest first."""


class DoorLogQuery(AddressQuery, PageQuery):
    pass
