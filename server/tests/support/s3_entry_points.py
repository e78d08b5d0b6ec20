"""The dev API and worker with S3 object storage, for the fault tests in e2e/faults.

Running the module creates the bucket.
"""

from dataclasses import replace

from dev.app import create_dev_app
from dev.services import create_dev_services
from dev.settings import DevSettings
from littleshelf.storage.s3 import S3Settings, S3Storage, create_s3_client
from littleshelf.worker import create_celery_app

settings = DevSettings()
s3_settings = S3Settings()
services = replace(create_dev_services(settings), object_storage=S3Storage(s3_settings))
api = create_dev_app(settings, services)
worker = create_celery_app(settings, services)

if __name__ == "__main__":
    create_s3_client(s3_settings, s3_settings.endpoint_url).create_bucket(Bucket=s3_settings.bucket)
