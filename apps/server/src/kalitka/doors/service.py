from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from kalitka.core.database import db
from kalitka.core.settings import OperatorId
from kalitka.doors import schemas
from kalitka.doors.models import AddressDoor, Door


def list_doors(address_ids: Sequence[UUID]) -> list[schemas.Door]:
    rows = db.session.execute(
        select(Door.__table__, Door.external_id.label("panel_id"), AddressDoor.address_id)
        .join_from(Door, AddressDoor)
        .where(AddressDoor.address_id.in_(address_ids))
        .order_by(AddressDoor.sort_index)
    )
    return [schemas.Door.model_validate(row) for row in rows]


def find_door(operator: OperatorId, external_id: str) -> Door | None:
    return db.session.scalar(select(Door).filter_by(operator=operator, external_id=external_id))
