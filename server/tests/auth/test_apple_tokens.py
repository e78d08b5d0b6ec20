import pytest

from tests.support.callers import submit_credentials
from tests.support.jobs import list_job_names, run_all_jobs
from tests.support.local_provider import Grant, authorize_in_browser


@pytest.fixture
def sign_in_on_ios(client, settings, local_provider, provider_runtime):
    """Sign in as "ana" with what Apple's system sheet returns."""

    async def submit_sheet_result(code=None):
        body = local_provider.token_issuer.issue_token("apple", "ana").model_dump(by_alias=True)
        code = code or local_provider.issue_code(Grant("ana", settings.apple_bundle_id))
        return await submit_credentials(
            client, "apple", body | {"authorizationCode": code}, subject="ana"
        )

    return submit_sheet_result


async def test_deletion_revokes_the_token_from_ios(
    sign_in_on_ios, provider_runtime, local_provider
):
    user = await sign_in_on_ios()
    await run_all_jobs(provider_runtime)
    assert local_provider.revoked_subjects == []

    await user.delete("/me")
    await run_all_jobs(provider_runtime)

    assert local_provider.revoked_subjects == ["ana"]


async def test_deletion_revokes_the_token_from_the_browser(
    client, provider_runtime, local_provider
):
    body = await authorize_in_browser(client, "apple")
    user = await submit_credentials(client, "apple", body, subject="ana")
    await run_all_jobs(provider_runtime)

    await user.delete("/me")
    await run_all_jobs(provider_runtime)

    assert local_provider.revoked_subjects == ["ana"]


async def test_deletion_before_the_code_exchange_revokes_the_token(
    sign_in_on_ios, provider_runtime, local_provider
):
    user = await sign_in_on_ios()

    await user.delete("/me")
    await run_all_jobs(provider_runtime)

    assert local_provider.revoked_subjects == ["ana"]


async def test_second_sign_in_replaces_the_stored_token(
    sign_in_on_ios, provider_runtime, local_provider
):
    await sign_in_on_ios()
    user = await sign_in_on_ios()
    await run_all_jobs(provider_runtime)

    await user.delete("/me")
    await run_all_jobs(provider_runtime)

    assert local_provider.revoked_subjects == ["ana"]


async def test_revocation_follows_when_apple_recovers(
    sign_in_on_ios, provider_runtime, local_provider
):
    user = await sign_in_on_ios()
    await run_all_jobs(provider_runtime)
    local_provider.is_available = False
    assert (await user.delete("/me")).status_code == 204
    await run_all_jobs(provider_runtime)

    local_provider.is_available = True
    await run_all_jobs(provider_runtime)

    assert local_provider.revoked_subjects == ["ana"]


async def test_expired_code_is_not_retried(sign_in_on_ios, provider_runtime):
    await sign_in_on_ios(code="expired")

    await run_all_jobs(provider_runtime)

    assert await list_job_names(provider_runtime) == []


async def test_code_of_another_account_cannot_revoke_that_account(
    settings, sign_in_on_ios, provider_runtime, local_provider
):
    user = await sign_in_on_ios(local_provider.issue_code(Grant("ben", settings.apple_bundle_id)))
    await run_all_jobs(provider_runtime)

    await user.delete("/me")
    await run_all_jobs(provider_runtime)

    assert local_provider.revoked_subjects == []
