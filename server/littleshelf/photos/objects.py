"""The two stored objects of a photo."""

import io
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select

from littleshelf.auth.context import MemberContext
from littleshelf.observations.models import Observation
from littleshelf.photos.images import EncodedPhoto
from littleshelf.storage.interface import ObjectStorage, build_family_prefix
from littleshelf.storage.tasks import enqueue_object_deletion


class PhotoKeys(NamedTuple):
    full_size: str
    thumbnail: str


def build_photo_keys(family_id: UUID, photo_ref: UUID) -> PhotoKeys:
    stem = f"{build_family_prefix(family_id)}photos/{photo_ref}"
    return PhotoKeys(full_size=f"{stem}.jpg", thumbnail=f"{stem}-thumbnail.jpg")


def write_photo_objects(storage: ObjectStorage, keys: PhotoKeys, photo: EncodedPhoto) -> None:
    storage.write_object(keys.full_size, io.BytesIO(photo.full_size), "image/jpeg")
    storage.write_object(keys.thumbnail, io.BytesIO(photo.thumbnail), "image/jpeg")


async def enqueue_photo_deletion(context: MemberContext, condition: ColumnElement[bool]) -> None:
    """Delete, after the commit, the current photos of the observations that match `condition`."""
    photo_refs = await context.session.scalars(select(Observation.photo_ref).where(condition))
    keys = [
        key
        for photo_ref in photo_refs
        if photo_ref is not None
        for key in build_photo_keys(context.family_id, photo_ref)
    ]
    if keys:
        await enqueue_object_deletion(context.session, keys)
