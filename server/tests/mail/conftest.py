import asyncio
import email
import email.policy
from datetime import datetime

import pytest
from aiosmtpd.smtp import SMTP

from littleshelf.mail.sender import SmtpSettings, create_smtp_sender
from littleshelf.mail.tasks import enqueue_due_weekly_emails
from tests.support.callers import parse_json
from tests.support.jobs import run_all_jobs


class RecordingHandler:
    """An aiosmtpd handler, which must use these method names."""

    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    """Start on the Wednesday of the week of 2027-01-04."""
    time_machine.move_to(datetime.fromisoformat("2027-01-06T12:00-06:00"), tick=False)


@pytest.fixture
def smtp_handler():
    return RecordingHandler()


@pytest.fixture
async def smtp_sender(smtp_handler):
    """The release sender, connected to a real SMTP server on loopback."""
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(smtp_handler, hostname="localhost"), "127.0.0.1", 0
    )
    async with server:
        yield create_smtp_sender(
            SmtpSettings(
                host="127.0.0.1",
                port=server.sockets[0].getsockname()[1],
                encryption="none",
                from_address="hello@example.com",
            )
        )


@pytest.fixture
def receive_mail(override_services, smtp_sender, smtp_handler, time_machine):
    """Run the mail tasks, by default on Sunday evening in Chicago; return the new messages."""
    runtime = override_services(mail_sender=smtp_sender)

    async def run_tasks(iso_time="2027-01-10T20:00-06:00"):
        smtp_handler.messages = []
        time_machine.move_to(datetime.fromisoformat(iso_time))
        await enqueue_due_weekly_emails(runtime)
        await run_all_jobs(runtime)
        return smtp_handler.messages

    return run_tasks


@pytest.fixture
async def subscriber(member):
    preferences = {"weeklyEmailEnabled": True, "timeZone": "America/Chicago"}
    parse_json(await member.patch("/me", preferences))
    return member
