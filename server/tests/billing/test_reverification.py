from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest

from littleshelf.billing.service import compute_next_verification_time
from littleshelf.billing.tasks import enqueue_due_verifications
from littleshelf.billing.verifier import RefusingEntitlementVerifier
from littleshelf.errors import ServiceUnavailableError
from littleshelf.worker import drain_outbox
from tests.support.billing import has_plus, purchase_plus, set_store_expiry
from tests.support.replica import Replica

NOW = datetime(2027, 1, 4, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
async def buyer(owner):
    await purchase_plus(owner, day_count=30)
    return owner


async def run_verifications(runtime):
    await enqueue_due_verifications(runtime)
    await drain_outbox(runtime)


@pytest.mark.parametrize(
    ("time_to_expiry", "expected_interval"),
    [
        (timedelta(days=30), timedelta(days=1)),
        (timedelta(hours=2), timedelta(hours=1)),
        (timedelta(), timedelta(minutes=1)),
        (timedelta(hours=-2), timedelta(hours=1)),
        (timedelta(days=-59), timedelta(days=1)),
    ],
)
def test_verification_is_most_frequent_around_expiry(time_to_expiry, expected_interval):
    assert compute_next_verification_time(NOW + time_to_expiry) == NOW + expected_interval


def test_verification_ends_sixty_days_after_expiry():
    assert compute_next_verification_time(NOW - timedelta(days=61)) is None


async def test_renewal_applies_without_a_request_from_the_owner(runtime, buyer, time_machine):
    time_machine.shift(timedelta(days=29, hours=23))
    await set_store_expiry(buyer, day_count=30)

    await run_verifications(runtime)
    time_machine.shift(timedelta(days=1))

    assert await has_plus(buyer)


async def test_refund_ends_plus_within_a_day(runtime, buyer, time_machine):
    await set_store_expiry(buyer, day_count=0)
    time_machine.shift(timedelta(days=1))

    await run_verifications(runtime)

    assert not await has_plus(buyer)


async def test_renewal_applies_once_the_store_is_reachable_again(
    runtime, buyer, override_services, time_machine
):
    time_machine.shift(timedelta(days=30))
    await set_store_expiry(buyer, day_count=30)
    verifier = AsyncMock()
    verifier.verify_entitlement.side_effect = ServiceUnavailableError("The store")
    await run_verifications(override_services(entitlement_verifier=verifier))
    assert not await has_plus(buyer)

    time_machine.shift(timedelta(minutes=1))
    await run_verifications(runtime)

    assert await has_plus(buyer)


async def test_refused_verification_leaves_plus_active(buyer, override_services, time_machine):
    time_machine.shift(timedelta(days=1))

    await run_verifications(override_services(entitlement_verifier=RefusingEntitlementVerifier()))

    assert await has_plus(buyer)


async def test_unchanged_expiry_sends_phones_no_change(runtime, buyer, time_machine):
    replica = Replica(buyer)
    await replica.pull_all_pages()
    time_machine.shift(timedelta(days=1))

    await run_verifications(runtime)

    assert (await replica.pull_page())["changes"] == []


async def test_renewal_counts_while_the_previous_owner_is_a_member(
    runtime, family, buyer, member, time_machine
):
    await family.transfer_ownership(member)
    time_machine.shift(timedelta(days=30))
    await set_store_expiry(buyer, day_count=30)

    await run_verifications(runtime)

    assert await has_plus(member)


async def test_renewal_does_not_count_after_the_buyer_has_left(
    runtime, family, buyer, member, time_machine
):
    await family.transfer_ownership(member)
    await family.remove_member(buyer)
    time_machine.shift(timedelta(days=30))
    await set_store_expiry(buyer, day_count=30)

    await run_verifications(runtime)

    assert not await has_plus(member)
