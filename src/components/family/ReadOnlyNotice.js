import { useNavigation } from '@react-navigation/native';
import { strings } from '../../translations';
import { Notice } from '../status/Notice';

/** Explains why a child's records cannot be changed. Renders nothing for any other child. */
export function ReadOnlyNotice({ child }) {
  const navigation = useNavigation();
  if (!child?.isReadOnly) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="lock-closed-outline"
      message={strings.children.readOnly(child.name)}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
