"""Applies a contract's new addresses and equipment to its household. Nothing here commits."""

from uuid import UUID

from sqlalchemy import select, union

from kalitka.accounts.contract_import import import_contract
from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address
from kalitka.calls.revocation import end_calls_from_other_doors
from kalitka.cameras.models import AddressCamera
from kalitka.core.database import db
from kalitka.credentials.grants import update_credential_doors
from kalitka.doors.models import AddressDoor
from kalitka.doors.service import list_doors
from kalitka.faces.models import FaceProfile
from kalitka.faces.transitions import delete_faces
from kalitka.family.shared_cameras import unshare_removed_cameras
from kalitka.households import removal
from kalitka.integrations.operator.schemas import Contract, DoorKind
from kalitka.realtime.events import (
    Resource,
    SocketEvent,
    announce_access_change,
    announce_change,
    announce_event,
)


def update_household(account: OperatorAccount, contract: Contract) -> None:
    previous_resource_ids = _list_resource_ids(account.id)
    _remove_unlisted_addresses(account.id, contract)
    import_contract(account, contract)
    for address_id in removal.list_account_address_ids(account.id):
        _apply_door_changes(address_id)
    unshare_removed_cameras(account.id)

    user_ids = removal.list_household_user_ids(account)
    if previous_resource_ids - _list_resource_ids(account.id):
        announce_event(SocketEvent.ACCESS_REVOKED, {}, user_ids)
    else:
        announce_access_change(user_ids)
        announce_change(Resource.FACES, user_ids)


def _remove_unlisted_addresses(account_id: UUID, contract: Contract) -> None:
    external_ids = [address.id for address in contract.addresses]
    statement = select(Address.id).where(
        Address.account_id == account_id, Address.external_id.not_in(external_ids)
    )
    removal.remove_addresses(db.session.scalars(statement).all())


def _apply_door_changes(address_id: UUID) -> None:
    doors = list_doors([address_id])
    entrance_ids = [door.id for door in doors if door.kind is DoorKind.ENTRANCE]
    end_calls_from_other_doors(address_id, [door.id for door in doors])
    delete_faces(FaceProfile.address_id == address_id, FaceProfile.door_id.not_in(entrance_ids))
    update_credential_doors(address_id)


def _list_resource_ids(account_id: UUID) -> set[UUID]:
    """Return the ids of the account's addresses, doors and cameras."""
    is_in_account = Address.account_id == account_id
    statement = union(
        select(Address.id).where(is_in_account),
        select(AddressDoor.door_id).join(Address).where(is_in_account),
        select(AddressCamera.camera_id).join(Address).where(is_in_account),
    )
    return set(db.session.scalars(statement))
