"""Provokes each kind of log record with private values, under Uvicorn and Celery."""

import asyncio
import logging
from unittest.mock import AsyncMock

import httpx
import pytest
from sqlalchemy import text

from dev.app import create_dev_app
from dev.services import create_dev_services
from littleshelf import worker
from littleshelf.mail.unsubscribe import build_unsubscribe_url
from tests.support.bodies import build_observation
from tests.support.servers import serve_app

NOTE = "Carried the tray to the table."
CHILD_NAME = "Wilhelmina"
PUSH_TOKEN = "push-token-of-dad"


@pytest.fixture
def capture_request_log(settings, owner, caplog):
    """Send the owner's request through Uvicorn, and return what the server logged."""
    caplog.set_level(logging.INFO, "uvicorn")
    headers = {"Authorization": f"Bearer {owner.session_token}"}

    async def capture(method, path, json=None):
        async with (
            serve_app(create_dev_app(settings, create_dev_services(settings))) as base_url,
            httpx.AsyncClient(base_url=base_url, headers=headers) as client,
        ):
            await client.request(method, path, json=json)
        return caplog.text

    return capture


@pytest.fixture
async def failing_constraint(database):
    """Make every insert of a note fail with an error whose detail quotes the row."""
    async with database.begin() as session:
        await session.execute(
            text("ALTER TABLE observations ADD CONSTRAINT always_fails CHECK (false) NOT VALID")
        )
    yield "always_fails"
    async with database.begin() as session:
        await session.execute(text("ALTER TABLE observations DROP CONSTRAINT always_fails"))


async def test_access_log_omits_the_session_token(owner, capture_request_log):
    log = await capture_request_log("GET", "/me")

    assert "GET /me" in log
    assert owner.session_token not in log


async def test_access_log_omits_the_query_string(settings, owner, capture_request_log):
    url = httpx.URL(build_unsubscribe_url(owner.user_id, settings))

    log = await capture_request_log("GET", url.raw_path.decode())

    assert "GET /mail/unsubscribe" in log
    assert url.params["token"] not in log


async def test_refused_request_omits_its_body(capture_request_log):
    log = await capture_request_log("POST", "/children", {"name": CHILD_NAME})

    assert "422" in log
    assert CHILD_NAME not in log


async def test_database_error_omits_the_row(family, failing_constraint, capture_request_log):
    body = build_observation(family.child_id, note=NOTE)

    log = await capture_request_log("POST", "/observations", body)

    assert f"constraint={failing_constraint}" in log
    assert NOTE not in log


async def test_response_validation_error_omits_its_input(family, monkeypatch, capture_request_log):
    incomplete_child = {"name": CHILD_NAME}
    monkeypatch.setattr(
        "littleshelf.children.service.update_child", AsyncMock(return_value=incomplete_child)
    )

    log = await capture_request_log("PATCH", f"/children/{family.child_id}", {})

    assert "ResponseValidationError" in log
    assert CHILD_NAME not in log


async def test_failed_job_omits_the_provider_message(family, member, override_services, caplog):
    await member.patch("/me", {"pushToken": PUSH_TOKEN})
    await family.create_observation()
    push_sender = AsyncMock()
    push_sender.send_message.side_effect = RuntimeError(f"Unknown device {PUSH_TOKEN}")

    await worker.drain_outbox(override_services(push_sender=push_sender))

    assert "RuntimeError" in caplog.text
    assert PUSH_TOKEN not in caplog.text


async def test_failed_celery_task_omits_the_exception_message(settings, monkeypatch, caplog):
    monkeypatch.setattr(worker, "run_due_jobs", AsyncMock(side_effect=RuntimeError(NOTE)))
    celery_app = worker.create_celery_app(settings, create_dev_services(settings))

    await asyncio.to_thread(celery_app.tasks["drain_outbox"].apply)

    assert "RuntimeError" in caplog.text
    assert NOTE not in caplog.text
