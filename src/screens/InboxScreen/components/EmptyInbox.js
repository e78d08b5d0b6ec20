import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState, NoChildState, Skeleton } from '../../../components';
import { navigateToTabScreen } from '../../../navigation/navigateToTabScreen';
import {
  selectFamily,
  selectIsHistoryLoaded,
  selectMembers,
} from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

function EmptyInboxContent() {
  const navigation = useNavigation();
  const family = useSelector(selectFamily);
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded);
  const isOnlyMember = useSelector(selectMembers).length === 1;
  if (!family) {
    return <NoChildState />;
  }
  if (!isHistoryLoaded) {
    return <Skeleton height={88} rowCount={4} />;
  }
  const action = isOnlyMember
    ? {
        actionLabel: strings.family.inviteTitle,
        onAction: () => navigateToTabScreen(navigation, 'FamilyTab', 'Family'),
      }
    : {
        actionLabel: strings.journal.writeNote,
        onAction: () => navigation.navigate('ObservationForm'),
      };
  return (
    <EmptyState
      illustration="emptyInbox"
      title={strings.inbox.emptyTitle}
      message={strings.inbox.emptyMessage}
      {...action}
    />
  );
}

export function EmptyInbox() {
  return (
    <View style={styles.container}>
      <EmptyInboxContent />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.lg },
});
