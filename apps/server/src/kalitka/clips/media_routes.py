from http import HTTPStatus

from flask import Blueprint, Response, request
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from kalitka.clips import queries
from kalitka.core.database import release_connection
from kalitka.core.public_views import allow_anonymous
from kalitka.core.rate_limits import limit_by_key
from kalitka.integrations.clients import get_object_storage
from kalitka.media.urls import MediaResource, authenticate_media_token

DOWNLOAD_LIMIT_PER_USER = "120/minute"

blueprint = Blueprint("media", __name__, url_prefix="/media")


@blueprint.get("/exports/<token>/clip.mp4")
@allow_anonymous
def get_export_file(token: str) -> Response:
    media_request = authenticate_media_token(MediaResource.EXPORTS, token)
    user_id = media_request.caller.user_id
    with limit_by_key(DOWNLOAD_LIMIT_PER_USER, user_id):
        export = queries.require_ready_export(user_id, media_request.resource_id)
    release_connection()
    byte_range = _parse_byte_range(export.size_bytes)
    stream = get_object_storage().open_object(export.object_key, byte_range)
    response = Response(stream.blocks, mimetype="video/mp4")
    response.content_length = stream.content_length
    response.accept_ranges = "bytes"
    if byte_range:
        response.status_code = HTTPStatus.PARTIAL_CONTENT
        response.content_range.set(byte_range.start, byte_range.stop, export.size_bytes)
    return response


def _parse_byte_range(size_bytes: int | None) -> range | None:
    if request.range is None:
        return None
    bounds = request.range.range_for_length(size_bytes)
    if bounds is None:
        raise RequestedRangeNotSatisfiable(size_bytes)
    return range(*bounds)
