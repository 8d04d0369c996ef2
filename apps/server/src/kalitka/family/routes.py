from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.core.openapi import define_operation
from kalitka.core.rate_limits import limit_by_key, limiter
from kalitka.core.schemas import AddressQuery
from kalitka.family import invitations, queries, schemas, service

# Each invitation sends an SMS to a number of the caller's choice.
INVITE_LIMIT_PER_USER = "30/day"
INVITE_LIMIT_PER_USER_AND_PHONE = "5/day"

blueprint = Blueprint("family", __name__)


@blueprint.get("/family")
@define_operation(tag="family", response=schemas.FamilyMemberPage, errors=[403])
def list_family_members(query: AddressQuery) -> schemas.FamilyMemberPage:
    """List the holder's family. `addressId` selects the account of that address."""
    members = queries.list_members(get_caller().user_id, query.address_id)
    return schemas.FamilyMemberPage(items=members)


@blueprint.post("/family")
@define_operation(
    tag="family", response=schemas.FamilyMember, status=HTTPStatus.CREATED, errors=[403, 409]
)
@limiter.limit(INVITE_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def invite_family_member(json: schemas.InviteFamilyMemberRequest) -> schemas.FamilyMember:
    """Invite a phone to an account by SMS, with the cameras that it may see."""
    user_id = get_caller().user_id
    key = f"{user_id}/{json.phone}"
    with limit_by_key(INVITE_LIMIT_PER_USER_AND_PHONE, key, count_failures=False):
        return invitations.invite_member(user_id, json)


@blueprint.patch("/family/<uuid:member_id>")
@define_operation(tag="family", response=schemas.FamilyMember, errors=[403, 409])
def update_family_member(
    member_id: UUID, json: schemas.UpdateFamilyMemberRequest
) -> schemas.FamilyMember:
    """Replace the cameras that are shared with a member."""
    return service.update_member(get_caller().user_id, member_id, json)
