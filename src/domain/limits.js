import schemaLimits from '../api/generated/limits.json';

/** Each value is `{ min, max }`, generated from the server's OpenAPI document. */
export const LIMITS = {
  noteLength: schemaLimits.ObservationCreate.note,
  reflectionLength: schemaLimits.WeeklyReflectionUpdate.text,
  childNameLength: schemaLimits.ChildCreate.name,
  familyNameLength: schemaLimits.FamilyCreate.name,
  displayNameLength: schemaLimits.UserUpdate.displayName,
  scheduleTitleLength: schemaLimits.ScheduleEntryCreate.title,
  heightCm: schemaLimits.GrowthRecordCreate.heightCm,
  weightKg: schemaLimits.GrowthRecordCreate.weightKg,
};

export const MAX_MEMBER_COUNT = 8;
export const MAX_CHILD_COUNT = 12;
