from fastapi import APIRouter

from littleshelf.auth.dependencies import MemberWriteContext
from littleshelf.schedule import service
from littleshelf.schedule.models import ScheduleEntry
from littleshelf.schedule.schemas import ScheduleEntryCreate, ScheduleEntryRead, ScheduleEntryUpdate
from littleshelf.web.parameters import IdPath

router = APIRouter(prefix="/schedule-entries", tags=["schedule"])


@router.post("", status_code=201, response_model=ScheduleEntryRead)
async def create_schedule_entry(
    context: MemberWriteContext, body: ScheduleEntryCreate
) -> ScheduleEntry:
    return await service.create_schedule_entry(context, body=body)


@router.patch("/{id}", response_model=ScheduleEntryRead)
async def update_schedule_entry(
    context: MemberWriteContext, entry_id: IdPath, body: ScheduleEntryUpdate
) -> ScheduleEntry:
    return await service.update_schedule_entry(context, entry_id=entry_id, body=body)


@router.delete("/{id}", status_code=204)
async def delete_schedule_entry(context: MemberWriteContext, entry_id: IdPath) -> None:
    await service.delete_schedule_entry(context, entry_id=entry_id)
