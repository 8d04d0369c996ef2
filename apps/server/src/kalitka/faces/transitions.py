"""The face state machine. Each transition is one conditional UPDATE; nothing here commits."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, update

from kalitka.authorization.recipients import select_holder_and_user_ids
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.credentials.grants import grant_reserved_credential
from kalitka.credentials.models import Credential
from kalitka.credentials.revocation import revoke_credentials
from kalitka.faces.models import FaceFailureReason, FaceProfile, FaceState
from kalitka.realtime.events import Resource, announce_change

IS_PENDING = FaceProfile.state == FaceState.PENDING


def activate_face(*conditions: ColumnElement[bool]) -> bool:
    """Return False when no matching enrolment is pending."""
    faces = _update_faces(*conditions, IS_PENDING, state=FaceState.ACTIVE)
    for face in faces:
        grant_reserved_credential(face.credential_id)
    return bool(faces)


def fail_enrolments(*conditions: ColumnElement[bool], reason: FaceFailureReason) -> None:
    _revoke_faces(
        _update_faces(*conditions, IS_PENDING, state=FaceState.FAILED, failure_reason=reason)
    )


def fail_overdue_enrolments(*conditions: ColumnElement[bool]) -> None:
    is_overdue = FaceProfile.expires_at <= get_current_time()
    fail_enrolments(*conditions, is_overdue, reason=FaceFailureReason.TIMED_OUT)


def delete_faces(*conditions: ColumnElement[bool]) -> None:
    is_present = FaceProfile.state != FaceState.NONE
    _revoke_faces(_update_faces(*conditions, is_present, state=FaceState.NONE, failure_reason=None))


def announce_face(face: FaceProfile) -> None:
    announce_change(Resource.FACES, select_holder_and_user_ids(face.address_id, face.user_id))


def _update_faces(*conditions: ColumnElement[bool], **values: object) -> Sequence[FaceProfile]:
    faces = db.session.scalars(
        update(FaceProfile)
        .where(*conditions)
        .values(updated_at=get_current_time(), **values)
        .returning(FaceProfile)
    ).all()
    for face in faces:
        announce_face(face)
    return faces


def _revoke_faces(faces: Sequence[FaceProfile]) -> None:
    """The operator then disarms the panel and erases the template and the photo."""
    if faces:
        revoke_credentials(Credential.id.in_([face.credential_id for face in faces]))
