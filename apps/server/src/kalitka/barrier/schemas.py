from datetime import datetime
from uuid import UUID

from pydantic import Field

from kalitka.barrier.models import BarrierSource, DenialReason
from kalitka.core.pagination import Page, PageQuery
from kalitka.core.schemas import AddressQuery, ResponseSchema
from kalitka.integrations.operator.schemas import BarrierDirection


class BarrierEvent(ResponseSchema):
    id: UUID
    address_id: UUID
    door_name: str
    plate: str | None = Field(description="In any format for an emergency vehicle; null if unread.")
    label: str | None = Field(description="The vehicle's label or the guest's name.")
    at: datetime
    direction: BarrierDirection
    source: BarrierSource
    denial_reason: DenialReason | None


class BarrierEventPage(Page[BarrierEvent]):
    """Newest first, by the time of the passage."""


class BarrierLogQuery(AddressQuery, PageQuery):
    source: BarrierSource | None = None
