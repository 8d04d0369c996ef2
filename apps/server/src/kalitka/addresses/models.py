from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.database import Model, PrimaryKey


class Address(Model):
    __tablename__ = "addresses"
    __table_args__ = (UniqueConstraint("account_id", "external_id"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("operator_accounts.id", ondelete="CASCADE"))
    external_id: Mapped[str]
    label: Mapped[str]
    street: Mapped[str]
    flat: Mapped[str]
    time_zone: Mapped[str]


class AddressPreference(Model):
    """One user's settings for one address. `label` overrides the operator's label."""

    __tablename__ = "address_preferences"

    address_id: Mapped[UUID] = mapped_column(
        ForeignKey("addresses.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    label: Mapped[str | None]
    calls_muted: Mapped[bool] = mapped_column(default=False)
