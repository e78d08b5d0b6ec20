from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from littleshelf.observations.models import PhotoState
from littleshelf.schemas import UNSET, ContentId, RequestSchema, Schema, Timestamp, UtcOffsetMinutes

Note = Annotated[str, Field(min_length=1, max_length=500)]


class ObservationCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    child_id: UUID
    note: Note
    activity_id: ContentId | None = None
    observed_at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes = 0
    photo_state: Literal["none", "pending"] = "none"


class ObservationUpdate(RequestSchema):
    child_id: UUID = UNSET
    note: Note = UNSET
    activity_id: ContentId | None = None
    observed_at: Timestamp = UNSET
    utc_offset_minutes: UtcOffsetMinutes = UNSET


class ObservationRead(Schema):
    id: UUID
    child_id: UUID
    author_id: UUID | None
    note: str
    activity_id: str | None
    photo_ref: UUID | None
    photo_state: PhotoState
    observed_at: datetime
    utc_offset_minutes: int
