from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import update

from littleshelf.database.sessions import Database
from littleshelf.families.models import Family
from tests.support import bodies
from tests.support.callers import Caller, parse_json, sign_in


@dataclass
class FamilyFixture:
    """Builds a family's records through the API."""

    database: Database
    id: str
    invite_code: str
    owner: Caller
    child_id: str

    async def add_member(self, display_name="Dad"):
        member = await sign_in(self.owner.client, display_name=display_name)
        parse_json(await member.post("/families/join", {"code": self.invite_code}))
        return member

    async def transfer_ownership(self, member):
        parse_json(await self.owner.put(f"/families/{self.id}/owner", {"userId": member.user_id}))
        self.owner = member

    async def remove_member(self, member):
        response = await self.owner.delete(f"/families/{self.id}/members/{member.user_id}")
        assert response.status_code == 204

    async def update_columns(self, **values):
        async with self.database.begin() as session:
            await session.execute(update(Family).where(Family.id == self.id).values(**values))

    async def grant_plus(self):
        await self.update_columns(plus_expires_at=datetime.now(UTC) + timedelta(days=30))

    async def expire_plus(self):
        await self.update_columns(plus_expires_at=datetime.now(UTC) - timedelta(seconds=1))

    async def create_child(self, **fields):
        return parse_json(await self.owner.post("/children", bodies.build_child(**fields)))

    async def create_observation(self, author=None, **fields):
        body = bodies.build_observation(self.child_id, **fields)
        return parse_json(await (author or self.owner).post("/observations", body))

    async def create_growth_record(self, **fields):
        body = bodies.build_growth_record(self.child_id, **fields)
        return parse_json(await self.owner.post("/growth-records", body))

    async def create_schedule_entry(self, **fields):
        body = bodies.build_schedule_entry(self.child_id, **fields)
        return parse_json(await self.owner.post("/schedule-entries", body))

    async def create_child_records(self, child_id=None):
        """Create one record of every type that belongs to a child."""
        for method, path, body in bodies.build_child_writes(child_id or self.child_id):
            parse_json(await self.owner.request(method, path, body))


async def create_childless_family(client, database):
    owner = await sign_in(client)
    record = parse_json(await owner.post("/families", {"name": "The Riveras"}))
    return FamilyFixture(database, record["id"], record["inviteCode"], owner, child_id=None)


async def create_family(client, database):
    family = await create_childless_family(client, database)
    family.child_id = (await family.create_child())["id"]
    return family
