from dataclasses import replace

from littleshelf.database.sessions import Database
from tests.support.callers import parse_error, parse_json
from tests.support.processes import reserve_closed_port


async def test_health_check_passes_with_a_database(client):
    assert parse_json(await client.get("/health")) == {"status": "ok"}


async def test_unreachable_database_is_reported_as_unavailable(app, runtime, client):
    with reserve_closed_port() as port:
        database = Database(f"postgresql://127.0.0.1:{port}/absent")
        app.state.runtime = replace(runtime, database=database)

        assert parse_error(await client.get("/health")) == (503, "service_unavailable")
