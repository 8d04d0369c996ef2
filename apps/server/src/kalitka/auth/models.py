from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.clock import get_current_time
from kalitka.core.database import Model, PrimaryKey


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class SignInChallenge(Model):
    """A phone's current sign-in code and its wrong attempts, which outlast a resend."""

    __tablename__ = "sign_in_challenges"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    attempts_reset_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DeviceSession(Model):
    """One signed-in phone. Deleting the row revokes its tokens and media URLs."""

    __tablename__ = "device_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    platform: Mapped[DevicePlatform | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
