from functools import partial

from littleshelf.auth.apple_client import AppleKeySettings, HttpAppleClient
from littleshelf.auth.identity import IdentityVerifier, fetch_provider_key_set
from littleshelf.billing.verifier import RefusingEntitlementVerifier
from littleshelf.mail.sender import SmtpSettings, create_smtp_sender
from littleshelf.push.sender import NullPushSender
from littleshelf.runtime import Services
from littleshelf.settings import Settings
from littleshelf.storage.s3 import S3Settings, S3Storage


def create_release_services(settings: Settings) -> Services:
    """No billing or push provider is included; docs/providers.md shows how to add them here."""
    return Services(
        identity_verifier=IdentityVerifier(settings, partial(fetch_provider_key_set, settings)),
        apple_client=HttpAppleClient(settings.apple_url, AppleKeySettings()),
        entitlement_verifier=RefusingEntitlementVerifier(),
        object_storage=S3Storage(S3Settings()),
        push_sender=NullPushSender(),
        mail_sender=create_smtp_sender(SmtpSettings()),
    )
