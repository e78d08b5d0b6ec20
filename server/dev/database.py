"""Creates, migrates and drops development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, text

from dev.settings import SERVER_DIRECTORY
from littleshelf.database.sessions import build_engine_url

TERMINATE_OWN_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = :name AND usename = session_user"
)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    """Connect to the `postgres` maintenance database on the server of `database_url`."""
    engine = create_engine(
        build_engine_url(database_url).set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": 5},
    )
    with engine.connect() as connection:
        yield connection


def get_database_name(database_url: str) -> str:
    return str(build_engine_url(database_url).database)


def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        # WITH (FORCE) can fail for a non-superuser while autovacuum is in the database.
        connection.execute(TERMINATE_OWN_CONNECTIONS, {"name": name})
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name}"))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
