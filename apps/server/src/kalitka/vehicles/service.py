from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from kalitka.authorization.access import list_address_ids, list_held_address_ids
from kalitka.authorization.locks import lock_held_address
from kalitka.core.database import commit_transaction, db
from kalitka.core.errors import NotFoundError
from kalitka.credentials.grants import grant_plate
from kalitka.credentials.models import Credential
from kalitka.credentials.revocation import revoke_credentials
from kalitka.credentials.sync_status import SyncStatus, build_sync_status
from kalitka.realtime.events import Resource, announce_change
from kalitka.vehicles import schemas
from kalitka.vehicles.errors import DuplicatePlateError, VehicleLimitError
from kalitka.vehicles.models import Vehicle

MAX_VEHICLE_COUNT = 20


def list_vehicles(user_id: UUID, address_id: UUID | None) -> list[schemas.Vehicle]:
    return _fetch_vehicles(
        Vehicle.address_id.in_(list_held_address_ids(user_id, address_id)),
        or_(~Vehicle.is_deleted, build_sync_status(Vehicle.credential_id) == SyncStatus.REVOKING),
    )


def add_vehicle(user_id: UUID, request: schemas.AddVehicleRequest) -> schemas.Vehicle:
    access = lock_held_address(user_id, request.address_id)
    plates = db.session.scalars(
        select(Vehicle.plate).filter_by(address_id=request.address_id, is_deleted=False)
    ).all()
    if request.plate in plates:
        raise DuplicatePlateError(f"address_id={request.address_id} already has this plate")
    if len(plates) >= MAX_VEHICLE_COUNT:
        raise VehicleLimitError(f"address_id={request.address_id} has {len(plates)} vehicles")
    vehicle = Vehicle(
        address_id=request.address_id,
        credential_id=grant_plate(access, request.plate).id,
        plate=request.plate,
        label=request.label,
    )
    db.session.add(vehicle)
    announce_change(Resource.VEHICLES, [user_id])
    commit_transaction()
    return _get_vehicle(user_id, vehicle.id)


def delete_vehicle(user_id: UUID, vehicle_id: UUID) -> None:
    lock_held_address(user_id, _get_vehicle(user_id, vehicle_id).address_id)
    vehicle = db.session.get_one(Vehicle, vehicle_id)
    vehicle.is_deleted = True
    revoke_credentials(Credential.id == vehicle.credential_id)
    announce_change(Resource.VEHICLES, [user_id])
    commit_transaction()


def _get_vehicle(user_id: UUID, vehicle_id: UUID) -> schemas.Vehicle:
    address_ids = list_address_ids(user_id)
    vehicles = _fetch_vehicles(Vehicle.id == vehicle_id, Vehicle.address_id.in_(address_ids))
    if not vehicles:
        raise NotFoundError(f"vehicle_id={vehicle_id} was not found")
    return vehicles[0]


def _fetch_vehicles(*conditions: ColumnElement[bool]) -> list[schemas.Vehicle]:
    rows = db.session.execute(
        select(Vehicle.__table__, build_sync_status(Vehicle.credential_id))
        .where(*conditions)
        .order_by(Vehicle.created_at)
    )
    return [schemas.Vehicle.model_validate(row) for row in rows]
