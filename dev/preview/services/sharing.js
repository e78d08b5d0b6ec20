export function createSharingService({ logEvent }) {
  return {
    shareText: async text => logEvent('Shared', text),
  };
}
