"""A stand-in for the app stores, with one subscription per user."""

import tempfile
from datetime import datetime
from pathlib import Path
from uuid import UUID

import jwt

from dev.settings import DevSettings
from littleshelf.auth.tokens import ALGORITHM, derive_signing_key
from littleshelf.billing.verifier import InvalidEntitlementError, SubscriptionStatus


class FakeBillingStore:
    """An `EntitlementVerifier` that keeps expiry times in files, which the worker reads too."""

    def __init__(self, settings: DevSettings) -> None:
        self._directory = settings.data_directory / "subscriptions"
        self._key = derive_signing_key(settings, "fake billing store")

    def set_expiry(self, buyer_id: UUID, expires_at: datetime) -> None:
        self._directory.mkdir(parents=True, exist_ok=True)
        with tempfile.NamedTemporaryFile("w", dir=self._directory, delete=False) as file:
            file.write(expires_at.isoformat())
        Path(file.name).replace(self._directory / str(buyer_id))

    def get_expiry(self, buyer_id: UUID) -> datetime | None:
        path = self._directory / str(buyer_id)
        return datetime.fromisoformat(path.read_text()) if path.exists() else None

    def sign_entitlement(self, buyer_id: UUID) -> str:
        return jwt.encode({"sub": str(buyer_id)}, self._key, ALGORITHM)

    async def verify_entitlement(self, entitlement: str) -> SubscriptionStatus:
        try:
            buyer_id = UUID(jwt.decode(entitlement, self._key, algorithms=[ALGORITHM])["sub"])
        except jwt.InvalidTokenError as error:
            raise InvalidEntitlementError("its signature is invalid") from error
        expires_at = self.get_expiry(buyer_id)
        if expires_at is None:
            raise InvalidEntitlementError("the store has no such subscription")
        return SubscriptionStatus(
            subscription_id=f"dev:{buyer_id}", buyer_id=buyer_id, expires_at=expires_at
        )
