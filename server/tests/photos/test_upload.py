import pytest

from littleshelf.photos import service
from tests.support.callers import parse_error, parse_invalid_field, parse_json
from tests.support.photos import create_image_bytes, list_family_keys, open_image, upload_photo


@pytest.fixture
async def observation(family):
    return await family.create_observation(photoState="pending")


async def test_upload_marks_the_photo_uploaded_for_every_member(owner, member, observation):
    await upload_photo(owner, observation)

    assert [record["photoState"] for record in await member.list_records("observation")] == [
        "uploaded"
    ]


async def test_member_reads_the_photo_and_thumbnail_through_signed_urls(
    client, owner, member, observation
):
    await upload_photo(owner, observation, create_image_bytes((1600, 1200)))

    urls = parse_json(await member.get(f"/observations/{observation['id']}/photo"))

    assert open_image((await client.get(urls["url"])).content).size == (1600, 1200)
    assert open_image((await client.get(urls["thumbnailUrl"])).content).size == (800, 600)


async def test_pending_photo_has_no_urls(owner, observation):
    response = await owner.get(f"/observations/{observation['id']}/photo")

    assert parse_error(response) == (404, "not_found")


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_another_family_cannot_reach_the_photo(owner, other_family, observation, method):
    await upload_photo(owner, observation)

    response = await other_family.owner.request(method, f"/observations/{observation['id']}/photo")

    assert parse_error(response) == (403, "forbidden")


async def test_upload_by_another_family_stores_nothing(runtime, other_family, observation):
    response = await upload_photo(other_family.owner, observation)

    assert parse_error(response) == (403, "forbidden")
    assert list_family_keys(runtime, other_family) == []


async def test_only_the_author_can_upload(member, observation):
    assert parse_error(await upload_photo(member, observation)) == (403, "author_required")


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(create_image_bytes()[:3000], (422, "invalid_photo"), id="truncated"),
        pytest.param(create_image_bytes(image_format="PNG"), (422, "invalid_photo"), id="png"),
        pytest.param(b"", (422, "invalid_photo"), id="empty"),
        pytest.param(bytes(11_000_000), (413, "body_too_large"), id="oversized"),
    ],
)
async def test_bad_upload_is_refused_and_the_note_stays(
    owner, observation, content, expected_error
):
    response = await upload_photo(owner, observation, content)

    assert parse_error(response) == expected_error
    assert await owner.list_records("observation") == [observation]


async def test_missing_file_part_is_named(owner, observation):
    response = await owner.post(f"/observations/{observation['id']}/photo", files={"photo": b"x"})

    assert parse_invalid_field(response) == "file"


async def test_malformed_multipart_body_is_named(owner, observation):
    response = await owner.post(
        f"/observations/{observation['id']}/photo",
        content=b"not multipart",
        headers={"Content-Type": "multipart/form-data; boundary=x"},
    )

    assert parse_invalid_field(response) == "body"


async def test_no_database_connection_is_held_while_storing(
    database, owner, observation, monkeypatch
):
    connection_counts = []
    monkeypatch.setattr(
        service,
        "write_photo_objects",
        lambda *_: connection_counts.append(database.engine.pool.checkedout()),
    )

    await upload_photo(owner, observation)

    assert connection_counts == [0]
