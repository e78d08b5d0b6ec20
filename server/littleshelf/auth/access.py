"""Resolves a session id to a user and their membership. Runs on every request."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.auth.context import MemberContext, UserContext
from littleshelf.auth.models import AuthSession
from littleshelf.auth.tokens import InvalidSessionError
from littleshelf.database.sessions import restrict_to_family
from littleshelf.errors import ForbiddenError
from littleshelf.families.models import Family, Member, is_plus_active
from littleshelf.rate_limits.service import WRITE_LIMIT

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
BEGIN_MEMBER_WRITE = WRITE_LIMIT.build_counting_query(SELECT_CALLER_AND_LOCK_FAMILY.cte("caller"))


class NotAMemberError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("not_a_member", "The caller is not a member of a family")


async def authenticate_user(session: AsyncSession, auth_session_id: UUID) -> UserContext:
    """Load the caller in one statement."""
    row = (await session.execute(SELECT_CALLER, {"auth_session_id": auth_session_id})).first()
    if row is None:
        raise InvalidSessionError
    return build_user_context(session, auth_session_id, row)


async def authenticate_writer(session: AsyncSession, auth_session_id: UUID) -> UserContext:
    """Load the caller, lock their family and count the write, in one statement for a member.

    The lock serializes a family's writes, which keeps change log revisions in commit order and
    makes checks such as the member limit free of races.
    """
    row = (await session.execute(BEGIN_MEMBER_WRITE, {"auth_session_id": auth_session_id})).first()
    if row is None:
        await WRITE_LIMIT.count_request(session, auth_session_id)
        return await authenticate_user(session, auth_session_id)
    WRITE_LIMIT.enforce(row.request_count, row.time_remaining)
    return build_user_context(session, auth_session_id, row)


def build_user_context(
    session: AsyncSession, auth_session_id: UUID, row: Row[*tuple[Any, ...]]
) -> UserContext:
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
