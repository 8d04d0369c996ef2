from flask import Blueprint

from kalitka.authorization.caller import get_caller
from kalitka.core.openapi import define_operation
from kalitka.notifications import device_tokens, schemas

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/device-token")
@define_operation(tag="device-token", response=schemas.DeviceTokenStatus)
def get_device_token_status() -> schemas.DeviceTokenStatus:
    """Report which tokens the server holds for this phone."""
    return device_tokens.get_token_status(get_caller().session_id)


@blueprint.put("/device-token")
@define_operation(tag="device-token", response=schemas.DeviceTokenStatus)
def register_device_token(json: schemas.RegisterDeviceTokenRequest) -> schemas.DeviceTokenStatus:
    """Register this phone's tokens and remove them from any other session."""
    session_id = get_caller().session_id
    device_tokens.register_tokens(session_id, json)
    return device_tokens.get_token_status(session_id)
