import { formatCount } from './formatCount';
import { formatList } from './formatList';

const ENVIRONMENTS = { '0-3': '0–3', '3-6': '3–6' };

function formatAge(ageMonths) {
  if (ageMonths === 0) {
    return 'Newborn';
  }
  if (ageMonths < 24) {
    return formatCount(ageMonths, 'month');
  }
  const years = formatCount(Math.floor(ageMonths / 12), 'year');
  return ageMonths % 12 === 0
    ? years
    : `${years}, ${formatCount(ageMonths % 12, 'month')}`;
}

function formatShortAge(ageMonths) {
  if (ageMonths < 24) {
    return formatAge(ageMonths);
  }
  const years = `${Math.floor(ageMonths / 12)} y`;
  return ageMonths % 12 === 0 ? years : `${years} ${ageMonths % 12} m`;
}

function formatDeleteMessage(counts) {
  const records = [
    [counts.observationCount, 'note'],
    [counts.photoCount, 'photo'],
    [counts.shelfItemCount, 'shelf activity', 'shelf activities'],
    [counts.growthRecordCount, 'growth record'],
    [counts.scheduleEntryCount, 'schedule entry', 'schedule entries'],
  ]
    .filter(([count]) => count > 0)
    .map(countAndNouns => formatCount(...countAndNouns));
  return `This removes ${formatList([...records, 'the profile'])} for everyone in the family. It can’t be undone.`;
}

export const children = {
  environments: ENVIRONMENTS,
  age: formatAge,
  shortAge: formatShortAge,
  summary: ({ ageMonths, isReadOnly }) =>
    isReadOnly ? `${formatAge(ageMonths)} · Read-only` : formatAge(ageMonths),

  add: 'Add a child',
  choose: 'Choose a child',
  switchFrom: name => `Switch child, ${name} selected`,
  noneTitle: 'Who is this shelf for?',
  noneMessage:
    'Add your child to see activities that suit their age, and to begin their journal.',
  readOnly: name =>
    `${name}’s profile is read-only without Plus. Everything you saved is still here.`,

  newTitle: 'New child',
  newDescription: 'Their age helps us suggest what to offer first.',
  editTitle: 'Edit profile',
  name: 'Name',
  nameRequired: 'Enter a name or a nickname.',
  birthDate: 'Birth date',
  birthDateRequired: 'Choose a birth date.',
  birthDateInFuture: 'Choose today or an earlier date.',
  environment: 'Activities for ages',
  environmentHint: 'Set from the birth date. You can change it at any time.',
  environmentTooYoungHint:
    'For safety, suggestions come from 0–3 until the third birthday.',
  schoolHoursDescription: 'For school, preschool or day care',
  schoolDays: 'School days',
  schoolDaysRequired: 'Choose at least one day.',
  create: 'Add child',
  missingTitle: 'This profile is gone',
  missingMessage: 'It was deleted from your family’s records.',

  delete: 'Delete profile',
  deleteTitle: name => `Delete ${name}’s profile?`,
  deleteMessage: formatDeleteMessage,
  exportFirst: 'Export our records first',
  confirmDelete: 'Delete for everyone',
  deleted: name => `${name}’s profile was deleted`,
};
