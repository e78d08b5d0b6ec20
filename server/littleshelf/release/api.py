"""Release entry point of the API: `uvicorn littleshelf.release.api:app`."""

from littleshelf.app import create_app
from littleshelf.release.services import create_release_services
from littleshelf.settings import Settings

settings = Settings()
app = create_app(settings, create_release_services(settings))
