from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kalitka.core.pagination import Page
from kalitka.core.phones import Phone
from kalitka.core.schemas import RequestSchema, ResponseSchema
from kalitka.family.models import FamilyMemberState

MAX_SHARED_CAMERA_COUNT = 1000

CameraIds = Annotated[list[UUID], Field(max_length=MAX_SHARED_CAMERA_COUNT)]


class FamilyMember(ResponseSchema):
    id: UUID
    account_id: UUID
    phone: str
    user_id: UUID | None
    name: str | None = Field(description="Null until the member has used their access.")
    camera_ids: list[UUID]
    state: FamilyMemberState
    invited_at: datetime


class FamilyMemberPage(Page[FamilyMember]):
    """Active members, then invitations, then those revoked in the last 30 days."""


class InviteFamilyMemberRequest(RequestSchema):
    account_id: UUID
    phone: Phone
    camera_ids: CameraIds


class UpdateFamilyMemberRequest(RequestSchema):
    camera_ids: CameraIds
