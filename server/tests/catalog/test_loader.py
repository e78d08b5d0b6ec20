import shutil

import pytest

from littleshelf.app import create_app
from littleshelf.catalog.loader import ContentError, load_catalog
from tests.support.bodies import FREE_ACTIVITY_ID


@pytest.fixture
def content_directory(settings, tmp_path):
    return shutil.copytree(settings.content_directory, tmp_path / "content")


def edit_activity_file(content_directory, original, replacement):
    path = content_directory / "activities" / "pouring-rice.toml"
    path.write_text(path.read_text().replace(original, replacement))


@pytest.mark.parametrize(
    ("original", "replacement", "expected_location"),
    [
        ('area = "practical"', 'area = "cooking"', "area"),
        ("duration_minutes = 10\n", "", "duration_minutes"),
        ("max_age_months = 48", "max_age_months = 12", "max_age_months"),
        ('"Pour slowly."', '" "', "steps.1"),
        ("small_parts =", "choking =", "safety.choking"),
        ("Keep rice away from babies.", " ", "safety.small_parts"),
        ('{ sprite = "Pitcher", x = -24 }', "", "illustration"),
        ("x = -24", "left = -24", "illustration.0.left"),
        ('title = "Pouring rice"', "title = Pouring rice", "line 2"),
    ],
)
def test_malformed_file_is_reported_with_its_name_and_field(
    content_directory, original, replacement, expected_location
):
    edit_activity_file(content_directory, original, replacement)

    with pytest.raises(ContentError, match=rf"pouring-rice\.toml: .*{expected_location}"):
        load_catalog(content_directory)


def test_guide_without_an_illustration_is_rejected(content_directory):
    path = content_directory / "guides" / "a-low-shelf.toml"
    path.write_text(path.read_text().replace('{ sprite = "LowShelf" }', ""))

    with pytest.raises(ContentError, match=r"a-low-shelf\.toml: illustration"):
        load_catalog(content_directory)


def test_malformed_file_stops_start_up(runtime, content_directory):
    edit_activity_file(content_directory, "is_free = true", 'is_free = "maybe"')
    settings = runtime.settings.model_copy(update={"content_directory": content_directory})

    with pytest.raises(ContentError, match="is_free"):
        create_app(settings, runtime.services)


def test_hazards_are_the_safety_keys_other_than_general(content_directory):
    activity = load_catalog(content_directory).get_activity(FREE_ACTIVITY_ID)

    assert activity.hazards == ["small_parts"]
    assert activity.safety == ["Keep rice away from babies.", "Stay within reach."]
