from typing import Literal, Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema
from pydantic import EmailStr, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SMTP_TIMEOUT_SECONDS = 15


class MailSender(Protocol):
    async def send_message(self, message: MessageSchema) -> None: ...


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="LITTLESHELF_SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    encryption: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    from_address: EmailStr


def create_smtp_sender(settings: SmtpSettings) -> FastMail:
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.host,
            MAIL_PORT=settings.port,
            MAIL_STARTTLS=settings.encryption == "starttls",
            MAIL_SSL_TLS=settings.encryption == "tls",
            USE_CREDENTIALS=bool(settings.username),
            MAIL_USERNAME=settings.username,
            MAIL_PASSWORD=settings.password,
            MAIL_FROM=settings.from_address,
            MAIL_FROM_NAME="Little Shelf",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )
