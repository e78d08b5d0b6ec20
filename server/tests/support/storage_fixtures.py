import os
from uuid import uuid4

import pytest

from littleshelf.storage.s3 import S3Settings, S3Storage, create_s3_client
from tests.support.processes import reserve_closed_port


@pytest.fixture(scope="session", autouse=True)
def disable_instance_metadata():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        yield


def build_s3_settings(endpoint_url):
    return S3Settings(
        endpoint_url=endpoint_url,
        public_endpoint_url=None,
        bucket=f"littleshelf-test-{uuid4().hex}",
        access_key_id=os.environ.get("TEST_S3_ACCESS_KEY_ID", "minioadmin"),
        secret_access_key=os.environ.get("TEST_S3_SECRET_ACCESS_KEY", "minioadmin"),
    )


@pytest.fixture(scope="session")
def s3_settings():
    """Settings for a bucket that exists only during this run."""
    if not os.environ.get("TEST_S3_ENDPOINT_URL"):
        pytest.skip("TEST_S3_ENDPOINT_URL is not set to an S3-compatible server such as MinIO")
    s3_settings = build_s3_settings(os.environ["TEST_S3_ENDPOINT_URL"])
    s3_client = create_s3_client(s3_settings, s3_settings.endpoint_url)
    s3_client.create_bucket(Bucket=s3_settings.bucket)
    yield s3_settings
    storage = S3Storage(s3_settings)
    storage.delete_objects(storage.list_keys(""))
    s3_client.delete_bucket(Bucket=s3_settings.bucket)


@pytest.fixture(scope="session")
def s3_storage(s3_settings):
    return S3Storage(s3_settings)


@pytest.fixture(scope="session")
def unreachable_storage():
    with reserve_closed_port() as port:
        yield S3Storage(build_s3_settings(f"http://127.0.0.1:{port}"))
