from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.database import Model, PrimaryKey


class ExportState(StrEnum):
    QUEUED = "queued"
    READY = "ready"
    FAILED = "failed"
    EXPIRED = "expired"


STATE_AFTER_DEADLINE = {
    ExportState.QUEUED: ExportState.FAILED,
    ExportState.READY: ExportState.EXPIRED,
}


class ExportFailureReason(StrEnum):
    NO_RECORDING = "no_recording"
    ARCHIVE_UNAVAILABLE = "archive_unavailable"
    PROCESSING_FAILED = "processing_failed"
    TIMED_OUT = "timed_out"


class ClipExport(Model):
    """A requested clip. No cascade deletes the row, because its file must be deleted first.

    A row that has lost its user or address is hidden and waits for the sweep.
    """

    __tablename__ = "clip_exports"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "state", "deadline_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    address_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("addresses.id", ondelete="SET NULL"), index=True
    )
    camera_id: Mapped[UUID] = mapped_column(ForeignKey("cameras.id"))
    range_start: Mapped[datetime]
    range_end: Mapped[datetime]
    state: Mapped[ExportState]
    failure_reason: Mapped[ExportFailureReason | None]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    missing_seconds: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    # A queued export fails at its deadline, and a ready one expires.
    deadline_at: Mapped[datetime]
    # Set while a worker holds the export; once it passes, another worker may take over.
    lease_expires_at: Mapped[datetime | None]

    @property
    def object_key(self) -> str:
        return f"exports/{self.id}.mp4"

    def get_state(self, now: datetime) -> ExportState:
        """Apply the deadline, which holds even while no worker is running to store it."""
        if now < self.deadline_at:
            return self.state
        return STATE_AFTER_DEADLINE.get(self.state, self.state)
