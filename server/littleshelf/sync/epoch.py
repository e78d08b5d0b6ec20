from littleshelf.database.sessions import Database
from littleshelf.sync.cursor import decode_cursor
from littleshelf.sync.models import SyncEpoch
from littleshelf.sync.schemas import EpochStatus


async def get_epoch_status(database: Database, *, encoded_cursor: str) -> EpochStatus:
    cursor = decode_cursor(encoded_cursor)
    async with database.begin() as session:
        return EpochStatus(is_current=await session.get(SyncEpoch, cursor.epoch) is not None)
