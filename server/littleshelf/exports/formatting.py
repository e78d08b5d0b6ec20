"""Template filters that word dates, ages and measurements for the printed journal."""

import calendar
from datetime import date

CM_PER_INCH = 2.54
KG_PER_OUNCE = 0.028349523125


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_date(value: date) -> str:
    return f"{value:%B} {value.day}, {value.year}"


def format_age(on_date: date, birth_date: date) -> str:
    """Word the age in completed months. In a shorter month, the last day completes the month."""
    if on_date < birth_date:
        return ""
    month_count = (on_date.year - birth_date.year) * 12 + on_date.month - birth_date.month
    _, last_day = calendar.monthrange(on_date.year, on_date.month)
    if on_date.day < min(birth_date.day, last_day):
        month_count -= 1
    years, months = divmod(month_count, 12)
    parts = [
        format_count(count, noun) for count, noun in [(years, "year"), (months, "month")] if count
    ]
    return ", ".join(parts) or "Newborn"


def format_feet_and_inches(height_cm: float) -> str:
    feet, inches = divmod(round(height_cm / CM_PER_INCH, 1), 12)
    return f"{feet:g} ft {inches:g} in"


def format_pounds_and_ounces(weight_kg: float) -> str:
    pounds, ounces = divmod(round(weight_kg / KG_PER_OUNCE), 16)
    return f"{pounds} lb {ounces} oz"
