import pytest

from tests.support.callers import parse_error, parse_invalid_field, parse_json, sign_in


async def test_update_changes_only_the_fields_sent(new_user):
    profile = parse_json(await new_user.get("/me"))
    changes = {"reminderEnabled": True, "reminderTime": "07:30", "timeZone": "America/Chicago"}

    await new_user.patch("/me", changes)

    assert parse_json(await new_user.get("/me")) == profile | changes


async def test_new_display_name_reaches_other_members(owner, member):
    await member.patch("/me", {"displayName": "Papa"})

    records = await owner.list_records("member")
    assert {record["displayName"] for record in records} == {"Mom", "Papa"}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("displayName", " "), ("displayName", None), ("reminderTime", "24:00"), ("timeZone", "Mars")],
)
async def test_invalid_field_is_named(new_user, field_name, value):
    assert parse_invalid_field(await new_user.patch("/me", {field_name: value})) == field_name


async def test_push_token_moves_to_the_latest_user_of_a_phone(owner, new_user):
    await owner.patch("/me", {"pushToken": "phone-1"})

    await new_user.patch("/me", {"pushToken": "phone-1"})

    assert parse_json(await owner.get("/me"))["pushToken"] is None
    assert parse_json(await new_user.get("/me"))["pushToken"] == "phone-1"


async def test_weekly_email_requires_a_verified_address(client):
    user = await sign_in(client, emailVerified=False)

    response = await user.patch("/me", {"weeklyEmailEnabled": True})

    assert parse_error(response) == (422, "email_unavailable")
