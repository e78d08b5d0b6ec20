import asyncio
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.outbox.service import JobPayload, enqueue_job
from littleshelf.runtime import Runtime
from littleshelf.storage.interface import build_family_prefix

DELETE_OBJECTS_JOB = "storage.delete_objects"
DELETE_PREFIX_JOB = "storage.delete_prefix"


async def enqueue_object_deletion(
    session: AsyncSession, keys: Sequence[str], *, delay: timedelta = timedelta()
) -> UUID:
    return await enqueue_job(session, DELETE_OBJECTS_JOB, {"keys": keys}, delay=delay)


async def enqueue_family_object_deletion(session: AsyncSession, family_id: UUID) -> None:
    await enqueue_job(session, DELETE_PREFIX_JOB, {"prefix": build_family_prefix(family_id)})


async def delete_objects(runtime: Runtime, payload: JobPayload) -> None:
    await asyncio.to_thread(runtime.services.object_storage.delete_objects, payload["keys"])


async def delete_prefix(runtime: Runtime, payload: JobPayload) -> None:
    storage = runtime.services.object_storage
    keys = await asyncio.to_thread(storage.list_keys, payload["prefix"])
    await asyncio.to_thread(storage.delete_objects, keys)


JOB_HANDLERS = {DELETE_OBJECTS_JOB: delete_objects, DELETE_PREFIX_JOB: delete_prefix}
