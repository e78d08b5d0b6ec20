from datetime import timedelta

from sqlalchemy import func, select, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from dev.database import connect_to_server, create_database_if_absent, get_database_name
from littleshelf.database.sessions import Database
from tests.support.bodies import build_observation
from tests.support.callers import parse_error


async def test_failed_commit_is_not_acknowledged(family, owner, monkeypatch):
    async def fail_commit(_session):
        raise OperationalError("COMMIT", None, ConnectionResetError())

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    response = await owner.post("/observations", build_observation(family.child_id))

    assert parse_error(response) == (503, "service_unavailable")


async def test_repeatable_read_does_not_outlast_its_session(settings):
    database = Database(settings.database_url, pool_size=1)
    isolation_levels = []
    for repeatable_read in (True, False):
        async with database.begin(repeatable_read=repeatable_read) as session:
            isolation_levels.append(await session.scalar(text("SHOW transaction_isolation")))
    await database.close()

    assert isolation_levels == ["repeatable read", "read committed"]


async def test_times_are_read_in_utc_whatever_the_database_default(unused_database_url):
    create_database_if_absent(unused_database_url)
    with connect_to_server(unused_database_url) as connection:
        name = get_database_name(unused_database_url)
        connection.execute(text(f"ALTER DATABASE {name} SET timezone = 'America/Chicago'"))

    database = Database(unused_database_url)
    async with database.begin() as session:
        current_time = await session.scalar(select(func.now()))
    await database.close()

    assert current_time.utcoffset() == timedelta(0)
