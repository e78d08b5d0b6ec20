import pytest

from tests.support.processes import reserve_closed_port
from tests.support.servers import build_dev_variables


@pytest.fixture(scope="module")
def release_variables(settings, shared_local_provider):
    """The dev secret, client ids and data directory, so that only the entry point differs."""
    key_settings = shared_local_provider.key_settings
    with reserve_closed_port() as port:
        values = {
            **shared_local_provider.get_url_settings(),
            "session_secret": settings.session_secret.get_secret_value(),
            "public_url": settings.public_url,
            "broker_url": f"redis://127.0.0.1:{port}",
            "google_client_id": settings.google_client_id,
            "apple_bundle_id": settings.apple_bundle_id,
            "apple_services_id": settings.apple_services_id,
            "apple_team_id": key_settings.team_id,
            "apple_key_id": key_settings.key_id,
            "apple_private_key": key_settings.private_key.get_secret_value(),
            "s3_endpoint_url": f"http://127.0.0.1:{port}",
            "s3_bucket": "unused",
            "s3_access_key_id": "unused",
            "s3_secret_access_key": "unused",
            "smtp_host": "127.0.0.1",
            "smtp_port": str(port),
            "smtp_from_address": "hello@example.com",
        }
        yield build_dev_variables(settings) | {
            f"LITTLESHELF_{name.upper()}": value for name, value in values.items()
        }
