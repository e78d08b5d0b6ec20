from littleshelf.auth.identity import IdentityVerifier, fetch_provider_key_set
from littleshelf.runtime import Services
from littleshelf.settings import Settings
from littleshelf.storage.s3 import S3Settings, S3Storage


def create_release_services(settings: Settings) -> Services:
    return Services(
        identity_verifier=IdentityVerifier(settings, fetch_provider_key_set),
        object_storage=S3Storage(S3Settings()),
    )
