"""Images and video behind signed URLs. Each request checks the viewer's current access."""

from datetime import UTC, datetime

from flask import Blueprint, Response, request, send_file
from werkzeug.wsgi import FileWrapper

from kalitka.authorization.access import CameraAccess, require_camera_access
from kalitka.cameras import archive, events, live
from kalitka.cameras.time_ranges import TimeRange
from kalitka.core.database import release_connection
from kalitka.core.public_views import allow_anonymous
from kalitka.core.query_execution import enable_autocommit
from kalitka.core.rate_limits import limit_by_key
from kalitka.integrations.clients import get_object_storage
from kalitka.media.caching import RECORDED_MEDIA_MAX_AGE, allow_private_caching
from kalitka.media.urls import MediaRequest, MediaResource, authenticate_media_token

ARCHIVE_LIMIT_PER_USER = "300/minute"
ARCHIVE_BLOCK_BYTES = 256 * 1024
UNIX_TIME_CONVERTER = "int(fixed_digits=10)"

blueprint = Blueprint("media", __name__, url_prefix="/media")
blueprint.before_request(enable_autocommit)


@blueprint.get("/cameras/<token>/snapshot.jpg")
@allow_anonymous
def get_snapshot(token: str) -> Response:
    snapshot = live.get_snapshot(_authorize_viewer(token).camera)
    return allow_private_caching(Response(snapshot, mimetype="image/jpeg"), live.SNAPSHOT_LIFETIME)


@blueprint.get("/cameras/<token>/live/<file_name>")
@allow_anonymous
def get_live_file(token: str, file_name: str) -> Response:
    return Response(
        live.open_hls_file(_authorize_viewer(token).camera, file_name),
        mimetype="application/vnd.apple.mpegurl" if live.is_playlist(file_name) else "video/mp4",
    )


@blueprint.get(
    f"/cameras/<token>/archive/<{UNIX_TIME_CONVERTER}:start>-<{UNIX_TIME_CONVERTER}:end>.mp4"
)
@allow_anonymous
def get_archive_chunk(token: str, start: int, end: int) -> Response:
    chunk = TimeRange(datetime.fromtimestamp(start, UTC), datetime.fromtimestamp(end, UTC))
    media_request = authenticate_media_token(MediaResource.CAMERAS, token)
    access = _require_camera(media_request)
    with limit_by_key(ARCHIVE_LIMIT_PER_USER, media_request.caller.user_id):
        path = archive.get_chunk_path(access, chunk)
    # gunicorn's wrapper cannot seek: it would read up to the start of a range in 8 KB blocks.
    request.environ["wsgi.file_wrapper"] = lambda file, _: FileWrapper(file, ARCHIVE_BLOCK_BYTES)
    # The cache touches the file on every read, so its modification time cannot be a validator.
    response = send_file(path.absolute(), "video/mp4", etag=path.stem, last_modified=chunk.end)
    return allow_private_caching(response, RECORDED_MEDIA_MAX_AGE)


@blueprint.get("/events/<token>/thumbnail.jpg")
@allow_anonymous
def get_event_thumbnail(token: str) -> Response:
    media_request = authenticate_media_token(MediaResource.EVENTS, token)
    event = events.require_event_access(media_request.caller.user_id, media_request.resource_id)
    release_connection()
    response = Response(get_object_storage().get_object(event.thumbnail_key), mimetype="image/jpeg")
    return allow_private_caching(response, RECORDED_MEDIA_MAX_AGE)


def _authorize_viewer(token: str) -> CameraAccess:
    return _require_camera(authenticate_media_token(MediaResource.CAMERAS, token))


def _require_camera(media_request: MediaRequest) -> CameraAccess:
    access = require_camera_access(media_request.caller.user_id, media_request.resource_id)
    release_connection()
    return access
