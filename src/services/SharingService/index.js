import { Share } from 'react-native';

export function createSharingService() {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
