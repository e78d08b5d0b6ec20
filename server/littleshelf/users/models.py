from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import Model, get_current_time

AuthProvider = Literal["apple", "google"]


class User(Model):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("auth_provider", "subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_provider: Mapped[AuthProvider]
    subject: Mapped[str]
    display_name: Mapped[str]
    # Only an address that the identity provider has verified.
    email: Mapped[str | None]
    reminder_enabled: Mapped[bool] = mapped_column(default=False)
    reminder_time: Mapped[str] = mapped_column(default="19:00")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    weekly_email_enabled: Mapped[bool] = mapped_column(default=False)
    # Derived from the preferences above, and NULL while disabled.
    next_reminder_at: Mapped[datetime | None] = mapped_column(index=True)
    next_weekly_email_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
