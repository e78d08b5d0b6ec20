from datetime import date

from littleshelf.exports.growth_chart import build_growth_chart


def test_chart_spaces_points_by_elapsed_time():
    chart = build_growth_chart([(date(2026, 1, day), 90.0) for day in (1, 2, 11)])

    assert [x for x, _ in chart.points] == [0, 0.1, 1]


def test_single_measurement_has_no_chart():
    assert build_growth_chart([(date(2026, 1, 1), 90.0), (date(2026, 2, 1), None)]) is None
