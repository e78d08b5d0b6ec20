from unittest.mock import AsyncMock

from littleshelf.worker import drain_outbox
from tests.support.callers import parse_json
from tests.support.polling import wait_until


async def test_push_is_sent_while_an_export_runs(family, member, override_services, monkeypatch):
    push_sender = AsyncMock(**{"send_message.return_value": []})
    await member.patch("/me", {"pushToken": "phone"})
    export = parse_json(await member.post("/exports"))

    async def count_pushes():
        return push_sender.send_message.await_count

    async def store_archive_after_push(*_arguments):
        await family.create_observation()
        await wait_until(count_pushes)

    monkeypatch.setattr("littleshelf.exports.tasks.store_archive", store_archive_after_push)

    await drain_outbox(override_services(push_sender=push_sender))

    assert parse_json(await member.get(f"/exports/{export['id']}"))["status"] == "ready"
