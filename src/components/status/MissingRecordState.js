import { useNavigation } from '@react-navigation/native';
import { strings } from '../../translations';
import { EmptyState } from './EmptyState';

/** The content of a screen whose record no longer exists. */
export function MissingRecordState({ title, message }) {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="deleted"
      title={title}
      message={message}
      actionLabel={strings.common.done}
      onAction={() => navigation.goBack()}
    />
  );
}
