from flask import Blueprint

from kalitka.authorization.caller import get_caller
from kalitka.core.openapi import define_operation
from kalitka.door_log import schemas, service

blueprint = Blueprint("door_log", __name__)


@blueprint.get("/door-log")
@define_operation(tag="doors", response=schemas.DoorOpeningPage)
def list_door_openings(query: schemas.DoorLogQuery) -> schemas.DoorOpeningPage:
    """List who opened which door. A holder sees the household, and a member only themselves."""
    return service.list_openings(get_caller().user_id, query)
