import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from typing import IO, TYPE_CHECKING

import boto3
from boto3.s3.transfer import TransferConfig
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from littleshelf.storage.interface import StorageUnavailableError

if TYPE_CHECKING:
    from types_boto3_s3 import S3Client

# Without threads, a multipart upload holds one part in memory at a time.
TRANSFER_CONFIG = TransferConfig(use_threads=False)

logger = logging.getLogger(__name__)


class S3Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="LITTLESHELF_S3_", hide_input_in_errors=True)

    bucket: str
    access_key_id: str
    secret_access_key: SecretStr
    region: str = "us-east-1"
    endpoint_url: str
    # The endpoint as phones reach it, if that differs. A signature covers the host name.
    public_endpoint_url: str | None = None


def create_s3_client(settings: S3Settings, endpoint_url: str) -> "S3Client":
    return boto3.client(
        "s3",
        endpoint_url=endpoint_url,
        region_name=settings.region,
        aws_access_key_id=settings.access_key_id,
        aws_secret_access_key=settings.secret_access_key.get_secret_value(),
        config=Config(
            signature_version="s3v4",
            # Several S3-compatible stores reject the checksums that boto3 sends by default.
            request_checksum_calculation="when_required",
            response_checksum_validation="when_required",
            connect_timeout=3,
            read_timeout=20,
            retries={"mode": "standard", "total_max_attempts": 2},
        ),
    )


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        logger.warning("S3 request failed: %s", error)
        raise StorageUnavailableError from error


class S3Storage:
    """`ObjectStorage` on an S3-compatible service."""

    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = create_s3_client(settings, settings.endpoint_url)
        self._signing_client = create_s3_client(
            settings, settings.public_endpoint_url or settings.endpoint_url
        )

    def write_object(self, key: str, source: IO[bytes], content_type: str) -> None:
        with translate_errors():
            self._client.upload_fileobj(
                source,
                self._bucket,
                key,
                ExtraArgs={"ContentType": content_type},
                Config=TRANSFER_CONFIG,
            )

    def read_object(self, key: str) -> bytes | None:
        with translate_errors():
            try:
                return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
            except self._client.exceptions.NoSuchKey:
                return None

    def list_keys(self, prefix: str) -> list[str]:
        paginator = self._client.get_paginator("list_objects_v2")
        with translate_errors():
            pages = paginator.paginate(Bucket=self._bucket, Prefix=prefix)
            return [item["Key"] for page in pages for item in page.get("Contents", [])]

    def delete_objects(self, keys: Sequence[str]) -> None:
        # One request per key: the batch operation needs a checksum that not every store accepts.
        with translate_errors():
            for key in keys:
                self._client.delete_object(Bucket=self._bucket, Key=key)

    def create_signed_url(self, key: str, lifetime: timedelta) -> str:
        return self._signing_client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self._bucket, "Key": key},
            ExpiresIn=int(lifetime.total_seconds()),
        )
