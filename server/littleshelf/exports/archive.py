"""Writes a family's ZIP archive. Rows and photos are streamed, so memory use stays bounded."""

import asyncio
import re
from collections.abc import AsyncIterator, Awaitable, Callable
from datetime import UTC, datetime
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.children.models import Child
from littleshelf.exports.journal import generate_journal_html
from littleshelf.exports.photo_paths import build_photo_path
from littleshelf.exports.records_json import generate_records_json
from littleshelf.exports.rows import stream_rows
from littleshelf.observations.models import Observation
from littleshelf.photos.objects import build_photo_keys
from littleshelf.runtime import Runtime
from littleshelf.storage.interface import ObjectStorage

PHOTOS_PER_PROGRESS_REPORT = 20
PROGRESS_AFTER_PHOTOS = 0.8
PROGRESS_BEFORE_UPLOAD = 0.9
UNSAFE_FILE_NAME_CHARACTERS = re.compile(r'[\x00-\x1f\x7f<>:"/\\|?*.]+')

ProgressReporter = Callable[[float], Awaitable[None]]


async def write_archive(
    runtime: Runtime, family_id: UUID, file: IO[bytes], report_progress: ProgressReporter
) -> None:
    async with runtime.database.begin(family_id=family_id, repeatable_read=True) as session:
        with ZipFile(file, "w") as archive:
            await write_photos(archive, session, runtime.services.object_storage, report_progress)
            await report_progress(PROGRESS_AFTER_PHOTOS)
            photo_paths = set(archive.namelist())
            await write_text(
                archive,
                "records.json",
                generate_records_json(session, runtime.catalog, photo_paths),
            )
            children = list(await session.scalars(select(Child).order_by(Child.created_at)))
            for path, child in assign_journal_paths(children).items():
                await write_text(
                    archive,
                    path,
                    generate_journal_html(session, runtime.catalog, child, photo_paths),
                )
    await report_progress(PROGRESS_BEFORE_UPLOAD)


async def write_photos(
    archive: ZipFile,
    session: AsyncSession,
    storage: ObjectStorage,
    report_progress: ProgressReporter,
) -> None:
    total_count = (await session.execute(select(func.count(Observation.photo_ref)))).scalar_one()
    copied_count = 0
    async for observation in stream_rows(session, select(Observation)):
        if observation.photo_ref is None:
            continue
        key = build_photo_keys(observation.family_id, observation.photo_ref).full_size
        # The object is missing if the photo was deleted after the snapshot was taken.
        if content := await asyncio.to_thread(storage.read_object, key):
            archive.writestr(build_photo_path(observation), content)
        copied_count += 1
        if copied_count % PHOTOS_PER_PROGRESS_REPORT == 0:
            await report_progress(PROGRESS_AFTER_PHOTOS * copied_count / total_count)


async def write_text(archive: ZipFile, path: str, chunks: AsyncIterator[str]) -> None:
    entry = ZipInfo(path, date_time=datetime.now(UTC).timetuple()[:6])
    entry.compress_type = ZIP_DEFLATED
    with archive.open(entry, "w") as file:
        async for chunk in chunks:
            file.write(chunk.encode())


def assign_journal_paths(children: list[Child]) -> dict[str, Child]:
    """Give each child a file name that is valid and distinct on every file system."""
    children_by_path: dict[str, Child] = {}
    for number, child in enumerate(children, start=1):
        name = UNSAFE_FILE_NAME_CHARACTERS.sub(" ", child.name).strip()
        path = f"Journal - {name}.html"
        if path.casefold() in map(str.casefold, children_by_path):
            path = f"Journal {number} - {name}.html"
        children_by_path[path] = child
    return children_by_path
