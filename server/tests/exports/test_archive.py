import html
import json
import re

from tests.support.bodies import FREE_ACTIVITY_ID, PLUS_ACTIVITY_ID, build_shelf_item
from tests.support.photos import create_observation_with_photo, list_family_keys, open_image

SPECIAL_CHARACTER_NOTE = "Poured, then wiped\nand smiled 🙂 <script>alert(1)</script>"


def read_records(archive):
    return json.loads(archive.read("records.json"))


def read_journal(archive, child_name="Mira"):
    return archive.read(f"Journal - {child_name}.html").decode().partition("<body>")[2]


def read_all_text(archive):
    return archive.read("records.json").decode() + read_journal(archive)


def list_journal_texts(journal):
    return [
        html.unescape(text) for text in re.findall(r'<p class="text"[^>]*>([^<]*)</p>', journal)
    ]


async def test_json_holds_the_records_that_the_api_sends(family, owner, download_archive):
    await family.create_child_records()

    records = read_records(await download_archive(owner))

    for key, entity_type in {
        "members": "member",
        "children": "child",
        "readinessMarks": "readinessMark",
        "shelfItems": "shelfItem",
        "shelfEvents": "shelfEvent",
        "weeklyReflections": "weeklyReflection",
        "growthRecords": "growthRecord",
        "scheduleEntries": "scheduleEntry",
    }.items():
        assert records[key] == await owner.list_records(entity_type) != []


async def test_text_of_a_read_only_child_is_unchanged_in_json_and_html(
    family, owner, download_archive
):
    await family.grant_plus()
    child = await family.create_child(name="Theo")
    await family.create_observation(childId=child["id"], note=SPECIAL_CHARACTER_NOTE)
    await family.expire_plus()

    archive = await download_archive(owner)

    assert read_records(archive)["observations"][0]["note"] == SPECIAL_CHARACTER_NOTE
    assert list_journal_texts(read_journal(archive, "Theo")) == [SPECIAL_CHARACTER_NOTE]


async def test_json_and_journal_point_to_the_photo_in_the_archive(family, owner, download_archive):
    await create_observation_with_photo(family)

    archive = await download_archive(owner)

    photo_path = read_records(archive)["observations"][0]["photoPath"]
    assert open_image(archive.read(photo_path)).size == (800, 600)
    assert f'<img src="{photo_path}"' in read_journal(archive)


async def test_missing_photo_object_is_left_out(runtime, family, owner, download_archive):
    observation = await create_observation_with_photo(family)
    runtime.services.object_storage.delete_objects(list_family_keys(runtime, family))

    journal = read_journal(await download_archive(owner))

    assert list_journal_texts(journal) == [observation["note"]]
    assert "<img" not in journal


async def test_archive_holds_no_invite_code_address_or_inbox_item(family, member, download_archive):
    text = read_all_text(await download_archive(member))

    for private_text in (family.invite_code, "@example.com", "recipientId"):
        assert private_text not in text


async def test_archive_holds_no_paid_activity_text(family, owner, download_archive):
    await family.create_observation(activityId=PLUS_ACTIVITY_ID)

    assert "Paid" not in read_all_text(await download_archive(owner))


async def test_archive_holds_no_note_of_another_family(owner, other_family, download_archive):
    observation = await other_family.create_observation()

    assert observation["note"] not in read_all_text(await download_archive(owner))


async def test_journal_uses_the_authors_local_day(family, owner, download_archive):
    await family.create_observation(observedAt="2027-01-31T22:30:00-08:00", utcOffsetMinutes=-480)

    journal = read_journal(await download_archive(owner))

    assert re.findall(r'datetime="(.+?)"', journal) == ["2027-01-31"]


async def test_journal_is_chronological_with_each_reflection_after_its_week(
    family, owner, download_archive
):
    await family.create_observation(note="Next Monday.", observedAt="2027-01-11T05:00:00Z")
    await family.create_observation(
        note="Sunday night.", observedAt="2027-01-10T22:30:00-08:00", utcOffsetMinutes=-480
    )
    await owner.put(
        f"/children/{family.child_id}/reflections/2027-01-04",
        {"text": "The week.", "baseVersion": 0},
    )

    journal = read_journal(await download_archive(owner))

    assert list_journal_texts(journal) == ["Sunday night.", "The week.", "Next Monday."]


async def test_journal_names_finished_activities(family, owner, download_archive):
    await owner.put(
        f"/children/{family.child_id}/shelf-items/{FREE_ACTIVITY_ID}", build_shelf_item("finished")
    )

    assert "Pouring rice" in read_journal(await download_archive(owner))


async def test_departed_author_is_shown_as_former_member(family, owner, member, download_archive):
    await family.create_observation(member)
    await member.delete(f"/families/{family.id}/members/{member.user_id}")

    assert "Former member" in read_journal(await download_archive(owner))


async def test_journal_file_name_has_no_path_characters(family, owner, download_archive):
    await owner.patch(f"/children/{family.child_id}", {"name": "../../Zoë"})

    archive = await download_archive(owner)

    assert archive.namelist() == ["records.json", "Journal - Zoë.html"]


async def test_journal_file_names_differ_in_more_than_case(family, owner, download_archive):
    await family.grant_plus()
    await family.create_child(name="MIRA")

    archive = await download_archive(owner)

    assert archive.namelist() == ["records.json", "Journal - Mira.html", "Journal 2 - MIRA.html"]
