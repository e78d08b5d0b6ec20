from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.auth.context import UserContext
from littleshelf.auth.models import AuthSession
from littleshelf.database.sessions import restrict_to_family
from littleshelf.errors import UnprocessableError
from littleshelf.families.models import Member
from littleshelf.mail.schedule import compute_next_email_time
from littleshelf.reminders.schedule import compute_next_reminder_time
from littleshelf.users.models import User
from littleshelf.users.schemas import UserRead, UserUpdate


async def get_profile(session: AsyncSession, *, auth_session_id: UUID) -> UserRead:
    """Return the account of `auth_session_id`, with its family and that session's push token."""
    result = await session.execute(
        select(User.__table__, Member.family_id, AuthSession.push_token)
        .join_from(AuthSession, User)
        .outerjoin(Member, Member.user_id == User.id)
        .where(AuthSession.id == auth_session_id)
    )
    return UserRead.model_validate(result.mappings().one())


async def update_profile(context: UserContext, *, body: UserUpdate) -> UserRead:
    session = context.session
    user = await session.get_one(User, context.user_id, with_for_update={"key_share": True})
    if body.weekly_email_enabled and user.email is None:
        raise UnprocessableError(
            "email_unavailable", "weeklyEmailEnabled requires a verified email address"
        )
    apply_preferences(user, body)
    if "push_token" in body.model_fields_set:
        await assign_push_token(context, push_token=body.push_token)
    profile = await get_profile(session, auth_session_id=context.auth_session_id)

    if "display_name" in body.model_fields_set and context.family_id is not None:
        await restrict_to_family(session, context.family_id)
        member = await session.get_one(Member, (context.family_id, user.id))
        member.display_name = user.display_name
    return profile


def apply_preferences(user: User, body: UserUpdate) -> None:
    """Copy `body` to `user`. Resending a value does not reschedule, which could skip a due time."""
    changed_names = set()
    for field_name, value in body.model_dump(exclude_unset=True, exclude={"push_token"}).items():
        if getattr(user, field_name) != value:
            setattr(user, field_name, value)
            changed_names.add(field_name)
    if changed_names & {"reminder_enabled", "reminder_time", "time_zone"}:
        user.next_reminder_at = compute_next_reminder_time(user)
    if changed_names & {"weekly_email_enabled", "time_zone"}:
        user.next_weekly_email_at = compute_next_email_time(user)


async def assign_push_token(context: UserContext, *, push_token: str | None) -> None:
    """Move `push_token` to the caller's session: a token names a phone, whoever signs in on it."""
    if push_token is not None:
        await context.session.execute(
            update(AuthSession).where(AuthSession.push_token == push_token).values(push_token=None)
        )
    await context.session.execute(
        update(AuthSession)
        .where(AuthSession.id == context.auth_session_id)
        .values(push_token=push_token)
    )
