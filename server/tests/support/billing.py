from datetime import UTC, datetime, timedelta

from tests.support.callers import parse_json


def build_expiry(user, day_count):
    expires_at = datetime.now(UTC) + timedelta(days=day_count)
    return {"userId": user.user_id, "expiresAt": expires_at.isoformat()}


async def set_store_expiry(buyer, *, day_count=30):
    """Change the subscription in the fake store only. Returns the body for `POST /family/plus`."""
    return parse_json(await buyer.post("/dev/entitlement", build_expiry(buyer, day_count)))


async def purchase_plus(owner, *, day_count=30):
    submission = await set_store_expiry(owner, day_count=day_count)
    parse_json(await owner.post("/family/plus", submission))
    return submission


async def has_plus(member):
    [family] = await member.list_records("family")
    return family["plusActive"]
