from dataclasses import replace
from pathlib import Path
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import event, text

from dev.app import create_dev_app
from dev.database import (
    connect_to_server,
    create_database_if_absent,
    drop_database,
    get_database_name,
    migrate_database,
)
from dev.identity_provider import FakeIdentityProvider
from dev.services import create_dev_services
from dev.settings import DevSettings
from tests.support.callers import sign_in
from tests.support.families import create_family
from tests.support.local_provider import LocalProvider
from tests.support.servers import serve_app

pytest_plugins = [
    "tests.support.release_fixtures",
    "tests.support.storage_fixtures",
]

FIXTURE_CONTENT_DIRECTORY = Path(__file__).parent / "support" / "content"


def disable_synchronous_commit(database_url):
    """Let commits return before they reach the disk, since test data need not survive a crash."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    """Settings for a migrated database that belongs to this pytest process."""
    settings = DevSettings(
        database_name=f"littleshelf_test_{uuid4().hex}",
        content_directory=FIXTURE_CONTENT_DIRECTORY,
        data_directory=tmp_path_factory.mktemp("data"),
        public_url="http://api.test",
        # Four pytest processes and their servers share PostgreSQL's default of 100 connections.
        database_pool_size=6,
    )
    create_database_if_absent(settings.database_url)
    try:
        disable_synchronous_commit(settings.database_url)
        migrate_database(settings.database_url)
        yield settings
    finally:
        drop_database(settings.database_url)


@pytest.fixture
def unused_database_url():
    """The URL of a database that does not exist yet, and is dropped after the test."""
    database_url = DevSettings(database_name=f"littleshelf_test_{uuid4().hex}").database_url
    yield database_url
    drop_database(database_url)


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_dev_app(settings, create_dev_services(settings))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def app(shared_app):
    """The API, with no accounts, families or pending jobs. A test may replace its runtime."""
    runtime = shared_app.state.runtime
    async with runtime.database.begin() as session:
        for table_name in ("families", "users", "outbox_jobs"):
            await session.execute(text(f"DELETE FROM {table_name}"))
    yield shared_app
    shared_app.state.runtime = runtime


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def database(runtime):
    return runtime.database


@pytest.fixture
def override_services(app, runtime):
    """Replace services of the API for one test. Returns the resulting runtime."""

    def replace_services(**services):
        app.state.runtime = replace(runtime, services=replace(runtime.services, **services))
        return app.state.runtime

    return replace_services


@pytest.fixture
async def client(app, settings):
    """An HTTP client without credentials."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        yield client


@pytest.fixture(scope="session")
def identity_provider(settings):
    return FakeIdentityProvider(settings)


@pytest.fixture(scope="module")
async def shared_local_provider(settings, tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("provider")
    provider = LocalProvider(settings.model_copy(update={"data_directory": data_directory}))
    async with serve_app(provider.app) as provider.url:
        yield provider


@pytest.fixture
def local_provider(shared_local_provider):
    """Apple and Google on loopback, with a signing key other than that of the test logins."""
    shared_local_provider.reset_state()
    return shared_local_provider


@pytest.fixture
async def new_user(client):
    """A signed-in user without a family."""
    return await sign_in(client)


@pytest.fixture
async def family(client, database):
    """A family without Plus that has an owner and one child."""
    return await create_family(client, database)


@pytest.fixture
async def other_family(client, database):
    return await create_family(client, database)


@pytest.fixture
def owner(family):
    return family.owner


@pytest.fixture
async def member(family):
    """A second caregiver in `family`."""
    return await family.add_member()


@pytest.fixture
def executed_statements(database):
    """The SQL statements that the API has sent since the list was last cleared."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(database.engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(database.engine.sync_engine, "before_cursor_execute", record_statement)
