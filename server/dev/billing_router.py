from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from dev.billing_store import FakeBillingStore
from littleshelf.billing.models import Subscription
from littleshelf.billing.service import refresh_subscription
from littleshelf.errors import NotFoundError
from littleshelf.families.models import Member, is_plus_active
from littleshelf.runtime import CurrentRuntime
from littleshelf.schemas import RequestSchema, Schema, Timestamp


class ExpiryRequest(RequestSchema):
    user_id: UUID
    expires_at: Timestamp


class EntitlementResponse(Schema):
    entitlement: str | None


def create_billing_router(store: FakeBillingStore) -> APIRouter:
    router = APIRouter()

    @router.post("/dev/entitlement")
    def purchase_subscription(body: ExpiryRequest) -> EntitlementResponse:
        store.set_expiry(body.user_id, body.expires_at)
        return EntitlementResponse(entitlement=store.sign_entitlement(body.user_id))

    @router.get("/dev/entitlement")
    def restore_purchase(user_id: Annotated[UUID, Query(alias="userId")]) -> EntitlementResponse:
        if not is_plus_active(store.get_expiry(user_id)):
            return EntitlementResponse(entitlement=None)
        return EntitlementResponse(entitlement=store.sign_entitlement(user_id))

    @router.put("/dev/subscription", status_code=204)
    async def set_family_expiry(runtime: CurrentRuntime, body: ExpiryRequest) -> None:
        """Lapse or renew the subscriptions of a member's family, and verify them at once."""
        async with runtime.database.begin() as session:
            result = await session.execute(
                select(Subscription.id, Subscription.buyer_id)
                .join(Member, Member.family_id == Subscription.family_id)
                .where(Member.user_id == body.user_id, Subscription.buyer_id.is_not(None))
            )
            subscriptions = result.all()
        if not subscriptions:
            raise NotFoundError("not_found", f"The family of {body.user_id} has no subscription")
        for subscription in subscriptions:
            store.set_expiry(subscription.buyer_id, body.expires_at)
            await refresh_subscription(runtime, subscription.id)

    return router
