from collections.abc import Sequence
from datetime import timedelta
from typing import IO, Protocol
from uuid import UUID

from littleshelf.errors import ServiceUnavailableError


class StorageUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("Object storage")


class ObjectStorage(Protocol):
    """A private object store.

    Methods that reach the store block, so call them in a thread. They raise
    `StorageUnavailableError` on failure. Deleting a missing object succeeds.
    """

    def write_object(self, key: str, source: IO[bytes], content_type: str) -> None: ...

    def read_object(self, key: str) -> bytes | None:
        """Return the content of `key`, or None if there is no such object."""

    def list_keys(self, prefix: str) -> list[str]: ...

    def delete_objects(self, keys: Sequence[str]) -> None: ...

    def create_signed_url(self, key: str, lifetime: timedelta) -> str:
        """Return a URL that serves `key` without credentials. Makes no network request."""


def build_family_prefix(family_id: UUID) -> str:
    """Return the prefix that every object key of `family_id` starts with."""
    return f"families/{family_id}/"
