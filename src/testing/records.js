// Builders for API records. Their defaults describe one family: an owner and a four-year-old.
import { getUtcOffsetMinutes } from '../domain';

const USER_ID = 'user-1';
export const FAMILY_ID = 'family-1';
export const CHILD_ID = 'child-1';
export const ACTIVITY_ID = 'pouring-water';

/** Wednesday 2027-01-13 at local noon, in epoch milliseconds. */
export const TEST_NOW = new Date(2027, 0, 13, 12).getTime();

/** Overrides for `buildFamily`. */
export const PLUS = { plusActive: true, plusExpiresAt: '2027-02-10T12:00:00Z' };

const CREATED_AT = '2026-12-01T12:00:00Z';
const ONE_HOUR_AGO = new Date(2027, 0, 13, 11);

let recordCount = 0;
function generateId(prefix) {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

export const buildUser = overrides => ({
  id: USER_ID,
  authProvider: 'google',
  displayName: 'Mom',
  email: 'mom@example.com',
  familyId: FAMILY_ID,
  pushToken: null,
  reminderEnabled: false,
  reminderTime: '19:00',
  timeZone: 'UTC',
  weeklyEmailEnabled: false,
  ...overrides,
});

export const buildFamily = overrides => ({
  id: FAMILY_ID,
  name: 'Our family',
  ownerId: USER_ID,
  inviteCode: 'K7M2QX',
  inviteCodeExpiresAt: '2027-01-19T12:00:00Z',
  plusActive: false,
  plusExpiresAt: null,
  createdAt: CREATED_AT,
  ...overrides,
});

/** Pass `userId` or `id`. Any user but the default one gets the role 'member'. */
export function buildMember(overrides) {
  const userId = overrides?.userId ?? overrides?.id ?? USER_ID;
  return {
    id: userId,
    familyId: FAMILY_ID,
    userId,
    role: userId === USER_ID ? 'owner' : 'member',
    displayName: userId === USER_ID ? 'Mom' : 'Dad',
    joinedAt: CREATED_AT,
    ...overrides,
  };
}

/** Only the default child has `freeSlot`. */
export const buildChild = ({ id = CHILD_ID, ...overrides } = {}) => ({
  id,
  familyId: FAMILY_ID,
  name: 'Mia',
  birthDate: '2022-11-05',
  environment: '3-6',
  schoolStart: null,
  schoolEnd: null,
  schoolWeekdays: [1, 2, 3, 4, 5],
  freeSlot: id === CHILD_ID,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildActivity = overrides => ({
  id: ACTIVITY_ID,
  title: 'Pouring water',
  environment: '3-6',
  area: 'practical',
  minAgeMonths: 36,
  maxAgeMonths: 72,
  durationMinutes: 10,
  isFree: true,
  isLocked: false,
  prerequisiteIds: [],
  illustration: [],
  hazards: [],
  safety: ['Wipe up spills right away.'],
  purpose: 'Builds a steady hand.',
  readiness: ['Carries a cup without spilling.'],
  materials: ['2 small pitchers', '1 tray'],
  preparation: 'Fill one pitcher halfway.',
  steps: [
    'Lift the full pitcher.',
    'Pour slowly.',
    'Pour it back.',
    'Wipe the tray.',
  ],
  observationPrompt: 'Does the pouring slow down near the end?',
  easierVariation: 'Use less water.',
  harderVariation: 'Pour into three glasses.',
  ...overrides,
});

export const buildGuide = overrides => ({
  id: 'staying-close',
  title: 'Staying close through a tantrum',
  topic: 'hard_moments',
  summary: 'What helps while feelings are big.',
  relatedActivityIds: [ACTIVITY_ID],
  illustration: [],
  bodyMarkdown: 'Stay near and say little.',
  ...overrides,
});

export const buildObservation = overrides => ({
  id: generateId('observation'),
  childId: CHILD_ID,
  authorId: USER_ID,
  note: 'Poured without spilling.',
  activityId: null,
  photoRef: null,
  photoState: 'none',
  observedAt: ONE_HOUR_AGO.toISOString(),
  utcOffsetMinutes: overrides?.observedAt
    ? 0
    : getUtcOffsetMinutes(ONE_HOUR_AGO),
  ...overrides,
});

export const buildShelfItem = overrides => ({
  id: generateId('shelf-item'),
  childId: CHILD_ID,
  activityId: ACTIVITY_ID,
  position: 0,
  status: 'on_shelf',
  addedBy: USER_ID,
  addedAt: '2027-01-11T12:00:00Z',
  finishedAt:
    overrides?.status === 'finished' ? ONE_HOUR_AGO.toISOString() : null,
  ...overrides,
});

export const buildShelfEvent = overrides => ({
  id: generateId('shelf-event'),
  childId: CHILD_ID,
  activityId: ACTIVITY_ID,
  type: 'added',
  actorId: USER_ID,
  occurredAt: '2027-01-11T12:00:00Z',
  utcOffsetMinutes: 0,
  ...overrides,
});

export const buildReadinessMark = overrides => ({
  id: generateId('readiness-mark'),
  childId: CHILD_ID,
  activityId: ACTIVITY_ID,
  value: 'ready',
  updatedAt: ONE_HOUR_AGO.toISOString(),
  ...overrides,
});

export const buildReflection = overrides => ({
  id: generateId('reflection'),
  childId: CHILD_ID,
  weekStart: '2027-01-11',
  text: 'A calm week.',
  version: 1,
  ...overrides,
});

export const buildGrowthRecord = overrides => ({
  id: generateId('growth-record'),
  childId: CHILD_ID,
  date: '2027-01-10',
  heightCm: 102,
  weightKg: 16.2,
  ...overrides,
});

export const buildScheduleEntry = overrides => ({
  id: generateId('schedule-entry'),
  childId: CHILD_ID,
  weekday: 3,
  start: '16:00',
  end: '17:00',
  title: 'Swimming',
  ...overrides,
});

export const buildInboxItem = overrides => ({
  id: generateId('inbox-item'),
  familyId: FAMILY_ID,
  recipientId: USER_ID,
  type: 'reminder',
  targetRef: '',
  actorId: null,
  childId: null,
  read: false,
  createdAt: ONE_HOUR_AGO.toISOString(),
  ...overrides,
});
