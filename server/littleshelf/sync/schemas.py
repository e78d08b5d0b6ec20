from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from littleshelf.children.schemas import ChildRead
from littleshelf.families.schemas import FamilyRead, MemberRead
from littleshelf.growth.schemas import GrowthRecordRead
from littleshelf.inbox.schemas import InboxItemRead
from littleshelf.observations.schemas import ObservationRead
from littleshelf.readiness.schemas import ReadinessMarkRead
from littleshelf.reflections.schemas import WeeklyReflectionRead
from littleshelf.schedule.schemas import ScheduleEntryRead
from littleshelf.schemas import RequestSchema, Schema
from littleshelf.shelf.schemas import ShelfEventRead, ShelfItemRead

EntityType = Literal[
    "family",
    "member",
    "child",
    "readinessMark",
    "shelfItem",
    "shelfEvent",
    "observation",
    "weeklyReflection",
    "growthRecord",
    "scheduleEntry",
    "inboxItem",
]
SyncRecord = (
    ObservationRead
    | InboxItemRead
    | ShelfEventRead
    | ShelfItemRead
    | ReadinessMarkRead
    | WeeklyReflectionRead
    | GrowthRecordRead
    | ScheduleEntryRead
    | ChildRead
    | MemberRead
    | FamilyRead
)


class Change(Schema):
    entity_type: EntityType
    entity_id: UUID
    record: SyncRecord | None = Field(description="Null when the entity was deleted.")


class SyncResponse(Schema):
    changes: list[Change]
    cursor: str
    has_more: bool
    remaining_count: int = Field(description="An estimate; 0 exactly when hasMore is false.")


class EpochStatus(Schema):
    is_current: bool = Field(description="False if the cursor predates a database restore.")


class AuthenticationMessage(RequestSchema):
    """The first message that a client sends on the WebSocket."""

    token: Annotated[str, Field(max_length=2048)]
