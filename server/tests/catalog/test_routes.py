import pytest

from tests.support.bodies import FREE_ACTIVITY_ID, OTHER_FREE_ACTIVITY_ID, PLUS_ACTIVITY_ID
from tests.support.callers import parse_json


async def test_activities_are_in_catalog_order(owner):
    assert list(await owner.fetch_activities_by_id()) == [
        OTHER_FREE_ACTIVITY_ID,
        FREE_ACTIVITY_ID,
        PLUS_ACTIVITY_ID,
    ]


async def test_free_activity_is_complete_without_plus(owner):
    activity = (await owner.fetch_activities_by_id())[FREE_ACTIVITY_ID]

    assert (activity["isLocked"], activity["steps"]) == (
        False,
        ["Lift the pitcher.", "Pour slowly."],
    )


async def test_no_paid_text_is_sent_without_plus(owner):
    response = await owner.get("/catalog")

    assert "Sewing on a button" in response.text
    assert "Paid" not in response.text


async def test_locked_activity_keeps_its_safety_notes(owner):
    activity = (await owner.fetch_activities_by_id())[PLUS_ACTIVITY_ID]

    assert activity["isLocked"]
    assert (activity["hazards"], activity["safety"]) == (["sharp"], ["Use a blunt needle."])


async def test_plus_unlocks_activities_for_every_member(family, member):
    await family.grant_plus()

    assert (await member.fetch_activities_by_id())[PLUS_ACTIVITY_ID]["steps"] == ["Paid step."]


async def test_lapse_locks_activities_again(family, owner):
    await family.expire_plus()

    assert (await owner.fetch_activities_by_id())[PLUS_ACTIVITY_ID]["steps"] == []


@pytest.mark.parametrize("path", ["/catalog", "/guides"])
async def test_unchanged_content_returns_304(owner, path):
    etag = (await owner.get(path)).headers["ETag"]

    response = await owner.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_change_of_access_refreshes_the_catalog(family, owner):
    etag = (await owner.get("/catalog")).headers["ETag"]
    await family.grant_plus()

    response = await owner.get("/catalog", headers={"If-None-Match": etag})

    assert "Paid step." in response.text


async def test_gzip_and_identity_encodings_carry_the_same_catalog(owner):
    compressed = await owner.get("/catalog", headers={"Accept-Encoding": "gzip"})
    uncompressed = await owner.get("/catalog", headers={"Accept-Encoding": "identity"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in uncompressed.headers
    assert compressed.json() == uncompressed.json()


async def test_guides_are_readable_without_plus(owner):
    [guide] = parse_json(await owner.get("/guides"))["guides"]

    assert guide["bodyMarkdown"] == "Start with four trays."
