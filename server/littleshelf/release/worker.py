"""Release entry point of Celery: `celery --app littleshelf.release.worker worker` or `beat`."""

from littleshelf.release.services import create_release_services
from littleshelf.settings import Settings
from littleshelf.worker import create_celery_app

settings = Settings()
app = create_celery_app(settings, create_release_services(settings))
