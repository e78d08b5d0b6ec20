import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ChildSwitcher, IconButton } from '../../../components';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { selectSelectedChild, selectUnreadCount } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

export function TodayHeader() {
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadCount);
  const isNarrowScreen = useIsNarrowScreen();
  const child = useSelector(selectSelectedChild);
  return (
    <View style={styles.header}>
      <ChildSwitcher isCompact={isNarrowScreen} />
      <View style={styles.actions}>
        {child && !child.isReadOnly && (
          <IconButton
            icon="create-outline"
            label={strings.observationForm.newTitle}
            onPress={() => navigation.navigate('ObservationForm')}
          />
        )}
        <IconButton
          icon="notifications-outline"
          label={strings.today.inbox(unreadCount)}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Inbox')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
});
