import asyncio
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool

from littleshelf.auth.context import MemberContext
from littleshelf.errors import NotFoundError
from littleshelf.observations.access import get_writable_observation
from littleshelf.observations.models import Observation
from littleshelf.outbox.service import cancel_job
from littleshelf.photos.images import encode_photo
from littleshelf.photos.objects import build_photo_keys, enqueue_photo_deletion, write_photo_objects
from littleshelf.photos.schemas import PhotoUrls
from littleshelf.records import get_record
from littleshelf.runtime import Runtime
from littleshelf.storage.interface import ObjectStorage
from littleshelf.storage.tasks import enqueue_object_deletion

SIGNED_URL_LIFETIME = timedelta(minutes=5)
UNATTACHED_PHOTO_LIFETIME = timedelta(minutes=15)


class StoredPhoto(NamedTuple):
    photo_ref: UUID
    deletion_job_id: UUID


async def store_photo(runtime: Runtime, *, family_id: UUID, upload: bytes) -> StoredPhoto:
    """Validate and store `upload`. Call this outside any transaction, since it can take seconds.

    The deletion of the objects is scheduled before they are written, and `attach_photo` cancels
    it, so a request that fails or crashes in between leaves nothing behind.
    """
    # asyncio's executor is sized by the CPU count, which bounds the decoded images in memory.
    photo = await asyncio.to_thread(encode_photo, upload)
    photo_ref = uuid4()
    keys = build_photo_keys(family_id, photo_ref)
    async with runtime.database.begin(family_id=family_id) as session:
        job_id = await enqueue_object_deletion(session, keys, delay=UNATTACHED_PHOTO_LIFETIME)
    # A separate thread pool, so that slow storage cannot occupy the threads that encode.
    await run_in_threadpool(write_photo_objects, runtime.services.object_storage, keys, photo)
    return StoredPhoto(photo_ref=photo_ref, deletion_job_id=job_id)


async def attach_photo(
    context: MemberContext, *, observation_id: UUID, photo: StoredPhoto
) -> Observation:
    observation = await get_writable_observation(context, observation_id)
    await enqueue_photo_deletion(context, Observation.id == observation_id)
    await cancel_job(context.session, photo.deletion_job_id)
    observation.photo_ref = photo.photo_ref
    observation.photo_state = "uploaded"
    return observation


async def delete_photo(context: MemberContext, *, observation_id: UUID) -> None:
    observation = await get_writable_observation(context, observation_id, allow_owner=True)
    await enqueue_photo_deletion(context, Observation.id == observation_id)
    observation.photo_ref = None
    observation.photo_state = "none"


async def get_photo_urls(
    context: MemberContext, *, storage: ObjectStorage, observation_id: UUID
) -> PhotoUrls:
    observation = await get_record(context, Observation, observation_id)
    if observation.photo_ref is None:
        raise NotFoundError("not_found", f"Observation id {observation_id} has no photo")
    keys = build_photo_keys(context.family_id, observation.photo_ref)
    return PhotoUrls(
        url=storage.create_signed_url(keys.full_size, SIGNED_URL_LIFETIME),
        thumbnail_url=storage.create_signed_url(keys.thumbnail, SIGNED_URL_LIFETIME),
    )
