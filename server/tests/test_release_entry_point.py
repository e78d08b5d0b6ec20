"""Runs `littleshelf.release.api` in its own process, with every address on loopback."""

from dataclasses import replace

import pytest

from tests.support.billing import has_plus, set_store_expiry
from tests.support.callers import parse_error, parse_json
from tests.support.local_provider import authorize_in_browser
from tests.support.processes import run_module
from tests.support.servers import start_api_process

DEV_ROUTES = [
    ("POST", "/dev/identity-token"),
    ("POST", "/dev/entitlement"),
    ("GET", "/dev/entitlement"),
    ("PUT", "/dev/subscription"),
    ("GET", "/dev/pushes"),
]


@pytest.fixture(scope="module")
async def release_client(release_variables):
    async with start_api_process("littleshelf.release.api:app", **release_variables) as client:
        yield client


@pytest.fixture
def release_owner(release_client, owner):
    return replace(owner, client=release_client)


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_token_from_the_provider_signs_in(release_client, provider):
    body = await authorize_in_browser(release_client, provider)

    response = await release_client.post(f"/auth/{provider}", json=body)

    assert parse_json(response)["user"]["authProvider"] == provider


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_test_login_is_refused(release_client, identity_provider, provider):
    body = identity_provider.issue_token(provider, "sample-owner").model_dump(by_alias=True)

    response = await release_client.post(f"/auth/{provider}", json=body)

    assert parse_error(response) == (401, "invalid_identity_token")


@pytest.mark.parametrize(("method", "path"), DEV_ROUTES)
async def test_dev_route_does_not_exist(release_client, method, path):
    assert parse_error(await release_client.request(method, path)) == (404, "not_found")


async def test_dev_entitlement_is_refused(owner, release_owner):
    response = await release_owner.post("/family/plus", await set_store_expiry(owner))

    assert parse_error(response) == (422, "invalid_entitlement")
    assert not await has_plus(release_owner)


async def test_plus_fields_in_a_request_body_are_ignored(family, release_owner):
    plus_fields = {"plusActive": True, "plusExpiresAt": "2099-01-01T00:00:00Z"}
    await family.remove_member(release_owner)

    parse_json(await release_owner.post("/families", {"name": "The Riveras"} | plus_fields))
    parse_json(await release_owner.patch("/me", plus_fields))

    assert not await has_plus(release_owner)


def test_malformed_apple_key_stops_the_server_from_starting(release_variables):
    variables = release_variables | {"LITTLESHELF_APPLE_PRIVATE_KEY": "not a key"}

    result = run_module("littleshelf.release.api", **variables)

    assert result.returncode == 1
    assert "InvalidKeyError" in result.stderr
