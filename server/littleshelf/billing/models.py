from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import Model, build_user_reference


class Subscription(Model):
    """A store subscription and the one family that it gives Plus to."""

    __tablename__ = "subscriptions"

    id: Mapped[str] = mapped_column(primary_key=True)
    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("families.id", ondelete="CASCADE"), index=True
    )
    buyer_id: Mapped[UUID | None] = build_user_reference()
    # Kept to verify the subscription again, and erased with the buyer's account.
    entitlement: Mapped[str | None]
    expires_at: Mapped[datetime]
    next_verification_at: Mapped[datetime | None] = mapped_column(index=True)
