from sqlalchemy import func, update

from littleshelf.outbox.models import OutboxJob


async def make_jobs_due(runtime):
    """Skip the delay or backoff of every job in the outbox."""
    async with runtime.database.begin() as session:
        await session.execute(update(OutboxJob).values(run_at=func.now()))
