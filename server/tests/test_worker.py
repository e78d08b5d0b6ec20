"""Jobs run by a real Celery worker and beat, started from the release entry point."""

import io
import json
import os
from uuid import uuid4
from zipfile import ZipFile

import httpx
import pytest
import redis

from tests.support.callers import parse_json
from tests.support.photos import create_observation_with_photo, list_family_keys, open_image
from tests.support.polling import wait_until
from tests.support.servers import start_module


@pytest.fixture(scope="module")
def worker_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("worker")


@pytest.fixture(scope="module")
def redis_url(worker_directory):
    """The test broker. A Celery configuration file gives this run its own key prefix."""
    redis_url = os.environ.get("TEST_REDIS_URL")
    if not redis_url:
        pytest.skip("TEST_REDIS_URL is not set to a Redis server")
    prefix = f"littleshelf-test-{uuid4().hex}:"
    (worker_directory / "celeryconfig.py").write_text(
        f"broker_transport_options = {{'global_keyprefix': '{prefix}'}}"
    )
    yield redis_url
    with redis.Redis.from_url(redis_url) as connection:
        for key in connection.scan_iter(f"{prefix}*"):
            connection.delete(key)


@pytest.fixture(scope="module")
def release_worker(s3_settings, redis_url, release_variables, worker_directory):
    variables = release_variables | {
        "PYTHONPATH": str(worker_directory),
        "CELERY_CONFIG_MODULE": "celeryconfig",
        "LITTLESHELF_BROKER_URL": redis_url,
        "LITTLESHELF_S3_ENDPOINT_URL": s3_settings.endpoint_url,
        "LITTLESHELF_S3_BUCKET": s3_settings.bucket,
        "LITTLESHELF_S3_ACCESS_KEY_ID": s3_settings.access_key_id,
        "LITTLESHELF_S3_SECRET_ACCESS_KEY": s3_settings.secret_access_key.get_secret_value(),
    }
    options = [
        "--beat",
        f"--schedule={worker_directory / 'schedule'}",
        "--concurrency=1",
        "--without-mingle",
    ]
    with start_module(
        ["celery", "--app", "littleshelf.release.worker", "worker", *options], variables
    ):
        yield


@pytest.fixture
def release_runtime(release_worker, s3_storage, override_services):
    """Point the API at the bucket that the worker uses."""
    return override_services(object_storage=s3_storage)


async def test_release_worker_builds_a_downloadable_export(release_runtime, family, owner):
    await create_observation_with_photo(family)
    export = parse_json(await owner.post("/exports"))

    async def get_download_url():
        return parse_json(await owner.get(f"/exports/{export['id']}"))["downloadUrl"]

    async with httpx.AsyncClient(trust_env=False) as browser:
        response = await browser.get(await wait_until(get_download_url))

    archive = ZipFile(io.BytesIO(response.content))
    [observation] = json.loads(archive.read("records.json"))["observations"]
    assert open_image(archive.read(observation["photoPath"])).size == (800, 600)


async def test_release_worker_deletes_the_photos_of_a_deleted_child(release_runtime, family, owner):
    await create_observation_with_photo(family)
    assert len(list_family_keys(release_runtime, family)) == 2

    async def is_storage_empty():
        return list_family_keys(release_runtime, family) == []

    await owner.delete(f"/children/{family.child_id}")

    assert await wait_until(is_storage_empty)
