from dataclasses import dataclass

import pytest

from tests.support.bodies import FREE_ACTIVITY_ID, build_shelf_item
from tests.support.callers import Caller


@dataclass
class ShelfClient:
    caller: Caller
    child_path: str

    async def set_status(self, status, activity_id=FREE_ACTIVITY_ID, **fields):
        path = f"{self.child_path}/shelf-items/{activity_id}"
        return await self.caller.put(path, build_shelf_item(status, **fields))

    async def remove_item(self, activity_id=FREE_ACTIVITY_ID, **params):
        return await self.caller.delete(
            f"{self.child_path}/shelf-items/{activity_id}", params=params
        )

    async def reorder_items(self, activity_ids):
        return await self.caller.put(
            f"{self.child_path}/shelf-order", {"activityIds": activity_ids}
        )

    async def list_activity_ids(self):
        items = sorted(
            await self.caller.list_records("shelfItem"), key=lambda item: item["position"]
        )
        return [item["activityId"] for item in items if item["status"] == "on_shelf"]

    async def list_event_types(self):
        """Return the types of the stored events, oldest first."""
        return [event["type"] for event in reversed(await self.caller.list_records("shelfEvent"))]


@pytest.fixture
def shelf(family, owner):
    return ShelfClient(owner, f"/children/{family.child_id}")


@pytest.fixture
def member_shelf(family, member):
    return ShelfClient(member, f"/children/{family.child_id}")
