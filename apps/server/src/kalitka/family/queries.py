"""Reads of family members."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, func, or_, select

from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address
from kalitka.authorization.access import build_account_filter, require_holder_access
from kalitka.calls.models import CallRecord
from kalitka.core.database import db
from kalitka.core.errors import NotFoundError
from kalitka.doors.models import DoorOpening
from kalitka.faces.models import FaceProfile
from kalitka.family import schemas
from kalitka.family.models import FamilyMember, FamilyMemberState, SharedCamera
from kalitka.users.models import User


def list_members(holder_id: UUID, address_id: UUID | None) -> list[schemas.FamilyMember]:
    if address_id is None:
        return _fetch_members(OperatorAccount.user_id == holder_id)
    account = require_holder_access(holder_id, address_id).account
    return _fetch_members(OperatorAccount.id == account.id)


def get_member(user_id: UUID, member_id: UUID) -> schemas.FamilyMember:
    members = _fetch_members(FamilyMember.id == member_id, build_account_filter(user_id))
    if not members:
        raise NotFoundError(f"member_id={member_id} was not found")
    return members[0]


def _fetch_members(*conditions: ColumnElement[bool]) -> list[schemas.FamilyMember]:
    camera_ids = select(SharedCamera.camera_id).where(SharedCamera.member_id == FamilyMember.id)
    rows = db.session.execute(
        select(
            FamilyMember.__table__,
            # A holder can invite any phone, so an invitation alone must not reveal a name.
            case((_build_usage_filter(), User.name)).label("name"),
            func.array(camera_ids.scalar_subquery()).label("camera_ids"),
        )
        .join_from(FamilyMember, OperatorAccount)
        .outerjoin(User, User.id == FamilyMember.user_id)
        .where(*conditions)
        .order_by(
            FamilyMember.state == FamilyMemberState.REVOKED,
            FamilyMember.state == FamilyMemberState.INVITED,
            FamilyMember.invited_at,
        )
    )
    return [schemas.FamilyMember.model_validate(row) for row in rows]


def _build_usage_filter() -> ColumnElement[bool]:
    """Match the members who have opened a door, answered a call or enrolled a face here."""
    uses = (
        select(DoorOpening.id).where(DoorOpening.user_id == FamilyMember.user_id),
        select(CallRecord.id).where(CallRecord.answered_by_user_id == FamilyMember.user_id),
        select(FaceProfile.id).where(FaceProfile.user_id == FamilyMember.user_id),
    )
    is_in_account = Address.account_id == FamilyMember.account_id
    return or_(*(use.join(Address).where(is_in_account).exists() for use in uses))
