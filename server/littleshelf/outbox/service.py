from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.outbox.models import OutboxJob

JobPayload = dict[str, Any]


async def enqueue_job(
    session: AsyncSession, name: str, payload: JobPayload, *, delay: timedelta = timedelta()
) -> UUID:
    """Schedule the handler registered as `name` to run if the transaction of `session` commits.

    A job runs at least once, so its handler must be idempotent. `payload` must be JSON.
    """
    job_id = uuid4()
    await session.execute(
        insert(OutboxJob).values(id=job_id, name=name, payload=payload, run_at=func.now() + delay)
    )
    return job_id


async def cancel_job(session: AsyncSession, job_id: UUID) -> None:
    await session.execute(delete(OutboxJob).where(OutboxJob.id == job_id))
