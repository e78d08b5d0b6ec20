import asyncio
from datetime import UTC, datetime
from unittest.mock import AsyncMock

import pytest

from littleshelf.outbox import due_rows
from littleshelf.reminders.schedule import compute_next_reminder_time
from littleshelf.reminders.tasks import ADD_REMINDER_JOB, add_reminder, enqueue_due_reminders
from littleshelf.users.models import User
from littleshelf.worker import drain_outbox
from tests.support.callers import parse_json, sign_in
from tests.support.jobs import list_job_names

PREFERENCES = {"reminderEnabled": True, "reminderTime": "19:00", "timeZone": "America/Chicago"}
FIRST_DUE_TIME = "2027-03-13T19:00-06:00"


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-03-13T12:00-06:00"), tick=False)


@pytest.fixture
async def subscriber(owner):
    parse_json(await owner.patch("/me", PREFERENCES))
    return owner


@pytest.fixture
def run_beat_at(runtime, time_machine):
    async def run_tasks(iso_time):
        time_machine.move_to(datetime.fromisoformat(iso_time))
        await enqueue_due_reminders(runtime)
        await drain_outbox(runtime)

    return run_tasks


async def list_reminders(caller):
    return [item for item in await caller.list_records("inboxItem") if item["type"] == "reminder"]


@pytest.mark.parametrize(
    ("now", "reminder_time", "expected_time"),
    [
        pytest.param("2027-03-13T18:59-06:00", "19:00", "2027-03-13T19:00-06:00", id="today"),
        pytest.param("2027-03-13T19:00-06:00", "19:00", "2027-03-14T19:00-05:00", id="dst-start"),
        pytest.param("2027-11-06T19:00-05:00", "19:00", "2027-11-07T19:00-06:00", id="dst-end"),
        pytest.param("2027-03-14T01:00-06:00", "02:30", "2027-03-14T03:30-05:00", id="skipped"),
        pytest.param("2027-11-07T01:30-05:00", "01:30", "2027-11-08T01:30-06:00", id="repeated"),
    ],
)
def test_next_reminder_follows_the_local_clock(time_machine, now, reminder_time, expected_time):
    time_machine.move_to(datetime.fromisoformat(now))
    user = User(reminder_enabled=True, reminder_time=reminder_time, time_zone="America/Chicago")

    assert compute_next_reminder_time(user) == datetime.fromisoformat(expected_time)


async def test_no_reminder_arrives_early(subscriber, run_beat_at):
    await run_beat_at("2027-03-13T18:59-06:00")

    assert await list_reminders(subscriber) == []


async def test_reminder_reaches_only_its_member(subscriber, member, run_beat_at):
    await run_beat_at(FIRST_DUE_TIME)

    assert len(await list_reminders(subscriber)) == 1
    assert await list_reminders(member) == []


async def test_reminder_after_the_clock_change_replaces_the_previous_one(subscriber, run_beat_at):
    await run_beat_at(FIRST_DUE_TIME)
    await subscriber.post("/inbox-items/read-all")

    await run_beat_at("2027-03-14T19:00-05:00")

    [reminder] = await list_reminders(subscriber)
    assert (reminder["createdAt"], reminder["read"]) == ("2027-03-15T00:00:00Z", False)


async def test_reminder_follows_a_new_time_zone(subscriber, run_beat_at):
    await subscriber.patch("/me", {"timeZone": "America/New_York"})

    await run_beat_at("2027-03-13T19:00-05:00")

    assert len(await list_reminders(subscriber)) == 1


async def test_disabled_reminder_does_not_arrive(subscriber, run_beat_at):
    await subscriber.patch("/me", {"reminderEnabled": False})

    await run_beat_at(FIRST_DUE_TIME)

    assert await list_reminders(subscriber) == []


async def test_resending_preferences_does_not_skip_a_due_reminder(
    subscriber, run_beat_at, time_machine
):
    time_machine.move_to(datetime.fromisoformat(FIRST_DUE_TIME))
    await subscriber.patch("/me", PREFERENCES)

    await run_beat_at(FIRST_DUE_TIME)

    assert len(await list_reminders(subscriber)) == 1


async def test_repeated_job_leaves_a_read_reminder_read(runtime, subscriber):
    payload = {"user_id": subscriber.user_id, "due_at": FIRST_DUE_TIME}
    await add_reminder(runtime, payload)
    await subscriber.post("/inbox-items/read-all")

    await add_reminder(runtime, payload)

    assert [reminder["read"] for reminder in await list_reminders(subscriber)] == [True]


async def test_reminder_is_not_pushed(subscriber, override_services, time_machine):
    await subscriber.patch("/me", {"pushToken": "phone"})
    runtime = override_services(push_sender=AsyncMock())
    time_machine.move_to(datetime.fromisoformat(FIRST_DUE_TIME))

    await enqueue_due_reminders(runtime)
    await drain_outbox(runtime)

    assert len(await list_reminders(subscriber)) == 1
    runtime.services.push_sender.send_message.assert_not_awaited()


async def test_user_without_a_family_leaves_no_failed_job(runtime, new_user, run_beat_at):
    await new_user.patch("/me", PREFERENCES)

    await run_beat_at(FIRST_DUE_TIME)

    assert await list_job_names(runtime) == []


async def test_concurrent_workers_enqueue_each_reminder_once(
    runtime, client, time_machine, monkeypatch
):
    monkeypatch.setattr(due_rows, "BATCH_SIZE", 2)
    for _ in range(7):
        await (await sign_in(client)).patch("/me", PREFERENCES)
    time_machine.move_to(datetime(2027, 3, 20, tzinfo=UTC))

    await asyncio.gather(enqueue_due_reminders(runtime), enqueue_due_reminders(runtime))

    assert await list_job_names(runtime) == [ADD_REMINDER_JOB] * 7
