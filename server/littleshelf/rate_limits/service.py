"""Per-user rate limits, counted in PostgreSQL so that they hold across API processes."""

import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import CTE, bindparam, case, func, literal, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.auth.models import AuthSession
from littleshelf.auth.tokens import InvalidSessionError
from littleshelf.database.sessions import AnyQuery
from littleshelf.errors import TooManyRequestsError
from littleshelf.rate_limits.models import RateLimitCounter

SESSION_USER = (
    select(AuthSession.user_id).where(AuthSession.id == bindparam("auth_session_id")).cte("caller")
)


class RateLimit:
    """At most `max_count` requests in a fixed `window` that starts with the first of them."""

    def __init__(self, name: str, *, max_count: int, window: timedelta) -> None:
        self.name = name
        self.max_count = max_count
        self.window = window
        self._count_for_session = self.build_counting_query(SESSION_USER)

    def build_counting_query(self, caller: CTE) -> AnyQuery:
        """Build one statement that selects `caller` and counts a request of its `user_id`.

        The row also has the `request_count` and `time_remaining` to pass to `enforce`.
        """
        counters = RateLimitCounter.__table__.c
        has_window_ended = counters.window_ends_at <= func.now()
        first_request = insert(RateLimitCounter).from_select(
            ["user_id", "limit_name", "request_count", "window_ends_at"],
            select(caller.c.user_id, literal(self.name), literal(1), func.now() + self.window),
        )
        counter = (
            first_request.on_conflict_do_update(
                index_elements=["user_id", "limit_name"],
                set_={
                    "request_count": case((has_window_ended, 1), else_=counters.request_count + 1),
                    "window_ends_at": case(
                        (has_window_ended, first_request.excluded.window_ends_at),
                        else_=counters.window_ends_at,
                    ),
                },
            )
            .returning(
                counters.request_count,
                (counters.window_ends_at - func.clock_timestamp()).label("time_remaining"),
            )
            .cte("counter")
        )
        return select(caller, counter).join_from(caller, counter, true())

    def enforce(self, request_count: int, time_remaining: timedelta) -> None:
        if request_count > self.max_count:
            raise TooManyRequestsError(
                f"The limit of {self.max_count} {self.name}"
                f" per {self.window.total_seconds():.0f} seconds is exceeded",
                retry_after_seconds=max(1, math.ceil(time_remaining.total_seconds())),
            )

    async def count_request(self, session: AsyncSession, auth_session_id: UUID) -> None:
        """Count a request of the session's user; raise `TooManyRequestsError` over the limit."""
        try:
            result = await session.execute(
                self._count_for_session, {"auth_session_id": auth_session_id}
            )
        except IntegrityError as error:
            # The account was deleted while this statement waited for its counter.
            raise InvalidSessionError from error
        if row := result.first():
            self.enforce(row.request_count, row.time_remaining)

    async def refund_request(self, session: AsyncSession, user_id: UUID) -> None:
        await session.execute(
            update(RateLimitCounter)
            .filter_by(user_id=user_id, limit_name=self.name)
            .values(request_count=RateLimitCounter.request_count - 1)
        )


WRITE_LIMIT = RateLimit("writes", max_count=600, window=timedelta(minutes=1))
FAILED_JOIN_LIMIT = RateLimit("failed joins", max_count=10, window=timedelta(hours=1))
