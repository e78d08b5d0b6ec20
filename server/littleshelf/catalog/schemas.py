"""Catalog content, as it is written in the TOML files and as the API sends it."""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field, StringConstraints, ValidationInfo, field_validator

from littleshelf.schemas import ContentId, Environment, Schema

Area = Literal["practical", "language", "math", "sensorial", "nature", "art", "other"]
Hazard = Literal[
    "small_parts",
    "water",
    "food",
    "sharp",
    "heat",
    "cord",
    "breakable",
    "plants",
    "magnets",
    "fall",
    "sleep",
]
ExerciseKind = Literal[
    "letters", "shapes", "counting", "matching", "sequencing", "music", "practical"
]
GuideTopic = Literal["hard_moments", "home_space"]
RequiredText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
RequiredTextList = Annotated[list[RequiredText], Field(min_length=1)]
AgeMonths = Annotated[int, Field(ge=0, le=72)]


class ContentSchema(Schema):
    # Errors name a field as the content file spells it.
    model_config = ConfigDict(extra="forbid", loc_by_alias=False)


class SpritePlacement(ContentSchema):
    sprite: RequiredText
    x: float = 0
    y: float = 0
    scale: Annotated[float, Field(gt=0)] = 1
    rotation: float = 0
    flipped: bool = False
    color: str | None = None
    text: str | None = None


Scene = Annotated[list[SpritePlacement], Field(min_length=1)]


class ContentItem(ContentSchema):
    id: ContentId
    catalog_order: int
    title: RequiredText


class ActivitySummary(ContentItem):
    """The fields that are visible with or without Plus."""

    environment: Environment
    area: Area
    min_age_months: AgeMonths
    max_age_months: AgeMonths
    duration_minutes: Annotated[int, Field(gt=0)]
    is_free: bool
    prerequisite_ids: list[ContentId]
    illustration: Scene

    @field_validator("max_age_months")
    @classmethod
    def validate_age_range(cls, max_age_months: int, info: ValidationInfo) -> int:
        if max_age_months < info.data.get("min_age_months", 0):
            raise ValueError("must not be less than min_age_months")
        return max_age_months


class ActivityFile(ActivitySummary):
    purpose: RequiredText
    readiness: RequiredTextList
    materials: RequiredTextList
    preparation: RequiredText
    steps: RequiredTextList
    observation_prompt: RequiredText
    easier_variation: RequiredText
    harder_variation: RequiredText
    safety: Annotated[dict[Literal[Hazard, "general"], RequiredText], Field(min_length=1)]


class Activity(ActivitySummary):
    """When `isLocked` is true, the fields from `purpose` on are empty."""

    hazards: list[Hazard]
    safety: list[str]
    is_locked: bool
    purpose: str = ""
    readiness: list[str] = Field(default=[])
    materials: list[str] = Field(default=[])
    preparation: str = ""
    steps: list[str] = Field(default=[])
    observation_prompt: str = ""
    easier_variation: str = ""
    harder_variation: str = ""


class ExerciseFile(ContentItem):
    kind: ExerciseKind
    related_activity_ids: list[ContentId]


class Exercise(ExerciseFile):
    asset_ref: str


class Guide(ContentItem):
    topic: GuideTopic
    summary: RequiredText
    related_activity_ids: list[ContentId]
    illustration: Scene
    body_markdown: RequiredText


class CatalogResponse(Schema):
    activities: list[Activity]
    exercises: list[Exercise]


class GuidesResponse(Schema):
    guides: list[Guide]
