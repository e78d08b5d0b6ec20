from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from littleshelf.schemas import UNSET, RequestSchema, Schema, TimeOfDay, Weekday

ScheduleTitle = Annotated[str, Field(min_length=1, max_length=60)]


class ScheduleEntryCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    child_id: UUID
    weekday: Weekday
    start: TimeOfDay
    end: TimeOfDay
    title: ScheduleTitle


class ScheduleEntryUpdate(RequestSchema):
    weekday: Weekday = UNSET
    start: TimeOfDay = UNSET
    end: TimeOfDay = UNSET
    title: ScheduleTitle = UNSET


class ScheduleEntryRead(Schema):
    id: UUID
    child_id: UUID
    weekday: Weekday
    start: TimeOfDay
    end: TimeOfDay
    title: str
