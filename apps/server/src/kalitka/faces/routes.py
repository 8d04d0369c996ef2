from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.core.openapi import define_operation
from kalitka.core.rate_limits import limiter
from kalitka.core.schemas import AddressQuery
from kalitka.faces import enrolment, media_routes, queries, schemas, service

# Each enrolment blocks the panel for the neighbours, for up to two minutes.
ENROL_LIMIT_PER_USER = "20/hour;50/day"

blueprint = Blueprint("faces", __name__)
blueprint.register_blueprint(media_routes.blueprint)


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
