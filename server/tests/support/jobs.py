from sqlalchemy import func, select, update

from littleshelf.outbox.models import OutboxJob
from littleshelf.worker import drain_outbox


async def make_jobs_due(runtime):
    """Skip the delay or backoff of every job in the outbox."""
    async with runtime.database.begin() as session:
        await session.execute(update(OutboxJob).values(run_at=func.now()))


async def run_all_jobs(runtime):
    """Run every job in the outbox, whether or not it is due."""
    await make_jobs_due(runtime)
    await drain_outbox(runtime)


async def list_job_names(runtime):
    async with runtime.database.begin() as session:
        return list(await session.scalars(select(OutboxJob.name)))
