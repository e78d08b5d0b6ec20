from uuid import UUID

from sqlalchemy import bindparam, select

from littleshelf.auth.context import MemberContext
from littleshelf.children.models import Child
from littleshelf.database.sessions import fetch_row
from littleshelf.errors import ForbiddenError
from littleshelf.records import InaccessibleRecordError, get_record

SELECT_FREE_SLOT = select(Child.free_slot).where(
    Child.family_id == bindparam("family_id"), Child.id == bindparam("child_id")
)


async def require_writable_child(context: MemberContext, child_id: UUID) -> None:
    """Raise unless the child's profile and records may change: with Plus, or in the free slot."""
    parameters = {"family_id": context.family_id, "child_id": child_id}
    child = await fetch_row(context.session, SELECT_FREE_SLOT, parameters)
    if child is None:
        raise InaccessibleRecordError(Child, child_id)
    if not (child.free_slot or context.plus_active):
        raise ForbiddenError("child_read_only", f"Child id {child_id} is read-only without Plus")


async def get_writable_child(context: MemberContext, child_id: UUID) -> Child:
    await require_writable_child(context, child_id)
    return await get_record(context, Child, child_id)
