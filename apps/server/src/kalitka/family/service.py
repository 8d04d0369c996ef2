from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select

from kalitka.accounts.models import OperatorAccount
from kalitka.authorization.access import build_account_filter, require_holder_access
from kalitka.authorization.locks import lock_held_account
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.core.errors import ConflictError, NotFoundError
from kalitka.family import schemas
from kalitka.family.models import FamilyMember, FamilyMemberState, SharedCamera
from kalitka.family.shared_cameras import set_shared_cameras
from kalitka.realtime.events import Resource, SocketEvent, announce_change, announce_event
from kalitka.users.models import User

REVOKED_MEMBER_RETENTION = timedelta(days=30)


class MemberRevokedError(ConflictError):
    code = "member_revoked"


def list_members(holder_id: UUID, address_id: UUID | None) -> list[schemas.FamilyMember]:
    if address_id is None:
        return _read_members(OperatorAccount.user_id == holder_id)
    account = require_holder_access(holder_id, address_id).account
    return _read_members(OperatorAccount.id == account.id)


def get_member(user_id: UUID, member_id: UUID) -> schemas.FamilyMember:
    members = _read_members(FamilyMember.id == member_id, build_account_filter(user_id))
    if not members:
        raise NotFoundError(f"member_id={member_id} was not found")
    return members[0]


def lock_member(holder_id: UUID, member_id: UUID) -> FamilyMember:
    """Lock the account and then the member, whose sign-in may be activating the invitation."""
    lock_held_account(holder_id, get_member(holder_id, member_id).account_id)
    member = db.session.get(FamilyMember, member_id, with_for_update=True)
    if member is None:
        raise NotFoundError(f"member_id={member_id} has left the family")
    return member


def update_member(
    holder_id: UUID, member_id: UUID, request: schemas.UpdateFamilyMemberRequest
) -> schemas.FamilyMember:
    member = lock_member(holder_id, member_id)
    if member.state is FamilyMemberState.REVOKED:
        raise MemberRevokedError(f"member_id={member_id} is revoked")
    removed_ids = set(get_member(holder_id, member_id).camera_ids) - set(request.camera_ids)
    set_shared_cameras(member, request.camera_ids)
    announce_change(Resource.FAMILY, [holder_id])
    if member.user_id and removed_ids:
        announce_event(SocketEvent.ACCESS_REVOKED, {}, [member.user_id])
    elif member.user_id:
        for resource in (Resource.CAMERAS, Resource.EVENTS, Resource.CALLS):
            announce_change(resource, [member.user_id])
    commit_transaction()
    return get_member(holder_id, member_id)


def mark_member_revoked(member: FamilyMember) -> None:
    """Keep only the phone, so that the holder can invite it again."""
    member.state = FamilyMemberState.REVOKED
    member.revoked_at = get_current_time()
    member.user_id = None
    set_shared_cameras(member, [])


def delete_revoked_members() -> None:
    cutoff = get_current_time() - REVOKED_MEMBER_RETENTION
    db.session.execute(delete(FamilyMember).where(FamilyMember.revoked_at < cutoff))
    commit_transaction()


def _read_members(*conditions: ColumnElement[bool]) -> list[schemas.FamilyMember]:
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
