/**
 * No push provider is included, so family updates arrive in the inbox only.
 * docs/providers.md describes what a provider's implementation must do.
 */
export function createPushService() {
  return {
    register: async () => null,
    onMessage: () => () => {},
    onOpen: () => () => {},
  };
}
