"""Reads and validates the content directory: one TOML file per item, named by its id."""

import tomllib
from pathlib import Path
from typing import TypeVar

from pydantic import ValidationError

from littleshelf.catalog.schemas import (
    Activity,
    ActivityFile,
    ContentItem,
    Exercise,
    ExerciseFile,
    Guide,
)
from littleshelf.catalog.service import Catalog

ItemT = TypeVar("ItemT", bound=ContentItem)


class ContentError(Exception):
    """A content file is malformed. The message names the file and the field or line."""


def load_catalog(content_directory: Path) -> Catalog:
    activity_files = load_items(content_directory / "activities", ActivityFile)
    exercise_files = load_items(content_directory / "exercises", ExerciseFile)
    return Catalog(
        activities=[build_activity(file) for file in activity_files],
        exercises=[Exercise(**file.model_dump(), asset_ref=file.id) for file in exercise_files],
        guides=load_items(content_directory / "guides", Guide),
    )


def load_items(directory: Path, schema: type[ItemT]) -> list[ItemT]:
    items = [load_item(path, schema) for path in directory.glob("*.toml")]
    return sorted(items, key=lambda item: (item.catalog_order, item.id))


def load_item(path: Path, schema: type[ItemT]) -> ItemT:
    try:
        fields = tomllib.loads(path.read_text(encoding="utf-8"))
        return schema.model_validate({**fields, "id": path.stem})
    except (tomllib.TOMLDecodeError, UnicodeDecodeError) as error:
        raise ContentError(f"{path}: {error}") from None
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        ]
        raise ContentError(f"{path}: {'; '.join(problems)}") from None


def build_activity(file: ActivityFile) -> Activity:
    return Activity(
        **file.model_dump(exclude={"safety"}),
        hazards=[key for key in file.safety if key != "general"],
        safety=list(file.safety.values()),
        is_locked=False,
    )
