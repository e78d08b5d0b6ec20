from dev.apple_client import FakeAppleClient
from dev.billing_store import FakeBillingStore
from dev.directory_mail import DirectoryMailSender
from dev.directory_push import DirectoryPushSender
from dev.directory_storage import DirectoryStorage
from dev.identity_provider import FakeIdentityProvider
from dev.settings import DevSettings
from littleshelf.auth.identity import IdentityVerifier
from littleshelf.runtime import Services


def create_dev_services(settings: DevSettings) -> Services:
    return Services(
        identity_verifier=IdentityVerifier(settings, FakeIdentityProvider(settings).fetch_key_set),
        apple_client=FakeAppleClient(),
        entitlement_verifier=FakeBillingStore(settings),
        object_storage=DirectoryStorage(settings),
        push_sender=DirectoryPushSender(settings),
        mail_sender=DirectoryMailSender(settings),
    )
