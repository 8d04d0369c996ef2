from sqlalchemy import ColumnElement, and_, select

from kalitka.core.settings import OperatorId
from kalitka.credentials.revocation import repeat_face_revocation
from kalitka.doors.models import Door
from kalitka.faces import transitions
from kalitka.faces.models import FaceFailureReason, FaceProfile
from kalitka.integrations.operator.events import FaceEnrolled, FaceEnrolmentFailed


def handle_face_enrolled(operator: OperatorId, event: FaceEnrolled) -> None:
    is_enrolment = _build_enrolment_filter(operator, event)
    transitions.fail_overdue_enrolments(is_enrolment)
    if not transitions.activate_face(is_enrolment):
        repeat_face_revocation(operator, event.credential_id)


def handle_face_enrolment_failed(operator: OperatorId, event: FaceEnrolmentFailed) -> None:
    transitions.fail_enrolments(
        _build_enrolment_filter(operator, event), reason=FaceFailureReason(event.reason)
    )


def _build_enrolment_filter(
    operator: OperatorId, event: FaceEnrolled | FaceEnrolmentFailed
) -> ColumnElement[bool]:
    door_ids = select(Door.id).filter_by(operator=operator, external_id=event.door_id)
    return and_(FaceProfile.credential_id == event.credential_id, FaceProfile.door_id.in_(door_ids))
