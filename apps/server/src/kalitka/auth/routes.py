from flask import Blueprint

from kalitka.auth import challenges, schemas, service
from kalitka.authorization.caller import get_caller
from kalitka.core.openapi import define_operation
from kalitka.core.rate_limits import limit_by_key, limiter

CODE_LIMIT_PER_PHONE = "10/hour;20/day"
# Carrier NAT puts thousands of phones behind one client address.
CODE_LIMIT_PER_CLIENT_ADDRESS = "300/hour"
VERIFY_LIMIT_PER_CLIENT_ADDRESS = "1000/hour"

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/code")
@define_operation(tag="auth", response=schemas.SentCode, errors=[423], is_public=True)
@limiter.limit(CODE_LIMIT_PER_CLIENT_ADDRESS)
def send_sign_in_code(json: schemas.SendSignInCodeRequest) -> schemas.SentCode:
    """Send a one-time code by SMS. The response is the same for known and unknown phones."""
    # Only sent codes count, or a burst of refused requests would block the phone for an hour.
    with limit_by_key(CODE_LIMIT_PER_PHONE, json.phone, count_failures=False):
        challenges.send_code(json.phone, json.language)
    return schemas.SentCode(resend_after_seconds=challenges.RESEND_INTERVAL.seconds)


@blueprint.post("/auth/verify")
@define_operation(tag="auth", response=schemas.SignInResult, errors=[423], is_public=True)
@limiter.limit(VERIFY_LIMIT_PER_CLIENT_ADDRESS)
def verify_sign_in_code(json: schemas.VerifySignInCodeRequest) -> schemas.SignInResult:
    """Exchange a one-time code for the tokens of a new device session."""
    return service.sign_in(json)


@blueprint.post("/auth/refresh")
@define_operation(tag="auth", response=schemas.RefreshResult, is_public=True)
def refresh_access_token(json: schemas.RefreshAccessTokenRequest) -> schemas.RefreshResult:
    """Issue a new access token. Status 401 means that the session is revoked."""
    return schemas.RefreshResult(access_token=service.refresh_access_token(json.refresh_token))


@blueprint.get("/sessions")
@define_operation(tag="sessions", response=schemas.DeviceSessionPage)
def list_sessions() -> schemas.DeviceSessionPage:
    """List the user's signed-in devices, the current one first."""
    return schemas.DeviceSessionPage(items=service.list_sessions(get_caller()))
