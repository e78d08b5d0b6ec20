from uuid import UUID

from sqlalchemy import func, select

from littleshelf.auth.context import MemberContext
from littleshelf.children.access import get_writable_child
from littleshelf.children.models import Child
from littleshelf.children.schemas import ChildCreate, ChildUpdate
from littleshelf.errors import ForbiddenError, InvalidFieldError, UnprocessableError
from littleshelf.observations.models import Observation
from littleshelf.photos.objects import enqueue_photo_deletion
from littleshelf.records import apply_update, get_record, insert_record, is_deleted

MAX_CHILD_COUNT = 12


async def create_child(context: MemberContext, *, body: ChildCreate) -> Child:
    result = await context.session.execute(
        select(func.count()).where(Child.family_id == context.family_id, Child.id != body.id)
    )
    sibling_count = result.scalar_one()
    if sibling_count > 0 and not context.plus_active:
        raise ForbiddenError("plus_required", "More than one child requires Plus")
    if sibling_count >= MAX_CHILD_COUNT:
        raise UnprocessableError(
            "child_limit_reached", f"A family has at most {MAX_CHILD_COUNT} children"
        )
    child = Child(**body.model_dump(), free_slot=sibling_count == 0)
    validate_school_hours(child)
    return await insert_record(context, child)


async def update_child(context: MemberContext, *, child_id: UUID, body: ChildUpdate) -> Child:
    child = await get_writable_child(context, child_id)
    apply_update(child, body)
    validate_school_hours(child)
    return child


async def delete_child(context: MemberContext, *, child_id: UUID) -> None:
    """Delete the child, read-only or not. Foreign keys cascade to its records."""
    if await is_deleted(context, Child, child_id):
        return
    child = await get_record(context, Child, child_id)
    context.require_owner()
    await enqueue_photo_deletion(context, Observation.child_id == child_id)
    await context.session.delete(child)
    if child.free_slot:
        await reassign_free_slot(context)


async def reassign_free_slot(context: MemberContext) -> None:
    earliest_child = await context.session.scalar(
        select(Child)
        .where(Child.family_id == context.family_id)
        .order_by(Child.created_at)
        .limit(1)
    )
    if earliest_child is not None:
        earliest_child.free_slot = True


def validate_school_hours(child: Child) -> None:
    if child.school_start is None and child.school_end is None:
        return
    if child.school_start is None:
        raise InvalidFieldError("schoolStart", "is required when schoolEnd is set")
    if child.school_end is None:
        raise InvalidFieldError("schoolEnd", "is required when schoolStart is set")
    if child.school_end <= child.school_start:
        raise InvalidFieldError("schoolEnd", "must be later than schoolStart")
