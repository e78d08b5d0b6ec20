import pytest

from tests.support.bodies import FREE_ACTIVITY_ID, build_child_writes
from tests.support.callers import parse_error

READ_ONLY_ERROR = (403, "child_read_only")


@pytest.fixture
async def read_only_child_id(family):
    """A second child, with records, whose family's Plus has lapsed."""
    await family.grant_plus()
    child = await family.create_child(name="Theo")
    await family.create_child_records(child["id"])
    await family.expire_plus()
    return child["id"]


async def test_lapse_keeps_the_children_and_their_observations(owner, read_only_child_id):
    assert len(await owner.list_records("child")) == 2
    assert len(await owner.list_records("observation")) == 1


async def test_writes_addressed_to_the_child_are_refused(owner, read_only_child_id):
    child_path = f"/children/{read_only_child_id}"
    writes = [
        *build_child_writes(read_only_child_id),
        ("PATCH", child_path, {"name": "Teo"}),
        ("PUT", f"{child_path}/shelf-order", {"activityIds": []}),
        ("DELETE", f"{child_path}/shelf-items/{FREE_ACTIVITY_ID}", None),
    ]

    for method, path, body in writes:
        assert parse_error(await owner.request(method, path, body)) == READ_ONLY_ERROR, path


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize(
    ("entity_type", "path"),
    [
        ("observation", "/observations"),
        ("growthRecord", "/growth-records"),
        ("scheduleEntry", "/schedule-entries"),
    ],
)
async def test_existing_records_cannot_change(owner, read_only_child_id, method, entity_type, path):
    [record] = await owner.list_records(entity_type)

    assert parse_error(await owner.request(method, f"{path}/{record['id']}", {})) == READ_ONLY_ERROR


async def test_observation_cannot_move_to_the_child(family, owner, read_only_child_id):
    observation = await family.create_observation()

    response = await owner.patch(
        f"/observations/{observation['id']}", {"childId": read_only_child_id}
    )

    assert parse_error(response) == READ_ONLY_ERROR


async def test_owner_can_delete_the_child(owner, read_only_child_id):
    assert (await owner.delete(f"/children/{read_only_child_id}")).status_code == 204
