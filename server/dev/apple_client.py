from littleshelf.auth.apple_client import AppleGrant


class FakeAppleClient:
    """An `AppleClient` for test logins, which have no authorization code and nothing to revoke."""

    async def exchange_code(
        self, code: str, *, client_id: str, redirect_uri: str | None
    ) -> AppleGrant | None:
        return None

    async def revoke_token(self, refresh_token: str, *, client_id: str) -> None:
        return None
