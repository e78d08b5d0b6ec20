from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    title: str
    body: str
    # inboxItemId, type and targetRef, with which the app opens the target.
    data: dict[str, str]


class PushSender(Protocol):
    async def send_message(self, push_tokens: Sequence[str], message: PushMessage) -> list[str]:
        """Send `message` to one member's phones, and return the tokens that are no longer valid.

        Any exception makes the outbox retry the message.
        """


class NullPushSender:
    """The sender of a deployment that has no push provider."""

    async def send_message(self, push_tokens: Sequence[str], message: PushMessage) -> list[str]:
        return []
