export const familyExport = {
  stages: {
    idle: {
      title: 'Your records, to keep',
      message:
        'We’ll pack everything your family has saved into one ZIP file. It doesn’t need Plus.',
    },
    preparing: {
      title: 'Packing your records',
      message:
        'With many photos this can take a few minutes. Keep this screen open.',
    },
    ready: {
      title: 'Your export is ready',
      message:
        'It downloads in your browser. Unzip it and open a journal to read or print it.',
    },
    failed: {
      title: 'The export didn’t finish',
      message: 'Your records are safe. Please try once more.',
    },
  },
  start: 'Create export',
  open: 'Download ZIP',
  progress: 'Export progress',
  unsentChanges:
    'Changes still waiting on this phone won’t be included until they have synced.',
  reconnecting:
    'We lost touch with the server. The export continues, and we’ll check again shortly.',
  journal: {
    title: 'A journal for each child',
    description: 'Notes, photos and reflections, laid out for printing',
  },
  photos: { title: 'Every photo', description: 'At the size it was saved' },
  data: {
    title: 'All your data',
    description: 'Profiles, shelf, growth and schedule, as JSON',
  },
};
