import dayjs from 'dayjs';
import { addDays } from './dates';
import { MEASURES } from './units';

const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 50];
const MAX_INTERVAL_COUNT = 3;

/** An axis has one unit: inches for imperial heights, pounds for imperial weights. */
function getAxisUnit(measure, unitSystem) {
  const { metricUnit, majorUnit, minorUnit, minorPerMajor, metricPerMinor } =
    MEASURES[measure];
  if (unitSystem === 'metric') {
    return { unit: metricUnit, metricPerUnit: 1 };
  }
  return measure === 'heightCm'
    ? { unit: minorUnit, metricPerUnit: metricPerMinor }
    : { unit: majorUnit, metricPerUnit: metricPerMinor * minorPerMajor };
}

function getTickValues(values) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const step = TICK_STEPS.find(
    candidate => maximum - minimum <= candidate * MAX_INTERVAL_COUNT,
  );
  const padding = minimum === maximum ? 1 : 0;
  const firstIndex = Math.floor(minimum / step) - padding;
  const lastIndex = Math.ceil(maximum / step) + padding;
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/**
 * Lays out the records that have `measure`, or returns null when none has. `x` and `y` run
 * from 0 to 1, rightward and upward, and `x` is proportional to elapsed days.
 */
export function layOutGrowthChart(records, measure, unitSystem) {
  const measuredRecords = records
    .filter(record => record[measure] !== null)
    .sort((first, second) => first.date.localeCompare(second.date));
  if (measuredRecords.length === 0) {
    return null;
  }

  const { unit, metricPerUnit } = getAxisUnit(measure, unitSystem);
  const tickValues = getTickValues(
    measuredRecords.map(record => record[measure] / metricPerUnit),
  );
  const getY = value =>
    (value - tickValues[0]) / (tickValues.at(-1) - tickValues[0]);

  const firstDate = measuredRecords[0].date;
  const getDayOffset = date => dayjs(date).diff(firstDate, 'day');
  const dayCount = getDayOffset(measuredRecords.at(-1).date);

  return {
    unit,
    dayCount,
    ticks: tickValues.map(value => ({ value, y: getY(value) })),
    axisDates: [...new Set([0, Math.floor(dayCount / 2), dayCount])].map(
      dayOffset => addDays(firstDate, dayOffset),
    ),
    points: measuredRecords.map(record => ({
      record,
      x: dayCount === 0 ? 0.5 : getDayOffset(record.date) / dayCount,
      y: getY(record[measure] / metricPerUnit),
    })),
  };
}
