"""records.json: every shared record of a family, in the same form as the API sends it."""

import json
from collections.abc import AsyncIterator

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.catalog.service import Catalog
from littleshelf.exports.photo_paths import find_photo_path
from littleshelf.exports.rows import stream_rows
from littleshelf.observations.models import Observation
from littleshelf.sync.entities import ENTITIES

FORMAT_VERSION = 1
# An inbox is private to its recipient, and any member can export.
EXPORTED_ENTITIES = [entity for entity in ENTITIES if entity.entity_type != "inboxItem"]
# Whoever is given the archive must not be able to join the family with it.
EXCLUDED_FIELD_NAMES = {"invite_code", "invite_code_expires_at"}


def encode_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False)


async def generate_records_json(
    session: AsyncSession, catalog: Catalog, photo_paths: set[str]
) -> AsyncIterator[str]:
    """Yield the document in chunks, with one record per line."""
    yield f'{{\n"formatVersion": {FORMAT_VERSION}'
    for entity in EXPORTED_ENTITIES:
        yield f',\n"{to_camel(entity.table_name)}": ['
        separator = ""
        async for row in stream_rows(session, select(entity.model)):
            record = entity.schema.model_validate(row, from_attributes=True).model_dump(
                mode="json", by_alias=True, exclude=EXCLUDED_FIELD_NAMES
            )
            if isinstance(row, Observation):
                record["photoPath"] = find_photo_path(row, photo_paths)
            yield f"{separator}\n  {encode_json(record)}"
            separator = ","
        yield "\n]"
    titles = {activity.id: activity.title for activity in catalog.activities_by_id.values()}
    yield f',\n"activityTitles": {encode_json(titles)}\n}}\n'
