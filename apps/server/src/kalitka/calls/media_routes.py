"""A call's pictures behind signed URLs. Each request checks the viewer's current access."""

from flask import Blueprint, Response

from kalitka.calls import media, snapshots
from kalitka.calls.queries import require_call_access
from kalitka.core.public_views import allow_anonymous
from kalitka.core.rate_limits import limit_by_key
from kalitka.media.caching import RECORDED_MEDIA_MAX_AGE, allow_private_caching
from kalitka.media.urls import MediaResource, authenticate_media_token

LIVE_SNAPSHOT_LIMIT_PER_SESSION = "180/minute"

blueprint = Blueprint("media", __name__, url_prefix="/media")


@blueprint.get("/calls/<token>/snapshot.jpg")
@allow_anonymous
def get_snapshot(token: str) -> Response:
    media_request = authenticate_media_token(MediaResource.CALLS, token)
    call = require_call_access(media_request.caller.user_id, media_request.resource_id)
    response = Response(snapshots.read_snapshot(call.id), mimetype="image/jpeg")
    return allow_private_caching(response, RECORDED_MEDIA_MAX_AGE)


@blueprint.get("/calls/<token>/live.jpg")
@allow_anonymous
def get_live_snapshot(token: str) -> Response:
    media_request = authenticate_media_token(MediaResource.CALLS, token)
    with limit_by_key(LIVE_SNAPSHOT_LIMIT_PER_SESSION, media_request.caller.session_id):
        snapshot = media.get_live_snapshot(media_request.caller, media_request.resource_id)
    return Response(snapshot, mimetype="image/jpeg")
