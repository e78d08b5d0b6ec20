import hashlib
import json
import time
from collections.abc import Sequence
from dataclasses import asdict
from pathlib import Path
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Query

from dev.settings import DevSettings
from littleshelf.push.sender import PushMessage


class DirectoryPushSender:
    """A `PushSender` that queues messages in files, for the app's fake to poll from the API."""

    def __init__(self, settings: DevSettings) -> None:
        self._root = settings.data_directory / "pushes"

    async def send_message(self, push_tokens: Sequence[str], message: PushMessage) -> list[str]:
        for push_token in push_tokens:
            directory = self._get_directory(push_token)
            directory.mkdir(parents=True, exist_ok=True)
            # Renamed once complete, so that a poll never reads a partial file.
            path = directory / f"{time.time_ns()}-{uuid4()}.tmp"
            path.write_text(json.dumps(asdict(message)))
            path.rename(path.with_suffix(".json"))
        return []

    def pop_messages(self, push_token: str) -> list[PushMessage]:
        messages = []
        for path in sorted(self._get_directory(push_token).glob("*.json")):
            messages.append(PushMessage(**json.loads(path.read_text())))
            path.unlink()
        return messages

    def _get_directory(self, push_token: str) -> Path:
        return self._root / hashlib.sha256(push_token.encode()).hexdigest()


def create_push_router(sender: DirectoryPushSender) -> APIRouter:
    router = APIRouter()

    @router.get("/dev/pushes")
    async def pop_messages(
        push_token: Annotated[str, Query(alias="pushToken")],
    ) -> dict[str, list[PushMessage]]:
        return {"messages": sender.pop_messages(push_token)}

    return router
