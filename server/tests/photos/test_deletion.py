import pytest

from littleshelf.worker import drain_outbox
from tests.support.callers import parse_json
from tests.support.jobs import run_all_jobs
from tests.support.photos import create_observation_with_photo, list_family_keys, upload_photo


def count_keys_of_photo(keys, observation):
    return sum(observation["photoRef"] in key for key in keys)


@pytest.mark.parametrize(
    "path_template",
    [
        "/observations/{observation[id]}/photo",
        "/observations/{observation[id]}",
        "/children/{family.child_id}",
        "/families/{family.id}/members/{family.owner.user_id}",
    ],
)
async def test_deletion_removes_the_stored_objects(runtime, family, owner, path_template):
    observation = await create_observation_with_photo(family)
    assert len(list_family_keys(runtime, family)) == 2

    await owner.delete(path_template.format(family=family, observation=observation))
    await drain_outbox(runtime)

    assert list_family_keys(runtime, family) == []


async def test_deleting_a_child_keeps_a_siblings_photos(runtime, family, owner):
    await family.grant_plus()
    sibling = await family.create_child(name="Theo")
    observation = await create_observation_with_photo(family, childId=sibling["id"])

    await owner.delete(f"/children/{family.child_id}")
    await drain_outbox(runtime)

    assert count_keys_of_photo(list_family_keys(runtime, family), observation) == 2


async def test_deleting_a_photo_keeps_the_note(family, owner):
    observation = await create_observation_with_photo(family)

    await owner.delete(f"/observations/{observation['id']}/photo")

    assert await owner.list_records("observation") == [
        observation | {"photoRef": None, "photoState": "none"}
    ]


async def test_replacing_a_photo_keeps_only_the_new_objects(runtime, family, owner):
    observation = await create_observation_with_photo(family)

    replaced = parse_json(await upload_photo(owner, observation))
    await drain_outbox(runtime)

    keys = list_family_keys(runtime, family)
    assert len(keys) == count_keys_of_photo(keys, replaced) == 2


async def test_objects_of_a_replayed_upload_are_deleted_later(runtime, family, owner):
    headers = {"Idempotency-Key": "upload-1"}
    observation = parse_json(
        await upload_photo(owner, await family.create_observation(), headers=headers)
    )

    await upload_photo(owner, observation, headers=headers)
    await run_all_jobs(runtime)

    keys = list_family_keys(runtime, family)
    assert len(keys) == count_keys_of_photo(keys, observation) == 2
