import logging
from datetime import date, datetime, timedelta
from uuid import UUID

from aiosmtplib import SMTPRecipientsRefused
from fastapi_mail import MessageSchema
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.database.sessions import restrict_to_family
from littleshelf.families.models import Member
from littleshelf.mail.digest import load_weekly_digest
from littleshelf.mail.message import build_weekly_message
from littleshelf.mail.models import WeeklyEmailDelivery
from littleshelf.mail.schedule import compute_next_email_time, get_week_start
from littleshelf.mail.sender import MailSender
from littleshelf.mail.unsubscribe import build_unsubscribe_url
from littleshelf.outbox.due_rows import process_due_rows
from littleshelf.outbox.service import JobPayload, enqueue_job
from littleshelf.runtime import Runtime
from littleshelf.users.models import User

SEND_WEEKLY_EMAIL_JOB = "mail.send_weekly_email"
MIN_PERMANENT_REPLY_CODE = 500

logger = logging.getLogger(__name__)


async def enqueue_due_weekly_emails(runtime: Runtime) -> None:
    await process_due_rows(runtime.database, User.next_weekly_email_at, enqueue_weekly_email)


async def enqueue_weekly_email(session: AsyncSession, user: User, due_at: datetime) -> None:
    week_start = get_week_start(due_at, user.time_zone)
    user.next_weekly_email_at = compute_next_email_time(
        user, min_week_start=week_start + timedelta(weeks=1)
    )
    payload = {"user_id": str(user.id), "week_start": week_start.isoformat()}
    await enqueue_job(session, SEND_WEEKLY_EMAIL_JOB, payload)


async def send_weekly_email(runtime: Runtime, payload: JobPayload) -> None:
    """Send the week's email, if the user is still a member and still subscribed."""
    user_id = UUID(payload["user_id"])
    week_start = date.fromisoformat(payload["week_start"])
    async with runtime.database.begin() as session:
        result = await session.execute(
            select(User.email, Member.family_id)
            .join(Member)
            .where(User.id == user_id, User.weekly_email_enabled, User.email.is_not(None))
        )
        recipient = result.first()
        if recipient is None or not await claim_delivery(session, user_id, week_start):
            return
        await restrict_to_family(session, recipient.family_id)
        message = build_weekly_message(
            await load_weekly_digest(session, catalog=runtime.catalog, week_start=week_start),
            address=recipient.email,
            unsubscribe_url=build_unsubscribe_url(user_id, runtime.settings),
        )
        await deliver_message(runtime.services.mail_sender, message, user_id=user_id)


async def claim_delivery(session: AsyncSession, user_id: UUID, week_start: date) -> bool:
    """Record the week as sent; return False if it already is. A failed send rolls this back."""
    claimed_user_id = await session.scalar(
        insert(WeeklyEmailDelivery)
        .values(user_id=user_id, week_start=week_start)
        .on_conflict_do_update(
            index_elements=[WeeklyEmailDelivery.user_id],
            set_={"week_start": week_start},
            where=WeeklyEmailDelivery.week_start < week_start,
        )
        .returning(WeeklyEmailDelivery.user_id)
    )
    return claimed_user_id is not None


async def deliver_message(sender: MailSender, message: MessageSchema, *, user_id: UUID) -> None:
    """Send `message`. A permanent refusal of the address is logged and not retried."""
    try:
        await sender.send_message(message)
    except SMTPRecipientsRefused as error:
        reply_code = error.recipients[0].code
        if reply_code < MIN_PERMANENT_REPLY_CODE:
            raise
        logger.warning("The address of user %s was refused with code %d", user_id, reply_code)


JOB_HANDLERS = {SEND_WEEKLY_EMAIL_JOB: send_weekly_email}
