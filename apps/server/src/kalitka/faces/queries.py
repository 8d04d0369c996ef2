"""Reads of face profiles. A holder sees the members' status, and nobody sees another's photo."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from kalitka.accounts.models import Role
from kalitka.authorization.access import list_address_access
from kalitka.authorization.caller import Caller
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.core.errors import NotFoundError
from kalitka.core.pagination import AnyRow
from kalitka.credentials.sync_status import SyncStatus, build_sync_status
from kalitka.doors import schemas as door_schemas
from kalitka.doors.models import Door
from kalitka.doors.service import list_doors
from kalitka.faces import schemas
from kalitka.faces.models import FaceFailureReason, FaceProfile, FaceState
from kalitka.integrations.operator.schemas import DoorKind
from kalitka.media.urls import MediaResource, build_media_url
from kalitka.users.models import User


def list_faces(caller: Caller, address_id: UUID | None) -> list[schemas.FaceProfile]:
    access_list = list_address_access(caller.user_id, address_id)
    address_ids = [access.address.id for access in access_list]
    held_address_ids = [access.address.id for access in access_list if access.role is Role.HOLDER]
    faces = _fetch_latest_faces(
        caller,
        FaceProfile.address_id.in_(address_ids),
        or_(FaceProfile.user_id == caller.user_id, FaceProfile.address_id.in_(held_address_ids)),
    )
    own_faces = {(face.address_id, face.door_id): face for face in faces if face.is_current_user}
    member_faces = [face for face in faces if not face.is_current_user and _may_open_door(face)]
    user = db.session.get_one(User, caller.user_id)
    own_statuses = [
        own_faces.get((door.address_id, door.id)) or _build_empty_profile(user, door)
        for door in list_doors(address_ids)
        if door.kind is DoorKind.ENTRANCE
    ]
    return own_statuses + member_faces


def get_face(caller: Caller, face_id: UUID) -> schemas.FaceProfile:
    faces = _fetch_latest_faces(caller, FaceProfile.id == face_id)
    if not faces:
        raise NotFoundError(f"face_id={face_id} was not found")
    return faces[0]


def _fetch_latest_faces(
    caller: Caller, *conditions: ColumnElement[bool]
) -> list[schemas.FaceProfile]:
    key_columns = (FaceProfile.user_id, FaceProfile.address_id, FaceProfile.door_id)
    rows = db.session.execute(
        select(
            FaceProfile.__table__,
            build_sync_status(FaceProfile.credential_id),
            Door.name.label("door_name"),
            User.name.label("user_name"),
            User.phone.label("user_phone"),
            (User.id == caller.user_id).label("is_current_user"),
        )
        .join_from(FaceProfile, Door)
        .join_from(FaceProfile, User)
        .where(*conditions)
        .order_by(*key_columns, FaceProfile.consented_at.desc())
        .ext(distinct_on(*key_columns))
    )
    return [_serialize_face(row, caller.session_id) for row in rows]


def _serialize_face(row: AnyRow, session_id: UUID) -> schemas.FaceProfile:
    face = schemas.FaceProfile.model_validate(row)
    # The deadline holds even while no worker is running to store the failure.
    if face.state is FaceState.PENDING and row.expires_at <= get_current_time():
        face.state = FaceState.FAILED
        face.failure_reason = FaceFailureReason.TIMED_OUT
    if face.state is not FaceState.PENDING:
        face.expires_at = None
    if face.state is FaceState.ACTIVE and face.is_current_user:
        face.photo_url = build_media_url(MediaResource.FACES, row.id, session_id, "photo.jpg")
    return face


def _may_open_door(face: schemas.FaceProfile) -> bool:
    is_enrolled = face.state in (FaceState.PENDING, FaceState.ACTIVE)
    return is_enrolled or face.sync_status is SyncStatus.REVOKING


def _build_empty_profile(user: User, door: door_schemas.Door) -> schemas.FaceProfile:
    return schemas.FaceProfile(
        user_id=user.id,
        user_name=user.name,
        user_phone=user.phone,
        is_current_user=True,
        address_id=door.address_id,
        door_id=door.id,
        door_name=door.name,
    )
