from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from littleshelf.database.base import get_current_time
from littleshelf.schemas import ContentId, RequestSchema, Schema, Timestamp, UtcOffsetMinutes
from littleshelf.shelf.models import ShelfEventType, ShelfStatus


class ShelfChange(RequestSchema):
    occurred_at: Timestamp = Field(default_factory=get_current_time)
    utc_offset_minutes: UtcOffsetMinutes = 0
    is_undo: bool = Field(
        default=False, description="Delete the activity's latest event instead of adding one."
    )


class ShelfItemUpdate(ShelfChange):
    status: ShelfStatus


class ShelfOrderUpdate(RequestSchema):
    activity_ids: Annotated[list[ContentId], Field(max_length=500)]


class ShelfItemRead(Schema):
    id: UUID
    child_id: UUID
    activity_id: str
    position: int
    status: ShelfStatus
    added_by: UUID | None
    added_at: datetime
    finished_at: datetime | None


class ShelfEventRead(Schema):
    id: UUID
    child_id: UUID
    activity_id: str
    type: ShelfEventType
    actor_id: UUID | None
    occurred_at: datetime
    utc_offset_minutes: int
