from uuid import UUID

from kalitka.core.pagination import Page
from kalitka.core.plates import Plate
from kalitka.core.schemas import OptionalName, RequestSchema, ResponseSchema
from kalitka.credentials.sync_status import SyncStatus


class Vehicle(ResponseSchema):
    id: UUID
    address_id: UUID
    plate: str
    label: str | None
    sync_status: SyncStatus


class VehiclePage(Page[Vehicle]):
    """Oldest first. A deleted vehicle is listed until the operator confirms the revocation."""


class AddVehicleRequest(RequestSchema):
    address_id: UUID
    plate: Plate
    label: OptionalName = None
