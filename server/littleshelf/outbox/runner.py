import logging
from collections.abc import Awaitable, Callable, Mapping
from datetime import timedelta

from sqlalchemy import bindparam, func, select

from littleshelf.outbox.models import OutboxJob
from littleshelf.outbox.service import JobPayload
from littleshelf.runtime import Runtime

MAX_RETRY_DELAY_SECONDS = 300

JobHandler = Callable[[Runtime, JobPayload], Awaitable[None]]

CLAIM_DUE_JOB = (
    select(OutboxJob)
    .where(OutboxJob.run_at <= func.now(), OutboxJob.name.in_(bindparam("names")))
    .order_by(OutboxJob.run_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)

logger = logging.getLogger(__name__)


async def run_due_jobs(runtime: Runtime, handlers: Mapping[str, JobHandler]) -> None:
    """Run the jobs named in `handlers` until none is due. A failed job is retried with backoff.

    The job's row stays locked while its handler runs: other workers skip it, and it becomes
    available again as soon as a crashed worker's connection closes.
    """
    while True:
        async with runtime.database.begin() as session:
            job = await session.scalar(CLAIM_DUE_JOB, {"names": list(handlers)})
            if job is None:
                return
            try:
                await handlers[job.name](runtime, job.payload)
            except Exception:
                job.failure_count += 1
                job.run_at = func.clock_timestamp() + compute_retry_delay(job.failure_count)
                logger.exception("Job %s (%s) failed %d times", job.id, job.name, job.failure_count)
            else:
                await session.delete(job)


def compute_retry_delay(failure_count: int) -> timedelta:
    return timedelta(seconds=min(2**failure_count, MAX_RETRY_DELAY_SECONDS))
