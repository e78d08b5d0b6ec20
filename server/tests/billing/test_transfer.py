"""Plus after its buyer has transferred the family to `member`."""

import pytest

from tests.support.billing import has_plus, purchase_plus
from tests.support.callers import parse_json


@pytest.fixture
def buyer(owner):
    return owner


@pytest.fixture(autouse=True)
async def submission(family, buyer, member):
    submission = await purchase_plus(buyer)
    await family.transfer_ownership(member)
    return submission


async def test_plus_stays_after_the_transfer(member):
    assert await has_plus(member)


async def test_plus_stays_after_the_buyer_is_removed(family, buyer, member):
    await family.remove_member(buyer)

    assert await has_plus(member)


async def test_plus_stays_after_the_buyer_deletes_their_account(buyer, member):
    assert (await buyer.delete("/me")).status_code == 204

    assert await has_plus(member)


async def test_restoring_in_another_family_moves_plus(family, buyer, member, submission):
    await family.remove_member(buyer)
    parse_json(await buyer.post("/families", {"name": "A new family"}))

    parse_json(await buyer.post("/family/plus", submission))

    assert await has_plus(buyer)
    assert not await has_plus(member)


async def test_expired_entitlement_of_the_new_owner_does_not_end_plus(member):
    await purchase_plus(member, day_count=-1)

    assert await has_plus(member)
