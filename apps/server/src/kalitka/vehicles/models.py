from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.clock import get_current_time
from kalitka.core.database import Model, PrimaryKey


class Vehicle(Model):
    """A resident's plate. A deleted one is kept, to attribute passages that are reported late."""

    __tablename__ = "vehicles"

    id: Mapped[PrimaryKey]
    address_id: Mapped[UUID] = mapped_column(
        ForeignKey("addresses.id", ondelete="CASCADE"), index=True
    )
    credential_id: Mapped[UUID] = mapped_column(
        ForeignKey("credentials.id", ondelete="CASCADE"), unique=True
    )
    plate: Mapped[str]
    label: Mapped[str | None]
    is_deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
