from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kalitka.core.pagination import Page
from kalitka.core.schemas import RequestSchema, ResponseSchema
from kalitka.credentials.sync_status import SyncStatus
from kalitka.faces.models import FaceFailureReason, FaceState


class FaceProfile(ResponseSchema):
    """One user's status at one entrance."""

    id: UUID | None = Field(default=None, description="Null until the first enrolment.")
    user_id: UUID
    user_name: str | None
    user_phone: str
    is_current_user: bool
    address_id: UUID
    door_id: UUID
    door_name: str
    state: FaceState = FaceState.NONE
    sync_status: SyncStatus = SyncStatus.SYNCED
    failure_reason: FaceFailureReason | None = None
    expires_at: datetime | None = Field(default=None, description="The deadline while pending.")
    photo_url: str | None = Field(default=None, description="Only for the caller's active face.")
    consented_at: datetime | None = None
    updated_at: datetime | None = None


class FaceProfilePage(Page[FaceProfile]):
    """The caller's status at each entrance and then, for a holder, the members' faces."""


class EnrolFaceRequest(RequestSchema):
    address_id: UUID
    door_id: UUID
    consent: Literal[True] = Field(description="The user agreed to biometric processing.")
