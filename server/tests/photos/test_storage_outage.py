from littleshelf.worker import drain_outbox
from tests.support.callers import parse_error, parse_json
from tests.support.jobs import run_all_jobs
from tests.support.photos import create_observation_with_photo, list_family_keys, upload_photo


async def test_notes_synchronize_while_storage_is_down(
    family, member, override_services, unreachable_storage
):
    override_services(object_storage=unreachable_storage)

    observation = await family.create_observation(photoState="pending")

    assert await member.list_records("observation") == [observation]


async def test_photo_follows_on_retry(
    runtime, family, owner, override_services, unreachable_storage
):
    observation = await family.create_observation(photoState="pending")
    headers = {"Idempotency-Key": "upload-1"}
    override_services(object_storage=unreachable_storage)
    failed_response = await upload_photo(owner, observation, headers=headers)

    override_services(object_storage=runtime.services.object_storage)
    retry_response = await upload_photo(owner, observation, headers=headers)

    assert parse_error(failed_response) == (503, "service_unavailable")
    assert parse_json(retry_response)["photoState"] == "uploaded"


async def test_object_deletion_follows_on_recovery(
    runtime, family, owner, override_services, unreachable_storage
):
    observation = await create_observation_with_photo(family)
    await owner.delete(f"/observations/{observation['id']}")
    await drain_outbox(override_services(object_storage=unreachable_storage))

    await run_all_jobs(runtime)

    assert list_family_keys(runtime, family) == []
