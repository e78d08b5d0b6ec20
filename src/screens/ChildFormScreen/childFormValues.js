/** The form keeps school hours while their switch is off, so turning it on again restores them. */
export function getFormValues(child) {
  return {
    name: child?.name ?? '',
    birthDate: child?.birthDate ?? null,
    environment: child?.environment ?? '0-3',
    hasSchoolHours: Boolean(child?.schoolStart),
    schoolStart: child?.schoolStart ?? '08:30',
    schoolEnd: child?.schoolEnd ?? '12:30',
    schoolWeekdays: child?.schoolWeekdays ?? [1, 2, 3, 4, 5],
  };
}

export function getChildFields({
  hasSchoolHours,
  schoolStart,
  schoolEnd,
  schoolWeekdays,
  ...profile
}) {
  const schoolHours = hasSchoolHours
    ? { schoolStart, schoolEnd, schoolWeekdays }
    : { schoolStart: null, schoolEnd: null };
  return { ...profile, ...schoolHours };
}
