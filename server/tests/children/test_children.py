import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.bodies import build_child
from tests.support.callers import parse_error, parse_invalid_field, parse_json
from tests.support.families import create_childless_family
from tests.support.replica import Replica


async def test_only_the_first_child_has_the_free_slot(family, owner):
    await family.grant_plus()

    await family.create_child(name="Theo")

    children = await owner.list_records("child")
    assert {child["name"]: child["freeSlot"] for child in children} == {"Mira": True, "Theo": False}


async def test_second_child_requires_plus(owner):
    assert parse_error(await owner.post("/children", build_child())) == (403, "plus_required")


async def test_two_concurrent_first_children_leave_one(client, database):
    family = await create_childless_family(client, database)
    callers = [family.owner, await family.add_member()]

    responses = await asyncio.gather(
        *(caller.post("/children", build_child()) for caller in callers)
    )

    assert Counter(map(parse_error, responses)) == {(201, None): 1, (403, "plus_required"): 1}
    assert len(await family.owner.list_records("child")) == 1


async def test_thirteenth_child_is_refused(family, owner):
    await family.grant_plus()
    for _ in range(11):
        await family.create_child()

    assert parse_error(await owner.post("/children", build_child())) == (422, "child_limit_reached")


async def test_repeated_create_reports_a_duplicate_instead_of_requiring_plus(family, owner):
    response = await owner.post("/children", build_child(id=family.child_id))

    assert parse_error(response) == (409, "duplicate_id")


async def test_school_weekdays_default_to_monday_through_friday(family, owner):
    child = parse_json(await owner.get(f"/children/{family.child_id}"))

    assert child["schoolWeekdays"] == [1, 2, 3, 4, 5]


async def test_update_changes_only_the_fields_sent(family, owner):
    [child] = await owner.list_records("child")
    changes = {"schoolStart": "08:30", "schoolEnd": "12:00"}

    await owner.patch(f"/children/{family.child_id}", changes)

    assert await owner.list_records("child") == [child | changes]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"name": "   "}, "name"),
        ({"name": "x" * 41}, "name"),
        ({"name": None}, "name"),
        ({"birthDate": "2023-02-30"}, "birthDate"),
        ({"environment": "6-9"}, "environment"),
        ({"schoolStart": "08:30"}, "schoolEnd"),
        ({"schoolEnd": "12:00"}, "schoolStart"),
        ({"schoolStart": "12:00", "schoolEnd": "08:30"}, "schoolEnd"),
        ({"schoolWeekdays": [0]}, "schoolWeekdays.0"),
    ],
    ids=str,
)
async def test_invalid_field_is_named(family, owner, changes, expected_field):
    response = await owner.patch(f"/children/{family.child_id}", changes)

    assert parse_invalid_field(response) == expected_field


@pytest.mark.parametrize(("days_after_utc_date", "expected_status"), [(1, 200), (2, 422)])
async def test_birth_date_may_be_today_in_auckland_but_no_later(
    family, owner, time_machine, days_after_utc_date, expected_status
):
    noon_utc = datetime(2024, 3, 5, 12, tzinfo=UTC)
    time_machine.move_to(noon_utc)
    birth_date = noon_utc.date() + timedelta(days=days_after_utc_date)

    response = await owner.patch(f"/children/{family.child_id}", {"birthDate": str(birth_date)})

    assert response.status_code == expected_status


async def test_member_cannot_delete_a_child(family, member):
    response = await member.delete(f"/children/{family.child_id}")

    assert parse_error(response) == (403, "owner_required")


async def test_deleting_a_child_removes_its_records_from_other_phones(family, owner, member):
    await family.create_child_records()
    replica = Replica(member)
    await replica.pull_all_pages()

    await owner.delete(f"/children/{family.child_id}")
    await replica.pull_all_pages()

    assert {entity_type for entity_type, _ in replica.records} == {"family", "member"}


async def test_earliest_remaining_child_takes_the_free_slot(family, owner):
    await family.grant_plus()
    await family.create_child(name="Theo")
    await family.create_child(name="Ada")

    await owner.delete(f"/children/{family.child_id}")

    children = await owner.list_records("child")
    assert {child["name"]: child["freeSlot"] for child in children} == {"Theo": True, "Ada": False}
