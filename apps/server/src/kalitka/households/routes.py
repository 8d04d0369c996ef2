from uuid import UUID

from flask import Blueprint

from kalitka.authorization.caller import get_caller
from kalitka.core.openapi import define_operation
from kalitka.households import door_routes, link_routes, service, sessions

blueprint = Blueprint("households", __name__)
blueprint.register_blueprint(door_routes.blueprint)
blueprint.register_blueprint(link_routes.blueprint)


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
    service.unlink_account(get_caller().user_id, account_id)


@blueprint.delete("/family/<uuid:member_id>")
@define_operation(tag="family", errors=[403])
def revoke_family_member(member_id: UUID) -> None:
    """Revoke a member or an invitation, which ends the member's calls and face entry."""
    service.revoke_member(get_caller().user_id, member_id)


@blueprint.delete("/me")
@define_operation(tag="profile")
def delete_profile() -> None:
    """Delete the user, their households and their credentials at the operators."""
    service.delete_user(get_caller().user_id)
