from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from littleshelf.families.models import MemberRole, is_plus_active
from littleshelf.schemas import RequestSchema, Schema


class FamilyCreate(RequestSchema):
    name: Annotated[str, Field(min_length=1, max_length=60)]


class FamilyJoin(RequestSchema):
    code: Annotated[
        str,
        Field(max_length=32, description="Six characters. Case, spaces and hyphens are ignored."),
    ]


class OwnerUpdate(RequestSchema):
    user_id: UUID


class FamilyRead(Schema):
    id: UUID
    name: str
    owner_id: UUID
    invite_code: str
    invite_code_expires_at: datetime
    plus_expires_at: datetime | None
    created_at: datetime

    @computed_field
    def plus_active(self) -> bool:
        return is_plus_active(self.plus_expires_at)


class MemberRead(Schema):
    family_id: UUID
    user_id: UUID
    role: MemberRole
    display_name: str
    joined_at: datetime

    @computed_field
    def id(self) -> UUID:
        return self.user_id
