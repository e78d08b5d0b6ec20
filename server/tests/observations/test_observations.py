import pytest

from tests.support.bodies import FREE_ACTIVITY_ID, build_observation
from tests.support.callers import parse_error, parse_invalid_field, parse_json


@pytest.mark.parametrize(
    "note", ["🙂" * 500, "a, b\n<script>'); DROP TABLE x; --%s :name"], ids=["emoji", "markup"]
)
async def test_note_reaches_other_members_intact(family, member, note):
    await family.create_observation(note=note)

    assert [record["note"] for record in await member.list_records("observation")] == [note]


@pytest.mark.parametrize("note", ["🙂" * 501, "", " \n "], ids=["too long", "empty", "blank"])
async def test_note_outside_the_length_limits_is_refused(family, owner, note):
    response = await owner.post("/observations", build_observation(family.child_id, note=note))

    assert parse_invalid_field(response) == "note"


async def test_length_is_counted_after_trimming(family):
    observation = await family.create_observation(note=f"  {'a' * 500}\n")

    assert observation["note"] == "a" * 500


async def test_authors_utc_offset_reaches_other_members(family, member):
    await family.create_observation(observedAt="2027-01-10T22:30:00-08:00", utcOffsetMinutes=-480)

    [record] = await member.list_records("observation")

    assert (record["observedAt"], record["utcOffsetMinutes"]) == ("2027-01-11T06:30:00Z", -480)


async def test_unknown_activity_link_is_refused(family, owner):
    body = build_observation(family.child_id, activityId="juggling")

    assert parse_error(await owner.post("/observations", body)) == (422, "unknown_activity")


async def test_second_create_with_the_same_id_is_a_conflict(family, owner):
    observation = await family.create_observation()

    response = await owner.post(
        "/observations", build_observation(family.child_id, id=observation["id"])
    )

    assert parse_error(response) == (409, "duplicate_id")


async def test_edit_changes_only_the_fields_sent(family, owner):
    observation = await family.create_observation(activityId=FREE_ACTIVITY_ID)
    changes = {"note": "Edited.", "observedAt": "2024-02-01T08:00:00Z"}

    await owner.patch(f"/observations/{observation['id']}", changes)

    assert await owner.list_records("observation") == [observation | changes]


async def test_null_removes_the_activity_link(family, owner):
    observation = await family.create_observation(activityId=FREE_ACTIVITY_ID)

    response = await owner.patch(f"/observations/{observation['id']}", {"activityId": None})

    assert parse_json(response)["activityId"] is None


async def test_owner_cannot_edit_another_members_note(family, owner, member):
    observation = await family.create_observation(member)

    response = await owner.patch(f"/observations/{observation['id']}", {"note": "Edited."})

    assert parse_error(response) == (403, "author_required")


async def test_owner_can_delete_another_members_note(family, owner, member):
    observation = await family.create_observation(member)

    await owner.delete(f"/observations/{observation['id']}")

    assert await member.list_records("observation") == []


async def test_member_cannot_delete_another_members_note(family, member):
    observation = await family.create_observation()

    response = await member.delete(f"/observations/{observation['id']}")

    assert parse_error(response) == (403, "author_required")


async def test_edit_of_a_deleted_note_is_refused(family, owner):
    path = f"/observations/{(await family.create_observation())['id']}"
    await owner.delete(path)

    assert parse_error(await owner.patch(path, {"note": "Edited."})) == (403, "forbidden")
