from datetime import datetime
from uuid import UUID

from littleshelf.readiness.models import ReadinessValue
from littleshelf.schemas import RequestSchema, Schema


class ReadinessMarkUpdate(RequestSchema):
    value: ReadinessValue


class ReadinessMarkRead(Schema):
    id: UUID
    child_id: UUID
    activity_id: str
    value: ReadinessValue
    updated_at: datetime
