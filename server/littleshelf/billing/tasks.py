import logging
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.billing.models import Subscription
from littleshelf.billing.service import compute_next_verification_time, refresh_subscription
from littleshelf.billing.verifier import InvalidEntitlementError
from littleshelf.errors import ServiceUnavailableError
from littleshelf.outbox.due_rows import process_due_rows
from littleshelf.outbox.service import JobPayload, enqueue_job
from littleshelf.runtime import Runtime

VERIFY_SUBSCRIPTION_JOB = "billing.verify_subscription"

logger = logging.getLogger(__name__)


async def enqueue_due_verifications(runtime: Runtime) -> None:
    await process_due_rows(
        runtime.database, Subscription.next_verification_at, enqueue_verification
    )


async def enqueue_verification(
    session: AsyncSession, subscription: Subscription, _due_at: datetime
) -> None:
    subscription.next_verification_at = compute_next_verification_time(subscription.expires_at)
    await enqueue_job(session, VERIFY_SUBSCRIPTION_JOB, {"subscription_id": subscription.id})


async def verify_subscription(runtime: Runtime, payload: JobPayload) -> None:
    try:
        await refresh_subscription(runtime, payload["subscription_id"])
    except (InvalidEntitlementError, ServiceUnavailableError) as error:
        # Access stays unchanged, and the next verification is already scheduled.
        logger.warning("Verifying subscription %s failed: %s", payload["subscription_id"], error)


JOB_HANDLERS = {VERIFY_SUBSCRIPTION_JOB: verify_subscription}
