import { formatCount } from './formatCount';

export const sync = {
  offline: 'You’re offline. Changes are saved on this phone.',
  waiting: 'Waiting to sync',
  downloadingHistory: 'Bringing your older notes to this phone',
  notSavedCount: count =>
    `${formatCount(count, 'change was', 'changes were')} not saved. Take a look.`,
  firstLoadOffline: {
    title: 'Connect once to begin',
    message:
      'This phone needs a connection for its first download. After that, everything opens offline.',
  },
  firstLoadFailed: {
    title: 'This didn’t load',
    message: 'Our server didn’t answer as it should. Nothing is lost.',
  },
  storageError: {
    title: 'Your records didn’t open',
    message:
      'This phone couldn’t read its storage. Nothing has been changed or erased.',
  },
};
