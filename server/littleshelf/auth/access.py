"""Resolves a session id to a user and their membership. Runs on every request."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.auth.context import MemberContext, UserContext
from littleshelf.auth.models import AuthSession
from littleshelf.auth.tokens import InvalidSessionError
from littleshelf.database.sessions import AnyRow, fetch_row, restrict_to_family
from littleshelf.errors import ForbiddenError
from littleshelf.families.models import Family, Member, is_plus_active
from littleshelf.idempotency.service import (
    ReplayedRequestError,
    build_key_insert,
    record_idempotency_key,
)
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
LOCKED_CALLER = SELECT_CALLER_AND_LOCK_FAMILY.cte("caller")
BEGIN_MEMBER_WRITE = WRITE_LIMIT.build_counting_query(LOCKED_CALLER).add_columns(
    select(build_key_insert(LOCKED_CALLER.c.user_id)).exists().label("is_new_key")
)


class NotAMemberError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("not_a_member", "The caller is not a member of a family")


async def authenticate_user(
    session: AsyncSession, auth_session_id: UUID, *, restrict: bool = False
) -> UserContext:
    """Load the caller in one statement. `restrict` is passed to `fetch_row`."""
    parameters = {"auth_session_id": auth_session_id}
    row = await fetch_row(session, SELECT_CALLER, parameters, restrict=restrict)
    if row is None:
        raise InvalidSessionError
    return build_user_context(session, auth_session_id, row)


async def authenticate_writer(
    session: AsyncSession, auth_session_id: UUID, idempotency_key: str | None, *, restrict: bool
) -> UserContext:
    """Load the caller, lock their family, count the write and record `idempotency_key`.

    For a member this is one statement. The lock serializes a family's writes, which keeps change
    log revisions in commit order and makes checks such as the member limit free of races.
    """
    parameters = {"auth_session_id": auth_session_id, "idempotency_key": idempotency_key}
    row = await fetch_row(session, BEGIN_MEMBER_WRITE, parameters, restrict=restrict)
    if row is None:
        await WRITE_LIMIT.count_request(session, auth_session_id)
        context = await authenticate_user(session, auth_session_id)
        await record_idempotency_key(session, user_id=context.user_id, key=idempotency_key)
        return context
    WRITE_LIMIT.enforce(row.request_count, row.time_remaining)
    if idempotency_key is not None and not row.is_new_key:
        raise ReplayedRequestError
    return build_user_context(session, auth_session_id, row)


def build_user_context(session: AsyncSession, auth_session_id: UUID, row: AnyRow) -> UserContext:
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
