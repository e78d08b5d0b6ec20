"""Resolves a session id to a user and their membership. Runs on every request."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.auth.context import MemberContext, UserContext
from littleshelf.auth.models import AuthSession
from littleshelf.auth.tokens import InvalidSessionError
from littleshelf.database.sessions import restrict_to_family
from littleshelf.errors import ForbiddenError
from littleshelf.families.models import Family, Member, is_plus_active

SELECT_SESSION = (
    select(AuthSession.user_id, Member.family_id, Member.role, Family.plus_expires_at)
    .select_from(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"))
)
SELECT_CALLER = SELECT_SESSION.outerjoin(Member, Member.user_id == AuthSession.user_id).outerjoin(
    Family, Family.id == Member.family_id
)
# FOR NO KEY UPDATE. Locking the member row after the family row makes PostgreSQL read it again
# after a wait, so a write queued behind a removal or an ownership transfer sees the outcome.
SELECT_CALLER_AND_LOCK_FAMILY = (
    SELECT_SESSION.join(Member, Member.user_id == AuthSession.user_id)
    .join(Family, Family.id == Member.family_id)
    .with_for_update(key_share=True, of=[Family, Member])
)


class NotAMemberError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("not_a_member", "The caller is not a member of a family")


async def authenticate_user(
    session: AsyncSession, auth_session_id: UUID, *, lock_family: bool = False
) -> UserContext:
    """Load the caller in one statement.

    Every write passes `lock_family`. The lock serializes a family's writes, which keeps change
    log revisions in commit order and makes checks such as the member limit free of races.
    """
    parameters = {"auth_session_id": auth_session_id}
    row = None
    if lock_family:
        row = (await session.execute(SELECT_CALLER_AND_LOCK_FAMILY, parameters)).first()
    if row is None:
        row = (await session.execute(SELECT_CALLER, parameters)).first()
    if row is None:
        raise InvalidSessionError
    return UserContext(
        session=session,
        user_id=row.user_id,
        auth_session_id=auth_session_id,
        family_id=row.family_id,
        is_owner=row.role == "owner",
        plus_active=is_plus_active(row.plus_expires_at),
    )


async def restrict_to_membership(context: UserContext) -> MemberContext:
    """Restrict the transaction of `context` to the caller's family."""
    if context.family_id is None:
        raise NotAMemberError
    await restrict_to_family(context.session, context.family_id)
    return MemberContext(
        session=context.session,
        user_id=context.user_id,
        family_id=context.family_id,
        is_owner=context.is_owner,
        plus_active=context.plus_active,
    )
