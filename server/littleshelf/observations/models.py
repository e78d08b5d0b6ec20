from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import FamilyRecord, build_child_foreign_key, build_user_reference
from littleshelf.local_time import convert_to_local_time

PhotoState = Literal["none", "pending", "uploaded"]


class Observation(FamilyRecord):
    __tablename__ = "observations"
    __table_args__ = (
        build_child_foreign_key(),
        Index(None, "family_id", "child_id", "observed_at"),
    )

    child_id: Mapped[UUID]
    author_id: Mapped[UUID | None] = build_user_reference()
    note: Mapped[str]
    activity_id: Mapped[str | None]
    photo_ref: Mapped[UUID | None]
    photo_state: Mapped[PhotoState] = mapped_column(default="none")
    observed_at: Mapped[datetime]
    # The author's offset at observed_at. It fixes the note's day and week for every reader.
    utc_offset_minutes: Mapped[int]

    @property
    def local_time(self) -> datetime:
        return convert_to_local_time(self.observed_at, self.utc_offset_minutes)


# `Observation.local_time` in SQL, as a timestamp without a time zone.
OBSERVATION_LOCAL_TIME = func.timezone("UTC", Observation.observed_at) + func.make_interval(
    0, 0, 0, 0, 0, Observation.utc_offset_minutes
)
