"""Schemathesis generates valid and invalid requests for every operation in openapi.json."""

import asyncio
import os

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from dev.app import create_dev_app
from dev.services import create_dev_services
from dev.settings import SERVER_DIRECTORY
from tests.support.bodies import FREE_ACTIVITY_ID
from tests.support.routes import create_path_id
from tests.support.servers import serve_app

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture(scope="module")
async def base_url(settings):
    async with serve_app(create_dev_app(settings, create_dev_services(settings))) as url:
        yield url


@pytest.fixture
async def accepted_values(operation, family, member):
    await family.grant_plus()
    return {
        "id": await create_path_id(family, operation.path),
        "userId": member.user_id,
        "childId": family.child_id,
        "activityId": FREE_ACTIVITY_ID,
        "weekStart": "2024-03-04",
        "date": "2024-03-05",
    }


def substitute_accepted_values(case, accepted_values):
    """Replace generated ids and dates, which are refused before a request writes anything."""
    for name in accepted_values.keys() & (case.path_parameters or {}).keys():
        case.path_parameters[name] = accepted_values[name]
    if isinstance(case.body, dict):
        for name in (accepted_values.keys() & case.body.keys()) - {"id"}:
            case.body[name] = accepted_values[name]
    # A repeated key would end the request as a replay.
    case.headers.pop("Idempotency-Key", None)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_request_causes_no_server_error(
    operation, base_url, owner, accepted_values
):
    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(
        case=strategies.one_of(
            [operation.as_strategy(generation_mode=mode) for mode in GenerationMode]
        ),
        keeps_generated_values=strategies.booleans(),
    )
    def send_requests(case, keeps_generated_values):
        if not keeps_generated_values:
            substitute_accepted_values(case, accepted_values)
        case.call_and_validate(
            base_url=base_url,
            headers={"Authorization": f"Bearer {owner.session_token}"},
            checks=[not_a_server_error],
            allow_redirects=False,
        )

    # Schemathesis blocks, and the server runs on this event loop.
    await asyncio.to_thread(send_requests)
