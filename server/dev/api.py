"""Development entry point of the API: `uvicorn dev.api:app`."""

from dev.app import create_dev_app
from dev.services import create_dev_services
from dev.settings import DevSettings

settings = DevSettings()
app = create_dev_app(settings, create_dev_services(settings))
