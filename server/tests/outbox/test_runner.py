import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

from littleshelf.outbox.runner import run_due_jobs
from littleshelf.outbox.service import enqueue_job
from tests.support.jobs import make_jobs_due

JOB_NAME = "test.job"


async def commit_job(runtime, payload=None, **options):
    async with runtime.database.begin() as session:
        await enqueue_job(session, JOB_NAME, payload or {}, **options)


async def test_committed_job_runs_once(runtime):
    handler = AsyncMock()
    await commit_job(runtime, {"key": "value"})

    await run_due_jobs(runtime, {JOB_NAME: handler})
    await run_due_jobs(runtime, {JOB_NAME: handler})

    handler.assert_awaited_once_with(runtime, {"key": "value"})


async def test_job_of_a_rolled_back_transaction_never_runs(runtime):
    handler = AsyncMock()
    async with runtime.database.begin() as session:
        await enqueue_job(session, JOB_NAME, {})
        await session.rollback()

    await run_due_jobs(runtime, {JOB_NAME: handler})

    handler.assert_not_awaited()


async def test_delayed_job_does_not_run_early(runtime):
    handler = AsyncMock()
    await commit_job(runtime, delay=timedelta(hours=1))

    await run_due_jobs(runtime, {JOB_NAME: handler})

    handler.assert_not_awaited()


async def test_failed_job_is_retried_until_it_succeeds(runtime):
    handler = AsyncMock(side_effect=[ConnectionError, None])
    await commit_job(runtime)

    for _ in range(3):
        await make_jobs_due(runtime)
        await run_due_jobs(runtime, {JOB_NAME: handler})

    assert handler.await_count == 2


async def test_failed_job_does_not_block_the_next_one(runtime):
    handler = AsyncMock(side_effect=[ConnectionError, None, None])
    await commit_job(runtime, {"index": 0})
    await commit_job(runtime, {"index": 1})

    await run_due_jobs(runtime, {JOB_NAME: handler})

    handler.assert_any_await(runtime, {"index": 1})


async def test_concurrent_workers_run_each_job_once(runtime):
    handler = AsyncMock()
    for index in range(12):
        await commit_job(runtime, {"index": index})

    await asyncio.gather(*(run_due_jobs(runtime, {JOB_NAME: handler}) for _ in range(3)))

    assert sorted(call.args[1]["index"] for call in handler.await_args_list) == list(range(12))
