from datetime import date

import pytest

from littleshelf.exports.formatting import (
    format_age,
    format_feet_and_inches,
    format_pounds_and_ounces,
)
from littleshelf.exports.growth_chart import build_growth_chart


@pytest.mark.parametrize(
    ("on_date", "expected"),
    [
        (date(2024, 2, 28), ""),
        (date(2024, 3, 28), "Newborn"),
        (date(2024, 3, 29), "1 month"),
        (date(2027, 2, 27), "2 years, 11 months"),
        (date(2027, 2, 28), "3 years"),
    ],
)
def test_age_of_a_child_born_on_a_leap_day(on_date, expected):
    assert format_age(on_date, date(2024, 2, 29)) == expected


@pytest.mark.parametrize(
    ("weight_kg", "expected"), [(6.80, "15 lb 0 oz"), (14.375 * 0.45359237, "14 lb 6 oz")]
)
def test_ounces_carry_into_pounds(weight_kg, expected):
    assert format_pounds_and_ounces(weight_kg) == expected


@pytest.mark.parametrize(("height_cm", "expected"), [(121.9, "4 ft 0 in"), (103.6, "3 ft 4.8 in")])
def test_inches_carry_into_feet(height_cm, expected):
    assert format_feet_and_inches(height_cm) == expected


def test_chart_spaces_points_by_elapsed_time():
    chart = build_growth_chart([(date(2026, 1, day), 90.0) for day in (1, 2, 11)])

    assert [x for x, _ in chart.points] == [0, 0.1, 1]


def test_single_measurement_has_no_chart():
    assert build_growth_chart([(date(2026, 1, 1), 90.0), (date(2026, 2, 1), None)]) is None
