/** Entity types that stay small. The store indexes them by id. */
const TABLE_ENTITY_TYPES = [
  'family',
  'member',
  'child',
  'readinessMark',
  'shelfItem',
  'weeklyReflection',
  'growthRecord',
  'scheduleEntry',
];

/** Entity types that grow every day. The store partitions them by week. */
export const HISTORY_ENTITY_TYPES = ['observation', 'shelfEvent', 'inboxItem'];

export const ENTITY_TYPES = [...TABLE_ENTITY_TYPES, ...HISTORY_ENTITY_TYPES];
