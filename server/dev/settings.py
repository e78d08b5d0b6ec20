from pathlib import Path
from typing import Self

from pydantic import Field, SecretStr, model_validator

from littleshelf.database.sessions import build_engine_url
from littleshelf.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """`Settings` with a default for every value."""

    database_url: str = Field(
        default="postgresql://localhost/littleshelf_dev", validation_alias="DATABASE_URL"
    )
    # Replaces the database name in DATABASE_URL, to use another database on the same server.
    database_name: str | None = None
    session_secret: SecretStr = SecretStr("development-only-session-secret-0")
    apple_bundle_id: str = "dev-apple-client"
    apple_services_id: str = "dev-apple-browser-client"
    google_client_id: str = "dev-google-client"
    public_url: str = "http://127.0.0.1:8000"
    # Empty means the application's database, so that development needs no Redis.
    broker_url: str = ""
    data_directory: Path = SERVER_DIRECTORY / ".dev-data"

    @model_validator(mode="after")
    def derive_urls(self) -> Self:
        url = build_engine_url(self.database_url)
        url = url.set(database=self.database_name or url.database or "littleshelf_dev")
        self.database_url = url.render_as_string(hide_password=False)
        self.broker_url = self.broker_url or f"sqla+{self.database_url}"
        return self
