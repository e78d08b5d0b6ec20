import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from littleshelf.sync import events
from tests.support.billing import build_expiry, purchase_plus
from tests.support.servers import serve_app

TIMEOUT_SECONDS = 30
CHANGED_MESSAGE = {"type": "changed"}


@pytest.fixture(scope="module")
async def events_url(shared_app):
    async with serve_app(shared_app, lifespan="off") as base_url:
        yield base_url.replace("http://", "ws://") + "/events"


@pytest.fixture
async def open_websocket(events_url):
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(connect(events_url, proxy=None))


@pytest.fixture
def subscribe(open_websocket):
    """Open an authenticated WebSocket and consume its initial signal."""

    async def subscribe_caller(caller):
        websocket = await open_websocket()
        await websocket.send(json.dumps({"token": caller.session_token}))
        assert await receive_message(websocket) == CHANGED_MESSAGE
        return websocket

    return subscribe_caller


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def test_write_signals_other_members_without_record_data(family, member, subscribe):
    websocket = await subscribe(member)

    await family.create_observation()

    assert await receive_message(websocket) == CHANGED_MESSAGE


async def test_write_does_not_signal_another_family(app, family, other_family, subscribe):
    websocket = await subscribe(family.owner)
    listener = app.state.change_listener

    with listener.subscribe(
        family_id=other_family.id, user_id=other_family.owner.user_id
    ) as subscription:
        subscription.signal.clear()
        await family.create_observation()
        await receive_message(websocket)

        assert not subscription.signal.is_set()


async def test_open_socket_holds_no_database_connection(database, owner, subscribe):
    await subscribe(owner)

    assert database.engine.pool.checkedout() == 0


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"token": 1}', "[]", "{", b"\xff"])
async def test_invalid_first_message_closes_with_4401(open_websocket, message):
    websocket = await open_websocket()

    await websocket.send(message)

    assert await receive_close_code(websocket) == 4401


async def test_socket_that_never_authenticates_is_closed(open_websocket, monkeypatch):
    monkeypatch.setattr(events, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_websocket()) == 1013


async def test_user_without_a_family_is_closed_with_4403(new_user, open_websocket):
    websocket = await open_websocket()

    await websocket.send(json.dumps({"token": new_user.session_token}))

    assert await receive_close_code(websocket) == 4403


async def test_sign_out_closes_the_socket_with_4401(owner, subscribe):
    websocket = await subscribe(owner)

    await owner.delete("/auth/session")

    assert await receive_close_code(websocket) == 4401


async def test_removal_closes_the_socket_with_4403(family, member, subscribe):
    websocket = await subscribe(member)

    await family.remove_member(member)

    assert await receive_close_code(websocket) == 4403


async def test_sockets_are_signaled_after_the_listener_reconnects(database, owner, subscribe):
    websocket = await subscribe(owner)

    async with database.begin() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = 'littleshelf-listener'"
            )
        )

    assert await receive_message(websocket) == CHANGED_MESSAGE


async def test_lapse_of_plus_signals_other_members(subscribe, owner, member):
    await purchase_plus(owner)
    websocket = await subscribe(member)

    await owner.put("/dev/subscription", build_expiry(owner, day_count=-1))

    assert await receive_message(websocket) == CHANGED_MESSAGE


async def test_account_deletion_closes_the_socket(subscribe, member):
    websocket = await subscribe(member)

    await member.delete("/me")

    assert await receive_close_code(websocket) == 4401
