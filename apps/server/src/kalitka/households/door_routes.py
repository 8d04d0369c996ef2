from uuid import UUID

from flask import Blueprint

from kalitka.authorization.access import require_door_access
from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.core.openapi import define_operation
from kalitka.core.rate_limits import limiter
from kalitka.core.schemas import AddressQuery, IdempotencyHeaders
from kalitka.doors import schemas
from kalitka.doors.commands import OPEN_LIMIT_PER_USER
from kalitka.households.door_opening import open_resident_door

blueprint = Blueprint("doors", __name__)


@blueprint.post("/doors/<uuid:door_id>/open")
@define_operation(tag="doors", response=schemas.OpenDoorResult, errors=[502])
@limiter.limit(OPEN_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def open_door(
    door_id: UUID, query: AddressQuery, headers: IdempotencyHeaders
) -> schemas.OpenDoorResult:
    """Open a door or barrier. `addressId` chooses the log when two addresses share the door."""
    caller = get_caller()
    access = require_door_access(caller.user_id, door_id, query.address_id)
    opening = open_resident_door(caller, access, headers.idempotency_key)
    return schemas.OpenDoorResult.model_validate(opening)
