from uuid import UUID

from sqlalchemy import select

from kalitka.authorization.access import list_address_ids, require_holder_access
from kalitka.core.database import commit_transaction, db, release_connection
from kalitka.core.errors import NotFoundError
from kalitka.credentials.models import Credential
from kalitka.faces import transitions
from kalitka.faces.models import FaceProfile, FaceState
from kalitka.integrations.clients import get_operator_client
from kalitka.integrations.operator.errors import OperatorResourceNotFoundError


def delete_face(user_id: UUID, face_id: UUID) -> None:
    face = db.session.get(FaceProfile, face_id)
    if face is None or face.address_id not in list_address_ids(user_id):
        raise NotFoundError(f"face_id={face_id} was not found")
    if face.user_id != user_id:
        require_holder_access(user_id, face.address_id)
    transitions.delete_faces(FaceProfile.id == face_id)
    commit_transaction()


def fetch_photo(user_id: UUID, face_id: UUID) -> bytes:
    """Relay the photo of the user's own face. A face is active only while they have access."""
    credential = db.session.scalar(
        select(Credential)
        .join(FaceProfile)
        .where(
            FaceProfile.id == face_id,
            FaceProfile.user_id == user_id,
            FaceProfile.state == FaceState.ACTIVE,
        )
    )
    if credential is None:
        raise NotFoundError(f"face_id={face_id} was not found")
    release_connection()
    try:
        return get_operator_client(credential.operator).get_face_photo(credential.id)
    except OperatorResourceNotFoundError:
        raise NotFoundError(f"The operator has no photo for face_id={face_id}") from None
