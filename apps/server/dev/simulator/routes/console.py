"""The console page and its pictures."""

from datetime import UTC, datetime

from flask import Blueprint, Response, abort, current_app

from dev.simulator.media.footage import STREAM_PATHS, capture_frame

blueprint = Blueprint("console", __name__)


@blueprint.get("/")
def get_console_page() -> Response:
    return current_app.send_static_file("index.html")


@blueprint.get("/footage/<stream_path>.jpg")
def get_footage_frame(stream_path: str) -> Response:
    if stream_path not in STREAM_PATHS:
        abort(404)
    return Response(capture_frame(stream_path, datetime.now(UTC)), mimetype="image/jpeg")
