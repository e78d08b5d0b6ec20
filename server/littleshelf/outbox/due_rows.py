"""Recurring work that is scheduled per row, by an indexed column with the next due time."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from typing import Any, TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from littleshelf.database.base import Model
from littleshelf.database.sessions import Database

BATCH_SIZE = 100

RowT = TypeVar("RowT", bound=Model)


async def process_due_rows(
    database: Database,
    due_column: InstrumentedAttribute[Any],
    process_row: Callable[[AsyncSession, RowT, datetime], Awaitable[None]],
) -> None:
    """Call `process_row(session, row, due_at)` for each row whose `due_column` has passed.

    `process_row` must advance or clear the column. The row is locked meanwhile, so concurrent
    workers process it once. It must not lock a family, which requests lock before these rows;
    it enqueues an outbox job instead.
    """
    claim_batch = (
        select(due_column.class_, due_column)
        .where(due_column <= datetime.now(UTC))
        .order_by(due_column)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while True:
        async with database.begin() as session:
            batch = (await session.execute(claim_batch)).all()
            for row, due_at in batch:
                await process_row(session, row, due_at)
        if len(batch) < BATCH_SIZE:
            return
