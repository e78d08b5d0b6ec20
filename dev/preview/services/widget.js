import { formatLocalDate, getWeekday } from '../../../src/domain';

function formatSnapshot({ caption, title, schoolLines }) {
  const schoolLine = schoolLines[getWeekday(formatLocalDate(new Date())) - 1];
  return [caption, title, schoolLine].filter(Boolean).join(' · ');
}

/** Logs what the home-screen widget would show today, whenever that changes. */
export function createWidgetService({ logEvent }) {
  let loggedText = 'Cleared';
  return {
    async setSnapshot(snapshot) {
      const text = snapshot ? formatSnapshot(snapshot) : 'Cleared';
      if (text !== loggedText) {
        loggedText = text;
        logEvent('Widget', text);
      }
    },
  };
}
