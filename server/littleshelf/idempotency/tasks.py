from datetime import timedelta

from sqlalchemy import delete, func

from littleshelf.idempotency.models import IdempotencyKey
from littleshelf.runtime import Runtime

# A phone can lose a response and then stay offline for months before it replays the write.
KEY_RETENTION = timedelta(days=365)


async def delete_expired_keys(runtime: Runtime) -> None:
    async with runtime.database.begin() as session:
        await session.execute(
            delete(IdempotencyKey).where(IdempotencyKey.created_at < func.now() - KEY_RETENTION)
        )
