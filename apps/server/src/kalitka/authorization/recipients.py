"""Who may be told about a resource. Queries are returned unevaluated and run at send time."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BindParameter, CompoundSelect, Select, literal, select, union

from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address
from kalitka.cameras.models import AddressCamera
from kalitka.doors.models import AddressDoor
from kalitka.family.models import FamilyMember, FamilyMemberState, SharedCamera

IdQuery = Select[UUID] | Select[UUID | None] | CompoundSelect[UUID | None]
Ids = Sequence[UUID | BindParameter[UUID]] | IdQuery


def select_holder_ids(address_ids: Ids) -> Select[UUID]:
    return select(OperatorAccount.user_id).join(Address).where(Address.id.in_(address_ids))


def select_holder_and_user_ids(address_id: UUID, user_id: UUID | None) -> Ids:
    """Select the audience of what a family member shares only with the holder."""
    holder_ids = select_holder_ids([address_id])
    return union(holder_ids, select(literal(user_id))) if user_id else holder_ids


def _select_member_ids(address_ids: Ids) -> Select[UUID | None]:
    return (
        select(FamilyMember.user_id)
        .join(Address, Address.account_id == FamilyMember.account_id)
        .where(Address.id.in_(address_ids), FamilyMember.state == FamilyMemberState.ACTIVE)
    )


def select_resident_ids(address_ids: Ids) -> CompoundSelect[UUID | None]:
    """Select the holders and active family members of the addresses."""
    return union(select_holder_ids(address_ids), _select_member_ids(address_ids))


def select_door_user_ids(door_id: UUID) -> CompoundSelect[UUID | None]:
    return select_resident_ids(select(AddressDoor.address_id).where(AddressDoor.door_id == door_id))


def _select_camera_address_ids(camera_id: UUID) -> Select[UUID]:
    return select(AddressCamera.address_id).where(AddressCamera.camera_id == camera_id)


def select_camera_holder_ids(camera_id: UUID) -> Select[UUID]:
    return select_holder_ids(_select_camera_address_ids(camera_id))


def select_camera_member_ids(camera_id: UUID) -> Select[UUID | None]:
    return (
        _select_member_ids(_select_camera_address_ids(camera_id))
        .join(SharedCamera, SharedCamera.member_id == FamilyMember.id)
        .where(SharedCamera.camera_id == camera_id)
    )


def select_camera_viewer_ids(camera_id: UUID) -> CompoundSelect[UUID | None]:
    return union(select_camera_holder_ids(camera_id), select_camera_member_ids(camera_id))
