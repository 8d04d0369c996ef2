from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.database import Model, PrimaryKey
from kalitka.integrations.operator.schemas import BarrierDirection


class BarrierSource(StrEnum):
    RESIDENT = "resident"
    GUEST = "guest"
    EMERGENCY = "emergency"
    DENIED = "denied"


class DenialReason(StrEnum):
    PASS_NOT_STARTED = "pass_not_started"
    PASS_EXPIRED = "pass_expired"
    PASS_REVOKED = "pass_revoked"
    NOT_ACTIVATED = "not_activated"
    BARRIER_REFUSED = "barrier_refused"


class BarrierEvent(Model):
    """A passage or a denial in the log of one address.

    An emergency vehicle has no `address_id`: it is stored once for every address at its barrier.
    """

    __tablename__ = "barrier_events"
    __table_args__ = (
        Index(None, "door_id", "external_id"),
        Index(None, "address_id", "at", "id"),
        Index(None, "address_id", "source", "at", "id"),
        Index(None, "door_id", "at", "id", postgresql_where=text("address_id IS NULL")),
    )

    id: Mapped[PrimaryKey]
    door_id: Mapped[UUID] = mapped_column(ForeignKey("doors.id"))
    external_id: Mapped[str]
    address_id: Mapped[UUID | None] = mapped_column(ForeignKey("addresses.id", ondelete="CASCADE"))
    pass_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("guest_passes.id", ondelete="SET NULL"), index=True
    )
    plate: Mapped[str | None]
    label: Mapped[str | None]
    at: Mapped[datetime] = mapped_column(index=True)
    direction: Mapped[BarrierDirection]
    source: Mapped[BarrierSource]
    denial_reason: Mapped[DenialReason | None]
