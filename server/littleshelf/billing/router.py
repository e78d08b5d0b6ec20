from fastapi import APIRouter

from littleshelf.auth.dependencies import BearerCredentials, IdempotencyKeyHeader, begin_write
from littleshelf.billing import service
from littleshelf.billing.schemas import EntitlementSubmission
from littleshelf.families.models import Family
from littleshelf.families.schemas import FamilyRead
from littleshelf.families.service import get_owned_family
from littleshelf.runtime import CurrentRuntime

router = APIRouter(tags=["billing"])


@router.post("/family/plus", response_model=FamilyRead)
async def submit_entitlement(
    runtime: CurrentRuntime,
    credentials: BearerCredentials,
    body: EntitlementSubmission,
    idempotency_key: IdempotencyKeyHeader = None,
) -> Family:
    """Verify the owner's entitlement and apply its expiry, past or future, to the family."""
    # Two transactions, so that a slow store holds neither the family lock nor a connection.
    async with begin_write(runtime, credentials, None) as context:
        await get_owned_family(context)
    status = await runtime.services.entitlement_verifier.verify_entitlement(body.entitlement)
    async with begin_write(runtime, credentials, idempotency_key) as context:
        family = await get_owned_family(context)
        await service.bind_subscription(
            context.session, family=family, entitlement=body.entitlement, status=status
        )
    return family
