from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from dev.database import create_database_if_absent
from littleshelf.worker import drain_outbox
from tests.support.callers import parse_json, sign_in
from tests.support.jobs import make_jobs_due
from tests.support.polling import wait_until
from tests.support.processes import reserve_closed_port
from tests.support.servers import build_dev_variables, start_api_process, start_worker_process


async def register_phone(caller, push_token=None):
    push_token = push_token or f"phone-{caller.session_token[-20:]}"
    parse_json(await caller.patch("/me", {"pushToken": push_token}))
    return push_token


async def pop_pushes(client, push_token):
    return parse_json(await client.get("/dev/pushes", params={"pushToken": push_token}))["messages"]


@pytest.fixture
async def member_token(member):
    return await register_phone(member)


@pytest.fixture
def receive_pushes(runtime, client):
    async def drain_and_pop(push_token):
        await drain_outbox(runtime)
        return await pop_pushes(client, push_token)

    return drain_and_pop


async def test_push_names_the_author_and_child_but_not_the_note(
    family, member, member_token, receive_pushes
):
    observation = await family.create_observation(note="Cried at drop-off.")

    [item] = await member.list_records("inboxItem")
    assert await receive_pushes(member_token) == [
        {
            "title": "New note about Mira",
            "body": "Mom added a note to Mira’s journal.",
            "data": {
                "inboxItemId": item["id"],
                "type": "observation",
                "targetRef": observation["id"],
            },
        }
    ]


async def test_joining_is_pushed_to_the_owner(family, owner, receive_pushes):
    push_token = await register_phone(owner)

    await family.add_member("Grandma")

    [push] = await receive_pushes(push_token)
    assert push["body"] == "Grandma joined The Riveras."


async def test_author_receives_no_push(family, member, member_token, receive_pushes):
    await family.create_observation(author=member)

    assert await receive_pushes(member_token) == []


async def test_each_phone_of_a_member_receives_the_push(
    client, family, member, member_token, receive_pushes
):
    tablet_token = await register_phone(await sign_in(client, subject=member.subject))

    await family.create_observation()

    assert len(await receive_pushes(member_token)) == 1
    assert len(await receive_pushes(tablet_token)) == 1


async def test_removal_cancels_a_pending_push(family, member, member_token, receive_pushes):
    await family.create_observation()

    await family.remove_member(member)

    assert await receive_pushes(member_token) == []


async def test_reading_the_item_cancels_a_pending_push(
    family, member, member_token, receive_pushes
):
    await family.create_observation()

    await member.post("/inbox-items/read-all")

    assert await receive_pushes(member_token) == []


async def test_signed_out_phone_receives_no_push(family, member, member_token, receive_pushes):
    await member.delete("/auth/session")

    await family.create_observation()

    assert await receive_pushes(member_token) == []


async def test_expired_session_receives_no_push(family, member_token, receive_pushes, time_machine):
    await family.create_observation()

    time_machine.move_to(timedelta(days=91))

    assert await receive_pushes(member_token) == []


async def test_phone_receives_only_the_pushes_of_its_latest_user(
    family, other_family, member_token, receive_pushes
):
    await register_phone(await other_family.add_member(), member_token)

    await family.create_observation()
    observation = await other_family.create_observation()

    [push] = await receive_pushes(member_token)
    assert push["data"]["targetRef"] == observation["id"]


async def test_token_that_the_provider_rejects_is_cleared(
    family, member, member_token, override_services
):
    sender = AsyncMock()
    sender.send_message.return_value = [member_token]
    await family.create_observation()

    await drain_outbox(override_services(push_sender=sender))

    assert parse_json(await member.get("/me"))["pushToken"] is None


async def test_push_follows_when_the_sender_recovers(
    runtime, family, member, member_token, override_services, receive_pushes
):
    sender = AsyncMock()
    sender.send_message.side_effect = ConnectionError
    failing_runtime = override_services(push_sender=sender)
    await family.create_observation()
    await drain_outbox(failing_runtime)
    sender.send_message.assert_awaited()
    assert len(await member.list_records("inboxItem")) == 1

    await make_jobs_due(runtime)

    assert len(await receive_pushes(member_token)) == 1


async def test_push_follows_when_the_broker_recovers(
    settings, client, family, member, member_token, unused_database_url
):
    variables = build_dev_variables(settings)
    with reserve_closed_port() as port:
        async with start_api_process(
            "dev.api:app", **variables, LITTLESHELF_BROKER_URL=f"redis://127.0.0.1:{port}"
        ) as process_client:
            author = await sign_in(process_client, subject=family.owner.subject)
            await family.create_observation(author=author)
    assert len(await member.list_records("inboxItem")) == 1
    assert await pop_pushes(client, member_token) == []

    create_database_if_absent(unused_database_url)
    with start_worker_process(**variables, LITTLESHELF_BROKER_URL=f"sqla+{unused_database_url}"):
        pushes = await wait_until(lambda: pop_pushes(client, member_token), timeout_seconds=120)

    assert [push["title"] for push in pushes] == ["New note about Mira"]
