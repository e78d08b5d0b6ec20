from typing import Annotated

from fastapi import APIRouter, Path

from littleshelf.auth.dependencies import MemberWriteContext
from littleshelf.reflections import service
from littleshelf.reflections.models import WeeklyReflection
from littleshelf.reflections.schemas import WeeklyReflectionRead, WeeklyReflectionUpdate, WeekStart
from littleshelf.web.parameters import IdPath

router = APIRouter(tags=["reflections"])


@router.put("/children/{id}/reflections/{weekStart}", response_model=WeeklyReflectionRead)
async def save_reflection(
    context: MemberWriteContext,
    child_id: IdPath,
    week_start: Annotated[WeekStart, Path(alias="weekStart")],
    body: WeeklyReflectionUpdate,
) -> WeeklyReflection:
    return await service.save_reflection(
        context, child_id=child_id, week_start=week_start, body=body
    )
