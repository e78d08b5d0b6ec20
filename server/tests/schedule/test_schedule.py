import pytest

from tests.support.bodies import build_schedule_entry
from tests.support.callers import parse_invalid_field


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("end", "15:00"), ("end", "09:00"), ("start", "3 pm"), ("weekday", 8), ("title", "x" * 61)],
)
async def test_invalid_field_is_named(family, owner, field_name, value):
    body = build_schedule_entry(family.child_id, **{field_name: value})

    assert parse_invalid_field(await owner.post("/schedule-entries", body)) == field_name


async def test_entries_may_overlap(family, owner):
    await family.create_schedule_entry(start="15:00", end="16:00")
    await family.create_schedule_entry(start="15:30", end="16:30")

    assert len(await owner.list_records("scheduleEntry")) == 2


async def test_edit_changes_only_the_fields_sent(family, owner):
    entry = await family.create_schedule_entry()

    await owner.patch(f"/schedule-entries/{entry['id']}", {"weekday": 6})

    assert await owner.list_records("scheduleEntry") == [entry | {"weekday": 6}]


async def test_edit_cannot_move_the_start_past_the_stored_end(family, owner):
    entry = await family.create_schedule_entry(start="15:00", end="16:00")

    response = await owner.patch(f"/schedule-entries/{entry['id']}", {"start": "17:00"})

    assert parse_invalid_field(response) == "end"
