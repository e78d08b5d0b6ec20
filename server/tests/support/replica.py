from dataclasses import dataclass, field

from tests.support.callers import Caller


@dataclass
class Replica:
    """Applies pulled changes as the app does."""

    caller: Caller
    cursor: str = ""
    records: dict = field(default_factory=dict)

    async def pull_page(self, limit=500):
        page = await self.caller.pull_page(cursor=self.cursor, limit=limit)
        for change in page["changes"]:
            key = (change["entityType"], change["entityId"])
            if change["record"] is None:
                self.records.pop(key, None)
            else:
                self.records[key] = change["record"]
        self.cursor = page["cursor"]
        return page

    async def pull_all_pages(self, limit=500):
        pages = [await self.pull_page(limit)]
        while pages[-1]["hasMore"]:
            pages.append(await self.pull_page(limit))
        return pages
