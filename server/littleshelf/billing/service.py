"""Binds subscriptions to families. A family row is always locked before its subscriptions."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.billing.models import Subscription
from littleshelf.billing.verifier import InvalidEntitlementError, SubscriptionStatus
from littleshelf.families.models import Family, Member
from littleshelf.families.service import lock_family
from littleshelf.runtime import Runtime

MIN_VERIFICATION_INTERVAL = timedelta(minutes=1)
MAX_VERIFICATION_INTERVAL = timedelta(days=1)
# A store keeps retrying a failed payment, and may renew the subscription weeks after its expiry.
RECOVERY_PERIOD = timedelta(days=60)


def compute_next_verification_time(expires_at: datetime) -> datetime | None:
    """Verify daily, and more often the closer the current time is to `expires_at`."""
    now = datetime.now(UTC)
    if now - expires_at > RECOVERY_PERIOD:
        return None
    interval = abs(expires_at - now) / 2
    return now + min(max(interval, MIN_VERIFICATION_INTERVAL), MAX_VERIFICATION_INTERVAL)


async def bind_subscription(
    session: AsyncSession, *, family: Family, entitlement: str, status: SubscriptionStatus
) -> None:
    """Bind the owner's subscription to `family`, which takes it from any other family."""
    if status.buyer_id != family.owner_id:
        raise InvalidEntitlementError("it belongs to another user")

    previous_family_id = await session.scalar(
        select(Subscription.family_id).where(Subscription.id == status.subscription_id)
    )
    previous_family = await lock_family(session, previous_family_id) if previous_family_id else None
    await session.merge(
        Subscription(
            id=status.subscription_id,
            family_id=family.id,
            buyer_id=status.buyer_id,
            entitlement=entitlement,
            expires_at=status.expires_at,
            next_verification_at=compute_next_verification_time(status.expires_at),
        )
    )
    await update_plus_expiry(session, family)
    if previous_family is not None:
        await update_plus_expiry(session, previous_family)


async def refresh_subscription(runtime: Runtime, subscription_id: str) -> None:
    """Apply the store's current expiry. A renewal counts only while the buyer is a member."""
    async with runtime.database.begin() as session:
        subscription = await session.get(Subscription, subscription_id)
    if subscription is None or subscription.entitlement is None:
        return
    verifier = runtime.services.entitlement_verifier
    status = await verifier.verify_entitlement(subscription.entitlement)

    async with runtime.database.begin() as session:
        family = await lock_family(session, subscription.family_id)
        if family is None:
            return
        is_renewal = status.expires_at > subscription.expires_at
        if is_renewal and await session.get(Member, (family.id, status.buyer_id)) is None:
            return
        # Matches no row if the buyer submitted the entitlement again during the verification.
        await session.execute(
            update(Subscription)
            .filter_by(id=subscription.id, family_id=family.id, expires_at=subscription.expires_at)
            .values(
                expires_at=status.expires_at,
                next_verification_at=compute_next_verification_time(status.expires_at),
            )
        )
        await update_plus_expiry(session, family)


async def update_plus_expiry(session: AsyncSession, family: Family) -> None:
    """After an ownership transfer a family can have several subscriptions; the latest counts."""
    family.plus_expires_at = await session.scalar(
        select(func.max(Subscription.expires_at)).where(Subscription.family_id == family.id)
    )


async def erase_entitlements(session: AsyncSession, *, buyer_id: UUID) -> None:
    """Stop verifying the subscriptions of `buyer_id`. Their families keep the paid period."""
    await session.execute(
        update(Subscription)
        .filter_by(buyer_id=buyer_id)
        .values(entitlement=None, next_verification_at=None)
    )
