from flask import Blueprint

from kalitka.authorization.caller import get_caller
from kalitka.core.openapi import define_operation
from kalitka.users import schemas, service

blueprint = Blueprint("users", __name__)


@blueprint.get("/me")
@define_operation(tag="profile", response=schemas.User)
def get_profile() -> schemas.User:
    """Get the signed-in user."""
    return schemas.User.model_validate(service.get_user(get_caller().user_id))


@blueprint.patch("/me")
@define_operation(tag="profile", response=schemas.User)
def update_profile(json: schemas.UpdateProfileRequest) -> schemas.User:
    """Change the user's name, language or notification toggles."""
    return schemas.User.model_validate(service.update_profile(get_caller().user_id, json))
