from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from littleshelf.database.base import FamilyRecord, build_child_foreign_key

ReadinessValue = Literal["ready", "not_yet", "unsure"]


class ReadinessMark(FamilyRecord):
    __tablename__ = "readiness_marks"
    __table_args__ = (
        build_child_foreign_key(),
        UniqueConstraint("family_id", "child_id", "activity_id"),
    )

    child_id: Mapped[UUID]
    activity_id: Mapped[str]
    value: Mapped[ReadinessValue]
    updated_at: Mapped[datetime]
