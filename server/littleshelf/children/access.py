from uuid import UUID

from littleshelf.auth.context import MemberContext
from littleshelf.children.models import Child
from littleshelf.errors import ForbiddenError
from littleshelf.records import get_record


async def get_writable_child(context: MemberContext, child_id: UUID) -> Child:
    """Return the child if its profile and records may change: with Plus, or in the free slot."""
    child = await get_record(context, Child, child_id)
    if not (child.free_slot or context.plus_active):
        raise ForbiddenError("child_read_only", f"Child id {child_id} is read-only without Plus")
    return child
