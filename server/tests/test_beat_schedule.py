import pytest

from dev.services import create_dev_services
from littleshelf.worker import create_celery_app


@pytest.mark.parametrize(
    "task_name", ["enqueue_due_reminders", "enqueue_due_verifications", "enqueue_due_weekly_emails"]
)
def test_beat_schedules_a_registered_task(settings, task_name):
    celery_app = create_celery_app(settings, create_dev_services(settings))

    assert celery_app.conf.beat_schedule[task_name]["task"] in celery_app.tasks
