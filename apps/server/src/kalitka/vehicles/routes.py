from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.core.openapi import define_operation
from kalitka.core.rate_limits import limiter
from kalitka.core.schemas import AddressQuery
from kalitka.vehicles import schemas, service

ADD_LIMIT_PER_USER = "100/day"

blueprint = Blueprint("vehicles", __name__)


@blueprint.get("/vehicles")
@define_operation(tag="vehicles", response=schemas.VehiclePage, errors=[403])
def list_vehicles(query: AddressQuery) -> schemas.VehiclePage:
    """List the holder's vehicles."""
    return schemas.VehiclePage(items=service.list_vehicles(get_caller().user_id, query.address_id))


@blueprint.post("/vehicles")
@define_operation(
    tag="vehicles", response=schemas.Vehicle, status=HTTPStatus.CREATED, errors=[403, 409]
)
@limiter.limit(ADD_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def add_vehicle(json: schemas.AddVehicleRequest) -> schemas.Vehicle:
    """Let a plate open the barriers of an address."""
    return service.add_vehicle(get_caller().user_id, json)


@blueprint.delete("/vehicles/<uuid:vehicle_id>")
@define_operation(tag="vehicles", errors=[403])
def delete_vehicle(vehicle_id: UUID) -> None:
    """Delete a vehicle. Other addresses and passes keep their right to the same plate."""
    service.delete_vehicle(get_caller().user_id, vehicle_id)
