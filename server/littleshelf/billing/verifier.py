from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from littleshelf.errors import UnprocessableError


class InvalidEntitlementError(UnprocessableError):
    def __init__(self, reason: str) -> None:
        super().__init__("invalid_entitlement", f"entitlement was rejected: {reason}")


@dataclass(frozen=True, kw_only=True)
class SubscriptionStatus:
    # The store's id, which stays the same across renewals.
    subscription_id: str
    # The user id that the app attached to the purchase.
    buyer_id: UUID
    # In the past after a lapse or a refund.
    expires_at: datetime


class EntitlementVerifier(Protocol):
    async def verify_entitlement(self, entitlement: str) -> SubscriptionStatus:
        """Return the store's current status of the subscription that `entitlement` proves.

        Raises `InvalidEntitlementError` if `entitlement` is not authentic, and
        `ServiceUnavailableError` if the store cannot be reached.
        """


class RefusingEntitlementVerifier:
    """The verifier of a deployment that has no billing provider."""

    async def verify_entitlement(self, entitlement: str) -> SubscriptionStatus:
        raise InvalidEntitlementError("no billing provider is configured")
