from uuid import UUID

from flask import Blueprint

from kalitka.authorization.access import require_camera_access
from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.cameras import archive, event_markers, events, media_routes, schemas, service
from kalitka.core.database import release_connection
from kalitka.core.openapi import define_operation
from kalitka.core.rate_limits import limiter
from kalitka.core.schemas import AddressQuery

TIMELINE_LIMIT_PER_USER = "240/minute"

blueprint = Blueprint("cameras", __name__)
blueprint.register_blueprint(media_routes.blueprint)


@blueprint.get("/cameras")
@define_operation(tag="cameras", response=schemas.CameraPage)
def list_cameras(query: AddressQuery) -> schemas.CameraPage:
    """List the cameras that the caller sees: yard, then floor, then personal."""
    return schemas.CameraPage(items=service.list_cameras(get_caller(), query.address_id))


@blueprint.get("/cameras/<uuid:camera_id>")
@define_operation(tag="cameras", response=schemas.Camera)
def get_camera(camera_id: UUID) -> schemas.Camera:
    """Get one camera."""
    return service.get_camera(get_caller(), camera_id)


@blueprint.patch("/cameras/<uuid:camera_id>")
@define_operation(tag="cameras", response=schemas.Camera)
def update_camera(camera_id: UUID, json: schemas.UpdateCameraRequest) -> schemas.Camera:
    """Turn the caller's event notifications for a camera on or off."""
    is_enabled = json.event_notifications_enabled
    return service.set_event_notifications(get_caller(), camera_id, is_enabled)


@blueprint.get("/cameras/<uuid:camera_id>/recordings")
@define_operation(tag="recordings", response=schemas.Recordings, errors=[502])
@limiter.limit(TIMELINE_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def get_recordings(camera_id: UUID) -> schemas.Recordings:
    """Get the recorded ranges of a camera's archive."""
    access = require_camera_access(get_caller().user_id, camera_id)
    release_connection()
    return archive.get_recordings(access)


@blueprint.get("/events")
@define_operation(tag="events", response=schemas.CameraEventPage)
def list_events(query: schemas.EventQuery) -> schemas.CameraEventPage:
    """List the events of the cameras that the caller sees, newest first."""
    return events.list_events(get_caller(), query)


@blueprint.get("/cameras/<uuid:camera_id>/events")
@define_operation(tag="events", response=schemas.CameraEventPage)
def list_camera_events(camera_id: UUID, query: schemas.CameraEventQuery) -> schemas.CameraEventPage:
    """List one camera's events, newest first."""
    return events.list_camera_events(get_caller(), camera_id, query)


@blueprint.get("/cameras/<uuid:camera_id>/event-markers")
@define_operation(tag="events", response=schemas.EventMarkerPage)
@limiter.limit(TIMELINE_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def list_event_markers(camera_id: UUID, query: schemas.EventMarkerQuery) -> schemas.EventMarkerPage:
    """List a timeline window's events and the nearest event on each side, oldest first."""
    access = require_camera_access(get_caller().user_id, camera_id)
    return schemas.EventMarkerPage(items=event_markers.list_event_markers(access, query))
