from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.core.openapi import define_operation
from kalitka.core.public_views import allow_anonymous
from kalitka.core.rate_limits import limit_by_key, limiter
from kalitka.core.schemas import AddressQuery
from kalitka.faces import enrolment, queries, schemas, service
from kalitka.media.urls import authenticate_media_token

# Each enrolment blocks the panel for the neighbours, for up to two minutes.
ENROL_LIMIT_PER_USER = "20/hour;50/day"
PHOTO_LIMIT_PER_USER = "60/minute"

blueprint = Blueprint("faces", __name__)


@blueprint.get("/faces")
@define_operation(tag="faces", response=schemas.FaceProfilePage)
def list_faces(query: AddressQuery) -> schemas.FaceProfilePage:
    """List the face entry status at each entrance."""
    return schemas.FaceProfilePage(items=queries.list_faces(get_caller(), query.address_id))


@blueprint.post("/faces")
@define_operation(
    tag="faces", response=schemas.FaceProfile, status=HTTPStatus.CREATED, errors=[409, 502]
)
@limiter.limit(ENROL_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def enrol_face(json: schemas.EnrolFaceRequest) -> schemas.FaceProfile:
    """Arm an entrance panel for two minutes, to capture the caller's face."""
    caller = get_caller()
    face = enrolment.start_enrolment(caller.user_id, json)
    return queries.get_face(caller, face.id)


@blueprint.delete("/faces/<uuid:face_id>")
@define_operation(tag="faces", errors=[403])
def delete_face(face_id: UUID) -> None:
    """Delete a face or cancel its enrolment. A holder may also delete a member's."""
    service.delete_face(get_caller().user_id, face_id)


@blueprint.get(f"/media/{queries.FACE_MEDIA_TYPE}/<token>/photo.jpg")
@allow_anonymous
def get_face_photo(token: str) -> Response:
    media_request = authenticate_media_token(queries.FACE_MEDIA_TYPE, token)
    user_id = media_request.caller.user_id
    with limit_by_key(PHOTO_LIMIT_PER_USER, user_id):
        photo = service.fetch_photo(user_id, media_request.resource_id)
    return Response(photo, mimetype="image/jpeg")
