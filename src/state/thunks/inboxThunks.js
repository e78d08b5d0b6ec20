import { enqueueOperations } from './changeQueue';

export const markInboxItemRead = id =>
  enqueueOperations(() => ({
    added: [{ type: 'markInboxItemRead', payload: { id } }],
  }));

export const markAllInboxItemsRead = () =>
  enqueueOperations(() => ({
    added: [{ type: 'markAllInboxItemsRead', payload: {} }],
  }));
