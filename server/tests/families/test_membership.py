import asyncio

from sqlalchemy import delete, func, select, text

from littleshelf.database.registry import metadata
from littleshelf.families.models import Family, Member
from littleshelf.worker import drain_outbox
from tests.support.bodies import build_observation
from tests.support.callers import parse_error, parse_json
from tests.support.polling import wait_until

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def remove_member(caller, family, target):
    return await caller.delete(f"/families/{family.id}/members/{target.user_id}")


async def transfer_ownership(caller, family, target):
    return await caller.put(f"/families/{family.id}/owner", {"userId": target.user_id})


async def test_removed_member_loses_access_at_once(family, owner, member):
    await remove_member(owner, family, member)

    assert parse_error(await member.get("/sync")) == (403, "not_a_member")


async def test_write_that_waits_behind_a_removal_is_refused(database, family, member):
    async with database.begin() as session:
        await session.execute(select(Family.id).with_for_update(key_share=True))
        write = asyncio.create_task(
            member.post("/observations", build_observation(family.child_id))
        )
        await wait_until(lambda: session.scalar(COUNT_BLOCKED_CONNECTIONS))
        await session.execute(delete(Member).filter_by(user_id=member.user_id))

    assert parse_error(await write) == (403, "not_a_member")


async def test_removed_member_cannot_rejoin_with_the_previous_code(family, owner, member):
    await remove_member(owner, family, member)

    response = await member.post("/families/join", {"code": family.invite_code})

    assert parse_error(response) == (422, "invalid_invite_code")


async def test_repeated_removal_succeeds(family, owner, member):
    await remove_member(owner, family, member)

    assert (await remove_member(owner, family, member)).status_code == 204


async def test_notes_of_a_departed_member_stay(family, owner, member):
    observation = await family.create_observation(member)

    await remove_member(member, family, member)

    assert await owner.list_records("observation") == [observation]


async def test_member_who_left_can_join_another_family(family, other_family, member):
    await remove_member(member, family, member)

    response = await member.post("/families/join", {"code": other_family.invite_code})

    assert parse_json(response)["id"] == other_family.id


async def test_member_cannot_remove_the_owner(family, owner, member):
    assert parse_error(await remove_member(member, family, owner)) == (403, "owner_required")


async def test_owner_cannot_leave_while_others_remain(family, owner, member):
    response = await remove_member(owner, family, owner)

    assert parse_error(response) == (409, "ownership_transfer_required")


async def test_sole_owner_leaving_deletes_every_row_of_the_family(runtime, family, owner):
    await family.create_child_records()

    await remove_member(owner, family, owner)
    await drain_outbox(runtime)

    async with runtime.database.begin() as session:
        assert await session.get(Family, family.id) is None
        for table in metadata.tables.values():
            if "family_id" in table.c:
                query = select(func.count()).where(table.c.family_id == family.id)
                assert await session.scalar(query) == 0, table.name


async def test_transfer_exchanges_the_roles(family, owner, member):
    record = parse_json(await transfer_ownership(owner, family, member))

    roles = {record["userId"]: record["role"] for record in await owner.list_records("member")}
    assert roles == {owner.user_id: "member", member.user_id: "owner"}
    assert record["ownerId"] == member.user_id


async def test_member_cannot_take_ownership(family, member):
    assert parse_error(await transfer_ownership(member, family, member)) == (403, "owner_required")


async def test_ownership_cannot_leave_the_family(family, owner, other_family):
    response = await transfer_ownership(owner, family, other_family.owner)

    assert parse_error(response) == (403, "forbidden")
