"""Run after restoring a backup: `python -m littleshelf.sync.rotate_epoch`.

Every cursor then expires, so phones synchronize again from the beginning.
"""

import asyncio
from uuid import uuid4

from sqlalchemy import update

from littleshelf.database.sessions import Database
from littleshelf.settings import DatabaseSettings
from littleshelf.sync.models import SyncEpoch


async def rotate_epoch(database_url: str) -> None:
    database = Database(database_url)
    async with database.begin() as session:
        await session.execute(update(SyncEpoch).values(value=uuid4()))
    await database.close()


if __name__ == "__main__":
    asyncio.run(rotate_epoch(DatabaseSettings().database_url))
