from dev.directory_storage import DirectoryStorage
from dev.identity_provider import FakeIdentityProvider
from dev.settings import DevSettings
from littleshelf.auth.identity import IdentityVerifier
from littleshelf.runtime import Services


def create_dev_services(settings: DevSettings) -> Services:
    return Services(
        identity_verifier=IdentityVerifier(settings, FakeIdentityProvider(settings).fetch_key_set),
        object_storage=DirectoryStorage(settings),
    )
