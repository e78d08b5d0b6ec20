from typing import Annotated
from uuid import UUID

from fastapi import Path

from littleshelf.schemas import CONTENT_ID_PATTERN

IdPath = Annotated[UUID, Path(alias="id")]
UserIdPath = Annotated[UUID, Path(alias="userId")]
ActivityIdPath = Annotated[str, Path(alias="activityId", pattern=CONTENT_ID_PATTERN)]
