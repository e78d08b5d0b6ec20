from datetime import UTC, datetime
from email.message import Message
from typing import cast

from fastapi_mail import MessageSchema

from dev.settings import DevSettings
from littleshelf.mail.sender import SmtpSettings, create_smtp_sender


class DirectoryMailSender:
    """A `MailSender` that writes each message, as fastapi-mail would send it, to an .eml file."""

    def __init__(self, settings: DevSettings) -> None:
        self._directory = settings.data_directory / "mail"
        self._encoder = create_smtp_sender(SmtpSettings(host="", from_address="hello@example.com"))

    async def send_message(self, message: MessageSchema) -> None:
        mime_message = cast(Message, await self._encoder.get_message(message))
        self._directory.mkdir(parents=True, exist_ok=True)
        path = self._directory / f"{datetime.now(UTC):%Y%m%d-%H%M%S-%f}.eml"
        path.write_bytes(mime_message.as_bytes())
