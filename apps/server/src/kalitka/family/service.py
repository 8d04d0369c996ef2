from uuid import UUID

from kalitka.authorization.locks import lock_held_account
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.core.errors import NotFoundError
from kalitka.family import schemas
from kalitka.family.errors import MemberRevokedError
from kalitka.family.models import FamilyMember, FamilyMemberState
from kalitka.family.queries import get_member
from kalitka.family.shared_cameras import set_shared_cameras
from kalitka.realtime.events import Resource, SocketEvent, announce_change, announce_event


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
