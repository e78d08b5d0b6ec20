"""The Celery application and the registry of background work.

The API never talks to the broker. It commits jobs to the outbox, and Celery beat has the workers
drain it.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta

from celery import Celery

from littleshelf.auth import apple_tasks
from littleshelf.auth import tasks as auth_tasks
from littleshelf.billing import tasks as billing_tasks
from littleshelf.catalog.loader import load_catalog
from littleshelf.exports import tasks as export_tasks
from littleshelf.idempotency import tasks as idempotency_tasks
from littleshelf.inbox import tasks as inbox_tasks
from littleshelf.log_redaction import install_log_redaction
from littleshelf.mail import tasks as mail_tasks
from littleshelf.outbox.runner import JobHandler, run_due_jobs
from littleshelf.push import tasks as push_tasks
from littleshelf.reminders import tasks as reminder_tasks
from littleshelf.runtime import Runtime, Services, create_runtime
from littleshelf.settings import Settings
from littleshelf.storage import tasks as storage_tasks

PeriodicTask = Callable[[Runtime], Awaitable[None]]

SHORT_JOB_HANDLERS: dict[str, JobHandler] = {
    **apple_tasks.JOB_HANDLERS,
    **billing_tasks.JOB_HANDLERS,
    **mail_tasks.JOB_HANDLERS,
    **push_tasks.JOB_HANDLERS,
    **reminder_tasks.JOB_HANDLERS,
    **storage_tasks.JOB_HANDLERS,
}
OUTBOX_POLL_INTERVAL = timedelta(seconds=2)

logger = logging.getLogger(__name__)


async def drain_outbox(runtime: Runtime) -> None:
    """Run every due job. An export can take minutes, so short jobs keep running beside it."""
    async with asyncio.TaskGroup() as tasks:
        exports = tasks.create_task(run_due_jobs(runtime, export_tasks.JOB_HANDLERS))
        while True:
            finished, _ = await asyncio.wait(
                [exports], timeout=OUTBOX_POLL_INTERVAL.total_seconds()
            )
            await run_due_jobs(runtime, SHORT_JOB_HANDLERS)
            if finished:
                return


PERIODIC_TASK_INTERVALS: dict[PeriodicTask, timedelta] = {
    drain_outbox: OUTBOX_POLL_INTERVAL,
    reminder_tasks.enqueue_due_reminders: timedelta(seconds=20),
    billing_tasks.enqueue_due_verifications: timedelta(seconds=30),
    mail_tasks.enqueue_due_weekly_emails: timedelta(minutes=1),
    auth_tasks.delete_expired_credentials: timedelta(hours=1),
    export_tasks.delete_expired_exports: timedelta(hours=1),
    idempotency_tasks.delete_expired_keys: timedelta(hours=1),
    inbox_tasks.delete_expired_inbox_items: timedelta(hours=1),
}


def create_celery_app(settings: Settings, services: Services) -> Celery:
    install_log_redaction()
    catalog = load_catalog(settings.content_directory)
    celery_app = Celery("littleshelf", broker=settings.broker_url)
    celery_app.conf.update(
        task_ignore_result=True, worker_prefetch_multiplier=1, broker_connection_max_retries=None
    )

    async def run_with_runtime(task: PeriodicTask) -> None:
        # Pooled connections belong to one event loop, and each run has its own loop.
        runtime = create_runtime(settings, services, catalog)
        try:
            await task(runtime)
        except Exception:
            # Celery's own report would quote the exception's message.
            logger.exception("Task %s failed", task.__name__)
        finally:
            await runtime.database.close()

    def register_task(task: PeriodicTask, interval: timedelta) -> None:
        @celery_app.task(name=task.__name__, shared=False)
        def run_task() -> None:
            asyncio.run(run_with_runtime(task))

        # Messages expire, so that workers do not replay a backlog of ticks after an outage.
        celery_app.conf.beat_schedule[task.__name__] = {
            "task": task.__name__,
            "schedule": interval,
            "options": {"expires": 5 * interval.total_seconds()},
        }

    for task, interval in PERIODIC_TASK_INTERVALS.items():
        register_task(task, interval)
    return celery_app
