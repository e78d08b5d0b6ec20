from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

CONTENT_DIRECTORY = Path(__file__).parent / "catalog" / "content"


class DatabaseSettings(BaseSettings):
    """The settings that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(
        env_prefix="LITTLESHELF_", populate_by_name=True, hide_input_in_errors=True
    )

    database_url: str = Field(validation_alias="DATABASE_URL", repr=False)
    database_pool_size: int = Field(default=10, ge=3)


class Settings(DatabaseSettings):
    """Settings of the API and the worker, read from `LITTLESHELF_*` environment variables."""

    session_secret: SecretStr = Field(min_length=32)
    apple_client_ids: list[str] = Field(min_length=1)
    google_client_ids: list[str] = Field(min_length=1)
    public_url: str
    broker_url: str = Field(repr=False)
    content_directory: Path = CONTENT_DIRECTORY
