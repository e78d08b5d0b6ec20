from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.auth.access import NotAMemberError
from littleshelf.auth.context import MemberContext, OwnerRequiredError, UserContext
from littleshelf.database.sessions import restrict_to_family
from littleshelf.errors import ConflictError, UnprocessableError
from littleshelf.families.invite_codes import normalize_invite_code, save_with_new_invite_code
from littleshelf.families.models import Family, Member, MemberRole
from littleshelf.inbox.service import notify_member_joined
from littleshelf.records import InaccessibleRecordError, is_deleted
from littleshelf.storage.tasks import enqueue_family_object_deletion
from littleshelf.users.models import User

MAX_MEMBER_COUNT = 8


class AlreadyInFamilyError(ConflictError):
    def __init__(self) -> None:
        super().__init__("already_in_family", "The caller is already a member of a family")


async def create_family(context: UserContext, *, name: str) -> Family:
    if context.family_id is not None:
        raise AlreadyInFamilyError
    session = context.session
    user = await session.get_one(User, context.user_id)
    family = Family(id=uuid4(), name=name, owner_id=user.id)
    await restrict_to_family(session, family.id)
    await save_with_new_invite_code(session, family)
    await insert_member(session, family=family, user=user, role="owner")
    return family


async def join_family(context: UserContext, *, code: str) -> Family:
    if context.family_id is not None:
        raise AlreadyInFamilyError
    session = context.session
    user = await session.get_one(User, context.user_id)
    family = await session.scalar(
        select(Family)
        .where(
            Family.invite_code == normalize_invite_code(code),
            Family.invite_code_expires_at > datetime.now(UTC),
        )
        .with_for_update(key_share=True)
    )
    if family is None:
        raise UnprocessableError("invalid_invite_code", "Code not valid")

    await restrict_to_family(session, family.id)
    result = await session.execute(select(func.count()).where(Member.family_id == family.id))
    if result.scalar_one() >= MAX_MEMBER_COUNT:
        raise ConflictError("family_full", f"A family has at most {MAX_MEMBER_COUNT} members")
    await insert_member(session, family=family, user=user, role="member")
    await notify_member_joined(session, family=family, user_id=user.id)
    return family


async def insert_member(
    session: AsyncSession, *, family: Family, user: User, role: MemberRole
) -> None:
    inserted_user_id = await session.scalar(
        insert(Member)
        .values(family_id=family.id, user_id=user.id, role=role, display_name=user.display_name)
        .on_conflict_do_nothing()
        .returning(Member.user_id)
    )
    if inserted_user_id is None:
        # A concurrent request of the same user created or joined a family first.
        raise AlreadyInFamilyError


async def get_family(context: MemberContext, *, family_id: UUID) -> Family:
    family = await context.session.get(Family, family_id)
    if family is None:
        raise InaccessibleRecordError(Family, family_id)
    return family


async def get_owned_family(context: UserContext) -> Family:
    """Return the family that the caller owns, leaving the transaction unrestricted."""
    if context.family_id is None:
        raise NotAMemberError
    if not context.is_owner:
        raise OwnerRequiredError
    return await context.session.get_one(Family, context.family_id)


async def lock_family(session: AsyncSession, family_id: UUID) -> Family | None:
    """Take the lock that a member's write holds, on a family other than the caller's."""
    return await session.get(Family, family_id, with_for_update={"key_share": True})


async def get_member(context: MemberContext, *, user_id: UUID) -> Member:
    member = await context.session.get(Member, (context.family_id, user_id))
    if member is None:
        raise InaccessibleRecordError(Member, user_id)
    return member


async def regenerate_invite_code(context: MemberContext, *, family_id: UUID) -> Family:
    family = await get_family(context, family_id=family_id)
    context.require_owner()
    await save_with_new_invite_code(context.session, family)
    return family


async def transfer_ownership(context: MemberContext, *, family_id: UUID, user_id: UUID) -> Family:
    family = await get_family(context, family_id=family_id)
    context.require_owner()
    previous_owner = await get_member(context, user_id=context.user_id)
    new_owner = await get_member(context, user_id=user_id)
    previous_owner.role = "member"
    new_owner.role = "owner"
    family.owner_id = user_id
    return family


async def remove_member(context: MemberContext, *, family_id: UUID, user_id: UUID) -> None:
    """Remove `user_id`. Members may remove themselves; a sole owner thereby deletes the family."""
    family = await get_family(context, family_id=family_id)
    if user_id != context.user_id:
        context.require_owner()
    if not await is_deleted(context, Member, user_id):
        member = await get_member(context, user_id=user_id)
        await end_membership(context.session, family=family, user_id=member.user_id)


async def end_membership(session: AsyncSession, *, family: Family, user_id: UUID) -> None:
    if user_id == family.owner_id:
        await delete_family(session, family_id=family.id)
    else:
        await session.execute(delete(Member).filter_by(family_id=family.id, user_id=user_id))
        # The departed member knows the current code.
        await save_with_new_invite_code(session, family)


async def delete_family(session: AsyncSession, *, family_id: UUID) -> None:
    """Delete every row and stored object of the family, whose only member must be its owner."""
    if await session.scalar(select(func.count()).where(Member.family_id == family_id)) != 1:
        raise ConflictError(
            "ownership_transfer_required",
            "The owner must transfer ownership or remove the other members first",
        )
    await session.execute(delete(Family).where(Family.id == family_id))
    await enqueue_family_object_deletion(session, family_id)
