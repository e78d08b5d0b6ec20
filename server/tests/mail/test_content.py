from datetime import date
from functools import partial
from html.parser import HTMLParser

import pytest

from littleshelf.mail import digest
from littleshelf.mail.message import format_week
from tests.support.bodies import FREE_ACTIVITY_ID
from tests.support.callers import parse_json

pytestmark = pytest.mark.usefixtures("subscriber")

MARKUP_NOTE = 'Poured, then said "done" 🌱\n<script>alert(1)</script> & {{ 7 * 7 }}'


def get_plain_text(message):
    return message.get_body("plain").get_content()


def list_html_texts(message):
    texts = []
    parser = HTMLParser()
    parser.handle_data = texts.append
    parser.feed(message.get_body("html").get_content())
    return texts


@pytest.fixture
def create_observation(family):
    return partial(family.create_observation, observedAt="2027-01-05T16:00:00Z")


@pytest.mark.parametrize(
    ("week_start", "expected_label"),
    [(date(2027, 1, 4), "January 4–10"), (date(2026, 12, 28), "December 28 – January 3")],
)
def test_week_label_names_each_month_once(week_start, expected_label):
    assert format_week(week_start) == expected_label


async def test_note_is_unchanged_text_in_both_parts(create_observation, receive_mail):
    await create_observation(note=MARKUP_NOTE)

    [message] = await receive_mail()

    assert MARKUP_NOTE in get_plain_text(message)
    assert MARKUP_NOTE in list_html_texts(message)


async def test_child_name_adds_no_markup_or_header(family, owner, create_observation, receive_mail):
    name = "<b>Mira</b>\nBcc: x@example.com"
    parse_json(await owner.patch(f"/children/{family.child_id}", {"name": name}))
    await create_observation()

    [message] = await receive_mail()

    assert name in list_html_texts(message)
    assert "Bcc" not in message


async def test_html_is_the_preferred_alternative(receive_mail):
    [message] = await receive_mail()

    content_types = [part.get_content_type() for part in message.walk()]
    assert content_types[-3:] == ["multipart/alternative", "text/plain", "text/html"]


async def test_note_names_its_day_author_and_activity(runtime, create_observation, receive_mail):
    await create_observation(activityId=FREE_ACTIVITY_ID)

    [message] = await receive_mail()

    activity_title = runtime.catalog.get_activity(FREE_ACTIVITY_ID).title
    assert f"Tuesday · Mom · {activity_title}" in get_plain_text(message)


async def test_departed_author_is_a_former_member(family, create_observation, receive_mail):
    grandparent = await family.add_member("Grandma")
    await create_observation(author=grandparent)
    await family.remove_member(grandparent)

    [message] = await receive_mail()

    assert "Tuesday · Former member" in get_plain_text(message)


async def test_late_sunday_note_is_in_the_authors_week(create_observation, receive_mail):
    await create_observation(observedAt="2027-01-10T17:30:00-08:00", utcOffsetMinutes=-480)

    [message] = await receive_mail()

    assert "Sunday · Mom" in get_plain_text(message)


async def test_late_note_of_the_previous_sunday_is_excluded(create_observation, receive_mail):
    await create_observation(observedAt="2027-01-03T23:30:00-06:00", utcOffsetMinutes=-360)

    [message] = await receive_mail()

    assert "A quiet week" in list_html_texts(message)


async def test_notes_of_another_family_are_excluded(other_family, receive_mail):
    await other_family.create_observation(observedAt="2027-01-05T16:00:00Z")

    [message] = await receive_mail()

    assert "A quiet week" in list_html_texts(message)


async def test_notes_beyond_the_limit_are_counted(create_observation, receive_mail, monkeypatch):
    monkeypatch.setattr(digest, "MAX_NOTES_PER_CHILD", 1)
    for _ in range(3):
        await create_observation()

    [message] = await receive_mail()

    assert "And 2 more in the app." in list_html_texts(message)
