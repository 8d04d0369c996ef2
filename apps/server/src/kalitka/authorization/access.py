"""What a user may reach. Another household's resource is 404; a holder-only action is 403."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, bindparam, or_, select, union_all

from kalitka.accounts.models import OperatorAccount, Role
from kalitka.addresses.models import Address
from kalitka.authorization.errors import HolderOnlyError
from kalitka.cameras.models import AddressCamera, Camera
from kalitka.core.database import db
from kalitka.core.errors import NotFoundError
from kalitka.doors.models import AddressDoor, Door
from kalitka.family.models import FamilyMember, FamilyMemberState, SharedCamera

# Nearly every request runs one of the cached statements, which are slower to build than to execute.
USER_ID: BindParameter[UUID] = bindparam("user_id")


@dataclass(frozen=True)
class AddressAccess:
    address: Address
    account: OperatorAccount
    role: Role


@dataclass(frozen=True)
class DoorAccess:
    door: Door
    address_id: UUID


@dataclass(frozen=True)
class CameraAccess:
    camera: Camera
    address_id: UUID
    owner_since: datetime


def build_account_filter(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Match the `OperatorAccount` rows that the user holds or is an active member of."""
    held_account_ids = select(OperatorAccount.id).where(OperatorAccount.user_id == user_id)
    joined_account_ids = select(FamilyMember.account_id).where(
        FamilyMember.user_id == user_id, FamilyMember.state == FamilyMemberState.ACTIVE
    )
    return OperatorAccount.id.in_(
        union_all(held_account_ids.correlate(None), joined_account_ids.correlate(None))
    )


def require_account_access(user_id: UUID, account_id: UUID) -> OperatorAccount:
    account = db.session.scalar(
        select(OperatorAccount).where(
            OperatorAccount.id == account_id, build_account_filter(user_id)
        )
    )
    if account is None:
        raise NotFoundError(f"account_id={account_id} was not found")
    return account


@cache
def _select_addresses() -> Select[Address, OperatorAccount]:
    return (
        select(Address, OperatorAccount)
        .join(OperatorAccount)
        .where(build_account_filter(USER_ID))
        .order_by(
            OperatorAccount.user_id != USER_ID, OperatorAccount.linked_at, Address.external_id
        )
    )


def list_address_access(user_id: UUID, address_id: UUID | None = None) -> list[AddressAccess]:
    """Return all of the user's addresses, or only `address_id`, which must be one of them."""
    statement = _select_addresses()
    if address_id:
        statement = statement.where(Address.id == address_id)
    rows = db.session.execute(statement, {"user_id": user_id}).all()
    if address_id and not rows:
        raise NotFoundError(f"address_id={address_id} was not found")
    return [AddressAccess(address, account, account.get_role(user_id)) for address, account in rows]


def list_address_ids(user_id: UUID, address_id: UUID | None = None) -> list[UUID]:
    return [access.address.id for access in list_address_access(user_id, address_id)]


def require_address_access(user_id: UUID, address_id: UUID) -> AddressAccess:
    return list_address_access(user_id, address_id)[0]


def require_holder_access(user_id: UUID, address_id: UUID) -> AddressAccess:
    access = require_address_access(user_id, address_id)
    if access.role is not Role.HOLDER:
        raise HolderOnlyError(f"The action requires role=holder at address_id={address_id}")
    return access


def list_held_address_ids(user_id: UUID, address_id: UUID | None = None) -> list[UUID]:
    """Like `list_address_ids`, for lists that only a holder may read."""
    if address_id:
        return [require_holder_access(user_id, address_id).address.id]
    return [
        access.address.id for access in list_address_access(user_id) if access.role is Role.HOLDER
    ]


@cache
def _select_door() -> Select[Door, UUID]:
    return (
        select(Door, Address.id)
        .join_from(Door, AddressDoor)
        .join(Address)
        .join(OperatorAccount)
        .where(Door.id == bindparam("door_id"), build_account_filter(USER_ID))
        .order_by(OperatorAccount.user_id != USER_ID, OperatorAccount.linked_at)
    )


def require_door_access(user_id: UUID, door_id: UUID, address_id: UUID | None = None) -> DoorAccess:
    """`address_id` chooses between two of the user's addresses that share the door."""
    statement = _select_door()
    if address_id:
        statement = statement.where(Address.id == address_id)
    row = db.session.execute(statement, {"user_id": user_id, "door_id": door_id}).first()
    if row is None:
        raise NotFoundError(f"door_id={door_id} was not found")
    return DoorAccess(*row)


def select_camera_access(user_id: UUID | BindParameter[UUID]) -> Select[Camera, UUID, datetime]:
    """Select the fields of `CameraAccess` for each camera at each address that the user sees."""
    is_shared = (
        select(SharedCamera)
        .join(FamilyMember)
        .where(
            SharedCamera.camera_id == Camera.id,
            FamilyMember.account_id == OperatorAccount.id,
            FamilyMember.user_id == user_id,
        )
        .exists()
    )
    return (
        select(Camera, AddressCamera.address_id, OperatorAccount.owner_since)
        .join_from(Camera, AddressCamera)
        .join(Address)
        .join(OperatorAccount)
        .where(build_account_filter(user_id), or_(OperatorAccount.user_id == user_id, is_shared))
    )


@cache
def _select_camera() -> Select[Camera, UUID, datetime]:
    return (
        select_camera_access(USER_ID)
        .where(Camera.id == bindparam("camera_id"))
        .order_by(OperatorAccount.owner_since)
    )


def require_camera_access(user_id: UUID, camera_id: UUID) -> CameraAccess:
    row = db.session.execute(_select_camera(), {"user_id": user_id, "camera_id": camera_id}).first()
    if row is None:
        raise NotFoundError(f"camera_id={camera_id} was not found")
    return CameraAccess(*row)
