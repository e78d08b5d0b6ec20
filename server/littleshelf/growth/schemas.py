import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StrictFloat

from littleshelf.schemas import UNSET, NonFutureDate, RequestSchema, Schema

HeightCm = Annotated[StrictFloat, Field(ge=30, le=150)]
WeightKg = Annotated[StrictFloat, Field(ge=1, le=50)]


class GrowthRecordCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    child_id: UUID
    date: NonFutureDate
    height_cm: HeightCm | None = None
    weight_kg: WeightKg | None = None


class GrowthRecordUpdate(RequestSchema):
    date: NonFutureDate = UNSET
    height_cm: HeightCm | None = None
    weight_kg: WeightKg | None = None


class GrowthRecordRead(Schema):
    id: UUID
    child_id: UUID
    date: datetime.date
    height_cm: float | None
    weight_kg: float | None
