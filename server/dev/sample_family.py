"""Loads sample_family.toml, placing its records relative to today in the local time zone."""

import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.billing_store import FakeBillingStore
from dev.settings import DevSettings
from littleshelf.billing.service import bind_subscription
from littleshelf.children.models import Child
from littleshelf.database.base import FamilyRecord
from littleshelf.database.sessions import Database
from littleshelf.families.invite_codes import save_with_new_invite_code
from littleshelf.families.models import Family, Member
from littleshelf.growth.models import GrowthRecord
from littleshelf.inbox.models import InboxItem
from littleshelf.observations.models import Observation
from littleshelf.readiness.models import ReadinessMark
from littleshelf.reflections.models import WeeklyReflection
from littleshelf.schedule.models import ScheduleEntry
from littleshelf.shelf.models import ShelfEvent, ShelfItem
from littleshelf.users.models import User

SAMPLE_PATH = Path(__file__).with_suffix(".toml")
INBOX_DAY_COUNT = 7
UNREAD_DAY_COUNT = 1

Sample = dict[str, Any]


def get_past_date(days_ago: int) -> date:
    return datetime.now().astimezone().date() - timedelta(days=days_ago)


def get_past_time(days_ago: int, time_of_day: str = "08:00") -> datetime:
    local_time = datetime.combine(get_past_date(days_ago), time.fromisoformat(time_of_day))
    return min(local_time.astimezone(), datetime.now().astimezone())


def get_utc_offset_minutes(local_time: datetime) -> int:
    return (local_time.utcoffset() or timedelta()) // timedelta(minutes=1)


@dataclass
class ChildRecordBuilder:
    child: Child
    sample: Sample
    users_by_name: dict[str, User]

    def build_records(self) -> Iterator[FamilyRecord]:
        child_id = self.child.id
        for activity_id, value in self.sample["readiness"].items():
            yield ReadinessMark(
                child_id=child_id, activity_id=activity_id, value=value, updated_at=get_past_time(2)
            )
        for days_ago, height_cm, weight_kg in self.sample["growth"]:
            yield GrowthRecord(
                child_id=child_id,
                date=get_past_date(days_ago),
                height_cm=height_cm,
                weight_kg=weight_kg,
            )
        for entry in self.sample["schedule"]:
            yield ScheduleEntry(child_id=child_id, **entry)
        monday = get_past_date(get_past_date(0).weekday())
        for weeks_ago, text in enumerate(self.sample["reflections"], start=1):
            week_start = monday - timedelta(weeks=weeks_ago)
            yield WeeklyReflection(child_id=child_id, week_start=week_start, text=text, version=1)
        for position, item in enumerate(self.sample["shelf"]):
            yield from self._build_shelf_records(position, item)
        for note in reversed(self.sample["notes"]):
            yield from self._build_note_records(note)

    def _build_shelf_records(self, position: int, item: Sample) -> Iterator[FamilyRecord]:
        activity_key = {"child_id": self.child.id, "activity_id": item["activity"]}
        user_id = self.users_by_name[item["by"]].id
        event_times = {
            event_type: get_past_time(item[event_type])
            for event_type in ("added", "finished")
            if event_type in item
        }
        yield ShelfItem(
            **activity_key,
            position=position,
            status="finished" if "finished" in event_times else "on_shelf",
            added_by=user_id,
            added_at=event_times["added"],
            finished_at=event_times.get("finished"),
        )
        for event_type, occurred_at in event_times.items():
            yield ShelfEvent(
                **activity_key,
                type=event_type,
                actor_id=user_id,
                occurred_at=occurred_at,
                utc_offset_minutes=get_utc_offset_minutes(occurred_at),
            )

    def _build_note_records(self, note: Sample) -> Iterator[FamilyRecord]:
        observed_at = get_past_time(note["days_ago"], note["time"])
        observation = Observation(
            id=uuid4(),
            child_id=self.child.id,
            author_id=self.users_by_name[note["by"]].id,
            note=note["text"],
            activity_id=note.get("activity"),
            observed_at=observed_at,
            utc_offset_minutes=get_utc_offset_minutes(observed_at),
        )
        yield observation
        for user in self.users_by_name.values():
            if note["days_ago"] <= INBOX_DAY_COUNT and user.id != observation.author_id:
                yield InboxItem(
                    recipient_id=user.id,
                    type="observation",
                    target_ref=str(observation.id),
                    actor_id=observation.author_id,
                    child_id=self.child.id,
                    read=note["days_ago"] > UNREAD_DAY_COUNT,
                    created_at=observed_at,
                )


async def insert_family(session: AsyncSession, sample: Sample, users: list[User]) -> Family:
    """Insert `users` and their family, which the first of them owns."""
    session.add_all(users)
    await session.flush()
    family = Family(
        name=sample["name"],
        owner_id=users[0].id,
        created_at=get_past_time(sample["created_days_ago"]),
    )
    await save_with_new_invite_code(session, family)
    session.add_all(
        Member(
            family_id=family.id,
            user_id=user.id,
            role="owner" if user.id == family.owner_id else "member",
            display_name=user.display_name,
            joined_at=family.created_at + timedelta(days=index),
        )
        for index, user in enumerate(users)
    )
    return family


async def insert_child(
    session: AsyncSession, sample: Sample, family: Family, users: list[User]
) -> None:
    child = Child(
        family_id=family.id, birth_date=get_past_date(sample["age_days"]), **sample["profile"]
    )
    session.add(child)
    await session.flush()
    builder = ChildRecordBuilder(child, sample, {user.display_name: user for user in users})
    for record in builder.build_records():
        record.family_id = family.id
        session.add(record)


async def subscribe_family(session: AsyncSession, family: Family, store: FakeBillingStore) -> None:
    store.set_expiry(family.owner_id, get_past_time(0) + timedelta(days=365))
    entitlement = store.sign_entitlement(family.owner_id)
    status = await store.verify_entitlement(entitlement)
    await bind_subscription(session, family=family, entitlement=entitlement, status=status)


async def load_sample_family(settings: DevSettings) -> None:
    """Insert the sample family, unless one of its accounts exists."""
    sample = tomllib.loads(SAMPLE_PATH.read_text(encoding="utf-8"))
    database = Database(settings.database_url)
    async with database.begin() as session:
        if await session.scalar(select(User.id).where(User.subject.in_(sample["members"]))) is None:
            users = [
                User(
                    auth_provider="google",
                    subject=subject,
                    display_name=display_name,
                    email=f"{subject}@example.com",
                )
                for subject, display_name in sample["members"].items()
            ]
            family = await insert_family(session, sample, users)
            await subscribe_family(session, family, FakeBillingStore(settings))
            for child_sample in sample["children"]:
                await insert_child(session, child_sample, family, users)
    await database.close()
