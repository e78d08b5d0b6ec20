from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from littleshelf.schemas import (
    UNSET,
    Environment,
    NonFutureDate,
    RequestSchema,
    Schema,
    TimeOfDay,
    Weekday,
)


def normalize_weekdays(weekdays: list[int]) -> list[int]:
    return sorted(set(weekdays))


ChildName = Annotated[str, Field(min_length=1, max_length=40)]
SchoolWeekdays = Annotated[list[Weekday], Field(max_length=7), AfterValidator(normalize_weekdays)]


class ChildCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    name: ChildName
    birth_date: NonFutureDate
    environment: Environment
    school_start: TimeOfDay | None = None
    school_end: TimeOfDay | None = None
    school_weekdays: SchoolWeekdays = Field(default=[1, 2, 3, 4, 5])


class ChildUpdate(RequestSchema):
    name: ChildName = UNSET
    birth_date: NonFutureDate = UNSET
    environment: Environment = UNSET
    school_start: TimeOfDay | None = None
    school_end: TimeOfDay | None = None
    school_weekdays: SchoolWeekdays = UNSET


class ChildRead(Schema):
    id: UUID
    family_id: UUID
    name: str
    birth_date: date
    environment: Environment
    school_start: TimeOfDay | None
    school_end: TimeOfDay | None
    school_weekdays: list[Weekday]
    free_slot: bool
    created_at: datetime
