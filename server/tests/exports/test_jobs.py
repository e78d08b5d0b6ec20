import io
from datetime import UTC, datetime
from unittest.mock import AsyncMock
from uuid import UUID

from sqlalchemy import update

from littleshelf.exports import archive, tasks
from littleshelf.exports.models import Export
from littleshelf.worker import drain_outbox
from tests.support.callers import parse_error, parse_json
from tests.support.photos import create_observation_with_photo, list_family_keys


async def test_new_export_is_pending(owner):
    export = parse_json(await owner.post("/exports"))

    assert (export["status"], export["progress"], export["downloadUrl"]) == ("pending", 0, None)


async def test_member_without_plus_can_export(member, run_export):
    export = await run_export(member)

    assert (export["status"], export["progress"]) == ("ready", 1)


async def test_second_request_returns_the_export_in_progress(owner, member):
    export = parse_json(await owner.post("/exports"))

    assert parse_json(await member.post("/exports"))["id"] == export["id"]


async def test_another_family_cannot_read_the_export(owner, other_family, run_export):
    export = await run_export(owner)

    assert parse_error(await other_family.owner.get(f"/exports/{export['id']}")) == (
        403,
        "forbidden",
    )


async def test_progress_rises_as_photos_are_copied(runtime, family, monkeypatch):
    monkeypatch.setattr(archive, "PHOTOS_PER_PROGRESS_REPORT", 1)
    report_progress = AsyncMock()
    for _ in range(2):
        await create_observation_with_photo(family)

    await archive.write_archive(runtime, UUID(family.id), io.BytesIO(), report_progress)

    assert [call.args[0] for call in report_progress.await_args_list] == [0.4, 0.8, 0.8, 0.9]


async def test_export_fails_visibly_while_storage_is_down(
    owner, run_export, override_services, unreachable_storage
):
    override_services(object_storage=unreachable_storage)

    assert (await run_export(owner))["status"] == "failed"


async def test_export_interrupted_by_a_worker_crash_is_completed(database, owner, run_export):
    await owner.post("/exports")
    async with database.begin() as session:
        await session.execute(update(Export).values(status="running", progress=0.4))

    assert (await run_export(owner))["status"] == "ready"


async def test_family_deleted_during_an_export_leaves_no_archive(
    runtime, family, owner, monkeypatch
):
    async def write_archive_then_delete_family(*arguments):
        await archive.write_archive(*arguments)
        await owner.delete(f"/families/{family.id}/members/{owner.user_id}")
        await drain_outbox(runtime)

    monkeypatch.setattr(tasks, "write_archive", write_archive_then_delete_family)
    await owner.post("/exports")

    await drain_outbox(runtime)

    assert list_family_keys(runtime, family) == []


async def test_cleanup_deletes_only_expired_archives(runtime, family, owner, run_export):
    await run_export(owner)
    async with runtime.database.begin() as session:
        await session.execute(update(Export).values(created_at=datetime(2020, 1, 1, tzinfo=UTC)))
    recent_export = await run_export(owner)

    await tasks.delete_expired_exports(runtime)
    await drain_outbox(runtime)

    [key] = list_family_keys(runtime, family)
    assert recent_export["id"] in key
