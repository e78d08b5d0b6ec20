from typing import Annotated
from uuid import UUID

from pydantic import Field

from littleshelf.exports.models import ExportStatus
from littleshelf.schemas import Schema


class ExportRead(Schema):
    id: UUID
    status: ExportStatus
    progress: Annotated[float, Field(ge=0, le=1)]
    download_url: str | None = Field(description="Set when status is ready. Valid for one hour.")
