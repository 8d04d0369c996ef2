from flask import Blueprint

from kalitka.authorization.caller import get_caller
from kalitka.barrier import schemas, service
from kalitka.core.openapi import define_operation

blueprint = Blueprint("barrier", __name__)


@blueprint.get("/barrier-log")
@define_operation(tag="barrier-log", response=schemas.BarrierEventPage)
def list_barrier_events(query: schemas.BarrierLogQuery) -> schemas.BarrierEventPage:
    """List the household's and its guests' cars, and every emergency vehicle."""
    return service.list_events(get_caller().user_id, query)
