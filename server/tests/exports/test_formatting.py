from datetime import date

import pytest

from littleshelf.exports.formatting import (
    format_age,
    format_feet_and_inches,
    format_pounds_and_ounces,
)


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
