import asyncio
import re
from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from littleshelf.families import invite_codes
from tests.support.callers import parse_error, parse_json, sign_in

INVALID_CODE_BODY = {"code": "invalid_invite_code", "message": "Code not valid"}


async def join_family(caller, code):
    return await caller.post("/families/join", {"code": code})


async def test_creator_becomes_the_owner(new_user):
    family = parse_json(await new_user.post("/families", {"name": "The Riveras"}))

    [member] = await new_user.list_records("member")
    assert (family["ownerId"], member["role"]) == (new_user.user_id, "owner")


def test_generated_codes_have_six_unambiguous_characters():
    codes = [invite_codes.generate_invite_code() for _ in range(200)]

    assert all(re.fullmatch("[A-HJ-NP-Z2-9]{6}", code) for code in codes)


async def test_joining_member_receives_the_child_and_shelf(family, new_user):
    await family.create_child_records()

    parse_json(await join_family(new_user, family.invite_code))

    [child] = await new_user.list_records("child")
    [shelf_item] = await new_user.list_records("shelfItem")
    assert child["id"] == shelf_item["childId"] == family.child_id


@pytest.mark.parametrize("typed_code", ["k7m2qx", " K7M 2QX ", "k7m-2qx", "K7M\u20132QX"])
async def test_code_ignores_case_spaces_and_hyphens(family, new_user, typed_code):
    await family.update_columns(invite_code="K7M2QX")

    assert parse_json(await join_family(new_user, typed_code))["id"] == family.id


@pytest.mark.parametrize("code", ["OOOOOO", "", "ABC", "🙂"])
async def test_wrong_code_is_not_valid(family, new_user, code):
    response = await join_family(new_user, code)

    assert (response.status_code, response.json()) == (422, INVALID_CODE_BODY)


async def test_code_expires_after_seven_days(family, new_user, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=7, seconds=1))

    response = await join_family(new_user, family.invite_code)

    assert (response.status_code, response.json()) == (422, INVALID_CODE_BODY)


async def test_regenerated_code_replaces_the_previous_one(family, owner, new_user):
    new_code = parse_json(await owner.post(f"/families/{family.id}/invite"))["inviteCode"]

    assert (await join_family(new_user, family.invite_code)).status_code == 422
    assert (await join_family(new_user, new_code)).status_code == 200


async def test_member_cannot_regenerate_the_code(family, member):
    response = await member.post(f"/families/{family.id}/invite")

    assert parse_error(response) == (403, "owner_required")


async def test_new_family_skips_a_code_that_is_taken(family, new_user, monkeypatch):
    codes = iter([family.invite_code, "K7M2QX"])
    monkeypatch.setattr(invite_codes, "generate_invite_code", lambda: next(codes))

    response = await new_user.post("/families", {"name": "The Chens"})

    assert parse_json(response)["inviteCode"] == "K7M2QX"


async def test_regeneration_skips_a_code_that_is_taken(family, other_family, monkeypatch):
    codes = iter([other_family.invite_code, "K7M2QX"])
    monkeypatch.setattr(invite_codes, "generate_invite_code", lambda: next(codes))

    response = await family.owner.post(f"/families/{family.id}/invite")

    assert parse_json(response)["inviteCode"] == "K7M2QX"


async def test_member_cannot_join_a_second_family(owner, other_family):
    response = await join_family(owner, other_family.invite_code)

    assert parse_error(response) == (409, "already_in_family")


async def test_concurrent_creates_by_one_user_leave_one_family(new_user):
    responses = await asyncio.gather(
        *(new_user.post("/families", {"name": "Us"}) for _ in range(4))
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 3}


async def test_twenty_concurrent_joins_leave_eight_members(client, family, owner):
    users = [await sign_in(client) for _ in range(20)]

    responses = await asyncio.gather(*(join_family(user, family.invite_code) for user in users))

    assert Counter(map(parse_error, responses)) == {(200, None): 7, (409, "family_full"): 13}
    assert len(await owner.list_records("member")) == 8
