import pytest

from littleshelf.sync.cursor import decode_cursor, encode_cursor
from littleshelf.sync.entities import ENTITIES
from littleshelf.sync.rotate_epoch import rotate_epoch
from tests.support.callers import parse_error, parse_invalid_field
from tests.support.replica import Replica

CURSOR_EXPIRED_ERROR = (409, "cursor_expired")


@pytest.fixture
async def replica(owner):
    """The owner's replica, after a complete first synchronization."""
    replica = Replica(owner)
    await replica.pull_all_pages()
    return replica


async def pull_from(caller, cursor):
    return await caller.get("/sync", params={"cursor": cursor})


async def test_first_sync_contains_every_entity_type(family, member):
    await family.create_child_records()

    page = await member.pull_page()

    assert {change["entityType"] for change in page["changes"]} == {
        entity.entity_type for entity in ENTITIES
    }


async def test_pull_returns_only_what_changed(family, replica):
    observation = await family.create_observation()

    page = await replica.pull_page()

    assert page["changes"] == [
        {"entityType": "observation", "entityId": observation["id"], "record": observation}
    ]


async def test_pull_without_changes_is_empty(replica):
    page = await replica.pull_page()

    assert (page["changes"], page["hasMore"], page["remainingCount"]) == ([], False, 0)


async def test_deletion_arrives_as_a_null_record(family, owner, replica):
    await owner.delete(f"/children/{family.child_id}")

    page = await replica.pull_page()

    assert page["changes"] == [{"entityType": "child", "entityId": family.child_id, "record": None}]


async def test_first_page_holds_the_profiles_and_the_newest_observations(family, owner):
    observations = [await family.create_observation() for _ in range(6)]

    page = await owner.pull_page(limit=5)

    assert [change["entityId"] for change in page["changes"]] == [
        family.id,
        owner.user_id,
        family.child_id,
        observations[5]["id"],
        observations[4]["id"],
    ]


async def test_remaining_count_falls_to_zero_over_a_first_sync(family, owner):
    for _ in range(7):
        await family.create_observation()

    pages = await Replica(owner).pull_all_pages(limit=4)

    assert [page["remainingCount"] for page in pages] == [6, 2, 0]


async def test_edit_during_a_first_sync_is_not_missed(family, owner):
    observation = await family.create_observation()
    replica = Replica(owner)
    await replica.pull_page(limit=2)

    await owner.patch(f"/observations/{observation['id']}", {"note": "Edited."})
    await replica.pull_all_pages(limit=2)

    assert replica.records["observation", observation["id"]]["note"] == "Edited."


async def test_inbox_item_reaches_no_one_but_its_recipient(family, owner, member, replica):
    await family.create_observation(owner)

    page = await replica.pull_page()

    assert [change["entityType"] for change in page["changes"]] == ["observation"]


async def test_email_and_push_token_never_synchronize(owner, member):
    await member.patch("/me", {"pushToken": "phone-token"})

    response = await owner.get("/sync")

    assert member.user_id in response.text
    assert "@example.com" not in response.text
    assert "phone-token" not in response.text


async def test_cursor_expires_when_the_epoch_is_rotated(settings, owner, replica):
    await rotate_epoch(settings.database_url)

    assert parse_error(await pull_from(owner, replica.cursor)) == CURSOR_EXPIRED_ERROR


async def test_cursor_of_another_family_is_expired(other_family, replica):
    assert parse_error(await pull_from(other_family.owner, replica.cursor)) == CURSOR_EXPIRED_ERROR


async def test_cursor_ahead_of_the_log_is_expired(owner, replica):
    cursor = decode_cursor(replica.cursor)
    cursor.revision += 1

    assert parse_error(await pull_from(owner, encode_cursor(cursor))) == CURSOR_EXPIRED_ERROR


@pytest.mark.parametrize(
    "cursor", ["12", "e30=", "é", "\x00", "x" * 600], ids=lambda value: ascii(value[:4])
)
async def test_malformed_cursor_is_named(owner, cursor):
    assert parse_invalid_field(await pull_from(owner, cursor)) == "cursor"


async def test_statement_count_is_independent_of_the_change_count(
    family, replica, executed_statements
):
    statement_counts = []
    for change_count in (1, 20):
        for _ in range(change_count):
            await family.create_observation()
        executed_statements.clear()
        await replica.pull_page()
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1] > 0
