"""An invitation activates at once if its phone has a user, and otherwise at the first sign-in."""

from uuid import UUID

from sqlalchemy import delete, select

from kalitka.accounts.models import OperatorAccount
from kalitka.authorization.locks import lock_held_account
from kalitka.core.advisory_locks import acquire_advisory_lock
from kalitka.core.database import commit_transaction, db
from kalitka.family import schemas
from kalitka.family.alerts import send_joined_alert
from kalitka.family.errors import AlreadyInvitedError, CannotInviteSelfError, FamilyLimitError
from kalitka.family.invitation_sms import send_invitation
from kalitka.family.models import FamilyMember, FamilyMemberState
from kalitka.family.queries import get_member
from kalitka.family.shared_cameras import set_shared_cameras
from kalitka.realtime.events import Resource, announce_access_change, announce_change
from kalitka.users.models import User

MAX_MEMBER_COUNT = 10


def invite_member(
    holder_id: UUID, request: schemas.InviteFamilyMemberRequest
) -> schemas.FamilyMember:
    account = lock_held_account(holder_id, request.account_id)
    holder = db.session.get_one(User, holder_id)
    if request.phone == holder.phone:
        raise CannotInviteSelfError("phone is the holder's own number")
    _lock_phone(request.phone)
    # The shared lock waits for a deletion of this user that is in progress.
    invitee = db.session.scalar(
        select(User).filter_by(phone=request.phone).with_for_update(read=True, key_share=True)
    )
    member = _add_invitation(account.id, request.phone)
    set_shared_cameras(member, request.camera_ids)
    if invitee:
        _activate_member(member, invitee)
    send_invitation(holder, request.phone, (invitee or holder).language)
    announce_change(Resource.FAMILY, [holder_id])
    commit_transaction()
    return get_member(holder_id, member.id)


def activate_invitations(user: User) -> None:
    """Activate the invitations to the user's phone, in the caller's transaction."""
    _lock_phone(user.phone)
    members = db.session.scalars(
        select(FamilyMember)
        .filter_by(phone=user.phone, state=FamilyMemberState.INVITED)
        .with_for_update()
    ).all()
    for member in members:
        _activate_member(member, user)


def _lock_phone(phone: str) -> None:
    # Otherwise a concurrent invitation and first sign-in would each miss the other's new row.
    acquire_advisory_lock(f"invitation/{phone}")


def _add_invitation(account_id: UUID, phone: str) -> FamilyMember:
    current_phones = db.session.scalars(
        select(FamilyMember.phone).where(
            FamilyMember.account_id == account_id, FamilyMember.state != FamilyMemberState.REVOKED
        )
    ).all()
    if phone in current_phones:
        raise AlreadyInvitedError(f"phone is already invited to account_id={account_id}")
    if len(current_phones) >= MAX_MEMBER_COUNT:
        raise FamilyLimitError(f"account_id={account_id} has {MAX_MEMBER_COUNT} family members")
    # A new invitation replaces the phone's revoked membership.
    db.session.execute(delete(FamilyMember).filter_by(account_id=account_id, phone=phone))
    member = FamilyMember(account_id=account_id, phone=phone, state=FamilyMemberState.INVITED)
    db.session.add(member)
    db.session.flush()
    return member


def _activate_member(member: FamilyMember, user: User) -> None:
    member.user_id = user.id
    member.state = FamilyMemberState.ACTIVE
    account = db.session.get_one(OperatorAccount, member.account_id)
    announce_access_change([user.id])
    announce_change(Resource.FAMILY, [account.user_id])
    send_joined_alert(account, member.phone)
