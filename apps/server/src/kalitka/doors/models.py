from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.database import Model, PrimaryKey
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.schemas import DoorKind


class Door(Model):
    """A door or barrier, stored once for all the addresses that share it."""

    __tablename__ = "doors"
    __table_args__ = (UniqueConstraint("operator", "external_id"),)

    id: Mapped[PrimaryKey]
    operator: Mapped[OperatorId]
    external_id: Mapped[str]
    name: Mapped[str]
    kind: Mapped[DoorKind]
    is_barrier: Mapped[bool]
    online: Mapped[bool]
    status_changed_at: Mapped[datetime | None]


class AddressDoor(Model):
    __tablename__ = "address_doors"

    address_id: Mapped[UUID] = mapped_column(
        ForeignKey("addresses.id", ondelete="CASCADE"), primary_key=True
    )
    door_id: Mapped[UUID] = mapped_column(ForeignKey("doors.id"), primary_key=True, index=True)
    sort_index: Mapped[int]


class OpeningMethod(StrEnum):
    APP = "app"
    CALL = "call"
    FACE = "face"
    GUEST = "guest"


class OpeningResult(StrEnum):
    OPENED = "opened"
    UNREACHABLE = "unreachable"
    UNKNOWN = "unknown"


class DoorOpening(Model):
    """One attempt to open a door.

    A command is stored as `unknown` before it is sent, so the log is right even if the process
    dies. `completed_at` is set together with the final result.
    """

    __tablename__ = "door_openings"
    __table_args__ = (
        UniqueConstraint("address_id", "door_id", "idempotency_key"),
        Index(None, "address_id", "at", "id"),
        Index(None, "user_id", "address_id", "at", "id"),
    )

    id: Mapped[PrimaryKey]
    address_id: Mapped[UUID] = mapped_column(ForeignKey("addresses.id", ondelete="CASCADE"))
    door_id: Mapped[UUID] = mapped_column(ForeignKey("doors.id"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    pass_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("guest_passes.id", ondelete="SET NULL"), index=True
    )
    idempotency_key: Mapped[str | None]
    method: Mapped[OpeningMethod]
    result: Mapped[OpeningResult]
    at: Mapped[datetime] = mapped_column(index=True)
    completed_at: Mapped[datetime | None]
