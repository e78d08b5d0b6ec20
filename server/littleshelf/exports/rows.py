from collections.abc import AsyncIterator
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.database.base import Model

ROWS_PER_FETCH = 200

ModelT = TypeVar("ModelT", bound=Model)


async def stream_rows(session: AsyncSession, query: Select[ModelT]) -> AsyncIterator[ModelT]:
    """Iterate over `query` through a server-side cursor."""
    async for row in await session.stream_scalars(
        query.execution_options(yield_per=ROWS_PER_FETCH)
    ):
        yield row
