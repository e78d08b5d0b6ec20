"""Relays PostgreSQL notifications to the WebSockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import make_url

# Triggers notify these channels. The payload is a family id and a user id, respectively.
FAMILY_CHANGED_CHANNEL = "family_changed"
ACCESS_REVOKED_CHANNEL = "access_revoked"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class ChangeSubscription:
    """The pending signal of one WebSocket. Signals that arrive before it is sent coalesce."""

    def __init__(self) -> None:
        self.signal = asyncio.Event()
        self.needs_access_check = False

    def notify(self, *, needs_access_check: bool) -> None:
        self.needs_access_check |= needs_access_check
        self.signal.set()


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._connection_url = url.render_as_string(hide_password=False)
        self._subscriptions: dict[str, set[ChangeSubscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, *, family_id: UUID, user_id: UUID) -> Iterator[ChangeSubscription]:
        subscription = ChangeSubscription()
        # The first signal covers whatever happened before the subscription existed.
        subscription.notify(needs_access_check=True)
        payloads = [str(family_id), str(user_id)]
        for payload in payloads:
            self._subscriptions[payload].add(subscription)
        try:
            yield subscription
        finally:
            for payload in payloads:
                self._subscriptions[payload].remove(subscription)
                if not self._subscriptions[payload]:
                    del self._subscriptions[payload]

    async def run(self) -> None:
        """Relay notifications until cancelled, reconnecting after a lost connection."""
        while True:
            try:
                await self._relay_notifications()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url,
            autocommit=True,
            application_name="littleshelf-listener",
            connect_timeout=5,
            keepalives_idle=30,
            keepalives_interval=10,
        ) as connection:
            await connection.execute(f"LISTEN {FAMILY_CHANGED_CHANNEL}")
            await connection.execute(f"LISTEN {ACCESS_REVOKED_CHANNEL}")
            # Notifications sent while disconnected are lost, so every socket is signaled.
            for payload in self._subscriptions:
                self._notify_subscribers(payload, needs_access_check=True)
            async for notification in connection.notifies():
                self._notify_subscribers(
                    notification.payload,
                    needs_access_check=notification.channel == ACCESS_REVOKED_CHANNEL,
                )

    def _notify_subscribers(self, payload: str, *, needs_access_check: bool) -> None:
        for subscription in self._subscriptions.get(payload, ()):
            subscription.notify(needs_access_check=needs_access_check)
