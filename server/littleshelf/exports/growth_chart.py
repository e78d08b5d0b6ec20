import math
from collections.abc import Sequence
from datetime import date
from typing import NamedTuple


class GrowthChart(NamedTuple):
    # (x, y) from 0 to 1: x is proportional to elapsed time, and y grows upward.
    points: list[tuple[float, float]]
    min_value: int
    max_value: int
    first_date: date
    last_date: date


def build_growth_chart(measurements: Sequence[tuple[date, float | None]]) -> GrowthChart | None:
    """Scale `measurements`, which are in date order. Returns None unless they span two dates."""
    values = [(day, value) for day, value in measurements if value is not None]
    if len({day for day, _ in values}) < 2:
        return None
    first_date, last_date = values[0][0], values[-1][0]
    min_value = math.floor(min(value for _, value in values))
    max_value = math.floor(max(value for _, value in values)) + 1
    points = [
        (
            (day - first_date) / (last_date - first_date),
            (value - min_value) / (max_value - min_value),
        )
        for day, value in values
    ]
    return GrowthChart(points, min_value, max_value, first_date, last_date)
