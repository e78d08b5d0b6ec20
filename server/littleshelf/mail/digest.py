"""Loads what a weekly email shows."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from sqlalchemy import Date, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.catalog.service import Catalog
from littleshelf.children.models import Child
from littleshelf.families.models import Family, Member
from littleshelf.observations.models import OBSERVATION_LOCAL_TIME, Observation

# Mail clients truncate long messages, which would hide the unsubscribe link.
MAX_NOTES_PER_CHILD = 40

AUTHOR_DATE = cast(OBSERVATION_LOCAL_TIME, Date)


@dataclass(frozen=True, kw_only=True)
class DigestNote:
    day: date
    text: str
    author_name: str | None
    activity_title: str | None
    has_photo: bool


@dataclass(frozen=True, kw_only=True)
class ChildDigest:
    name: str
    notes: list[DigestNote]
    # Includes the notes beyond MAX_NOTES_PER_CHILD.
    note_count: int


@dataclass(frozen=True, kw_only=True)
class WeeklyDigest:
    family_name: str
    week_start: date
    # Only the children who have notes in the week.
    children: list[ChildDigest]


async def load_weekly_digest(
    session: AsyncSession, *, catalog: Catalog, week_start: date
) -> WeeklyDigest:
    """Load the week of the one family that `session` is restricted to."""
    family = (await session.scalars(select(Family))).one()
    children = await session.scalars(
        select(Child).where(Child.family_id == family.id).order_by(Child.created_at)
    )
    child_digests = [
        await load_child_digest(session, catalog=catalog, child=child, week_start=week_start)
        for child in children
    ]
    return WeeklyDigest(
        family_name=family.name,
        week_start=week_start,
        children=[digest for digest in child_digests if digest.notes],
    )


async def load_child_digest(
    session: AsyncSession, *, catalog: Catalog, child: Child, week_start: date
) -> ChildDigest:
    utc_start = datetime.combine(week_start, time.min, UTC)
    result = await session.execute(
        select(Observation, AUTHOR_DATE, Member.display_name, func.count().over().label("total"))
        .outerjoin(Member, Member.user_id == Observation.author_id)
        .where(
            Observation.family_id == child.family_id,
            Observation.child_id == child.id,
            # This range lets the index narrow the search; the next condition is the exact one.
            Observation.observed_at.between(
                utc_start - timedelta(days=1), utc_start + timedelta(days=8)
            ),
            AUTHOR_DATE.between(week_start, week_start + timedelta(days=6)),
        )
        .order_by(AUTHOR_DATE, Observation.observed_at)
        .limit(MAX_NOTES_PER_CHILD)
    )
    rows = result.all()
    notes = [
        DigestNote(
            day=day,
            text=observation.note,
            author_name=author_name,
            activity_title=get_activity_title(catalog, observation.activity_id),
            has_photo=observation.photo_state == "uploaded",
        )
        for observation, day, author_name, _total in rows
    ]
    return ChildDigest(name=child.name, notes=notes, note_count=rows[0].total if rows else 0)


def get_activity_title(catalog: Catalog, activity_id: str | None) -> str | None:
    activity = catalog.activities_by_id.get(activity_id or "")
    return activity.title if activity else None
