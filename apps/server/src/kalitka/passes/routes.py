from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.core.openapi import define_operation
from kalitka.core.pagination import PageQuery
from kalitka.core.rate_limits import limiter
from kalitka.core.schemas import IdempotencyHeaders
from kalitka.passes import queries, schemas, service, uses

# A revoked code stays reserved until it expires, and neighbours share one million codes.
CREATE_LIMIT_PER_USER = "200/day"

blueprint = Blueprint("passes", __name__)


@blueprint.get("/passes")
@define_operation(tag="passes", response=schemas.GuestPassPage, errors=[403])
def list_passes(query: schemas.PassQuery) -> schemas.GuestPassPage:
    """List the holder's guest passes."""
    return queries.list_passes(get_caller().user_id, query)


@blueprint.post("/passes")
@define_operation(
    tag="passes", response=schemas.GuestPass, status=HTTPStatus.CREATED, errors=[403, 409]
)
@limiter.limit(CREATE_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def create_pass(json: schemas.CreatePassRequest, headers: IdempotencyHeaders) -> schemas.GuestPass:
    """Create a guest pass with its door code and link."""
    return service.create_pass(get_caller().user_id, json, headers.idempotency_key)


@blueprint.get("/passes/<uuid:pass_id>")
@define_operation(tag="passes", response=schemas.GuestPass, errors=[403])
def get_pass(pass_id: UUID) -> schemas.GuestPass:
    """Get a guest pass."""
    return queries.get_pass(get_caller().user_id, pass_id)


@blueprint.delete("/passes/<uuid:pass_id>")
@define_operation(tag="passes", response=schemas.GuestPass, errors=[403])
def revoke_pass(pass_id: UUID) -> schemas.GuestPass:
    """Revoke a guest pass. A pass that has already ended is returned unchanged."""
    return service.revoke_pass(get_caller().user_id, pass_id)


@blueprint.get("/passes/<uuid:pass_id>/uses")
@define_operation(tag="passes", response=schemas.PassUsePage, errors=[403])
def list_pass_uses(pass_id: UUID, query: PageQuery) -> schemas.PassUsePage:
    """List the doors that a pass opened and its passages at the barrier."""
    guest_pass = queries.get_pass(get_caller().user_id, pass_id)
    return uses.list_pass_uses(guest_pass.id, query)
