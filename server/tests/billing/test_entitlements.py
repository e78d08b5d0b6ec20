from datetime import timedelta
from unittest.mock import AsyncMock

import jwt

from littleshelf.errors import ServiceUnavailableError
from tests.support.billing import build_expiry, has_plus, purchase_plus, set_store_expiry
from tests.support.bodies import PLUS_ACTIVITY_ID, build_child, build_observation
from tests.support.callers import parse_error, parse_json
from tests.support.replica import Replica


async def is_activity_locked(caller):
    return (await caller.fetch_activities_by_id())[PLUS_ACTIVITY_ID]["isLocked"]


async def test_purchase_allows_a_second_child(owner):
    await purchase_plus(owner)

    assert (await owner.post("/children", build_child())).status_code == 201


async def test_purchase_unlocks_activities_for_other_members(owner, member):
    assert await is_activity_locked(member)

    await purchase_plus(owner)

    assert not await is_activity_locked(member)


async def test_purchase_gives_no_plus_to_another_family(owner, other_family):
    await purchase_plus(owner)

    assert not await has_plus(other_family.owner)


async def test_second_child_is_read_only_after_expiry(family, owner, time_machine):
    await purchase_plus(owner, day_count=30)
    child = await family.create_child()
    time_machine.move_to(timedelta(days=31))

    response = await owner.post("/observations", build_observation(child["id"]))

    assert parse_error(response) == (403, "child_read_only")


async def test_forged_entitlement_is_refused(owner):
    await set_store_expiry(owner)
    entitlement = jwt.encode({"sub": owner.user_id}, jwt.Key.load("x" * 32, "HS256"))

    response = await owner.post("/family/plus", {"entitlement": entitlement})

    assert parse_error(response) == (422, "invalid_entitlement")
    assert not await has_plus(owner)


async def test_entitlement_of_another_user_is_refused(owner, other_family):
    submission = await purchase_plus(other_family.owner)

    response = await owner.post("/family/plus", submission)

    assert parse_error(response) == (422, "invalid_entitlement")
    assert await has_plus(other_family.owner)


async def test_member_cannot_submit_their_entitlement(member):
    response = await member.post("/family/plus", await set_store_expiry(member))

    assert parse_error(response) == (403, "owner_required")


async def test_owner_cannot_submit_a_members_entitlement(owner, member):
    response = await owner.post("/family/plus", await set_store_expiry(member))

    assert parse_error(response) == (422, "invalid_entitlement")


async def test_refusal_leaves_plus_active(owner):
    await purchase_plus(owner)

    await owner.post("/family/plus", {"entitlement": "not an entitlement"})

    assert await has_plus(owner)


async def test_entitlement_replayed_after_a_lapse_gives_no_plus(owner):
    submission = await purchase_plus(owner)
    await set_store_expiry(owner, day_count=-1)

    assert parse_json(await owner.post("/family/plus", submission))["plusActive"] is False


async def test_unreachable_store_is_reported_as_unavailable(owner, override_services):
    verifier = AsyncMock()
    verifier.verify_entitlement.side_effect = ServiceUnavailableError("The store")
    override_services(entitlement_verifier=verifier)

    response = await owner.post("/family/plus", await set_store_expiry(owner))

    assert parse_error(response) == (503, "service_unavailable")


async def test_transfer_during_verification_refuses_the_previous_owner(
    runtime, family, owner, member, override_services
):
    async def transfer_then_verify(entitlement):
        await family.transfer_ownership(member)
        return await runtime.services.entitlement_verifier.verify_entitlement(entitlement)

    override_services(entitlement_verifier=AsyncMock(verify_entitlement=transfer_then_verify))

    response = await owner.post("/family/plus", await set_store_expiry(owner))

    assert parse_error(response) == (403, "owner_required")


async def test_dev_lapse_reaches_the_next_pull_of_other_members(family, owner, member):
    await purchase_plus(owner)
    replica = Replica(member)
    await replica.pull_all_pages()

    await member.put("/dev/subscription", build_expiry(member, day_count=-1))
    await replica.pull_all_pages()

    assert replica.records["family", family.id]["plusActive"] is False


async def test_dev_store_restores_a_purchase(owner):
    submission = await set_store_expiry(owner)

    response = await owner.get("/dev/entitlement", params={"userId": owner.user_id})

    assert parse_json(response) == submission


async def test_dev_store_has_nothing_to_restore_after_a_lapse(owner):
    await set_store_expiry(owner, day_count=-1)

    response = await owner.get("/dev/entitlement", params={"userId": owner.user_id})

    assert parse_json(response) == {"entitlement": None}
