"""Stores a contract's addresses, doors and cameras as the operator describes them."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import ScalarSelect, delete, select
from sqlalchemy.dialects.postgresql import insert

from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address
from kalitka.cameras.models import AddressCamera, Camera
from kalitka.core.database import db
from kalitka.core.settings import OperatorId
from kalitka.doors.models import AddressDoor, Door
from kalitka.integrations.operator.schemas import Contract


def import_contract(account: OperatorAccount, contract: Contract) -> None:
    """Add or update each address of `contract`. Addresses that it no longer lists are kept."""
    door_ids = _upsert_doors(account.operator, contract)
    camera_ids = _upsert_cameras(account.operator, contract)
    for address in contract.addresses:
        address_id = _upsert_row(
            Address,
            key={"account_id": account.id, "external_id": address.id},
            values=address.model_dump(by_alias=False, exclude={"id", "doors", "cameras"}),
        )
        _set_address_doors(address_id, [door_ids[door.id] for door in address.doors])
        _set_address_cameras(address_id, [camera_ids[camera.id] for camera in address.cameras])


def _upsert_doors(operator: OperatorId, contract: Contract) -> dict[str, UUID]:
    doors = {door.id: door for address in contract.addresses for door in address.doors}
    # Neighbours lock the same rows. A fixed order keeps their transactions from deadlocking.
    return {
        external_id: _upsert_row(
            Door,
            key={"operator": operator, "external_id": external_id},
            values=door.model_dump(by_alias=False, exclude={"id"}),
        )
        for external_id, door in sorted(doors.items())
    }


def _upsert_cameras(operator: OperatorId, contract: Contract) -> dict[str, UUID]:
    cameras = {camera.id: camera for address in contract.addresses for camera in address.cameras}
    return {
        external_id: _upsert_row(
            Camera,
            key={"operator": operator, "external_id": external_id},
            values={
                **camera.model_dump(by_alias=False, exclude={"id"}),
                "door_id": _select_door_id(operator, camera.door_id) if camera.door_id else None,
            },
        )
        for external_id, camera in sorted(cameras.items())
    }


def _select_door_id(operator: OperatorId, external_id: str) -> ScalarSelect[UUID]:
    """A shared camera may cover a door that only a neighbour's contract lists."""
    return select(Door.id).filter_by(operator=operator, external_id=external_id).scalar_subquery()


def _upsert_row(
    model: type[Address | Camera | Door], key: Mapping[str, object], values: Mapping[str, object]
) -> UUID:
    return db.session.scalars(
        insert(model)
        .values({**key, **values})
        .on_conflict_do_update(index_elements=list(key), set_=values)
        .returning(model.id)
    ).one()


def _set_address_doors(address_id: UUID, door_ids: Sequence[UUID]) -> None:
    db.session.execute(delete(AddressDoor).where(AddressDoor.address_id == address_id))
    db.session.add_all(
        AddressDoor(address_id=address_id, door_id=door_id, sort_index=index)
        for index, door_id in enumerate(door_ids)
    )


def _set_address_cameras(address_id: UUID, camera_ids: Sequence[UUID]) -> None:
    db.session.execute(delete(AddressCamera).where(AddressCamera.address_id == address_id))
    db.session.add_all(
        AddressCamera(address_id=address_id, camera_id=camera_id, sort_index=index)
        for index, camera_id in enumerate(camera_ids)
    )
