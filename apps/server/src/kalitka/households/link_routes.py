from http import HTTPStatus

from flask import Blueprint

from kalitka.accounts import schemas
from kalitka.accounts import service as account_service
from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.core.openapi import define_operation
from kalitka.core.rate_limits import limit_by_key, limiter
from kalitka.households import service

LINK_LIMIT_PER_USER = "10/10 minutes;50/day"
LINK_LIMIT_PER_CONTRACT = "20/hour"
LINK_CODE_LIMIT_PER_USER = "10/hour"
LINK_CODE_LIMIT_PER_CONTRACT = "5/hour;15/day"

blueprint = Blueprint("link", __name__)


def build_contract_rate_limit_key(contract: schemas.ContractReference) -> str:
    # An operator may ignore case and punctuation, so all such spellings share one limit.
    return f"{contract.operator}/{''.join(filter(str.isalnum, contract.contract_no)).casefold()}"


@blueprint.post("/accounts/link-code")
@define_operation(tag="accounts", errors=[502])
@limiter.limit(LINK_CODE_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def send_link_code(json: schemas.ContractReference) -> None:
    """Ask the operator to send an SMS code to the contract's phone."""
    with limit_by_key(LINK_CODE_LIMIT_PER_CONTRACT, build_contract_rate_limit_key(json)):
        account_service.send_link_code(json)


@blueprint.post("/accounts/link")
@define_operation(
    tag="accounts", response=schemas.LinkAccountResult, status=HTTPStatus.CREATED, errors=[409, 502]
)
@limiter.limit(LINK_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def link_account(json: schemas.LinkAccountRequest) -> schemas.LinkAccountResult:
    """Link a contract by its password or SMS code, and return its addresses."""
    with limit_by_key(LINK_LIMIT_PER_CONTRACT, build_contract_rate_limit_key(json)):
        return service.link_account(get_caller().user_id, json)
