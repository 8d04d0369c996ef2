from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.clock import get_current_time
from kalitka.core.database import Model, PrimaryKey
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.schemas import CredentialKind


class CredentialState(StrEnum):
    """The desired state. A reserved credential is the id of a face that is not captured yet."""

    RESERVED = "reserved"
    GRANTED = "granted"
    REVOKED = "revoked"


class Credential(Model):
    """A door code, plate or face as the operator should hold it.

    Each change increments `version`, and the row is sent until `confirmed_version` equals it.
    `address_id` has no foreign key, because a revocation must outlive the unlinked address.
    Deleting the row, after its retention period, also deletes its pass, vehicle or face profile.
    """

    __tablename__ = "credentials"
    __table_args__ = (
        Index(None, "state", "valid_to"),
        Index(None, "state", "confirmed_at"),
        Index(
            "ix_credentials_unconfirmed",
            "operator",
            postgresql_where=text("confirmed_version < version"),
        ),
    )

    id: Mapped[PrimaryKey]
    operator: Mapped[OperatorId]
    address_id: Mapped[UUID | None] = mapped_column(index=True)
    kind: Mapped[CredentialKind]
    value: Mapped[str | None] = mapped_column(index=True)
    external_door_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    valid_from: Mapped[datetime | None]
    valid_to: Mapped[datetime | None]
    state: Mapped[CredentialState]
    version: Mapped[int] = mapped_column(default=1)
    confirmed_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    confirmed_at: Mapped[datetime | None]
    failed_at: Mapped[datetime | None]

    def is_valid_at(self, instant: datetime) -> bool:
        """A revoked credential stays valid on site until the operator confirms the revocation."""
        is_deleted = self.state is CredentialState.REVOKED and self.is_confirmed_at(instant)
        has_started = self.valid_from is None or self.valid_from <= instant
        has_ended = self.valid_to is not None and self.valid_to <= instant
        return has_started and not has_ended and not is_deleted

    def is_confirmed_at(self, instant: datetime) -> bool:
        is_current = self.confirmed_version == self.version
        return is_current and self.confirmed_at is not None and self.confirmed_at <= instant


IS_UNCONFIRMED = Credential.confirmed_version < Credential.version
