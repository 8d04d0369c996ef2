from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.clock import get_current_time
from kalitka.core.database import Model, PrimaryKey


class FaceState(StrEnum):
    NONE = "none"
    PENDING = "pending"
    ACTIVE = "active"
    FAILED = "failed"


class FaceFailureReason(StrEnum):
    NO_FACE = "no_face"
    POOR_QUALITY = "poor_quality"
    TIMED_OUT = "timed_out"


class FaceProfile(Model):
    """One enrolment attempt. A user's latest attempt at a door is their status there.

    The operator keeps the template and the photo, under the id of the credential.
    """

    __tablename__ = "face_profiles"
    __table_args__ = (
        # A panel armed for two users could enrol one's face for the other.
        Index(
            "ix_face_profiles_pending",
            "door_id",
            unique=True,
            postgresql_where=text("state = 'pending'"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    address_id: Mapped[UUID] = mapped_column(
        ForeignKey("addresses.id", ondelete="CASCADE"), index=True
    )
    door_id: Mapped[UUID] = mapped_column(ForeignKey("doors.id"))
    credential_id: Mapped[UUID] = mapped_column(
        ForeignKey("credentials.id", ondelete="CASCADE"), unique=True
    )
    state: Mapped[FaceState]
    failure_reason: Mapped[FaceFailureReason | None]
    expires_at: Mapped[datetime]
    consented_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
