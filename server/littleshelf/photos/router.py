from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile

from littleshelf.auth.access import restrict_to_membership
from littleshelf.auth.dependencies import (
    BearerCredentials,
    IdempotencyKeyHeader,
    MemberReadContext,
    UserWriteContext,
    begin_write,
)
from littleshelf.idempotency.service import cancel_writes
from littleshelf.observations.access import get_writable_observation
from littleshelf.observations.models import Observation
from littleshelf.observations.schemas import ObservationRead
from littleshelf.photos import service
from littleshelf.photos.schemas import PhotoUrls
from littleshelf.runtime import CurrentRuntime
from littleshelf.web.parameters import IdPath

SupersededKeysQuery = Annotated[
    list[UUID],
    Query(
        alias="supersededKeys",
        default_factory=list,
        max_length=20,
        description="The Idempotency-Key of each abandoned upload, which then cannot attach.",
    ),
]

router = APIRouter(prefix="/observations/{id}/photo", tags=["photos"])


@router.post("", response_model=ObservationRead)
async def upload_photo(
    runtime: CurrentRuntime,
    credentials: BearerCredentials,
    observation_id: IdPath,
    file: UploadFile,
    superseded_keys: SupersededKeysQuery,
    idempotency_key: IdempotencyKeyHeader = None,
) -> Observation:
    """Add or replace the photo: a JPEG of at most 10 MB and 25 megapixels."""
    # Two transactions, so that neither a connection nor the family lock is held while storing.
    # The first refuses unauthorized and rate-limited callers before the expensive work.
    async with begin_write(runtime, credentials, idempotency_key=None) as user_context:
        await cancel_writes(
            user_context.session, user_id=user_context.user_id, keys=superseded_keys
        )
        context = await restrict_to_membership(user_context)
        await get_writable_observation(context, observation_id)

    photo = await service.store_photo(
        runtime, family_id=context.family_id, upload=await file.read()
    )

    async with begin_write(runtime, credentials, idempotency_key) as user_context:
        context = await restrict_to_membership(user_context)
        return await service.attach_photo(context, observation_id=observation_id, photo=photo)


@router.get("")
async def get_photo_urls(
    context: MemberReadContext, runtime: CurrentRuntime, observation_id: IdPath
) -> PhotoUrls:
    return await service.get_photo_urls(
        context, storage=runtime.services.object_storage, observation_id=observation_id
    )


@router.delete("", status_code=204)
async def delete_photo(
    user_context: UserWriteContext, observation_id: IdPath, superseded_keys: SupersededKeysQuery
) -> None:
    await cancel_writes(user_context.session, user_id=user_context.user_id, keys=superseded_keys)
    context = await restrict_to_membership(user_context)
    await service.delete_photo(context, observation_id=observation_id)
