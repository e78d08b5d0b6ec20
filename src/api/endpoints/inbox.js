export const createInboxEndpoints = http => ({
  markInboxItemRead: ({ id }, options) =>
    http.patch(`/inbox-items/${id}`, { read: true }, options),
  markAllInboxItemsRead: (_payload, options) =>
    http.post('/inbox-items/read-all', undefined, options),
});
