import asyncio
from collections import Counter
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import func, update

from littleshelf.rate_limits.models import RateLimitCounter
from tests.support.bodies import build_observation
from tests.support.callers import parse_error, parse_json, sign_in
from tests.support.servers import build_dev_variables, start_api_process

WRONG_CODE = {"code": "OOOOOO"}


@pytest.fixture(scope="module")
async def process_clients(settings):
    """Clients of two API processes that share the test database."""
    variables = build_dev_variables(settings)
    async with (
        start_api_process("dev.api:app", **variables) as first_client,
        start_api_process("dev.api:app", **variables) as second_client,
    ):
        yield [first_client, second_client]


@pytest.fixture
def set_request_count(database):
    """Overwrite an existing counter. By default its window cannot end during a slow test."""

    async def update_counter(caller, limit_name, request_count, time_remaining=timedelta(hours=1)):
        async with database.begin() as session:
            result = await session.execute(
                update(RateLimitCounter)
                .filter_by(user_id=caller.user_id, limit_name=limit_name)
                .values(request_count=request_count, window_ends_at=func.now() + time_remaining)
            )
            assert result.rowcount == 1

    return update_counter


async def send_write(caller):
    return await caller.patch("/me", {})


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def test_write_601_is_refused(owner, set_request_count):
    await set_request_count(owner, "writes", 599)

    assert (await send_write(owner)).status_code == 200
    assert parse_error(await send_write(owner)) == (429, "rate_limited")


async def test_refusal_names_the_limit(owner, set_request_count):
    await set_request_count(owner, "writes", 600)

    assert "600 writes per 60 seconds" in (await send_write(owner)).json()["message"]


async def test_retry_after_is_within_the_window(owner, set_request_count):
    await set_request_count(owner, "writes", 600, time_remaining=timedelta(seconds=3600))

    assert 1 <= int((await send_write(owner)).headers["Retry-After"]) <= 3600


async def test_writes_resume_in_the_next_window(owner, set_request_count):
    await set_request_count(owner, "writes", 600, time_remaining=timedelta())

    assert await count_statuses(send_write(owner) for _ in range(2)) == {200: 2}


async def test_refused_write_counts_toward_the_limit(owner, set_request_count):
    await set_request_count(owner, "writes", 599)
    assert (await owner.post("/observations", {})).status_code == 422

    assert (await send_write(owner)).status_code == 429


async def test_replayed_write_counts_toward_the_limit(owner, set_request_count):
    await set_request_count(owner, "writes", 598)
    for _ in range(2):
        await owner.patch("/me", {}, headers={"Idempotency-Key": "operation-1"})

    assert (await send_write(owner)).status_code == 429


async def test_limit_applies_to_a_user_without_a_family(new_user, set_request_count):
    await send_write(new_user)
    await set_request_count(new_user, "writes", 600)

    assert (await send_write(new_user)).status_code == 429


async def test_limit_applies_to_every_session_of_a_user(client, owner, set_request_count):
    await set_request_count(owner, "writes", 600)

    assert (await send_write(await sign_in(client, subject=owner.subject))).status_code == 429


async def test_limit_does_not_affect_other_members(owner, member, set_request_count):
    await set_request_count(owner, "writes", 600)

    assert (await send_write(member)).status_code == 200


async def test_limit_does_not_affect_reads(owner, set_request_count):
    await set_request_count(owner, "writes", 600)

    assert (await owner.get("/sync")).status_code == 200


async def test_write_is_counted_by_the_statement_that_authenticates(family, executed_statements):
    await family.create_observation()

    counting_statements = [sql for sql in executed_statements if "rate_limit_counters" in sql]
    assert counting_statements == executed_statements[:1]


async def test_valid_code_is_refused_after_ten_failed_joins(family, new_user):
    for _ in range(10):
        assert (await new_user.post("/families/join", WRONG_CODE)).status_code == 422

    response = await new_user.post("/families/join", {"code": family.invite_code})

    assert parse_error(response) == (429, "rate_limited")
    assert "10 failed joins per 3600 seconds" in response.json()["message"]


async def test_joining_resumes_in_the_next_window(family, new_user, set_request_count):
    await new_user.post("/families/join", WRONG_CODE)
    await set_request_count(new_user, "failed joins", 10, time_remaining=timedelta())

    assert (await new_user.post("/families/join", {"code": family.invite_code})).status_code == 200


async def test_successful_join_is_not_counted_as_failed(family, new_user, set_request_count):
    await new_user.post("/families/join", WRONG_CODE)
    await set_request_count(new_user, "failed joins", 9)
    parse_json(await new_user.post("/families/join", {"code": family.invite_code}))
    await family.remove_member(new_user)

    assert (await new_user.post("/families/join", WRONG_CODE)).status_code == 422


async def test_write_limit_holds_across_processes(
    process_clients, family, owner, set_request_count
):
    await set_request_count(owner, "writes", 590)

    statuses = await count_statuses(
        replace(owner, client=client).post("/observations", build_observation(family.child_id))
        for client in process_clients * 15
    )

    assert statuses == {201: 10, 429: 20}


async def test_join_limit_holds_across_processes(process_clients, new_user):
    statuses = await count_statuses(
        replace(new_user, client=client).post("/families/join", WRONG_CODE)
        for client in process_clients * 15
    )

    assert statuses == {422: 10, 429: 20}
