"""Renders one child's printable journal from templates/journal.html."""

import base64
from collections.abc import AsyncIterator
from pathlib import Path

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.catalog.service import Catalog
from littleshelf.children.models import Child
from littleshelf.exports import formatting
from littleshelf.exports.growth_chart import build_growth_chart
from littleshelf.exports.photo_paths import find_photo_path
from littleshelf.exports.timeline import generate_timeline
from littleshelf.families.models import Member
from littleshelf.growth.models import GrowthRecord
from littleshelf.observations.models import Observation

FONT_DIRECTORY = Path(__file__).parent / "fonts"


def encode_font(file_name: str) -> str:
    """Return a data URL, so that the journal needs no network and no installed font."""
    return (
        "data:font/ttf;base64,"
        + base64.b64encode((FONT_DIRECTORY / file_name).read_bytes()).decode()
    )


TEMPLATES = Environment(
    loader=PackageLoader("littleshelf.exports"),
    autoescape=True,
    enable_async=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.filters.update(
    encode_font=encode_font,
    find_photo_path=find_photo_path,
    format_age=formatting.format_age,
    format_count=formatting.format_count,
    format_date=formatting.format_date,
    format_feet_and_inches=formatting.format_feet_and_inches,
    format_pounds_and_ounces=formatting.format_pounds_and_ounces,
)


async def generate_journal_html(
    session: AsyncSession, catalog: Catalog, child: Child, photo_paths: set[str]
) -> AsyncIterator[str]:
    """Yield the page in chunks. `photo_paths` are the photos that the archive contains."""
    members = await session.scalars(select(Member))
    counts = await session.execute(
        select(func.count(), func.count(Observation.photo_ref)).where(
            Observation.child_id == child.id
        )
    )
    note_count, photo_count = counts.one()
    growth_records = list(
        await session.scalars(
            select(GrowthRecord).filter_by(child_id=child.id).order_by(GrowthRecord.date)
        )
    )
    chunks = TEMPLATES.get_template("journal.html").generate_async(
        child=child,
        note_count=note_count,
        photo_count=photo_count,
        photo_paths=photo_paths,
        member_names={member.user_id: member.display_name for member in members},
        activities=catalog.activities_by_id,
        timeline=generate_timeline(session, child),
        growth_records=growth_records,
        height_chart=build_growth_chart([(item.date, item.height_cm) for item in growth_records]),
        weight_chart=build_growth_chart([(item.date, item.weight_kg) for item in growth_records]),
    )
    async for chunk in chunks:
        yield chunk
