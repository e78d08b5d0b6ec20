from uuid import UUID

from littleshelf.auth.context import MemberContext
from littleshelf.children.access import get_writable_child, require_writable_child
from littleshelf.children.models import Child
from littleshelf.errors import InvalidFieldError
from littleshelf.growth.models import GrowthRecord
from littleshelf.growth.schemas import GrowthRecordCreate, GrowthRecordUpdate
from littleshelf.records import apply_update, get_record, insert_record, is_deleted


async def create_growth_record(context: MemberContext, *, body: GrowthRecordCreate) -> GrowthRecord:
    child = await get_writable_child(context, body.child_id)
    record = GrowthRecord(**body.model_dump())
    validate_growth_record(record, child)
    return await insert_record(context, record)


async def update_growth_record(
    context: MemberContext, *, record_id: UUID, body: GrowthRecordUpdate
) -> GrowthRecord:
    record = await get_record(context, GrowthRecord, record_id)
    child = await get_writable_child(context, record.child_id)
    apply_update(record, body)
    validate_growth_record(record, child)
    return record


async def delete_growth_record(context: MemberContext, *, record_id: UUID) -> None:
    if await is_deleted(context, GrowthRecord, record_id):
        return
    record = await get_record(context, GrowthRecord, record_id)
    await require_writable_child(context, record.child_id)
    await context.session.delete(record)


def validate_growth_record(record: GrowthRecord, child: Child) -> None:
    if record.height_cm is None and record.weight_kg is None:
        raise InvalidFieldError("heightCm", "is required when weightKg is null")
    if record.date < child.birth_date:
        raise InvalidFieldError("date", "must not be before the child's birthDate")
