from tests.support.bodies import FREE_ACTIVITY_ID
from tests.support.callers import parse_error


async def test_later_mark_replaces_the_earlier_one(family, owner, member):
    path = f"/children/{family.child_id}/readiness/{FREE_ACTIVITY_ID}"
    await owner.put(path, {"value": "ready"})

    await member.put(path, {"value": "not_yet"})

    assert [mark["value"] for mark in await owner.list_records("readinessMark")] == ["not_yet"]


async def test_deleted_mark_is_no_longer_listed(family, owner, member):
    path = f"/children/{family.child_id}/readiness/{FREE_ACTIVITY_ID}"
    await owner.put(path, {"value": "not_yet"})

    await member.delete(path)

    assert await owner.list_records("readinessMark") == []


async def test_unknown_activity_is_refused(family, owner):
    response = await owner.put(
        f"/children/{family.child_id}/readiness/juggling", {"value": "ready"}
    )

    assert parse_error(response) == (422, "unknown_activity")
