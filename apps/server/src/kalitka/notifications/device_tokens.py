from uuid import UUID

from sqlalchemy import delete, func, or_, update
from sqlalchemy.dialects.postgresql import insert

from kalitka.core.database import commit_transaction, db
from kalitka.notifications import schemas
from kalitka.notifications.models import DeviceToken


def register_tokens(session_id: UUID, request: schemas.RegisterDeviceTokenRequest) -> None:
    tokens = [token for token in (request.push_token, request.call_token) if token]
    # A phone that was signed out while offline still has a row under its previous session.
    db.session.execute(
        delete(DeviceToken).where(
            DeviceToken.session_id != session_id,
            or_(DeviceToken.push_token.in_(tokens), DeviceToken.call_token.in_(tokens)),
        )
    )
    values = request.model_dump(exclude_none=True)
    db.session.execute(
        insert(DeviceToken)
        .values(session_id=session_id, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.session_id], set_=values)
    )
    commit_transaction()


def get_token_status(session_id: UUID) -> schemas.DeviceTokenStatus:
    device_token = db.session.get(DeviceToken, session_id)
    return schemas.DeviceTokenStatus(
        has_push_token=bool(device_token and device_token.push_token),
        has_call_token=bool(device_token and device_token.call_token),
    )


def delete_token(session_id: UUID, token: str) -> None:
    """Clear each column that still holds `token`, and keep a replacement registered since."""
    db.session.execute(
        update(DeviceToken)
        .filter_by(session_id=session_id)
        .values(
            push_token=func.nullif(DeviceToken.push_token, token),
            call_token=func.nullif(DeviceToken.call_token, token),
        )
    )
    commit_transaction()
