from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.database import Model, PrimaryKey
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.schemas import CameraEventType, CameraGroup


class Camera(Model):
    """A camera, stored once for all the addresses that share it."""

    __tablename__ = "cameras"
    __table_args__ = (UniqueConstraint("operator", "external_id"),)

    id: Mapped[PrimaryKey]
    operator: Mapped[OperatorId]
    external_id: Mapped[str]
    name: Mapped[str]
    group: Mapped[CameraGroup]
    stream_path: Mapped[str]
    retention_days: Mapped[int]
    door_id: Mapped[UUID | None] = mapped_column(ForeignKey("doors.id"), index=True)
    online: Mapped[bool]
    status_changed_at: Mapped[datetime | None]
    alerted_at: Mapped[datetime | None]


class AddressCamera(Model):
    __tablename__ = "address_cameras"

    address_id: Mapped[UUID] = mapped_column(
        ForeignKey("addresses.id", ondelete="CASCADE"), primary_key=True
    )
    camera_id: Mapped[UUID] = mapped_column(ForeignKey("cameras.id"), primary_key=True, index=True)
    sort_index: Mapped[int]


class CameraPreference(Model):
    """One user's notification switch for one camera. Without a row, the group decides."""

    __tablename__ = "camera_preferences"

    camera_id: Mapped[UUID] = mapped_column(
        ForeignKey("cameras.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    event_notifications_enabled: Mapped[bool]


class CameraEvent(Model):
    """A detection. No cascade deletes the row, because its thumbnail must be deleted first."""

    __tablename__ = "camera_events"
    __table_args__ = (
        UniqueConstraint("camera_id", "external_id"),
        Index(None, "camera_id", "at", "id"),
        Index(None, "camera_id", "type", "at", "id"),
    )

    id: Mapped[PrimaryKey]
    camera_id: Mapped[UUID] = mapped_column(ForeignKey("cameras.id"))
    external_id: Mapped[str]
    type: Mapped[CameraEventType]
    at: Mapped[datetime]
    has_thumbnail: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def thumbnail_key(self) -> str:
        return f"camera-events/{self.id}.jpg"
