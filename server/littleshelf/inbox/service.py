from uuid import UUID

from sqlalchemy import text, update
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.auth.context import MemberContext
from littleshelf.families.models import Family
from littleshelf.inbox.models import InboxItem
from littleshelf.push.tasks import SEND_PUSH_JOB
from littleshelf.records import InaccessibleRecordError, get_record

# One statement, because it runs for every new note. A NULL recipient_id means every other member.
INSERT_ITEMS_AND_PUSH_JOBS = text("""
    WITH item AS (
        INSERT INTO inbox_items
            (family_id, id, recipient_id, type, target_ref, actor_id, child_id, read, created_at)
        SELECT family_id, gen_random_uuid(), user_id, :type, :target_ref, :actor_id, :child_id,
            false, now()
        FROM members
        WHERE family_id = :family_id
            AND user_id <> :actor_id
            AND user_id = coalesce(:recipient_id, user_id)
        RETURNING family_id, id
    )
    INSERT INTO outbox_jobs (name, payload)
    SELECT :job_name, jsonb_build_object('family_id', family_id, 'inbox_item_id', id) FROM item
""").bindparams(job_name=SEND_PUSH_JOB)


async def notify_observation_created(
    context: MemberContext, *, observation_id: UUID, child_id: UUID
) -> None:
    """Add an inbox item and a push for every member except the author."""
    await context.session.execute(
        INSERT_ITEMS_AND_PUSH_JOBS,
        {
            "family_id": context.family_id,
            "recipient_id": None,
            "type": "observation",
            "target_ref": str(observation_id),
            "actor_id": context.user_id,
            "child_id": child_id,
        },
    )


async def notify_member_joined(session: AsyncSession, *, family: Family, user_id: UUID) -> None:
    """Add an inbox item and a push for the owner."""
    await session.execute(
        INSERT_ITEMS_AND_PUSH_JOBS,
        {
            "family_id": family.id,
            "recipient_id": family.owner_id,
            "type": "member_joined",
            "target_ref": str(user_id),
            "actor_id": user_id,
            "child_id": None,
        },
    )


async def update_inbox_item(context: MemberContext, *, item_id: UUID, read: bool) -> InboxItem:
    item = await get_record(context, InboxItem, item_id)
    if item.recipient_id != context.user_id:
        raise InaccessibleRecordError(InboxItem, item_id)
    item.read = read
    return item


async def mark_all_items_read(context: MemberContext) -> None:
    await context.session.execute(
        update(InboxItem)
        .filter_by(family_id=context.family_id, recipient_id=context.user_id, read=False)
        .values(read=True)
    )
