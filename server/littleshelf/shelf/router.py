from typing import Annotated

from fastapi import APIRouter, Query

from littleshelf.auth.dependencies import MemberWriteContext
from littleshelf.runtime import CurrentRuntime
from littleshelf.shelf import service
from littleshelf.shelf.models import ShelfItem
from littleshelf.shelf.schemas import ShelfChange, ShelfItemRead, ShelfItemUpdate, ShelfOrderUpdate
from littleshelf.web.parameters import ActivityIdPath, IdPath

router = APIRouter(prefix="/children/{id}", tags=["shelf"])


@router.put("/shelf-items/{activityId}", response_model=ShelfItemRead)
async def set_shelf_item(
    context: MemberWriteContext,
    runtime: CurrentRuntime,
    child_id: IdPath,
    activity_id: ActivityIdPath,
    body: ShelfItemUpdate,
) -> ShelfItem:
    activity = runtime.catalog.get_activity(activity_id)
    return await service.set_shelf_item(context, child_id=child_id, activity=activity, body=body)


@router.delete("/shelf-items/{activityId}", status_code=204)
async def remove_shelf_item(
    context: MemberWriteContext,
    child_id: IdPath,
    activity_id: ActivityIdPath,
    change: Annotated[ShelfChange, Query()],
) -> None:
    await service.remove_shelf_item(
        context, child_id=child_id, activity_id=activity_id, change=change
    )


@router.put("/shelf-order", response_model=list[ShelfItemRead])
async def reorder_shelf(
    context: MemberWriteContext, child_id: IdPath, body: ShelfOrderUpdate
) -> list[ShelfItem]:
    return await service.reorder_shelf(context, child_id=child_id, activity_ids=body.activity_ids)
