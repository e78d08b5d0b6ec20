"""The daily reminder in the inbox. It is not pushed: the phone schedules its own notification."""

from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.database.sessions import restrict_to_family
from littleshelf.families.models import Family, Member
from littleshelf.inbox.models import InboxItem
from littleshelf.outbox.due_rows import process_due_rows
from littleshelf.outbox.service import JobPayload, enqueue_job
from littleshelf.reminders.schedule import compute_next_reminder_time
from littleshelf.runtime import Runtime
from littleshelf.users.models import User

ADD_REMINDER_JOB = "reminders.add"


async def enqueue_due_reminders(runtime: Runtime) -> None:
    await process_due_rows(runtime.database, User.next_reminder_at, enqueue_reminder)


async def enqueue_reminder(session: AsyncSession, user: User, due_at: datetime) -> None:
    user.next_reminder_at = compute_next_reminder_time(user)
    payload = {"user_id": str(user.id), "due_at": due_at.isoformat()}
    await enqueue_job(session, ADD_REMINDER_JOB, payload)


async def add_reminder(runtime: Runtime, payload: JobPayload) -> None:
    user_id = UUID(payload["user_id"])
    due_at = datetime.fromisoformat(payload["due_at"])
    async with runtime.database.begin() as session:
        family_id = await session.scalar(
            select(Family.id)
            .join(Member)
            .where(Member.user_id == user_id)
            .with_for_update(key_share=True, of=[Family, Member])
        )
        if family_id is None:
            return
        await restrict_to_family(session, family_id)
        # A member's reminders share one id, so each replaces the previous one.
        await session.execute(
            insert(InboxItem)
            .values(
                family_id=family_id,
                id=uuid5(user_id, "reminder"),
                recipient_id=user_id,
                type="reminder",
                target_ref="",
                created_at=due_at,
            )
            .on_conflict_do_update(
                index_elements=[InboxItem.family_id, InboxItem.id],
                set_={"read": False, "created_at": due_at},
                where=InboxItem.created_at < due_at,
            )
        )


JOB_HANDLERS = {ADD_REMINDER_JOB: add_reminder}
