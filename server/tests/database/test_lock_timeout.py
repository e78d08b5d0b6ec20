from dataclasses import replace

import pytest
from sqlalchemy import select

from littleshelf.database import sessions
from littleshelf.families.models import Family
from tests.support.bodies import build_observation
from tests.support.callers import parse_error


@pytest.fixture
async def short_lock_timeout(app, runtime, settings, monkeypatch):
    options = sessions.CONNECTION_OPTIONS.replace("lock_timeout=15s", "lock_timeout=50ms")
    monkeypatch.setattr(sessions, "CONNECTION_OPTIONS", options)
    api_database = sessions.Database(settings.database_url)
    app.state.runtime = replace(runtime, database=api_database)
    yield
    await api_database.close()


async def test_write_behind_an_abandoned_lock_is_retryable(family, database, short_lock_timeout):
    async with database.begin() as session:
        await session.execute(select(Family).with_for_update())

        response = await family.owner.post("/observations", build_observation(family.child_id))

    assert parse_error(response) == (503, "service_unavailable")
