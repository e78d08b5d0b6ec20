from typing import Annotated

from pydantic import Field

from littleshelf.schemas import RequestSchema


class EntitlementSubmission(RequestSchema):
    entitlement: Annotated[
        str, Field(min_length=1, max_length=32768, description="The store's proof of purchase.")
    ]
