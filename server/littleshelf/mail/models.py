from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import Model


class WeeklyEmailDelivery(Model):
    """The latest week whose email was sent to a user."""

    __tablename__ = "weekly_email_deliveries"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    week_start: Mapped[date]
