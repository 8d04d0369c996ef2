from uuid import UUID

from kalitka.accounts.models import Role
from kalitka.core.pagination import Page
from kalitka.core.schemas import OptionalName, RequestSchema, ResponseSchema
from kalitka.doors.schemas import Door


class Address(ResponseSchema):
    id: UUID
    account_id: UUID
    label: str
    street: str
    flat: str
    role: Role
    calls_muted: bool
    doors: list[Door]


class AddressPage(Page[Address]):
    """The user's addresses, held ones first."""


class UpdateAddressRequest(RequestSchema):
    """An omitted field keeps its value. A null `label` restores the operator's label."""

    label: OptionalName = None
    calls_muted: bool | None = None
