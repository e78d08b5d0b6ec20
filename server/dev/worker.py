"""Development entry point of Celery: `celery --app dev.worker worker --beat`."""

from dev.services import create_dev_services
from dev.settings import DevSettings
from littleshelf.worker import create_celery_app

settings = DevSettings()
app = create_celery_app(settings, create_dev_services(settings))
# The in-memory scheduler leaves no schedule file behind.
app.conf.update(beat_scheduler="celery.beat:Scheduler", worker_concurrency=2)
