from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.clock import get_current_time
from kalitka.core.database import Model, PrimaryKey
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator import events


class CallState(StrEnum):
    RINGING = "ringing"
    ANSWERED = "answered"
    MISSED = "missed"
    OPENED = "opened"


class CallEndReason(StrEnum):
    TIMEOUT = "timeout"
    DECLINED = "declined"
    PANEL_HUNG_UP = "panel_hung_up"
    ANSWERED_ON_HANDSET = "answered_on_handset"
    HUNG_UP = "hung_up"
    DOOR_OPENED = "door_opened"
    CONNECTION_LOST = "connection_lost"
    TALK_LIMIT = "talk_limit"


class CallRecord(Model):
    """A panel's call to one address. It is in progress until `ended_at` is set.

    `expires_at` is the deadline in force: the ring timeout and, once answered, the earlier of the
    heartbeat timeout and the talk limit.
    """

    __tablename__ = "calls"
    __table_args__ = (
        UniqueConstraint("operator", "external_id"),
        Index(None, "address_id", "started_at", "id"),
        Index(None, "address_id", "state", "started_at", "id"),
        Index("ix_calls_in_progress", "address_id", postgresql_where=text("ended_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    operator: Mapped[OperatorId]
    external_id: Mapped[str]
    address_id: Mapped[UUID] = mapped_column(ForeignKey("addresses.id", ondelete="CASCADE"))
    door_id: Mapped[UUID] = mapped_column(ForeignKey("doors.id"))
    state: Mapped[CallState]
    started_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    ringing_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    answered_at: Mapped[datetime | None]
    answered_by_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    answered_by_session_id: Mapped[UUID | None]
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[CallEndReason | None]
    ice_servers: Mapped[list[dict[str, object]]] = mapped_column(JSONB, default=list)
    has_snapshot: Mapped[bool] = mapped_column(default=False)

    def is_connected_to(self, session_id: UUID) -> bool:
        return self.ended_at is None and self.answered_by_session_id == session_id

    def has_participant(self, user_id: UUID, session_id: UUID) -> bool:
        """Whether the phone is ringing or connected, and so may see the panel's live picture."""
        return user_id in self.ringing_user_ids or self.is_connected_to(session_id)


class CallSnapshot(Model):
    """The visitor's picture. `pending_jpeg` holds it until it is copied to object storage.

    The row outlives its call, so that a sweep can delete the stored object after any cascade.
    """

    __tablename__ = "call_snapshots"
    __table_args__ = (
        Index("ix_call_snapshots_pending", "id", postgresql_where=text("pending_jpeg IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    call_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("calls.id", ondelete="SET NULL"), unique=True
    )
    pending_jpeg: Mapped[bytes | None]

    @property
    def object_key(self) -> str:
        return f"call-snapshots/{self.id}.jpg"


class PanelCommand(Model):
    """An unconfirmed command to close one phone's media or, without `session_id`, to hang up.

    It has no foreign key, because it must outlive an unlinked address and a revoked session.
    """

    __tablename__ = "panel_commands"

    id: Mapped[PrimaryKey]
    operator: Mapped[OperatorId]
    external_call_id: Mapped[str]
    session_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    failed_at: Mapped[datetime | None]


class CallWebhookState(Model):
    """Both webhooks of a call lock this row, and it keeps a `call.ended` that arrives first."""

    __tablename__ = "call_webhook_states"

    operator: Mapped[OperatorId] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[events.CallEndReason | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
