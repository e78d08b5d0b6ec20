import shutil
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import IO

import jwt
from fastapi import APIRouter
from fastapi.responses import FileResponse

from dev.settings import DevSettings
from littleshelf.auth.tokens import ALGORITHM, derive_signing_key
from littleshelf.errors import ForbiddenError, NotFoundError


class DirectoryStorage:
    """`ObjectStorage` in a local directory. The dev API serves its signed URLs."""

    def __init__(self, settings: DevSettings) -> None:
        self._root = settings.data_directory / "objects"
        self._public_url = settings.public_url
        self._signing_key = derive_signing_key(settings, "directory storage")

    def write_object(self, key: str, source: IO[bytes], content_type: str) -> None:
        path = self._root / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            shutil.copyfileobj(source, file)

    def read_object(self, key: str) -> bytes | None:
        path = self._root / key
        return path.read_bytes() if path.is_file() else None

    def list_keys(self, prefix: str) -> list[str]:
        paths = (self._root / prefix).rglob("*")
        return [path.relative_to(self._root).as_posix() for path in paths if path.is_file()]

    def delete_objects(self, keys: Sequence[str]) -> None:
        for key in keys:
            (self._root / key).unlink(missing_ok=True)

    def create_signed_url(self, key: str, lifetime: timedelta) -> str:
        claims = {"aud": key, "exp": datetime.now(UTC) + lifetime}
        signature = jwt.encode(claims, self._signing_key, ALGORITHM)
        return f"{self._public_url}/dev/objects/{key}?signature={signature}"

    def resolve_signed_path(self, key: str, signature: str) -> Path:
        try:
            jwt.decode(signature, self._signing_key, algorithms=[ALGORITHM], audience=key)
        except jwt.InvalidTokenError as error:
            raise ForbiddenError("forbidden", "signature is invalid or expired") from error
        path = self._root / key
        if not path.is_file():
            raise NotFoundError("not_found", f"Object '{key}' does not exist")
        return path


def create_storage_router(storage: DirectoryStorage) -> APIRouter:
    router = APIRouter()

    @router.get("/dev/objects/{key:path}")
    def download_object(key: str, signature: str = "") -> FileResponse:
        return FileResponse(storage.resolve_signed_path(key, signature))

    return router
