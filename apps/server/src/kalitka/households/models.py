from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.database import Model, PrimaryKey


class ContractChange(Model):
    """A `contract.changed` that is not applied yet. A newer one replaces the row's `id`."""

    __tablename__ = "contract_changes"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("operator_accounts.id", ondelete="CASCADE"), unique=True
    )
    attempted_at: Mapped[datetime | None]
