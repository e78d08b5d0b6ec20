"""Builds one page of GET /sync.

A first synchronization fixes the current revision in its cursor, and backfills the rows that
exist at that revision, stage by stage and newest first. Whatever changes meanwhile gets a higher
revision, so it follows as an ordinary change once the backfill is complete.
"""

from collections import defaultdict
from uuid import UUID

from littleshelf.auth.context import MemberContext
from littleshelf.errors import ConflictError
from littleshelf.sync import change_log
from littleshelf.sync.change_log import LogEntry, LogHead
from littleshelf.sync.cursor import Backfill, Cursor, decode_cursor, encode_cursor
from littleshelf.sync.entities import BACKFILL_STAGES, ENTITIES
from littleshelf.sync.schemas import Change, SyncResponse


async def pull_changes(
    context: MemberContext, *, encoded_cursor: str | None, limit: int
) -> SyncResponse:
    head = await change_log.get_head(context)
    if encoded_cursor:
        cursor = decode_cursor(encoded_cursor)
        validate_cursor(context, cursor, head)
    else:
        cursor = await create_first_cursor(context, head)

    entries = await advance_backfill(context, cursor, limit)
    if len(entries) < limit and cursor.revision < head.revision:
        entries += await advance_revision(context, cursor, head, limit - len(entries))

    remaining_count = head.revision - cursor.revision
    if cursor.backfill is not None:
        remaining_count += max(cursor.backfill.remaining_count, 1)
    return SyncResponse(
        changes=await load_changes(context, entries),
        cursor=encode_cursor(cursor),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
    )


def validate_cursor(context: MemberContext, cursor: Cursor, head: LogHead) -> None:
    if (
        cursor.epoch != head.epoch
        or cursor.family_id != context.family_id
        or cursor.revision > head.revision
    ):
        raise ConflictError(
            "cursor_expired", "cursor does not match the change log; omit it to restart"
        )


async def create_first_cursor(context: MemberContext, head: LogHead) -> Cursor:
    backfill = Backfill(
        stage_index=0,
        max_revision=head.revision,
        remaining_count=await change_log.count_live_entries(context),
    )
    return Cursor(
        epoch=head.epoch, family_id=context.family_id, revision=head.revision, backfill=backfill
    )


async def advance_backfill(context: MemberContext, cursor: Cursor, limit: int) -> list[LogEntry]:
    """Return up to `limit` entries of the backfill, and move `cursor` past them."""
    entries: list[LogEntry] = []
    while cursor.backfill is not None and len(entries) < limit:
        backfill = cursor.backfill
        stage_entries = await change_log.list_live_entries(
            context,
            table_names=[entity.table_name for entity in BACKFILL_STAGES[backfill.stage_index]],
            max_revision=backfill.max_revision,
            limit=limit - len(entries),
        )
        entries += stage_entries
        backfill.remaining_count -= len(stage_entries)
        if len(entries) == limit:
            backfill.max_revision = entries[-1].revision - 1
        elif backfill.stage_index + 1 < len(BACKFILL_STAGES):
            backfill.stage_index += 1
            backfill.max_revision = cursor.revision
        else:
            cursor.backfill = None
    return entries


async def advance_revision(
    context: MemberContext, cursor: Cursor, head: LogHead, limit: int
) -> list[LogEntry]:
    """Return up to `limit` entries after `cursor.revision`, and move `cursor` past them."""
    entries = await change_log.list_entries_after(context, revision=cursor.revision, limit=limit)
    cursor.revision = entries[-1].revision if len(entries) == limit else head.revision
    return entries


async def load_changes(context: MemberContext, entries: list[LogEntry]) -> list[Change]:
    """Load the current record of each entry, with one statement per entity type on the page."""
    ids_by_table_name: dict[str, list[UUID]] = defaultdict(list)
    for entry in entries:
        ids_by_table_name[entry.table_name].append(entry.entity_id)

    changes: list[Change] = []
    for entity in ENTITIES:
        if ids := ids_by_table_name.get(entity.table_name):
            records = await entity.load_records(context.session, ids)
            changes += [
                Change(
                    entity_type=entity.entity_type,
                    entity_id=entity_id,
                    record=records.get(entity_id),
                )
                for entity_id in ids
            ]
    return changes
