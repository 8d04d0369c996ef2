"""Removal of access, which spans every feature. Callers lock the account first, and commit."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address, AddressPreference
from kalitka.calls.revocation import end_address_calls, remove_user_from_calls
from kalitka.core.database import db
from kalitka.credentials.revocation import revoke_address_credentials
from kalitka.faces.models import FaceProfile
from kalitka.faces.transitions import delete_faces
from kalitka.family.models import FamilyMember
from kalitka.realtime.events import SocketEvent, announce_event


def remove_household(account: OperatorAccount) -> None:
    remove_addresses(list_account_address_ids(account.id))
    # The recipients are listed now, because their memberships are gone after the commit.
    announce_event(SocketEvent.ACCESS_REVOKED, {}, list_household_user_ids(account))
    db.session.execute(delete(OperatorAccount).filter_by(id=account.id))


def remove_addresses(address_ids: Sequence[UUID]) -> None:
    """The cascade deletes their calls, logs, passes, vehicles and face profiles."""
    end_address_calls(address_ids)
    db.session.execute(delete(Address).where(Address.id.in_(address_ids)))
    revoke_address_credentials(address_ids)


def remove_member_access(account_id: UUID, user_id: UUID) -> None:
    """Call it while the membership is still active, so that the member's phones stop ringing."""
    address_ids = list_account_address_ids(account_id)
    remove_user_from_calls(user_id, address_ids)
    delete_faces(FaceProfile.user_id == user_id, FaceProfile.address_id.in_(address_ids))
    db.session.execute(
        delete(AddressPreference).where(
            AddressPreference.user_id == user_id, AddressPreference.address_id.in_(address_ids)
        )
    )
    announce_event(SocketEvent.ACCESS_REVOKED, {}, [user_id])


def list_account_address_ids(account_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(select(Address.id).filter_by(account_id=account_id)).all()


def list_household_user_ids(account: OperatorAccount) -> list[UUID]:
    member_ids = db.session.scalars(select(FamilyMember.user_id).filter_by(account_id=account.id))
    return [account.user_id, *(user_id for user_id in member_ids if user_id)]
