from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from littleshelf.database.base import FamilyRecord, build_child_foreign_key


class ScheduleEntry(FamilyRecord):
    __tablename__ = "schedule_entries"
    __table_args__ = (build_child_foreign_key(), Index(None, "family_id", "child_id"))

    child_id: Mapped[UUID]
    weekday: Mapped[int]
    start: Mapped[str]
    end: Mapped[str]
    title: Mapped[str]
