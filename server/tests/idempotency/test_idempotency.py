import asyncio
from collections import Counter

import pytest

from tests.support.bodies import build_observation

KEY_HEADER = {"Idempotency-Key": "operation-1"}


async def test_replayed_create_leaves_one_observation_and_one_inbox_item(family, owner, member):
    body = build_observation(family.child_id)

    responses = await asyncio.gather(
        *(owner.post("/observations", body, headers=KEY_HEADER) for _ in range(3))
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 204: 2}
    assert len(await member.list_records("observation")) == 1
    assert len(await member.list_records("inboxItem")) == 1


async def test_replayed_edit_does_not_overwrite_a_later_edit(family, owner):
    path = f"/observations/{(await family.create_observation())['id']}"
    await owner.patch(path, {"note": "Earlier."}, headers=KEY_HEADER)
    await owner.patch(path, {"note": "Later."})

    await owner.patch(path, {"note": "Earlier."}, headers=KEY_HEADER)

    assert [record["note"] for record in await owner.list_records("observation")] == ["Later."]


async def test_refused_write_does_not_use_up_its_key(family, owner):
    body = build_observation(family.child_id)
    await owner.post("/observations", body | {"note": ""}, headers=KEY_HEADER)
    await owner.post("/observations", body | {"activityId": "juggling"}, headers=KEY_HEADER)

    assert (await owner.post("/observations", body, headers=KEY_HEADER)).status_code == 201


async def test_keys_of_different_users_do_not_collide(family, owner, member):
    await owner.post("/observations", build_observation(family.child_id), headers=KEY_HEADER)

    await member.post("/observations", build_observation(family.child_id), headers=KEY_HEADER)

    assert len(await owner.list_records("observation")) == 2


@pytest.mark.parametrize(
    ("entity_type", "path"),
    [
        ("child", "/children"),
        ("observation", "/observations"),
        ("growthRecord", "/growth-records"),
        ("scheduleEntry", "/schedule-entries"),
    ],
)
async def test_repeated_delete_succeeds_without_a_key(family, owner, entity_type, path):
    await family.create_child_records()
    [record] = await owner.list_records(entity_type)

    responses = [await owner.delete(f"{path}/{record['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await owner.list_records(entity_type) == []
