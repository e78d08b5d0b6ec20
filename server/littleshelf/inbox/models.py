from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import (
    FamilyRecord,
    build_child_foreign_key,
    build_user_reference,
    get_current_time,
)

InboxItemType = Literal["observation", "member_joined", "reminder"]


class InboxItem(FamilyRecord):
    __tablename__ = "inbox_items"
    __table_args__ = (
        build_child_foreign_key(),
        ForeignKeyConstraint(
            ["family_id", "recipient_id"],
            ["members.family_id", "members.user_id"],
            ondelete="CASCADE",
        ),
        Index(None, "family_id", "recipient_id", "read"),
        Index(None, "created_at", postgresql_where=text("read")),
    )

    recipient_id: Mapped[UUID]
    type: Mapped[InboxItemType]
    # An observation id, a user id, or "" for a reminder. The target may have been deleted.
    target_ref: Mapped[str]
    actor_id: Mapped[UUID | None] = build_user_reference()
    child_id: Mapped[UUID | None]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
