"""The contract of `ObjectStorage`, for the S3 adapter and for the development directory."""

import io
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import pytest
import time_machine

from littleshelf.storage.s3 import S3Storage
from tests.support.storage_fixtures import build_s3_settings

LIFETIME = timedelta(minutes=5)


@pytest.fixture(params=["directory", "s3"])
def storage(request, runtime):
    if request.param == "s3":
        return request.getfixturevalue("s3_storage")
    return runtime.services.object_storage


@pytest.fixture
async def browser(app, settings):
    """A client without credentials that reaches both the dev API and the S3 server."""
    mounts = {settings.public_url: httpx.ASGITransport(app)}
    async with httpx.AsyncClient(mounts=mounts, trust_env=False) as browser:
        yield browser


@pytest.fixture
def prefix(storage):
    """A prefix with the objects `a.jpg` and `b.jpg`."""
    prefix = f"families/{uuid4()}/"
    for name in ("a", "b"):
        storage.write_object(f"{prefix}{name}.jpg", io.BytesIO(name.encode()), "image/jpeg")
    return prefix


def test_written_object_can_be_read(storage, prefix):
    assert storage.read_object(f"{prefix}a.jpg") == b"a"


def test_object_above_the_multipart_threshold_can_be_read(storage, prefix):
    content = bytes(range(256)) * 40_000

    storage.write_object(f"{prefix}large.zip", io.BytesIO(content), "application/zip")

    assert storage.read_object(f"{prefix}large.zip") == content


def test_missing_object_reads_as_none(storage, prefix):
    assert storage.read_object(f"{prefix}missing.jpg") is None


def test_deletion_removes_the_given_keys_and_ignores_missing_ones(storage, prefix):
    storage.delete_objects([f"{prefix}missing.jpg", f"{prefix}a.jpg"])

    assert storage.list_keys(prefix) == [f"{prefix}b.jpg"]


async def test_signed_url_serves_the_object(storage, prefix, browser):
    response = await browser.get(storage.create_signed_url(f"{prefix}a.jpg", LIFETIME))

    assert (response.content, response.headers["Content-Type"]) == (b"a", "image/jpeg")


async def test_expired_url_is_refused(storage, prefix, browser):
    with time_machine.travel(datetime.now(UTC) - LIFETIME - timedelta(seconds=5)):
        url = storage.create_signed_url(f"{prefix}a.jpg", LIFETIME)

    assert (await browser.get(url)).status_code == 403


async def test_url_altered_to_name_another_object_is_refused(storage, prefix, browser):
    url = storage.create_signed_url(f"{prefix}a.jpg", LIFETIME)

    assert (await browser.get(url.replace("/a.jpg", "/b.jpg"))).status_code == 403


async def test_url_without_a_signature_is_refused(storage, prefix, browser):
    url = storage.create_signed_url(f"{prefix}a.jpg", LIFETIME)

    assert (await browser.get(url.partition("?")[0])).status_code == 403


def test_urls_are_signed_for_the_public_endpoint():
    s3_settings = build_s3_settings("http://127.0.0.1:9000")
    s3_settings.public_endpoint_url = "https://media.example.com"

    url = S3Storage(s3_settings).create_signed_url("a.jpg", LIFETIME)

    assert url.startswith(f"https://media.example.com/{s3_settings.bucket}/a.jpg?")
