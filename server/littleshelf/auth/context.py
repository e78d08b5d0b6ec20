from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.errors import ForbiddenError


class OwnerRequiredError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("owner_required", "This operation requires the role 'owner'")


@dataclass(frozen=True, kw_only=True)
class UserContext:
    """A signed-in caller and a transaction that can reach the account tables.

    Call `restrict_to_family` on `session` before working with family records.
    """

    session: AsyncSession
    user_id: UUID
    auth_session_id: UUID
    family_id: UUID | None
    is_owner: bool
    plus_active: bool


@dataclass(frozen=True, kw_only=True)
class MemberContext:
    """A family member and a transaction that row-level security limits to their family."""

    session: AsyncSession
    user_id: UUID
    family_id: UUID
    is_owner: bool
    plus_active: bool

    def require_owner(self) -> None:
        if not self.is_owner:
            raise OwnerRequiredError
