"""Reads of family members."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from kalitka.accounts.models import OperatorAccount
from kalitka.authorization.access import build_account_filter, require_holder_access
from kalitka.core.database import db
from kalitka.core.errors import NotFoundError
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
            User.name,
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
