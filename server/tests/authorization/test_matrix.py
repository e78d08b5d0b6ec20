import json

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.authorization.expectations import ALLOWED, EXPECTED_OUTCOMES, Outcomes

OPENAPI_PATHS = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
ROUTES = [
    f"{method.upper()} {path}" for path, methods in OPENAPI_PATHS.items() for method in methods
]


def describe_outcome(response):
    return ALLOWED if response.is_success else f"{response.status_code} {response.json()['code']}"


@pytest.mark.parametrize("caller_name", Outcomes._fields)
@pytest.mark.parametrize("route", ROUTES)
async def test_route_gives_each_caller_the_expected_outcome(
    create_caller, send_request, route, caller_name
):
    assert route in EXPECTED_OUTCOMES, f"Add '{route}' to tests/authorization/expectations.py"

    response = await send_request(await create_caller(caller_name))

    assert describe_outcome(response) == getattr(EXPECTED_OUTCOMES[route], caller_name)


# A former member who deletes their account does change the family: its records lose their id.
@pytest.mark.parametrize("route", [route for route in ROUTES if route != "DELETE /me"])
async def test_non_members_neither_read_nor_change_the_family(create_caller, send_request, owner):
    non_members = [
        await create_caller(name) for name in ("anonymous", "other_family", "removed_member")
    ]
    cursor = (await owner.pull_page())["cursor"]

    for caller in non_members:
        # The owner's id is in the family, member, observation and inbox records.
        assert owner.user_id not in (await send_request(caller)).text

    assert (await owner.pull_page(cursor=cursor))["changes"] == []


def test_every_expectation_names_an_existing_route():
    assert set(EXPECTED_OUTCOMES) <= set(ROUTES)
