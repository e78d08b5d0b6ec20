from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest

from dev.identity_provider import FakeIdentityProvider
from littleshelf.auth import identity
from littleshelf.auth.identity import IdentityVerifier, InvalidIdentityTokenError
from littleshelf.errors import ServiceUnavailableError
from tests.support.processes import reserve_closed_port


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 4, tzinfo=UTC), tick=False)


@pytest.fixture(scope="module")
def rotated_provider(settings, tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("rotated")
    return FakeIdentityProvider(settings.model_copy(update={"data_directory": data_directory}))


@pytest.fixture
def fetch_key_set(identity_provider):
    return AsyncMock(side_effect=identity_provider.fetch_key_set)


@pytest.fixture
async def verifier(settings, identity_provider, fetch_key_set):
    """A verifier that has fetched the original key set once."""
    verifier = IdentityVerifier(settings, fetch_key_set)
    await verify_new_token(verifier, identity_provider)
    return verifier


async def verify_new_token(verifier, provider):
    issued_token = provider.issue_token("apple", "ana")
    return await verifier.verify_token(
        "apple", token=issued_token.identity_token, nonce=issued_token.nonce
    )


async def test_key_set_is_cached(verifier, identity_provider, fetch_key_set):
    await verify_new_token(verifier, identity_provider)

    assert fetch_key_set.await_count == 1


async def test_token_signed_with_a_rotated_key_is_accepted(
    verifier, rotated_provider, fetch_key_set, time_machine
):
    fetch_key_set.side_effect = rotated_provider.fetch_key_set
    time_machine.shift(timedelta(minutes=2))

    assert (await verify_new_token(verifier, rotated_provider)).subject == "ana"


async def test_unknown_key_ids_cause_one_refetch_a_minute(
    verifier, rotated_provider, fetch_key_set, time_machine
):
    time_machine.shift(timedelta(minutes=2))

    for _ in range(3):
        with pytest.raises(InvalidIdentityTokenError):
            await verify_new_token(verifier, rotated_provider)

    assert fetch_key_set.await_count == 2


async def test_withdrawn_key_is_rejected_once_the_cache_expires(
    verifier, identity_provider, rotated_provider, fetch_key_set, time_machine
):
    fetch_key_set.side_effect = rotated_provider.fetch_key_set
    time_machine.shift(timedelta(hours=2))

    with pytest.raises(InvalidIdentityTokenError):
        await verify_new_token(verifier, identity_provider)


async def test_unreachable_provider_is_reported_as_unavailable(settings):
    with reserve_closed_port() as port:
        offline_settings = settings.model_copy(update={"apple_url": f"http://127.0.0.1:{port}"})

        with pytest.raises(ServiceUnavailableError):
            await identity.fetch_provider_key_set(offline_settings, "apple")
