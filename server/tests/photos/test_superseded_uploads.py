"""An upload that the app has abandoned can reach the server after the write that replaced it."""

from uuid import uuid4

import pytest

from littleshelf.photos import service
from tests.support.callers import parse_json
from tests.support.photos import upload_photo

UPLOAD_KEY = str(uuid4())
UPLOAD_HEADERS = {"Idempotency-Key": UPLOAD_KEY}
SUPERSEDING_PARAMS = {"supersededKeys": [UPLOAD_KEY]}


@pytest.fixture
async def observation(family):
    return await family.create_observation(photoState="pending")


async def test_photo_removed_during_its_upload_stays_removed(owner, observation, monkeypatch):
    store_photo = service.store_photo

    async def remove_and_store_photo(*arguments, **options):
        await owner.delete(f"/observations/{observation['id']}/photo", params=SUPERSEDING_PARAMS)
        return await store_photo(*arguments, **options)

    monkeypatch.setattr(service, "store_photo", remove_and_store_photo)

    await upload_photo(owner, observation, headers=UPLOAD_HEADERS)

    assert await owner.list_records("observation") == [observation | {"photoState": "none"}]


async def test_late_upload_leaves_its_replacement_in_place(owner, observation):
    replaced = parse_json(await upload_photo(owner, observation, params=SUPERSEDING_PARAMS))

    await upload_photo(owner, observation, headers=UPLOAD_HEADERS)

    assert await owner.list_records("observation") == [replaced]
