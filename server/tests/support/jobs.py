from sqlalchemy import func, select, update

from littleshelf.outbox.models import OutboxJob


async def make_jobs_due(runtime):
    """Skip the delay or backoff of every job in the outbox."""
    async with runtime.database.begin() as session:
        await session.execute(update(OutboxJob).values(run_at=func.now()))


async def list_job_names(runtime):
    async with runtime.database.begin() as session:
        return list(await session.scalars(select(OutboxJob.name)))
