from dataclasses import replace
from functools import partial

import pytest

from littleshelf.auth.apple_client import HttpAppleClient
from littleshelf.auth.identity import IdentityVerifier, fetch_provider_key_set


@pytest.fixture
def provider_runtime(app, runtime, local_provider):
    """Give the API the release sign-in services, connected to `local_provider`."""
    settings = runtime.settings.model_copy(update=local_provider.get_url_settings())
    services = replace(
        runtime.services,
        identity_verifier=IdentityVerifier(settings, partial(fetch_provider_key_set, settings)),
        apple_client=HttpAppleClient(settings.apple_url, local_provider.key_settings),
    )
    app.state.runtime = replace(runtime, settings=settings, services=services)
    return app.state.runtime
