import json

import pytest

from tests.support.bodies import build_child, build_child_writes, build_observation
from tests.support.callers import parse_error, parse_invalid_field

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b'{"note": }', b"[]", b"null", b'{"note": "\xff"}', b"[" * 60_000],
    ids=lambda content: repr(content[:16]),
)
async def test_malformed_json_names_the_body(owner, content):
    response = await owner.post("/observations", content=content, headers=JSON_HEADERS)

    assert parse_invalid_field(response) == "body"


@pytest.mark.parametrize(
    "value",
    ["a\x00b", "\ud83d", {"nested": 1}, [[]], 10**30, float("nan"), float("inf")],
    ids=ascii,
)
async def test_unusable_value_in_any_field_names_that_field(family, owner, value):
    writes = [
        *build_child_writes(family.child_id),
        ("POST", "/children", build_child()),
        ("POST", "/families", {"name": "Us"}),
        ("POST", "/families/join", {"code": "K7M2QX"}),
        ("POST", "/auth/apple", {"identityToken": "t", "nonce": "n", "displayName": "Ana"}),
        ("PATCH", "/me", {"displayName": "Ana", "pushToken": "p", "timeZone": "UTC"}),
    ]

    for method, path, body in writes:
        for field_name in body:
            content = json.dumps(body | {field_name: value})
            response = await owner.request(method, path, content=content, headers=JSON_HEADERS)
            assert parse_invalid_field(response) == field_name, path


@pytest.mark.parametrize(
    "observed_at",
    ["2024-03-05T16:00:00", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", 1709654400],
)
async def test_naive_or_extreme_time_is_refused(family, owner, observed_at):
    body = build_observation(family.child_id, observedAt=observed_at)

    assert parse_invalid_field(await owner.post("/observations", body)) == "observedAt"


async def test_boolean_utc_offset_is_refused(family, owner):
    body = build_observation(family.child_id, utcOffsetMinutes=True)

    assert parse_invalid_field(await owner.post("/observations", body)) == "utcOffsetMinutes"


async def test_missing_field_is_named(owner):
    assert parse_invalid_field(await owner.post("/observations", {})) == "childId"


async def test_malformed_id_in_the_path_is_named(owner):
    assert parse_invalid_field(await owner.get("/children/123")) == "id"


async def test_nul_character_in_the_path_is_named(family, owner):
    response = await owner.delete(f"/children/{family.child_id}/shelf-items/a%00b")

    assert parse_invalid_field(response) == "activityId"


async def test_oversized_idempotency_key_is_named(owner):
    response = await owner.post("/inbox-items/read-all", headers={"Idempotency-Key": "k" * 129})

    assert parse_invalid_field(response) == "Idempotency-Key"


async def test_oversized_body_names_the_limit(owner):
    response = await owner.post("/observations", {"note": "x" * 70_000})

    assert parse_error(response) == (413, "body_too_large")
    assert "65536 bytes" in response.json()["message"]


async def test_json_limit_applies_to_a_path_parameter_named_photo(family, owner):
    response = await owner.put(
        f"/children/{family.child_id}/readiness/photo", {"value": "x" * 70_000}
    )

    assert parse_error(response) == (413, "body_too_large")


async def test_unbounded_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await client.post("/auth/google", content=generate_chunks(), headers=JSON_HEADERS)

    assert parse_error(response) == (413, "body_too_large")


async def test_unknown_route_uses_the_error_format(client):
    assert parse_error(await client.get("/unknown")) == (404, "not_found")
