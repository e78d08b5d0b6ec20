import re

from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 64 * 1024
MAX_PHOTO_BYTES = 10 * 1024 * 1024
PHOTO_PATH_PATTERN = re.compile(r"/observations/[^/]+/photo$")


class BodyLimitMiddleware:
    """Stops reading an oversized body, which FastAPI would parse before it authenticates.

    Starlette's own middleware has one limit per application and answers in plain text.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_PHOTO_BYTES if PHOTO_PATH_PATTERN.search(scope["path"]) else MAX_JSON_BYTES
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                # FastAPI turns any other exception raised while reading a body into a 400.
                raise HTTPException(413, f"The request body exceeds the limit of {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
