import { setStringAsync } from 'expo-clipboard';
import { strings } from '../../translations';
import { showToast } from '../overlays/ToastHost';
import { Button } from './Button';

export function CopyButton({ text, ...buttonProps }) {
  async function copyText() {
    await setStringAsync(text);
    showToast(strings.common.copied);
  }

  return (
    <Button
      variant="text"
      icon="copy-outline"
      label={strings.common.copyText}
      onPress={copyText}
      {...buttonProps}
    />
  );
}
