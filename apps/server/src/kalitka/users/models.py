from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kalitka.core.clock import get_current_time
from kalitka.core.database import Model, PrimaryKey
from kalitka.core.localization import Language


class User(Model):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.RU)
    notify_calls: Mapped[bool] = mapped_column(default=True)
    notify_events: Mapped[bool] = mapped_column(default=True)
    notify_barrier: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
