from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.database import Model
from kalitka.integrations.push.sender import PushPlatform


class DeviceToken(Model):
    """One phone's tokens. On iOS `call_token` is the VoIP token; on Android both are equal."""

    __tablename__ = "device_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    platform: Mapped[PushPlatform]
    push_token: Mapped[str | None] = mapped_column(index=True)
    call_token: Mapped[str | None] = mapped_column(index=True)
