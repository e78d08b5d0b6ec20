import asyncio

from sqlalchemy import select, text

from littleshelf.billing.models import Subscription
from littleshelf.database.registry import metadata
from littleshelf.worker import drain_outbox
from tests.support.billing import purchase_plus
from tests.support.callers import parse_error, parse_json, sign_in
from tests.support.photos import create_observation_with_photo, list_family_keys
from tests.support.replica import Replica


async def list_tables_containing(database, value):
    """Return the names of the tables in which any column of any row contains `value`."""
    async with database.begin() as session:
        return [
            table_name
            for table_name in metadata.tables
            if await session.scalar(
                text(f"SELECT true FROM {table_name} AS r WHERE strpos(r::text, :value) > 0"),
                {"value": value},
            )
        ]


async def populate_family(runtime, family):
    await purchase_plus(family.owner)
    await family.create_child_records()
    await create_observation_with_photo(family)
    parse_json(await family.owner.post("/exports"))
    await drain_outbox(runtime)


async def test_deletion_ends_every_session(client, new_user):
    other_phone = await sign_in(client, subject=new_user.subject)

    assert (await new_user.delete("/me")).status_code == 204

    assert parse_error(await other_phone.get("/me")) == (401, "invalid_session")


async def test_concurrent_deletions_delete_the_account_once(new_user):
    responses = await asyncio.gather(*(new_user.delete("/me") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 401, 401]


async def test_signing_in_again_creates_a_new_account(client, member):
    await member.delete("/me")

    returning_user = await sign_in(client, subject=member.subject)

    assert parse_json(await returning_user.get("/me"))["familyId"] is None


async def test_new_account_is_not_the_author_of_the_deleted_accounts_notes(client, family, member):
    observation = await family.create_observation(author=member)
    await member.delete("/me")
    [record] = await family.owner.list_records("family")
    returning_user = await sign_in(client, subject=member.subject)
    parse_json(await returning_user.post("/families/join", {"code": record["inviteCode"]}))

    response = await returning_user.patch(f"/observations/{observation['id']}", {"note": "Mine."})

    assert parse_error(response) == (403, "author_required")


async def test_owner_with_other_members_must_transfer_first(owner, member):
    assert parse_error(await owner.delete("/me")) == (409, "ownership_transfer_required")
    assert len(await owner.list_records("member")) == 2


async def test_previous_owner_can_delete_their_account(family, owner, member):
    await family.transfer_ownership(member)

    await owner.delete("/me")

    assert [record["userId"] for record in await member.list_records("member")] == [member.user_id]


async def test_notes_reach_other_phones_without_their_author(family, owner, member):
    observation = await family.create_observation(author=member)
    replica = Replica(owner)
    await replica.pull_all_pages()

    await member.delete("/me")
    await replica.pull_all_pages()

    assert replica.records["observation", observation["id"]] == observation | {"authorId": None}


async def test_notes_in_a_previous_family_lose_their_author(family, owner, member):
    observation = await family.create_observation(author=member)
    await family.remove_member(member)

    await member.delete("/me")

    assert await owner.list_records("observation") == [observation | {"authorId": None}]


async def test_deletion_invalidates_the_invite_code(family, member, new_user):
    await member.delete("/me")

    response = await new_user.post("/families/join", {"code": family.invite_code})

    assert parse_error(response) == (422, "invalid_invite_code")


async def test_deletion_erases_the_entitlement(database, family, owner, member):
    await purchase_plus(owner)
    await family.transfer_ownership(member)

    await owner.delete("/me")

    async with database.begin() as session:
        assert list(await session.scalars(select(Subscription.entitlement))) == [None]


async def test_last_account_leaves_no_row(runtime, database, family, owner, member):
    await populate_family(runtime, family)
    assert "subscriptions" in await list_tables_containing(database, family.id)

    await member.delete("/me")
    await owner.delete("/me", headers={"Idempotency-Key": "delete-account"})
    await drain_outbox(runtime)

    for record_id in (family.id, family.child_id, owner.user_id, member.user_id):
        assert await list_tables_containing(database, record_id) == []


async def test_last_account_leaves_no_stored_object(runtime, family, owner):
    await populate_family(runtime, family)
    assert len(list_family_keys(runtime, family)) == 3

    await owner.delete("/me")
    await drain_outbox(runtime)

    assert list_family_keys(runtime, family) == []


async def test_deletion_leaves_another_family_intact(runtime, owner, other_family):
    await populate_family(runtime, other_family)
    expected_page = await other_family.owner.pull_page()

    await owner.delete("/me")
    await drain_outbox(runtime)

    assert await other_family.owner.pull_page() == expected_page
    assert len(list_family_keys(runtime, other_family)) == 3
