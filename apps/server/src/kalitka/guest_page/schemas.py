from uuid import UUID

from kalitka.core.schemas import RequestSchema


class OpenDoorForm(RequestSchema):
    """Each rendered page has a new `key`, so a double tap or a resubmission sends one command."""

    door_id: UUID
    key: UUID
