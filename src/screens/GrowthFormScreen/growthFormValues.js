import { convertToAmounts, getUnits, parseMeasurement } from '../../domain';

/** Returns the text for every unit of both systems, blank when there is no value. */
function getTextByUnit(measure, metricValue) {
  const entries = ['metric', 'imperial'].flatMap(unitSystem =>
    getUnits(measure, unitSystem).map(unit => [
      unit,
      metricValue
        ? String(convertToAmounts(measure, metricValue, unitSystem)[unit])
        : '',
    ]),
  );
  return Object.fromEntries(entries);
}

export function getFormValues({ date, heightCm, weightKg }) {
  return {
    date,
    heightCm: getTextByUnit('heightCm', heightCm),
    weightKg: getTextByUnit('weightKg', weightKg),
  };
}

export function getRecordFields({ date, heightCm, weightKg }, unitSystem) {
  return {
    date,
    heightCm: parseMeasurement('heightCm', heightCm, unitSystem),
    weightKg: parseMeasurement('weightKg', weightKg, unitSystem),
  };
}
