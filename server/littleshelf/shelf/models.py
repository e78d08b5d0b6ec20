from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import FamilyRecord, build_child_foreign_key, build_user_reference
from littleshelf.local_time import convert_to_local_time

ShelfStatus = Literal["on_shelf", "finished"]
ShelfEventType = Literal["added", "finished", "removed"]


class ShelfItem(FamilyRecord):
    __tablename__ = "shelf_items"
    __table_args__ = (
        build_child_foreign_key(),
        UniqueConstraint("family_id", "child_id", "activity_id"),
    )

    child_id: Mapped[UUID]
    activity_id: Mapped[str]
    position: Mapped[int]
    status: Mapped[ShelfStatus]
    added_by: Mapped[UUID | None] = build_user_reference()
    added_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]


class ShelfEvent(FamilyRecord):
    __tablename__ = "shelf_events"
    __table_args__ = (
        build_child_foreign_key(),
        Index(None, "family_id", "child_id", "activity_id"),
    )

    child_id: Mapped[UUID]
    activity_id: Mapped[str]
    type: Mapped[ShelfEventType]
    actor_id: Mapped[UUID | None] = build_user_reference()
    occurred_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    # The order in which the server applied the events; occurred_at comes from phone clocks.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())

    @property
    def local_time(self) -> datetime:
        return convert_to_local_time(self.occurred_at, self.utc_offset_minutes)
