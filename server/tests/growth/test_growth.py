import pytest

from tests.support.bodies import build_growth_record
from tests.support.callers import parse_invalid_field


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"heightCm": 200}, "heightCm"),
        ({"heightCm": 29.9}, "heightCm"),
        ({"weightKg": 6500}, "weightKg"),
        ({"weightKg": 0.9}, "weightKg"),
        ({"weightKg": "6,5,1"}, "weightKg"),
        ({"weightKg": True}, "weightKg"),
        ({"heightCm": None, "weightKg": None}, "heightCm"),
        ({"date": "2199-01-01"}, "date"),
        ({"date": "2020-08-31"}, "date"),
    ],
    ids=str,
)
async def test_invalid_record_is_not_saved(family, owner, fields, expected_field):
    response = await owner.post("/growth-records", build_growth_record(family.child_id, **fields))

    assert parse_invalid_field(response) == expected_field
    assert await owner.list_records("growthRecord") == []


async def test_record_on_the_birth_date_is_accepted(family):
    assert (await family.create_growth_record(date="2020-09-01"))["date"] == "2020-09-01"


async def test_weight_entered_in_pounds_and_ounces_is_stored_unrounded(family, owner):
    weight_kg = (14 + 6 / 16) * 0.45359237

    await family.create_growth_record(heightCm=None, weightKg=weight_kg)

    [record] = await owner.list_records("growthRecord")
    assert record["weightKg"] == weight_kg


async def test_edits_of_different_fields_both_apply(family, owner, member):
    record = await family.create_growth_record()

    await owner.patch(f"/growth-records/{record['id']}", {"heightCm": 99})
    await member.patch(f"/growth-records/{record['id']}", {"weightKg": 16})

    assert await owner.list_records("growthRecord") == [record | {"heightCm": 99, "weightKg": 16}]


async def test_edit_cannot_clear_the_last_value(family, owner):
    record = await family.create_growth_record(weightKg=None)

    response = await owner.patch(f"/growth-records/{record['id']}", {"heightCm": None})

    assert parse_invalid_field(response) == "heightCm"
    assert await owner.list_records("growthRecord") == [record]
