from datetime import timedelta

from sqlalchemy import select

from littleshelf.auth.context import MemberContext
from littleshelf.exports.models import Export
from littleshelf.exports.schemas import ExportRead
from littleshelf.outbox.service import enqueue_job
from littleshelf.records import insert_record
from littleshelf.storage.interface import ObjectStorage, build_family_prefix

BUILD_EXPORT_JOB = "exports.build"
DOWNLOAD_URL_LIFETIME = timedelta(hours=1)


def build_archive_key(export: Export) -> str:
    """Return the object key, whose last segment becomes the name of the downloaded file."""
    return f"{build_family_prefix(export.family_id)}exports/{export.id}/little-shelf-export.zip"


async def start_export(context: MemberContext) -> Export:
    """Start an export, or return the one that is already in progress for the family."""
    export = await context.session.scalar(
        select(Export).where(
            Export.family_id == context.family_id, Export.status.in_(["pending", "running"])
        )
    )
    if export is None:
        export = await insert_record(context, Export())
        payload = {"family_id": str(context.family_id), "export_id": str(export.id)}
        await enqueue_job(context.session, BUILD_EXPORT_JOB, payload)
    return export


def describe_export(export: Export, storage: ObjectStorage) -> ExportRead:
    download_url = None
    if export.status == "ready":
        download_url = storage.create_signed_url(build_archive_key(export), DOWNLOAD_URL_LIFETIME)
    return ExportRead(
        id=export.id, status=export.status, progress=export.progress, download_url=download_url
    )
