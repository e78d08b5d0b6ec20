import asyncio
import logging
import tempfile
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, update

from littleshelf.exports.archive import write_archive
from littleshelf.exports.models import Export, ExportStatus
from littleshelf.exports.service import BUILD_EXPORT_JOB, build_archive_key
from littleshelf.outbox.service import JobPayload
from littleshelf.runtime import Runtime
from littleshelf.storage.tasks import enqueue_object_deletion

# An archive holds copies of notes and photos that the family may since have deleted.
EXPORT_RETENTION = timedelta(days=1)

logger = logging.getLogger(__name__)


async def build_export(runtime: Runtime, payload: JobPayload) -> None:
    family_id = UUID(payload["family_id"])
    async with runtime.database.begin(family_id=family_id) as session:
        export = await session.get(Export, (family_id, UUID(payload["export_id"])))
    if export is None or export.status in ("ready", "failed"):
        return

    try:
        await store_archive(runtime, export)
    except Exception:
        # Someone is waiting for the result, so report the failure instead of retrying for hours.
        logger.exception("Export %s failed", export.id)
        await save_status(runtime, export, "failed", progress=0)
        return
    if not await save_status(runtime, export, "ready", progress=1):
        # The family was deleted while its archive was being written.
        async with runtime.database.begin() as session:
            await enqueue_object_deletion(session, [build_archive_key(export)])


async def store_archive(runtime: Runtime, export: Export) -> None:
    async def report_progress(progress: float) -> None:
        await save_status(runtime, export, "running", progress=progress)

    await report_progress(0)
    with tempfile.TemporaryFile() as file:
        await write_archive(runtime, export.family_id, file, report_progress)
        file.seek(0)
        storage = runtime.services.object_storage
        await asyncio.to_thread(
            storage.write_object, build_archive_key(export), file, "application/zip"
        )


async def save_status(
    runtime: Runtime, export: Export, status: ExportStatus, *, progress: float
) -> bool:
    """Commit `status` and `progress` at once. Returns False if the export no longer exists."""
    async with runtime.database.begin(family_id=export.family_id) as session:
        updated_id = await session.scalar(
            update(Export)
            .where(Export.id == export.id)
            .values(status=status, progress=progress)
            .returning(Export.id)
        )
    return updated_id is not None


async def delete_expired_exports(runtime: Runtime) -> None:
    async with runtime.database.begin() as session:
        exports = await session.scalars(
            delete(Export)
            .where(Export.created_at < func.now() - EXPORT_RETENTION)
            .returning(Export)
        )
        if keys := [build_archive_key(export) for export in exports]:
            await enqueue_object_deletion(session, keys)


JOB_HANDLERS = {BUILD_EXPORT_JOB: build_export}
