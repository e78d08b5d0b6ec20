from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictInt

from littleshelf.schemas import CalendarDate, RequestSchema, Schema


def require_monday(value: date) -> date:
    if value.isoweekday() != 1:
        raise ValueError("must be a Monday")
    return value


WeekStart = Annotated[CalendarDate, AfterValidator(require_monday)]


class WeeklyReflectionUpdate(RequestSchema):
    text: Annotated[str, Field(max_length=1000)]
    base_version: Annotated[
        StrictInt,
        Field(
            ge=0,
            le=1_000_000_000,
            description="The version that was edited; 0 for a new reflection.",
        ),
    ]


class WeeklyReflectionRead(Schema):
    id: UUID
    child_id: UUID
    week_start: date
    text: str
    version: int
