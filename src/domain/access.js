/** Applies `plusExpiresAt` locally, so that access also ends while offline. */
export const isPlusActive = (family, now) =>
  Boolean(family?.plusActive) && Date.parse(family.plusExpiresAt) > now;

export const isActivityLocked = (activity, hasPlus) =>
  !activity.isFree && !hasPlus;

/** False also for an activity that Plus has unlocked but whose steps are not downloaded yet. */
export const isActivityReadable = activity =>
  Boolean(activity && !activity.isLocked && activity.steps?.length);

export const isChildReadOnly = (child, hasPlus) => !child.freeSlot && !hasPlus;

export const canAddChild = (children, hasPlus) =>
  children.length === 0 || hasPlus;

export const canEditObservation = (observation, userId) =>
  observation.authorId === userId;

export const canDeleteObservation = (observation, userId, family) =>
  canEditObservation(observation, userId) || family?.ownerId === userId;
