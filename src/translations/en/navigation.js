export const navigation = {
  today: 'Today',
  activities: 'Activities',
  exercises: 'Exercises',
  journal: 'Journal',
  family: 'Family',
};
