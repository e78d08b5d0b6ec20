import datetime
from uuid import UUID

from sqlalchemy import Double, Index
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import FamilyRecord, build_child_foreign_key


class GrowthRecord(FamilyRecord):
    __tablename__ = "growth_records"
    __table_args__ = (build_child_foreign_key(), Index(None, "family_id", "child_id"))

    child_id: Mapped[UUID]
    date: Mapped[datetime.date]
    # Unrounded, so that values entered in ft/in and lb/oz convert back exactly.
    height_cm: Mapped[float | None] = mapped_column(Double)
    weight_kg: Mapped[float | None] = mapped_column(Double)
