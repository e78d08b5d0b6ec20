from dataclasses import replace
from uuid import uuid4

import httpx
import pytest
from fastapi import FastAPI
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError, ProgrammingError

from littleshelf.auth.dependencies import MemberReadContext, MemberWriteContext
from littleshelf.exports.models import Export
from littleshelf.outbox.service import enqueue_job
from tests.support.bodies import build_child_writes
from tests.support.callers import parse_error

# Tables without a policy, which the restricted role must not be able to read at all.
PRIVATE_TABLES = {
    "alembic_version",
    "apple_refresh_tokens",
    "auth_sessions",
    "idempotency_keys",
    "rate_limit_counters",
    "subscriptions",
    "used_nonces",
    "users",
    "weekly_email_deliveries",
}
# Tables without a policy that hold no data of any user or family.
SHARED_TABLES = {"sync_epoch"}

INSERT_GROWTH_RECORD = text(
    "INSERT INTO growth_records (family_id, id, child_id, date, height_cm)"
    " VALUES (:family_id, gen_random_uuid(), :child_id, '2024-03-05', 98)"
)


async def populate_every_table(family):
    await family.add_member()
    await family.create_child_records()
    async with family.database.begin(family_id=family.id) as session:
        session.add(Export(family_id=family.id))
        await enqueue_job(session, "test.job", {})


async def list_table_names(database):
    async with database.begin() as session:
        return set(
            await session.scalars(
                text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
            )
        )


async def test_every_table_shows_the_restricted_role_exactly_one_family(
    database, family, other_family
):
    await populate_every_table(family)
    await populate_every_table(other_family)
    table_names = await list_table_names(database) - PRIVATE_TABLES - SHARED_TABLES

    visible_family_ids = {}
    async with database.begin(family_id=family.id) as session:
        for table_name in table_names:
            column_name = "id" if table_name == "families" else "family_id"
            rows = await session.scalars(text(f"SELECT {column_name}::text FROM {table_name}"))
            visible_family_ids[table_name] = set(rows)

    assert "observations" in table_names
    assert visible_family_ids == {table_name: {family.id} for table_name in table_names}


@pytest.mark.parametrize("table_name", sorted(PRIVATE_TABLES))
async def test_restricted_role_cannot_read_a_private_table(database, table_name):
    with pytest.raises(ProgrammingError, match="permission denied"):
        async with database.begin(family_id=uuid4()) as session:
            await session.execute(text(f"SELECT * FROM {table_name}"))


async def test_restriction_survives_a_commit_in_the_middle_of_a_request(
    database, family, other_family
):
    async with database.begin(family_id=family.id) as session:
        await session.execute(text("SELECT 1"))
        await session.commit()

        assert list(await session.scalars(text("SELECT id::text FROM families"))) == [family.id]


@pytest.mark.parametrize("context_type", [MemberReadContext, MemberWriteContext])
@pytest.mark.parametrize("commits_first", [False, True])
async def test_member_route_sees_only_its_family_without_a_where_clause(
    runtime, family, other_family, context_type, commits_first
):
    app = FastAPI()
    app.state.runtime = runtime

    @app.post("/family-ids")
    async def list_family_ids(context: context_type):
        if commits_first:
            await context.session.commit()
        return list(await context.session.scalars(text("SELECT id FROM families")))

    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        response = await replace(family.owner, client=client).post("http://api.test/family-ids")

    assert response.json() == [family.id]


async def test_restricted_role_cannot_insert_into_another_family(database, family, other_family):
    parameters = {"family_id": other_family.id, "child_id": other_family.child_id}

    with pytest.raises(ProgrammingError, match="row-level security"):
        async with database.begin(family_id=family.id) as session:
            await session.execute(INSERT_GROWTH_RECORD, parameters)


async def test_row_cannot_reference_a_child_of_another_family(database, family, other_family):
    parameters = {"family_id": family.id, "child_id": other_family.child_id}

    with pytest.raises(IntegrityError, match="foreign key"):
        async with database.begin(family_id=family.id) as session:
            await session.execute(INSERT_GROWTH_RECORD, parameters)


async def test_foreign_and_unknown_child_ids_are_denied_alike(owner, other_family):
    for child_id in (other_family.child_id, uuid4()):
        assert parse_error(await owner.get(f"/children/{child_id}")) == (403, "forbidden")


async def test_writes_to_a_child_of_another_family_are_denied(owner, other_family):
    for method, path, body in build_child_writes(other_family.child_id):
        assert parse_error(await owner.request(method, path, body)) == (403, "forbidden"), path


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_records_of_another_family_cannot_be_changed(owner, other_family, method):
    paths = [
        f"/children/{other_family.child_id}",
        f"/observations/{(await other_family.create_observation())['id']}",
        f"/growth-records/{(await other_family.create_growth_record())['id']}",
        f"/schedule-entries/{(await other_family.create_schedule_entry())['id']}",
    ]

    for path in paths:
        assert parse_error(await owner.request(method, path, {})) == (403, "forbidden"), path


async def test_reusing_an_id_of_another_family_leaves_its_record_unchanged(family, other_family):
    observation = await other_family.create_observation()

    await family.create_observation(id=observation["id"], note="Same id.")

    assert await other_family.owner.list_records("observation") == [observation]
