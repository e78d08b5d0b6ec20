import hmac
from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

CONTENT_DIRECTORY = Path(__file__).parent / "catalog" / "content"


class DatabaseSettings(BaseSettings):
    """The settings that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(
        env_prefix="LITTLESHELF_", populate_by_name=True, hide_input_in_errors=True
    )

    database_url: str = Field(validation_alias="DATABASE_URL", repr=False)
    # An export holds three connections, and the short job that runs beside it two.
    database_pool_size: int = Field(default=10, ge=5)


class Settings(DatabaseSettings):
    """Settings of the API and the worker, read from `LITTLESHELF_*` environment variables."""

    session_secret: SecretStr = Field(min_length=32)
    public_url: str
    broker_url: str = Field(repr=False)
    content_directory: Path = CONTENT_DIRECTORY

    # Apple's client id is the bundle id on iOS, and the Services ID in a browser.
    apple_bundle_id: str = Field(min_length=1)
    apple_services_id: str = Field(min_length=1)
    google_client_id: str = Field(min_length=1)
    android_package_name: str = "com.littleshelf.app"
    apple_url: str = "https://appleid.apple.com"
    google_authorization_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    google_key_set_url: str = "https://www.googleapis.com/oauth2/v3/certs"

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    def derive_key(self, purpose: str) -> bytes:
        """Derive a 256-bit key, so that a token issued for one `purpose` serves no other."""
        secret = self.session_secret.get_secret_value()
        return hmac.digest(secret.encode(), purpose.encode(), "sha256")
