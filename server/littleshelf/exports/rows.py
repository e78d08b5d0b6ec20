from collections.abc import AsyncIterator
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.database.base import Model
from littleshelf.observations.models import Observation

ROWS_PER_FETCH = 200

ModelT = TypeVar("ModelT", bound=Model)


async def stream_rows(session: AsyncSession, query: Select[ModelT]) -> AsyncIterator[ModelT]:
    """Iterate over `query` through a server-side cursor."""
    async for row in await session.stream_scalars(
        query.execution_options(yield_per=ROWS_PER_FETCH)
    ):
        yield row


def build_photo_path(observation: Observation) -> str:
    """Return the path that the photo of `observation` has inside the archive."""
    return f"photos/{observation.local_time:%Y-%m-%d}-{observation.id}.jpg"


def find_photo_path(observation: Observation, photo_paths: set[str]) -> str | None:
    path = build_photo_path(observation)
    return path if path in photo_paths else None
