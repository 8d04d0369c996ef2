from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kalitka.core.pagination import Page, PageQuery
from kalitka.core.plates import OptionalPlate
from kalitka.core.schemas import AddressQuery, Instant, Name, RequestSchema, ResponseSchema
from kalitka.credentials.sync_status import SyncStatus
from kalitka.passes.models import PassState, PassType


class GuestPass(ResponseSchema):
    id: UUID
    address_id: UUID
    type: PassType
    guest_name: str
    plate: str | None
    valid_from: datetime
    valid_to: datetime
    code: str | None = Field(description="The door code. A barrier pass has none.")
    state: PassState
    sync_status: SyncStatus
    link_url: str
    use_count: int
    last_used_at: datetime | None
    created_at: datetime
    revoked_at: datetime | None


class GuestPassPage(Page[GuestPass]):
    """Newest first. `activeCount` ignores the state filter; the maximum is per address."""

    active_count: int
    max_active_count: int


class PassFilter(StrEnum):
    """`ended` matches expired and revoked passes."""

    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"
    ENDED = "ended"


class PassQuery(AddressQuery, PageQuery):
    state: PassFilter | None = None


class CreatePassRequest(RequestSchema):
    address_id: UUID
    type: PassType
    guest_name: Name
    plate: OptionalPlate = Field(default=None, description="Required unless `type` is `door`.")
    valid_from: Instant
    valid_to: Instant = Field(description="In the future, and at most 7 days after `validFrom`.")


class PassUseKind(StrEnum):
    DOOR_OPENED = "door_opened"
    BARRIER_OPENED = "barrier_opened"
    DROVE_IN = "drove_in"
    DROVE_OUT = "drove_out"


class PassUse(ResponseSchema):
    id: UUID
    at: datetime
    door_name: str
    kind: PassUseKind


class PassUsePage(Page[PassUse]):
    """Newest first."""
