import { Linking } from 'react-native';
import { showToast } from '../components/overlays/ToastHost';
import { useServices } from '../services/ServicesContext';
import { strings } from '../translations';

const openPage = url =>
  Linking.openURL(url).catch(() => showToast(strings.settings.linkFailed));

/** Returns `{ title, icon, onPress }` for the terms and for the privacy policy. */
export function useLegalLinks() {
  const { termsUrl, privacyUrl } = useServices().config;
  return [
    {
      title: strings.settings.terms,
      icon: 'document-text-outline',
      onPress: () => openPage(termsUrl),
    },
    {
      title: strings.settings.privacy,
      icon: 'lock-closed-outline',
      onPress: () => openPage(privacyUrl),
    },
  ];
}
