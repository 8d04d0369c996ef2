from flask import Blueprint

from kalitka.accounts import schemas, service
from kalitka.authorization.caller import get_caller
from kalitka.core.openapi import define_operation

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/accounts")
@define_operation(tag="accounts", response=schemas.OperatorAccountPage)
def list_accounts() -> schemas.OperatorAccountPage:
    """List the user's operator accounts."""
    return schemas.OperatorAccountPage(items=service.list_accounts(get_caller().user_id))
