import pytest

from tests.support.callers import parse_error, parse_invalid_field, parse_json


@pytest.fixture
def path(family):
    return f"/children/{family.child_id}/reflections/2027-01-04"


async def test_each_save_increments_the_version(owner, path):
    await owner.put(path, {"text": "First.", "baseVersion": 0})

    reflection = parse_json(await owner.put(path, {"text": "Second.", "baseVersion": 1}))

    assert (reflection["text"], reflection["version"]) == ("Second.", 2)


async def test_save_over_a_newer_version_is_refused_and_keeps_that_version(owner, member, path):
    reflection = parse_json(await owner.put(path, {"text": "By the owner.", "baseVersion": 0}))

    response = await member.put(path, {"text": "By the member.", "baseVersion": 0})

    assert parse_error(response) == (409, "reflection_conflict")
    assert await member.list_records("weeklyReflection") == [reflection]


async def test_week_must_start_on_a_monday(family, owner):
    sunday_path = f"/children/{family.child_id}/reflections/2027-01-03"

    response = await owner.put(sunday_path, {"text": "Calm.", "baseVersion": 0})

    assert parse_invalid_field(response) == "weekStart"


async def test_text_over_1000_characters_is_refused(owner, path):
    response = await owner.put(path, {"text": "x" * 1001, "baseVersion": 0})

    assert parse_invalid_field(response) == "text"
