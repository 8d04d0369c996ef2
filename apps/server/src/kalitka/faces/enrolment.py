"""Arms a panel to capture one user's face."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from kalitka.authorization.access import require_door_access
from kalitka.authorization.locks import lock_address
from kalitka.core.advisory_locks import acquire_advisory_lock
from kalitka.core.clock import get_current_time, get_seconds_until
from kalitka.core.database import commit_transaction, db
from kalitka.core.errors import InvalidInputError
from kalitka.credentials.grants import reserve_face_credential
from kalitka.doors.errors import DoorUnreachableError
from kalitka.doors.models import Door
from kalitka.faces import schemas, transitions
from kalitka.faces.errors import FaceAlreadyEnrolledError, PanelBusyError
from kalitka.faces.models import FaceProfile, FaceState
from kalitka.integrations.clients import get_operator_client
from kalitka.integrations.operator import errors as operator_errors
from kalitka.integrations.operator.schemas import DoorKind, FaceEnrolment

ENROLMENT_TIMEOUT = timedelta(minutes=2)


def start_enrolment(user_id: UUID, request: schemas.EnrolFaceRequest) -> FaceProfile:
    """Return the user's pending enrolment, arming the panel unless it is already armed for it."""
    access = lock_address(user_id, request.address_id)
    door = require_door_access(user_id, request.door_id, request.address_id).door
    if door.kind is not DoorKind.ENTRANCE:
        raise InvalidInputError(
            f"door_id={door.id} is not an entrance", fields={"doorId": "not_an_entrance"}
        )
    # Neighbours share the panel, so the account's lock does not cover it.
    acquire_advisory_lock(f"face-enrolment/{door.id}")
    transitions.fail_overdue_enrolments(FaceProfile.door_id == door.id)
    pending_face = db.session.scalar(
        select(FaceProfile).where(FaceProfile.door_id == door.id, transitions.IS_PENDING)
    )
    _require_no_active_face(user_id, request)
    if pending_face:
        return _require_own_enrolment(pending_face, user_id, request.address_id)

    face = FaceProfile(
        user_id=user_id,
        address_id=request.address_id,
        door_id=door.id,
        credential_id=reserve_face_credential(request.address_id, door).id,
        state=FaceState.PENDING,
        expires_at=get_current_time() + ENROLMENT_TIMEOUT,
    )
    db.session.add(face)
    # The commit precedes the command, so that the panel's confirmation always finds the row.
    commit_transaction()
    try:
        _arm_panel(door, face, access.account.contract_no)
    except (PanelBusyError, DoorUnreachableError, operator_errors.OperatorError):
        _discard_enrolment(face.id)
        raise
    transitions.announce_face(face)
    commit_transaction()
    return face


def _require_no_active_face(user_id: UUID, request: schemas.EnrolFaceRequest) -> None:
    face_id = db.session.scalar(
        select(FaceProfile.id).filter_by(
            user_id=user_id,
            address_id=request.address_id,
            door_id=request.door_id,
            state=FaceState.ACTIVE,
        )
    )
    if face_id:
        raise FaceAlreadyEnrolledError(f"face_id={face_id} is active at door_id={request.door_id}")


def _require_own_enrolment(face: FaceProfile, user_id: UUID, address_id: UUID) -> FaceProfile:
    if face.user_id != user_id or face.address_id != address_id:
        raise PanelBusyError(
            f"door_id={face.door_id} is armed for another enrolment",
            retry_after_seconds=get_seconds_until(face.expires_at),
        )
    return face


def _arm_panel(door: Door, face: FaceProfile, contract_no: str) -> None:
    enrolment = FaceEnrolment(
        credential_id=face.credential_id, contract_no=contract_no, expires_at=face.expires_at
    )
    try:
        get_operator_client(door.operator).arm_face_enrolment(door.external_id, enrolment)
    except operator_errors.PanelBusyError:
        raise PanelBusyError(f"The operator reports door_id={door.id} as armed") from None
    except operator_errors.PanelUnreachableError:
        raise DoorUnreachableError(f"The panel of door_id={door.id} is unreachable") from None


def _discard_enrolment(face_id: UUID) -> None:
    # The credential is revoked, because the panel may be armed although its reply was lost.
    transitions.delete_faces(FaceProfile.id == face_id)
    db.session.execute(delete(FaceProfile).filter_by(id=face_id))
    commit_transaction()
