import pytest

from tests.support.callers import parse_json
from tests.support.photos import create_image_bytes, upload_photo


@pytest.fixture
async def ids_by_collection(family, owner, member):
    """The `{id}` of each route, by the first segment of its path."""
    observation = await family.create_observation()
    parse_json(await upload_photo(owner, observation, create_image_bytes((8, 8))))
    return {
        "families": family.id,
        "children": family.child_id,
        "observations": observation["id"],
        "growth-records": (await family.create_growth_record())["id"],
        "schedule-entries": (await family.create_schedule_entry())["id"],
        "inbox-items": (await owner.list_records("inboxItem"))[0]["id"],
        "exports": parse_json(await owner.post("/exports"))["id"],
    }
