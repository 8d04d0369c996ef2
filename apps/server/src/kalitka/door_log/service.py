from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from kalitka.accounts.models import Role
from kalitka.authorization.access import AddressAccess, list_address_access
from kalitka.core.pagination import AnySelect, fetch_merged_page
from kalitka.door_log import schemas
from kalitka.doors.models import Door, DoorOpening
from kalitka.passes.models import GuestPass
from kalitka.users.models import User


def list_openings(user_id: UUID, query: schemas.DoorLogQuery) -> schemas.DoorOpeningPage:
    access_list = list_address_access(user_id, query.address_id)
    rows, next_cursor = fetch_merged_page(
        _select_openings(user_id),
        query,
        partitions=[_build_visibility_filter(user_id, access) for access in access_list],
        time_column=DoorOpening.at,
        id_column=DoorOpening.id,
    )
    openings = [schemas.DoorOpening.model_validate(row) for row in rows]
    return schemas.DoorOpeningPage(items=openings, next_cursor=next_cursor)


def _select_openings(user_id: UUID) -> AnySelect:
    return (
        select(
            DoorOpening.__table__,
            Door.name.label("door_name"),
            Door.is_barrier,
            User.name.label("user_name"),
            User.phone.label("user_phone"),
            DoorOpening.user_id.is_not_distinct_from(user_id).label("is_current_user"),
            GuestPass.guest_name,
        )
        .join_from(DoorOpening, Door)
        .outerjoin(User, User.id == DoorOpening.user_id)
        .outerjoin(GuestPass, GuestPass.id == DoorOpening.pass_id)
    )


def _build_visibility_filter(user_id: UUID, access: AddressAccess) -> ColumnElement[bool]:
    is_at_address = DoorOpening.address_id == access.address.id
    if access.role is Role.HOLDER:
        return is_at_address
    return and_(is_at_address, DoorOpening.user_id == user_id)
