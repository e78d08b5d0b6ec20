from fastapi import APIRouter

from littleshelf.auth.dependencies import MemberWriteContext
from littleshelf.readiness import service
from littleshelf.readiness.models import ReadinessMark
from littleshelf.readiness.schemas import ReadinessMarkRead, ReadinessMarkUpdate
from littleshelf.runtime import CurrentRuntime
from littleshelf.web.parameters import ActivityIdPath, IdPath

router = APIRouter(tags=["readiness"])


@router.put("/children/{id}/readiness/{activityId}", response_model=ReadinessMarkRead)
async def set_readiness(
    context: MemberWriteContext,
    runtime: CurrentRuntime,
    child_id: IdPath,
    activity_id: ActivityIdPath,
    body: ReadinessMarkUpdate,
) -> ReadinessMark:
    activity = runtime.catalog.get_activity(activity_id)
    return await service.set_readiness(
        context, child_id=child_id, activity=activity, value=body.value
    )


@router.delete("/children/{id}/readiness/{activityId}", status_code=204)
async def clear_readiness(
    context: MemberWriteContext, child_id: IdPath, activity_id: ActivityIdPath
) -> None:
    await service.clear_readiness(context, child_id=child_id, activity_id=activity_id)
