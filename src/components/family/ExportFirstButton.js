import { useNavigation } from '@react-navigation/native';
import { strings } from '../../translations';
import { Button } from '../controls/Button';

/** Offers an export before a deletion. A sheet closes itself in `onBeforeOpen`. */
export function ExportFirstButton({ onBeforeOpen }) {
  const navigation = useNavigation();

  function openExport() {
    onBeforeOpen?.();
    navigation.navigate('Export');
  }

  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={strings.children.exportFirst}
      onPress={openExport}
    />
  );
}
