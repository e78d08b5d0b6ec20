from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from littleshelf.auth.context import MemberContext
from littleshelf.catalog.schemas import Activity
from littleshelf.children.access import require_writable_child
from littleshelf.readiness.models import ReadinessMark, ReadinessValue


async def set_readiness(
    context: MemberContext, *, child_id: UUID, activity: Activity, value: ReadinessValue
) -> ReadinessMark:
    await require_writable_child(context, child_id)
    unique_key = {"family_id": context.family_id, "child_id": child_id, "activity_id": activity.id}
    changes = {"value": value, "updated_at": datetime.now(UTC)}
    result = await context.session.execute(
        insert(ReadinessMark)
        .values(**unique_key, **changes)
        .on_conflict_do_update(index_elements=list(unique_key), set_=changes)
        .returning(ReadinessMark)
    )
    return result.scalar_one()


async def clear_readiness(context: MemberContext, *, child_id: UUID, activity_id: str) -> None:
    await require_writable_child(context, child_id)
    await context.session.execute(
        delete(ReadinessMark).filter_by(
            family_id=context.family_id, child_id=child_id, activity_id=activity_id
        )
    )
