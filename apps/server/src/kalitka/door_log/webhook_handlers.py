from uuid import UUID

from sqlalchemy import Row, or_, select
from sqlalchemy.dialects.postgresql import insert

from kalitka.core.database import db
from kalitka.core.settings import OperatorId
from kalitka.credentials.models import Credential
from kalitka.doors.commands import announce_opening
from kalitka.doors.models import DoorOpening, OpeningMethod, OpeningResult
from kalitka.doors.service import find_door
from kalitka.faces.models import FaceProfile
from kalitka.integrations.operator.events import DoorOpened
from kalitka.passes.alerts import announce_arrival
from kalitka.passes.models import GuestPass


def handle_door_opened(operator: OperatorId, event: DoorOpened) -> None:
    """Log an entry by face or by a guest's code."""
    door = find_door(operator, event.door_id)
    owner = _find_credential_owner(operator, event.credential_id)
    if door is None or owner is None:
        return
    opening = db.session.scalar(
        insert(DoorOpening)
        .values(
            address_id=owner.address_id,
            door_id=door.id,
            user_id=owner.user_id,
            pass_id=owner.pass_id,
            # The event has no id, and an operator may repeat it under a new webhook id.
            idempotency_key=f"panel/{event.credential_id}/{event.occurred_at.timestamp()}",
            method=OpeningMethod.GUEST if owner.pass_id else OpeningMethod.FACE,
            result=OpeningResult.OPENED,
            at=event.occurred_at,
            completed_at=event.occurred_at,
        )
        .on_conflict_do_nothing()
        .returning(DoorOpening)
    )
    if opening is None:
        return
    announce_opening(opening)
    if opening.pass_id:
        announce_arrival(db.session.get_one(GuestPass, opening.pass_id), door, opening.at)


def _find_credential_owner(
    operator: OperatorId, credential_id: UUID
) -> Row[UUID | None, UUID, UUID] | None:
    return db.session.execute(
        select(Credential.address_id, FaceProfile.user_id, GuestPass.id.label("pass_id"))
        .outerjoin_from(Credential, FaceProfile)
        .outerjoin(GuestPass, GuestPass.code_credential_id == Credential.id)
        .where(
            Credential.id == credential_id,
            Credential.operator == operator,
            or_(FaceProfile.id.is_not(None), GuestPass.id.is_not(None)),
        )
    ).first()
