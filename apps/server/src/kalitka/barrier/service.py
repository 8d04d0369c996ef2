from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, true

from kalitka.authorization.access import list_address_ids
from kalitka.barrier import schemas
from kalitka.barrier.models import BarrierEvent, BarrierSource
from kalitka.core.pagination import AnyRow, fetch_merged_page
from kalitka.doors.models import Door
from kalitka.doors.service import list_doors


def list_events(user_id: UUID, query: schemas.BarrierLogQuery) -> schemas.BarrierEventPage:
    address_ids = list_address_ids(user_id, query.address_id)
    address_ids_by_barrier_id = {
        door.id: door.address_id for door in list_doors(address_ids) if door.is_barrier
    }
    rows, next_cursor = fetch_merged_page(
        select(BarrierEvent.__table__, Door.name.label("door_name")).join_from(BarrierEvent, Door),
        query,
        partitions=_build_partitions(address_ids, address_ids_by_barrier_id.keys(), query.source),
        time_column=BarrierEvent.at,
        id_column=BarrierEvent.id,
    )
    events = [_serialize_event(row, address_ids_by_barrier_id) for row in rows]
    return schemas.BarrierEventPage(items=events, next_cursor=next_cursor)


def _build_partitions(
    address_ids: Iterable[UUID], barrier_ids: Iterable[UUID], source: BarrierSource | None
) -> list[ColumnElement[bool]]:
    has_source = BarrierEvent.source == source if source else true()
    partitions = [
        and_(BarrierEvent.address_id == address_id, has_source) for address_id in address_ids
    ]
    if source in (None, BarrierSource.EMERGENCY):
        partitions += [
            and_(BarrierEvent.door_id == barrier_id, BarrierEvent.address_id.is_(None))
            for barrier_id in barrier_ids
        ]
    return partitions


def _serialize_event(
    row: AnyRow, address_ids_by_barrier_id: Mapping[UUID, UUID]
) -> schemas.BarrierEvent:
    address_id = row.address_id or address_ids_by_barrier_id[row.door_id]
    return schemas.BarrierEvent.model_validate(row._asdict() | {"address_id": address_id})
