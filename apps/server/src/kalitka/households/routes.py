from uuid import UUID

from flask import Blueprint

from kalitka.authorization.access import require_account_access
from kalitka.authorization.caller import get_caller
from kalitka.core.openapi import define_operation
from kalitka.households import service, sessions

blueprint = Blueprint("households", __name__)


@blueprint.post("/auth/sign-out")
@define_operation(tag="auth")
def sign_out() -> None:
    """Revoke this device's session, which also stops its calls and pushes."""
    caller = get_caller()
    sessions.revoke_session(caller.user_id, caller.session_id)


@blueprint.delete("/sessions/<uuid:session_id>")
@define_operation(tag="sessions")
def revoke_session(session_id: UUID) -> None:
    """Sign out one of the user's devices."""
    sessions.revoke_session(get_caller().user_id, session_id)


@blueprint.delete("/accounts/<uuid:account_id>")
@define_operation(tag="accounts")
def unlink_account(account_id: UUID) -> None:
    """Unlink a contract. A holder deletes the household; a family member leaves it."""
    user_id = get_caller().user_id
    service.unlink_account(user_id, require_account_access(user_id, account_id))


@blueprint.delete("/me")
@define_operation(tag="profile")
def delete_profile() -> None:
    """Delete the user, their households and their credentials at the operators."""
    service.delete_user(get_caller().user_id)
