from datetime import date, datetime

from sqlalchemy import Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import FamilyRecord, get_current_time
from littleshelf.schemas import Environment


class Child(FamilyRecord):
    __tablename__ = "children"
    __table_args__ = (
        Index(
            "children_free_slot_idx", "family_id", unique=True, postgresql_where=text("free_slot")
        ),
    )

    name: Mapped[str]
    birth_date: Mapped[date]
    environment: Mapped[Environment]
    school_start: Mapped[str | None]
    school_end: Mapped[str | None]
    school_weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    free_slot: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
