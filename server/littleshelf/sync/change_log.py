"""Queries on the change log. Each is limited to the entries that the caller may receive."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Integer, bindparam, func, or_, select

from littleshelf.auth.context import MemberContext
from littleshelf.database.sessions import execute_statement
from littleshelf.sync.models import ChangeLogEntry, SyncEpoch


class LogEntry(NamedTuple):
    table_name: str
    entity_id: UUID
    revision: int


class LogHead(NamedTuple):
    epoch: UUID
    revision: int


IS_IN_FAMILY = ChangeLogEntry.family_id == bindparam("family_id")
IS_VISIBLE = IS_IN_FAMILY & or_(
    ChangeLogEntry.recipient_id.is_(None), ChangeLogEntry.recipient_id == bindparam("user_id")
)
SELECT_HEAD = select(
    SyncEpoch.value, select(func.max(ChangeLogEntry.revision)).where(IS_IN_FAMILY).scalar_subquery()
)
# The planner expects a family of average size. If it saw a limit above that size, it would sort
# the family's whole log for each page instead of following the index, so a subquery hides it.
PAGE_SIZE = select(bindparam("limit", type_=Integer)).scalar_subquery()
SELECT_ENTRIES = (
    select(ChangeLogEntry.table_name, ChangeLogEntry.entity_id, ChangeLogEntry.revision)
    .where(IS_VISIBLE)
    .limit(PAGE_SIZE)
)
SELECT_ENTRIES_AFTER = SELECT_ENTRIES.where(
    ChangeLogEntry.revision > bindparam("revision")
).order_by(ChangeLogEntry.revision)
SELECT_LIVE_ENTRIES = SELECT_ENTRIES.where(
    ChangeLogEntry.table_name.in_(bindparam("table_names", literal_execute=True)),
    ChangeLogEntry.revision <= bindparam("max_revision"),
    ~ChangeLogEntry.is_deleted,
).order_by(ChangeLogEntry.revision.desc())
COUNT_LIVE_ENTRIES = select(func.count()).where(IS_VISIBLE, ~ChangeLogEntry.is_deleted)


def bind_caller(context: MemberContext, **parameters: object) -> dict[str, object]:
    return {"family_id": context.family_id, "user_id": context.user_id, **parameters}


async def get_head(context: MemberContext) -> LogHead:
    result = await execute_statement(context.session, SELECT_HEAD, bind_caller(context))
    return LogHead(*result.one())


async def list_entries_after(
    context: MemberContext, *, revision: int, limit: int
) -> list[LogEntry]:
    """Return the entries after `revision`, oldest first, deletions included."""
    result = await execute_statement(
        context.session, SELECT_ENTRIES_AFTER, bind_caller(context, revision=revision, limit=limit)
    )
    return [LogEntry(*row) for row in result.all()]


async def list_live_entries(
    context: MemberContext, *, table_names: list[str], max_revision: int, limit: int
) -> list[LogEntry]:
    """Return the entries of existing rows up to `max_revision`, newest first."""
    result = await execute_statement(
        context.session,
        SELECT_LIVE_ENTRIES,
        bind_caller(context, table_names=table_names, max_revision=max_revision, limit=limit),
    )
    return [LogEntry(*row) for row in result.all()]


async def count_live_entries(context: MemberContext) -> int:
    result = await execute_statement(context.session, COUNT_LIVE_ENTRIES, bind_caller(context))
    return int(result.scalar_one())
