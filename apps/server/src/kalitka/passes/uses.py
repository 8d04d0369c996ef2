"""The uses of a pass: its successful entries in the door log and the barrier log."""

from uuid import UUID

from sqlalchemy import case, select, union_all

from kalitka.barrier.models import BarrierEvent, BarrierSource
from kalitka.core.pagination import PageQuery, fetch_page
from kalitka.doors.models import Door, DoorOpening, OpeningResult
from kalitka.integrations.operator.schemas import BarrierDirection
from kalitka.passes import schemas

OPENING_KIND = case(
    (Door.is_barrier, schemas.PassUseKind.BARRIER_OPENED.value),
    else_=schemas.PassUseKind.DOOR_OPENED.value,
)
PASSAGE_KIND = case(
    (BarrierEvent.direction == BarrierDirection.IN, schemas.PassUseKind.DROVE_IN.value),
    else_=schemas.PassUseKind.DROVE_OUT.value,
)
PASS_USES = union_all(
    select(
        DoorOpening.id,
        DoorOpening.pass_id,
        DoorOpening.at,
        Door.name.label("door_name"),
        OPENING_KIND.label("kind"),
    )
    .join_from(DoorOpening, Door)
    .where(DoorOpening.result == OpeningResult.OPENED),
    select(BarrierEvent.id, BarrierEvent.pass_id, BarrierEvent.at, Door.name, PASSAGE_KIND)
    .join_from(BarrierEvent, Door)
    .where(BarrierEvent.source == BarrierSource.GUEST),
).subquery("pass_uses")


def list_pass_uses(pass_id: UUID, query: PageQuery) -> schemas.PassUsePage:
    rows, next_cursor = fetch_page(
        select(PASS_USES).where(PASS_USES.c.pass_id == pass_id),
        query,
        time_column=PASS_USES.c.at,
        id_column=PASS_USES.c.id,
    )
    return schemas.PassUsePage(
        items=[schemas.PassUse.model_validate(row) for row in rows], next_cursor=next_cursor
    )
