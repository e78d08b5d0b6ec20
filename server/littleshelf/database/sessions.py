"""Connections, transactions and the switch to the role that row-level security restricts."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import URL, Connection, event, make_url, text
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine
from sqlalchemy.orm import Session, SessionTransaction

# The first migration creates one restricted role per login role. Both settings are local to the
# transaction, so a pooled connection never keeps them.
RESTRICT_TRANSACTION = text(
    "SELECT set_config('role', 'littleshelf_restricted_' || session_user, true),"
    " set_config('app.family_id', :family_id, true)"
)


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
    await session.flush()
    session.info["family_id"] = str(family_id)
    if session.in_transaction():
        await session.execute(RESTRICT_TRANSACTION, {"family_id": str(family_id)})


class Database:
    def __init__(self, database_url: str, *, pool_size: int = 5) -> None:
        # hide_parameters keeps notes and names out of logged exceptions.
        self.engine = create_async_engine(
            build_engine_url(database_url),
            pool_size=pool_size,
            max_overflow=0,
            hide_parameters=True,
            connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
        )
        self._snapshot_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")

    @asynccontextmanager
    async def begin(
        self, *, family_id: UUID | None = None, repeatable_read: bool = False
    ) -> AsyncIterator[AsyncSession]:
        """Open a transaction that commits on exit and rolls back on an exception.

        Without `family_id` the transaction is unrestricted until `restrict_to_family` is called.
        """
        engine = self._snapshot_engine if repeatable_read else self.engine
        session = AsyncSession(engine, expire_on_commit=False)
        try:
            if family_id is not None:
                await restrict_to_family(session, family_id)
            yield session
            await session.commit()
        finally:
            await session.close()

    async def close(self) -> None:
        await self.engine.dispose()
