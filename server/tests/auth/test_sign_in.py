import jwt
import pytest

from dev.identity_provider import FakeIdentityProvider
from tests.support.callers import parse_error, parse_json, sign_in

INVALID_TOKEN_ERROR = (401, "invalid_identity_token")


async def post_token(client, provider, issued_token, **fields):
    return await client.post(
        f"/auth/{provider}", json=issued_token.model_dump(by_alias=True) | fields
    )


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_first_sign_in_creates_a_user_without_a_family(client, identity_provider, provider):
    response = await post_token(client, provider, identity_provider.issue_token(provider, "ana"))

    user = parse_json(response)["user"]
    assert (user["authProvider"], user["familyId"]) == (provider, None)


async def test_second_sign_in_returns_the_same_user_and_family(client, identity_provider, family):
    issued_token = identity_provider.issue_token("google", family.owner.subject)

    user = parse_json(await post_token(client, "google", issued_token))["user"]

    assert (user["id"], user["familyId"]) == (family.owner.user_id, family.id)


async def test_same_subject_at_another_provider_is_another_user(client, new_user):
    apple_user = await sign_in(client, subject=new_user.subject, provider="apple")

    assert apple_user.user_id != new_user.user_id


async def test_apple_name_is_taken_from_the_request_body(client, identity_provider):
    issued_token = identity_provider.issue_token("apple", "ana")

    response = await post_token(client, "apple", issued_token, displayName="Ana")

    assert parse_json(response)["user"]["displayName"] == "Ana"


async def test_later_sign_in_keeps_the_chosen_display_name(client, new_user):
    await new_user.patch("/me", {"displayName": "Nana"})

    second_phone = await sign_in(client, subject=new_user.subject, display_name="Margaret")

    assert parse_json(await second_phone.get("/me"))["displayName"] == "Nana"


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, "ana@example.com"), ("true", "ana@example.com"), (False, None), ("false", None)],
)
async def test_only_a_verified_email_is_stored(
    client, identity_provider, email_verified, expected_email
):
    issued_token = identity_provider.issue_token("apple", "ana", email_verified=email_verified)

    response = await post_token(client, "apple", issued_token)

    assert parse_json(response)["user"]["email"] == expected_email


async def test_google_issuer_without_scheme_is_accepted(client, identity_provider):
    issued_token = identity_provider.issue_token("google", "ana", iss="accounts.google.com")

    assert (await post_token(client, "google", issued_token)).status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://appleid.apple.com"},
        {"aud": "another-app"},
        {"aud": "dev-apple-client"},
        {"exp": 1_000_000_000},
        {"nonce": "hash-of-another-nonce"},
        *({name: None} for name in ("iss", "aud", "exp", "sub", "nonce")),
    ],
    ids=str,
)
async def test_token_with_a_wrong_or_missing_claim_is_rejected(client, identity_provider, claims):
    issued_token = identity_provider.issue_token("google", "ana", **claims)

    assert parse_error(await post_token(client, "google", issued_token)) == INVALID_TOKEN_ERROR


async def test_token_signed_with_an_unknown_key_is_rejected(client, settings, tmp_path):
    other_provider = FakeIdentityProvider(settings.model_copy(update={"data_directory": tmp_path}))

    response = await post_token(client, "google", other_provider.issue_token("google", "ana"))

    assert parse_error(response) == INVALID_TOKEN_ERROR


async def test_token_with_the_signature_of_another_token_is_rejected(client, identity_provider):
    issued_token = identity_provider.issue_token("google", "ana")
    signing_input = issued_token.identity_token.rpartition(".")[0]
    signature = identity_provider.issue_token("google", "ben").identity_token.rpartition(".")[2]

    response = await post_token(
        client, "google", issued_token, identityToken=f"{signing_input}.{signature}"
    )

    assert parse_error(response) == INVALID_TOKEN_ERROR


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
async def test_algorithm_other_than_rs256_is_rejected(client, identity_provider, algorithm, key):
    issued_token = identity_provider.issue_token("google", "ana")
    claims = jwt.decode(issued_token.identity_token, options={"verify_signature": False})

    response = await post_token(
        client, "google", issued_token, identityToken=jwt.encode(claims, key, algorithm)
    )

    assert parse_error(response) == INVALID_TOKEN_ERROR


@pytest.mark.parametrize(
    "identity_token",
    ["token", "a.b.c", "..", "é.é.é", "W10.e30.e30", "MQ.MQ.MQ", "WyJhbGciXQ.e30.e30"],
)
async def test_malformed_token_is_rejected(client, identity_token):
    response = await client.post(
        "/auth/google", json={"identityToken": identity_token, "nonce": "n"}
    )

    assert parse_error(response) == INVALID_TOKEN_ERROR


async def test_nonce_is_single_use(client, identity_provider):
    issued_token = identity_provider.issue_token("google", "ana")
    parse_json(await post_token(client, "google", issued_token))

    assert parse_error(await post_token(client, "google", issued_token)) == INVALID_TOKEN_ERROR
