const UNIT_NAMES = {
  cm: 'centimeters',
  kg: 'kilograms',
  ft: 'feet',
  in: 'inches',
  lb: 'pounds',
  oz: 'ounces',
};

const formatAmounts = amounts =>
  Object.entries(amounts)
    .map(([unit, amount]) => `${amount} ${unit}`)
    .join(' ');

export const growth = {
  title: 'Growth',
  measure: 'Measurement',
  measures: { heightCm: 'Height', weightKg: 'Weight' },
  amounts: formatAmounts,
  measuredOn: date => `on ${date}`,
  chart: (measure, unit, recordCount) =>
    `${measure} chart in ${UNIT_NAMES[unit]}. Records shown: ${recordCount}. They are listed below.`,
  axisDateFormats: { days: 'MMM D', months: 'MMM YYYY' },
  notMeasured: measure => `No ${measure.toLowerCase()} has been recorded yet.`,
  firstRecordHint: 'The line begins with your next record.',
  disclaimer:
    'A family record, not a medical assessment. Ask your child’s doctor about growth.',
  add: 'Add record',
  emptyTitle: 'A mark on the door frame',
  emptyMessage: name =>
    `Note ${name}’s height or weight now and then, and see the line grow.`,

  readOnlyEmptyMessage: name =>
    `With Plus, you can note ${name}’s height and weight here.`,

  newTitle: 'New record',
  editTitle: 'Edit record',
  formDescription: name => `${name}’s height, weight or both.`,
  date: 'Date',
  dateInFuture: 'Choose today or an earlier date.',
  dateBeforeBirth: name => `This is before ${name} was born.`,
  units: 'Units',
  unitSystems: { metric: 'cm and kg', imperial: 'ft and lb' },
  fieldLabel: (measure, unit) => `${measure} (${unit})`,
  notANumber: 'Enter a number with at most one comma or point, such as 6.5.',
  outOfRange: (measure, minimum, maximum) =>
    `Enter a ${measure.toLowerCase()} between ${formatAmounts(minimum)} and ${formatAmounts(maximum)}.`,
  valueRequired: 'Enter a height, a weight or both.',
  delete: 'Delete record',
  deleteTitle: 'Delete this record?',
  deleteMessage: date =>
    `The record from ${date} will be removed for everyone in the family.`,
};
