from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kalitka.addresses import schemas
from kalitka.addresses.models import AddressPreference
from kalitka.authorization.access import AddressAccess, list_address_access
from kalitka.core.database import commit_transaction, db
from kalitka.doors.schemas import Door
from kalitka.doors.service import list_doors
from kalitka.realtime.events import Resource, announce_change


def list_addresses(user_id: UUID, address_id: UUID | None = None) -> list[schemas.Address]:
    access_list = list_address_access(user_id, address_id)
    doors = list_doors([access.address.id for access in access_list])
    preferences = {
        preference.address_id: preference
        for preference in db.session.scalars(select(AddressPreference).filter_by(user_id=user_id))
    }
    return [
        _serialize_address(
            access,
            preferences.get(access.address.id),
            [door for door in doors if door.address_id == access.address.id],
        )
        for access in access_list
    ]


def update_address(
    user_id: UUID, address_id: UUID, request: schemas.UpdateAddressRequest
) -> schemas.Address:
    key = {"address_id": address_id, "user_id": user_id}
    db.session.execute(insert(AddressPreference).values(key).on_conflict_do_nothing())
    preference = db.session.get_one(AddressPreference, key)
    if "label" in request.model_fields_set:
        preference.label = request.label
    if request.calls_muted is not None:
        preference.calls_muted = request.calls_muted
    announce_change(Resource.ADDRESSES, [user_id])
    commit_transaction()
    return list_addresses(user_id, address_id)[0]


def _serialize_address(
    access: AddressAccess, preference: AddressPreference | None, doors: list[Door]
) -> schemas.Address:
    address = access.address
    return schemas.Address(
        id=address.id,
        account_id=address.account_id,
        label=preference.label if preference and preference.label else address.label,
        street=address.street,
        flat=address.flat,
        role=access.role,
        calls_muted=preference is not None and preference.calls_muted,
        doors=doors,
    )
