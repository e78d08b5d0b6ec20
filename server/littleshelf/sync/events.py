"""WS /events, which tells a phone when to pull. A socket holds no database connection."""

import asyncio
from contextlib import suppress
from typing import NamedTuple
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy import exc as database_errors

from littleshelf.auth.access import NotAMemberError, authenticate_user
from littleshelf.auth.tokens import InvalidSessionError, decode_session_token
from littleshelf.runtime import Runtime
from littleshelf.sync.listener import ChangeListener
from littleshelf.sync.schemas import AuthenticationMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
INVALID_SESSION_CLOSE_CODE = 4401
NOT_A_MEMBER_CLOSE_CODE = 4403


class Subscriber(NamedTuple):
    family_id: UUID
    user_id: UUID


async def serve_websocket(websocket: WebSocket, runtime: Runtime, listener: ChangeListener) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            auth_session_id = await receive_auth_session_id(websocket, runtime)
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(raise_on_disconnect(websocket))
                tasks.create_task(send_signals(websocket, runtime, listener, auth_session_id))
        except* WebSocketDisconnect:
            pass
        except* InvalidSessionError:
            await websocket.close(INVALID_SESSION_CLOSE_CODE)
        except* NotAMemberError:
            await websocket.close(NOT_A_MEMBER_CLOSE_CODE)
        except* (TimeoutError, database_errors.OperationalError, database_errors.TimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next text message, or "" for a binary one."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_auth_session_id(websocket: WebSocket, runtime: Runtime) -> UUID:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        text = await receive_text(websocket)
    try:
        message = AuthenticationMessage.model_validate_json(text)
    except ValidationError as error:
        raise InvalidSessionError from error
    return decode_session_token(message.token, runtime.settings)


async def raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def send_signals(
    websocket: WebSocket, runtime: Runtime, listener: ChangeListener, auth_session_id: UUID
) -> None:
    subscriber = await load_subscriber(runtime, auth_session_id)
    with listener.subscribe(
        family_id=subscriber.family_id, user_id=subscriber.user_id
    ) as subscription:
        while True:
            await subscription.signal.wait()
            subscription.signal.clear()
            if subscription.needs_access_check:
                subscription.needs_access_check = False
                if await load_subscriber(runtime, auth_session_id) != subscriber:
                    raise NotAMemberError
            await websocket.send_json({"type": "changed"})


async def load_subscriber(runtime: Runtime, auth_session_id: UUID) -> Subscriber:
    async with runtime.database.begin() as session:
        context = await authenticate_user(session, auth_session_id)
    if context.family_id is None:
        raise NotAMemberError
    return Subscriber(context.family_id, context.user_id)
