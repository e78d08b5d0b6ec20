from datetime import date
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from littleshelf.database.base import FamilyRecord, build_child_foreign_key


class WeeklyReflection(FamilyRecord):
    __tablename__ = "weekly_reflections"
    __table_args__ = (
        build_child_foreign_key(),
        UniqueConstraint("family_id", "child_id", "week_start"),
    )

    child_id: Mapped[UUID]
    week_start: Mapped[date]
    text: Mapped[str]
    version: Mapped[int]
