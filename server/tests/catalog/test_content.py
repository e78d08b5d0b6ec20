"""Rules that span the content files that are shipped."""

import re
from collections import Counter
from graphlib import TopologicalSorter
from itertools import product
from typing import get_args

import pytest

from littleshelf.catalog.loader import load_catalog
from littleshelf.catalog.schemas import Area
from littleshelf.schemas import Environment
from littleshelf.settings import CONTENT_DIRECTORY

SENTENCE_BOUNDARY = re.compile(r"(?<=[.?])\s+")
METRIC_LENGTH = re.compile(r"\d (cm|mm)\b")
PROHIBITED_MATERIALS = re.compile(
    r"button batter|water bead|balloon|kidney bean|honey|\bflour", re.IGNORECASE
)
# Each alternative is a word prefix, so inflected forms match too.
WORDS_TO_AVOID = re.compile(
    r"\b(?:delay|disorder|symptom|therap|assess"
    r"|milestone|normal|abnormal|behind|advanced|should by now"
    r"|good job|smart|perfect|wrong|naughty|reward)",
    re.IGNORECASE,
)


@pytest.fixture(scope="module")
def catalog():
    return load_catalog(CONTENT_DIRECTORY)


@pytest.fixture
def activities(catalog):
    return list(catalog.activities_by_id.values())


def test_library_is_complete(catalog, activities):
    assert (len(activities), len(catalog.exercises), len(catalog.guides)) == (190, 40, 24)


def test_each_area_and_environment_has_three_free_activities(activities):
    free_counts = Counter((item.environment, item.area) for item in activities if item.is_free)

    groups = product(get_args(Environment), get_args(Area))
    assert [group for group in groups if free_counts[group] < 3] == []


def test_prerequisites_exist(catalog, activities):
    prerequisite_ids = {activity_id for item in activities for activity_id in item.prerequisite_ids}

    assert prerequisite_ids - catalog.activities_by_id.keys() == set()


def test_prerequisites_have_no_cycle(activities):
    sorter = TopologicalSorter({item.id: item.prerequisite_ids for item in activities})

    assert len(list(sorter.static_order())) == len(activities)


def test_related_activities_exist(catalog):
    items = [*catalog.exercises, *catalog.guides]
    related_ids = {activity_id for item in items for activity_id in item.related_activity_ids}

    assert related_ids - catalog.activities_by_id.keys() == set()


def test_each_activity_has_four_to_eight_steps(activities):
    assert [item.id for item in activities if not 4 <= len(item.steps) <= 8] == []


def test_no_small_parts_or_magnets_under_36_months(activities):
    hazardous = [item for item in activities if {"small_parts", "magnets"} & set(item.hazards)]

    assert [item.id for item in hazardous if item.min_age_months < 36] == []


def test_safety_notes_state_a_size_under_36_months(activities):
    under_three = [item for item in activities if item.min_age_months < 36]

    assert [
        item.id for item in under_three if not METRIC_LENGTH.search(" ".join(item.safety))
    ] == []


def test_no_activity_lists_a_prohibited_material(activities):
    assert [
        item.id for item in activities if PROHIBITED_MATERIALS.search(" ".join(item.materials))
    ] == []


def test_no_content_file_contains_a_word_to_avoid():
    occurrences = [
        (path.name, word)
        for path in CONTENT_DIRECTORY.rglob("*.toml")
        for word in WORDS_TO_AVOID.findall(path.read_text(encoding="utf-8"))
    ]

    assert occurrences == []


def test_no_step_sentence_appears_in_more_than_three_activities(activities):
    activity_counts = Counter()
    for item in activities:
        activity_counts.update(
            {sentence for step in item.steps for sentence in SENTENCE_BOUNDARY.split(step)}
        )

    assert [sentence for sentence, count in activity_counts.items() if count > 3] == []


def test_each_guide_has_500_to_900_words(catalog):
    word_counts = {
        guide.id: len(re.findall(r"\w[\w’-]*", guide.body_markdown)) for guide in catalog.guides
    }

    assert {
        guide_id: count for guide_id, count in word_counts.items() if not 500 <= count <= 900
    } == {}


def test_each_guide_says_when_to_ask_a_professional(catalog):
    heading = "## When to ask a professional"

    assert [guide.id for guide in catalog.guides if heading not in guide.body_markdown] == []
