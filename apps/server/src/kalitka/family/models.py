from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.clock import get_current_time
from kalitka.core.database import Model, PrimaryKey


class FamilyMemberState(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REVOKED = "revoked"


class FamilyMember(Model):
    __tablename__ = "family_members"
    __table_args__ = (UniqueConstraint("account_id", "phone"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("operator_accounts.id", ondelete="CASCADE"))
    phone: Mapped[str] = mapped_column(index=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    state: Mapped[FamilyMemberState]
    invited_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None] = mapped_column(index=True)


class SharedCamera(Model):
    __tablename__ = "shared_cameras"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("family_members.id", ondelete="CASCADE"), primary_key=True
    )
    camera_id: Mapped[UUID] = mapped_column(ForeignKey("cameras.id"), primary_key=True)
