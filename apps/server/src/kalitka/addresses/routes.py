from uuid import UUID

from flask import Blueprint

from kalitka.addresses import schemas, service
from kalitka.authorization.access import require_address_access
from kalitka.authorization.caller import get_caller
from kalitka.core.openapi import define_operation

blueprint = Blueprint("addresses", __name__)


@blueprint.get("/addresses")
@define_operation(tag="addresses", response=schemas.AddressPage)
def list_addresses() -> schemas.AddressPage:
    """List the user's addresses with their doors."""
    return schemas.AddressPage(items=service.list_addresses(get_caller().user_id))


@blueprint.patch("/addresses/<uuid:address_id>")
@define_operation(tag="addresses", response=schemas.Address)
def update_address(address_id: UUID, json: schemas.UpdateAddressRequest) -> schemas.Address:
    """Change the label of an address or mute its calls, for this user only."""
    user_id = get_caller().user_id
    require_address_access(user_id, address_id)
    return service.update_address(user_id, address_id, json)
