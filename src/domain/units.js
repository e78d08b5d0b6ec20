import { LIMITS } from './limits';

/** An imperial value is a whole number of `majorUnit` plus a remainder in `minorUnit`. */
export const MEASURES = {
  heightCm: {
    metricUnit: 'cm',
    metricDecimals: 1,
    majorUnit: 'ft',
    minorUnit: 'in',
    minorDecimals: 1,
    minorPerMajor: 12,
    metricPerMinor: 2.54,
  },
  weightKg: {
    metricUnit: 'kg',
    metricDecimals: 2,
    majorUnit: 'lb',
    minorUnit: 'oz',
    minorDecimals: 0,
    minorPerMajor: 16,
    metricPerMinor: 0.028349523125,
  },
};

const ENTERED_DECIMALS = 3;
const CONVERSION_TOLERANCE = 1e-9;

const roundTo = (value, decimals) => Number(value.toFixed(decimals));

/** Keeps an amount that was entered in this unit as entered, and rounds a converted one. */
function roundAmount(amount, convertedDecimals) {
  const enteredAmount = roundTo(amount, ENTERED_DECIMALS);
  return Math.abs(amount - enteredAmount) < CONVERSION_TOLERANCE
    ? enteredAmount
    : roundTo(amount, convertedDecimals);
}

/** Returns the units in which `measure` is entered and shown, largest first. */
export function getUnits(measure, unitSystem) {
  const { metricUnit, majorUnit, minorUnit } = MEASURES[measure];
  return unitSystem === 'metric' ? [metricUnit] : [majorUnit, minorUnit];
}

/** Converts a stored value to amounts by unit, such as `{ lb: 14, oz: 6 }`. */
export function convertToAmounts(measure, metricValue, unitSystem) {
  const {
    metricUnit,
    metricDecimals,
    majorUnit,
    minorUnit,
    minorDecimals,
    minorPerMajor,
    metricPerMinor,
  } = MEASURES[measure];
  if (unitSystem === 'metric') {
    return { [metricUnit]: roundAmount(metricValue, metricDecimals) };
  }
  // Rounding comes first, so that 15.9 oz carries into the pounds.
  const minorTotal = roundAmount(metricValue / metricPerMinor, minorDecimals);
  return {
    [majorUnit]: Math.floor(minorTotal / minorPerMajor),
    [minorUnit]: roundTo(minorTotal % minorPerMajor, ENTERED_DECIMALS),
  };
}

function parseDecimal(text) {
  return /^\d*[.,]?\d*$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Converts typed text by unit to the stored value: null when blank, NaN when not a number. */
export function parseMeasurement(measure, textByUnit, unitSystem) {
  const texts = getUnits(measure, unitSystem).map(unit =>
    textByUnit[unit].trim(),
  );
  if (texts.every(text => text === '')) {
    return null;
  }
  const [amount, minorAmount] = texts.map(parseDecimal);
  const { minorPerMajor, metricPerMinor } = MEASURES[measure];
  return unitSystem === 'metric'
    ? amount
    : (amount * minorPerMajor + minorAmount) * metricPerMinor;
}

/** Returns null, 'notANumber' or 'outOfRange' for a result of `parseMeasurement`. */
export function validateMeasurement(measure, metricValue) {
  if (Number.isNaN(metricValue)) {
    return 'notANumber';
  }
  const { min, max } = LIMITS[measure];
  return metricValue !== null && (metricValue < min || metricValue > max)
    ? 'outOfRange'
    : null;
}

/** Returns the smallest and largest accepted amounts, rounded inward to whole imperial units. */
export function getAcceptedRange(measure, unitSystem) {
  const step = unitSystem === 'metric' ? 1 : MEASURES[measure].metricPerMinor;
  const { min, max } = LIMITS[measure];
  return [Math.ceil(min / step), Math.floor(max / step)].map(stepCount =>
    convertToAmounts(measure, stepCount * step, unitSystem),
  );
}
