from uuid import UUID

from flask import Blueprint

from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.calls import media, media_routes, queries, schemas, service
from kalitka.core.openapi import define_operation
from kalitka.core.rate_limits import limiter
from kalitka.core.schemas import IdempotencyHeaders
from kalitka.doors.commands import OPEN_LIMIT_PER_USER

NEGOTIATION_LIMIT_PER_USER = "60/minute"

blueprint = Blueprint("calls", __name__)
blueprint.register_blueprint(media_routes.blueprint)


@blueprint.get("/calls")
@define_operation(tag="calls", response=schemas.CallPage)
def list_calls(query: schemas.CallQuery) -> schemas.CallPage:
    """List the call history, newest first."""
    return queries.list_calls(get_caller(), query)


@blueprint.get("/calls/active")
@define_operation(tag="calls", response=schemas.CallPage)
def list_active_calls() -> schemas.CallPage:
    """List the calls that ring on this phone or are connected to it, oldest first."""
    return queries.list_active_calls(get_caller())


@blueprint.get("/calls/<uuid:call_id>")
@define_operation(tag="calls", response=schemas.Call)
def get_call(call_id: UUID) -> schemas.Call:
    """Get a call's current state."""
    return queries.get_call(get_caller(), call_id)


@blueprint.post("/calls/<uuid:call_id>/accept")
@define_operation(tag="calls", response=schemas.Call, errors=[409])
def accept_call(call_id: UUID) -> schemas.Call:
    """Answer a call on this phone. The first phone wins, and the others get 409."""
    return service.accept_call(get_caller(), call_id)


@blueprint.post("/calls/<uuid:call_id>/decline")
@define_operation(tag="calls", response=schemas.Call)
def decline_call(call_id: UUID) -> schemas.Call:
    """Stop the user's phones. The call is missed once it rings for nobody."""
    return service.decline_call(get_caller(), call_id)


@blueprint.post("/calls/<uuid:call_id>/end")
@define_operation(tag="calls", response=schemas.Call, errors=[409])
def end_call(call_id: UUID) -> schemas.Call:
    """Hang up a call that this phone accepted."""
    return service.end_call(get_caller(), call_id)


@blueprint.post("/calls/<uuid:call_id>/open")
@define_operation(tag="calls", response=schemas.Call, errors=[409, 502])
@limiter.limit(OPEN_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def open_call_door(call_id: UUID, headers: IdempotencyHeaders) -> schemas.Call:
    """Open the call's door and hang up. After a 502 the call continues."""
    return service.open_call_door(get_caller(), call_id, headers.idempotency_key)


@blueprint.post("/calls/<uuid:call_id>/heartbeat")
@define_operation(tag="call-media", response=schemas.Call, errors=[409])
def send_call_heartbeat(call_id: UUID) -> schemas.Call:
    """Keep an accepted call alive. The reply has `endedAt` if the call is over."""
    return service.record_heartbeat(get_caller(), call_id)


@blueprint.post("/calls/<uuid:call_id>/video")
@define_operation(tag="call-media", response=schemas.CallMediaAnswer, errors=[409, 502])
@limiter.limit(NEGOTIATION_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def negotiate_call_video(call_id: UUID, json: schemas.CallVideoOffer) -> schemas.CallMediaAnswer:
    """Exchange SDP for the panel's video, on a phone that rings or has accepted."""
    return schemas.CallMediaAnswer(sdp=media.negotiate_video(get_caller(), call_id, json.sdp))


@blueprint.post("/calls/<uuid:call_id>/audio")
@define_operation(tag="call-media", response=schemas.CallMediaAnswer, errors=[409, 502])
@limiter.limit(NEGOTIATION_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def negotiate_call_audio(call_id: UUID, json: schemas.CallAudioOffer) -> schemas.CallMediaAnswer:
    """Exchange SDP for two-way audio, on the phone that accepted. A new offer replaces the last."""
    return schemas.CallMediaAnswer(sdp=media.negotiate_audio(get_caller(), call_id, json.sdp))
