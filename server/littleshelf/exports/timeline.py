"""Merges a child's notes, finished activities and reflections into one chronological stream."""

from collections import deque
from collections.abc import AsyncIterator
from datetime import datetime, time, timedelta
from typing import Literal, NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.children.models import Child
from littleshelf.exports.rows import stream_rows
from littleshelf.observations.models import OBSERVATION_LOCAL_TIME, Observation
from littleshelf.reflections.models import WeeklyReflection
from littleshelf.shelf.models import ShelfEvent


class TimelineEntry(NamedTuple):
    kind: Literal["note", "finished", "reflection"]
    # Naive, so that entries from different time zones sort by the day that their author saw.
    local_time: datetime
    record: Observation | ShelfEvent | WeeklyReflection


async def generate_timeline(session: AsyncSession, child: Child) -> AsyncIterator[TimelineEntry]:
    other_entries = deque(await list_other_entries(session, child))
    query = select(Observation).filter_by(child_id=child.id).order_by(OBSERVATION_LOCAL_TIME)
    async for observation in stream_rows(session, query):
        local_time = observation.local_time.replace(tzinfo=None)
        while other_entries and other_entries[0].local_time < local_time:
            yield other_entries.popleft()
        yield TimelineEntry("note", local_time, observation)
    for entry in other_entries:
        yield entry


async def list_other_entries(session: AsyncSession, child: Child) -> list[TimelineEntry]:
    """Return the entries that are not notes, which are few enough to sort in memory."""
    events = await session.scalars(select(ShelfEvent).filter_by(child_id=child.id, type="finished"))
    entries = [
        TimelineEntry("finished", event.local_time.replace(tzinfo=None), event) for event in events
    ]
    reflections = await session.scalars(
        select(WeeklyReflection).filter_by(child_id=child.id).where(WeeklyReflection.text != "")
    )
    for reflection in reflections:
        week_end = datetime.combine(reflection.week_start + timedelta(days=6), time.max)
        entries.append(TimelineEntry("reflection", week_end, reflection))
    return sorted(entries, key=lambda entry: entry.local_time)
