from datetime import datetime
from uuid import UUID

from pydantic import StrictBool

from littleshelf.inbox.models import InboxItemType
from littleshelf.schemas import RequestSchema, Schema


class InboxItemUpdate(RequestSchema):
    read: StrictBool


class InboxItemRead(Schema):
    id: UUID
    family_id: UUID
    recipient_id: UUID
    type: InboxItemType
    target_ref: str
    actor_id: UUID | None
    child_id: UUID | None
    read: bool
    created_at: datetime
