from littleshelf.auth.apple_tasks import enqueue_token_revocations
from littleshelf.auth.context import UserContext
from littleshelf.billing.service import erase_entitlements
from littleshelf.families.models import Family
from littleshelf.families.service import end_membership
from littleshelf.users.models import User


async def delete_account(context: UserContext) -> None:
    """Delete the caller's account, and their family if they are its only member.

    Foreign keys delete the account's own rows, and detach its id from the records that it wrote.
    """
    session = context.session
    if context.family_id is not None:
        family = await session.get_one(Family, context.family_id)
        await end_membership(session, family=family, user_id=context.user_id)
    user = await session.get_one(User, context.user_id, with_for_update=True)
    await enqueue_token_revocations(session, user_id=user.id)
    await erase_entitlements(session, buyer_id=user.id)
    await session.delete(user)
