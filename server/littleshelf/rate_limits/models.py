from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import Model


class RateLimitCounter(Model):
    """A user's requests in the current window. Unlogged: a database crash resets the counts."""

    __tablename__ = "rate_limit_counters"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    limit_name: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    window_ends_at: Mapped[datetime]
