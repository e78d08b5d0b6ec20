"""Connections, transactions and the switch to the role that row-level security restricts."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    URL,
    Connection,
    Executable,
    Result,
    Row,
    Select,
    Text,
    bindparam,
    event,
    func,
    make_url,
    select,
    text,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine
from sqlalchemy.orm import Session, SessionTransaction

AnyQuery = Select[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]

# A host that vanishes keeps its family locks until the keepalives close its connections.
# Until then, lock_timeout keeps those families' retries from occupying every pool.
CONNECTION_OPTIONS = (
    "-c timezone=UTC -c lock_timeout=15s -c tcp_keepalives_idle=30 -c tcp_keepalives_interval=5"
)

# A migration creates one restricted role per login role.
RESTRICTED_ROLE = text("'littleshelf_restricted_' || session_user")


@cache
def add_restriction(query: AnyQuery) -> AnyQuery:
    """Make `query` also restrict its transaction to the `family_id` that it selects.

    Both settings are local to the transaction, so a pooled connection never keeps them.
    """
    return query.add_columns(
        func.set_config("role", RESTRICTED_ROLE, true()),
        func.set_config("app.family_id", query.selected_columns.family_id.cast(Text), true()),
    )


RESTRICT_TRANSACTION = add_restriction(select(bindparam("family_id").cast(Text).label("family_id")))


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg driver, so that plain `postgresql://` URLs work."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


@event.listens_for(Session, "after_begin")
def apply_family_restriction(
    session: Session, _transaction: SessionTransaction, connection: Connection
) -> None:
    if "family_id" in session.info:
        connection.execute(RESTRICT_TRANSACTION, {"family_id": session.info["family_id"]})


async def restrict_to_family(session: AsyncSession, family_id: UUID) -> None:
    """Limit the current and every later transaction of `session` to the rows of `family_id`.

    The restricted role has no access to account tables such as `users`, so finish with those
    first.
    """
    if session.info.get("family_id") == str(family_id):
        return
    await session.flush()
    session.info["family_id"] = str(family_id)
    if session.in_transaction():
        await session.execute(RESTRICT_TRANSACTION, {"family_id": str(family_id)})


async def execute_statement(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any]
) -> Result[*tuple[Any, ...]]:
    """Run a frequent `statement` on the connection of `session`, without the ORM or a flush."""
    connection = await session.connection()
    return await connection.execute(statement, parameters)


async def fetch_row(
    session: AsyncSession, query: AnyQuery, parameters: Mapping[str, Any], *, restrict: bool = False
) -> AnyRow | None:
    """Return the only row of `query`, if any, through `execute_statement`.

    With `restrict`, the same statement does the work of `restrict_to_family` for the row's
    `family_id`, which saves a round trip.
    """
    result = await execute_statement(
        session, add_restriction(query) if restrict else query, parameters
    )
    row = result.one_or_none()
    if restrict and row is not None:
        session.info["family_id"] = str(row.family_id or "")
    return row


class Database:
    def __init__(self, database_url: str, *, pool_size: int = 5) -> None:
        # hide_parameters keeps notes and names out of logged exceptions.
        self.engine = create_async_engine(
            build_engine_url(database_url),
            pool_size=pool_size,
            max_overflow=0,
            hide_parameters=True,
            connect_args={"connect_timeout": 5, "options": CONNECTION_OPTIONS},
        )

    @asynccontextmanager
    async def begin(
        self, *, family_id: UUID | None = None, repeatable_read: bool = False
    ) -> AsyncIterator[AsyncSession]:
        """Open a transaction that commits on exit and rolls back on an exception.

        Without `family_id` the transaction is unrestricted until `restrict_to_family` is called.
        """
        options = {"isolation_level": "REPEATABLE READ"} if repeatable_read else {}
        session = AsyncSession(self.engine, expire_on_commit=False, execution_options=options)
        try:
            if family_id is not None:
                await restrict_to_family(session, family_id)
            yield session
            await session.commit()
        finally:
            await session.close()

    async def close(self) -> None:
        await self.engine.dispose()
