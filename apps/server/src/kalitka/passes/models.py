import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.clock import get_current_time
from kalitka.core.database import Model, PrimaryKey

LINK_TOKEN_BYTES = 16


class PassType(StrEnum):
    DOOR = "door"
    BARRIER = "barrier"
    BOTH = "both"

    @property
    def covers_doors(self) -> bool:
        return self is not PassType.BARRIER

    @property
    def covers_barriers(self) -> bool:
        return self is not PassType.DOOR


class PassState(StrEnum):
    """A pass that has not started yet is active."""

    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


def _generate_link_token() -> str:
    # Hexadecimal, because messengers read `_` as markup and drop a trailing `-` from a link.
    return secrets.token_hex(LINK_TOKEN_BYTES)


class GuestPass(Model):
    """Valid from `valid_from` inclusive to `valid_to` exclusive, unless it is revoked."""

    __tablename__ = "guest_passes"
    __table_args__ = (
        UniqueConstraint("address_id", "idempotency_key"),
        Index(None, "address_id", "created_at", "id"),
        Index(None, "address_id", "state", "created_at", "id"),
        Index(None, "state", "valid_to"),
    )

    id: Mapped[PrimaryKey]
    address_id: Mapped[UUID] = mapped_column(ForeignKey("addresses.id", ondelete="CASCADE"))
    idempotency_key: Mapped[str | None]
    type: Mapped[PassType]
    guest_name: Mapped[str]
    code: Mapped[str | None]
    code_credential_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("credentials.id", ondelete="CASCADE"), unique=True
    )
    plate: Mapped[str | None]
    plate_credential_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("credentials.id", ondelete="CASCADE"), unique=True
    )
    link_token: Mapped[str] = mapped_column(unique=True, default=_generate_link_token)
    valid_from: Mapped[datetime]
    valid_to: Mapped[datetime]
    state: Mapped[PassState] = mapped_column(default=PassState.ACTIVE)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]
    alerted_at: Mapped[datetime | None]

    def get_state(self, now: datetime) -> PassState:
        """Apply `valid_to`, which holds even while no worker is running to store the expiry."""
        is_overdue = self.state is PassState.ACTIVE and self.valid_to <= now
        return PassState.EXPIRED if is_overdue else self.state

    def is_valid_at(self, now: datetime) -> bool:
        return self.get_state(now) is PassState.ACTIVE and self.valid_from <= now
