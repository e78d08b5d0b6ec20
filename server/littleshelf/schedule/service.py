from uuid import UUID

from littleshelf.auth.context import MemberContext
from littleshelf.children.access import require_writable_child
from littleshelf.errors import InvalidFieldError
from littleshelf.records import apply_update, get_record, insert_record, is_deleted
from littleshelf.schedule.models import ScheduleEntry
from littleshelf.schedule.schemas import ScheduleEntryCreate, ScheduleEntryUpdate


async def create_schedule_entry(
    context: MemberContext, *, body: ScheduleEntryCreate
) -> ScheduleEntry:
    await require_writable_child(context, body.child_id)
    entry = ScheduleEntry(**body.model_dump())
    validate_time_range(entry)
    return await insert_record(context, entry)


async def update_schedule_entry(
    context: MemberContext, *, entry_id: UUID, body: ScheduleEntryUpdate
) -> ScheduleEntry:
    entry = await get_writable_entry(context, entry_id)
    apply_update(entry, body)
    validate_time_range(entry)
    return entry


async def delete_schedule_entry(context: MemberContext, *, entry_id: UUID) -> None:
    if await is_deleted(context, ScheduleEntry, entry_id):
        return
    await context.session.delete(await get_writable_entry(context, entry_id))


async def get_writable_entry(context: MemberContext, entry_id: UUID) -> ScheduleEntry:
    entry = await get_record(context, ScheduleEntry, entry_id)
    await require_writable_child(context, entry.child_id)
    return entry


def validate_time_range(entry: ScheduleEntry) -> None:
    if entry.end <= entry.start:
        raise InvalidFieldError("end", "must be later than start")
