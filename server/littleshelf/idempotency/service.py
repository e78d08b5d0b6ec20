from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

INSERT_KEY = text(
    "INSERT INTO idempotency_keys (user_id, key) VALUES (:user_id, :key)"
    " ON CONFLICT DO NOTHING RETURNING key"
)


class ReplayedRequestError(Exception):
    """A write with the same `Idempotency-Key` has already been committed."""


async def record_idempotency_key(session: AsyncSession, *, user_id: UUID, key: str | None) -> None:
    """Record `key` in the write's transaction, so that a failed write does not use it up."""
    if key is None:
        return
    if await session.scalar(INSERT_KEY, {"user_id": user_id, "key": key}) is None:
        raise ReplayedRequestError
