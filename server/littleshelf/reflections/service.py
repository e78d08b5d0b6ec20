from datetime import date
from uuid import UUID

from sqlalchemy import select

from littleshelf.auth.context import MemberContext
from littleshelf.children.access import require_writable_child
from littleshelf.errors import ConflictError
from littleshelf.records import insert_record
from littleshelf.reflections.models import WeeklyReflection
from littleshelf.reflections.schemas import WeeklyReflectionUpdate


async def save_reflection(
    context: MemberContext, *, child_id: UUID, week_start: date, body: WeeklyReflectionUpdate
) -> WeeklyReflection:
    """Save the text, unless that would overwrite a version that the caller has not seen."""
    await require_writable_child(context, child_id)
    reflection = await context.session.scalar(
        select(WeeklyReflection).filter_by(
            family_id=context.family_id, child_id=child_id, week_start=week_start
        )
    )
    if reflection is None:
        return await insert_record(
            context,
            WeeklyReflection(
                child_id=child_id,
                week_start=week_start,
                text=body.text,
                version=body.base_version + 1,
            ),
        )
    if reflection.version != body.base_version:
        raise ConflictError(
            "reflection_conflict",
            f"baseVersion is {body.base_version} but the stored version is {reflection.version}",
        )
    reflection.text = body.text
    reflection.version += 1
    return reflection
