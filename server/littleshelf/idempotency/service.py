from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Text, Uuid, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.idempotency.models import IdempotencyKey


def build_key_insert(user_id: ColumnElement[UUID]) -> CTE:
    """Build a CTE that records the parameter `idempotency_key`, and returns it if new."""
    key = bindparam("idempotency_key", type_=Text)
    return (
        insert(IdempotencyKey)
        .from_select(["user_id", "key"], select(user_id, key).where(key.is_not(None)))
        .on_conflict_do_nothing()
        .returning(IdempotencyKey.key)
        .cte("new_key")
    )


INSERT_KEY = select(build_key_insert(bindparam("caller_id", type_=Uuid())))


class ReplayedRequestError(Exception):
    """A write with the same `Idempotency-Key` has already been committed."""


async def record_idempotency_key(session: AsyncSession, *, user_id: UUID, key: str | None) -> None:
    """Record `key` in the write's transaction, so that a failed write does not use it up."""
    if key is None:
        return
    if await session.scalar(INSERT_KEY, {"caller_id": user_id, "idempotency_key": key}) is None:
        raise ReplayedRequestError


async def cancel_writes(session: AsyncSession, *, user_id: UUID, keys: Sequence[UUID]) -> None:
    """Record `keys`, so that a write that is still on its way with one of them changes nothing."""
    for key in keys:
        with suppress(ReplayedRequestError):
            await record_idempotency_key(session, user_id=user_id, key=str(key))
