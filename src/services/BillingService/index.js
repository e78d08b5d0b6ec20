/**
 * No store provider is included, so subscriptions are unavailable.
 * docs/providers.md describes what a provider's implementation must do.
 */
export function createBillingService() {
  return {
    getPrice: async () => null,
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => null,
    onEntitlementChange: () => () => {},
  };
}
