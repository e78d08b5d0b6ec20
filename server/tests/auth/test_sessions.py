from dataclasses import replace
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import select, update

from littleshelf.auth.models import AuthSession
from littleshelf.auth.tasks import delete_expired_credentials
from tests.support.callers import parse_error, parse_json, sign_in

INVALID_SESSION_ERROR = (401, "invalid_session")


@pytest.fixture
async def second_phone(client, new_user):
    return await sign_in(client, subject=new_user.subject)


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not-a-token", "Basic YTpi"])
async def test_request_without_a_valid_bearer_token_is_rejected(client, authorization):
    response = await client.get("/me", headers={"Authorization": authorization})

    assert parse_error(response) == INVALID_SESSION_ERROR


async def test_token_signed_with_another_secret_is_rejected(new_user):
    claims = jwt.decode(new_user.session_token, options={"verify_signature": False})
    caller = replace(new_user, session_token=jwt.encode(claims, jwt.Key.load("s" * 32, "HS256")))

    assert parse_error(await caller.get("/me")) == INVALID_SESSION_ERROR


async def test_token_expires_after_90_days(new_user, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=91))

    assert parse_error(await new_user.get("/me")) == INVALID_SESSION_ERROR


async def test_refreshed_token_outlives_the_original(new_user, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=60))
    new_user.session_token = parse_json(await new_user.post("/auth/refresh"))["sessionToken"]
    time_machine.shift(timedelta(days=60))

    assert (await new_user.get("/me")).status_code == 200


async def test_refresh_leaves_the_previous_token_valid(new_user):
    parse_json(await new_user.post("/auth/refresh"))

    assert (await new_user.get("/me")).status_code == 200


async def test_sign_out_revokes_only_this_phone(new_user, second_phone):
    await new_user.delete("/auth/session")

    assert parse_error(await new_user.get("/me")) == INVALID_SESSION_ERROR
    assert (await second_phone.get("/me")).status_code == 200


async def test_sign_out_everywhere_revokes_other_phones(new_user, second_phone):
    await new_user.delete("/auth/sessions")

    assert parse_error(await second_phone.get("/me")) == INVALID_SESSION_ERROR


async def test_cleanup_deletes_only_expired_sessions(runtime, database, new_user, owner):
    async with database.begin() as session:
        await session.execute(
            update(AuthSession)
            .filter_by(user_id=new_user.user_id)
            .values(expires_at=datetime(2020, 1, 1, tzinfo=UTC))
        )

    await delete_expired_credentials(runtime)

    async with database.begin() as session:
        user_ids = await session.scalars(select(AuthSession.user_id))
    assert [str(user_id) for user_id in user_ids] == [owner.user_id]
