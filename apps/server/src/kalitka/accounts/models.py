from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.clock import get_current_time
from kalitka.core.database import Model, PrimaryKey
from kalitka.core.settings import OperatorId


class Role(StrEnum):
    HOLDER = "holder"
    FAMILY = "family"


class OperatorAccount(Model):
    """A linked contract. `user_id` is its holder; other users reach it as family members."""

    __tablename__ = "operator_accounts"
    __table_args__ = (UniqueConstraint("operator", "contract_no"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    operator: Mapped[OperatorId]
    contract_no: Mapped[str]
    owner_since: Mapped[datetime]
    linked_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def get_role(self, user_id: UUID) -> Role:
        return Role.HOLDER if user_id == self.user_id else Role.FAMILY
