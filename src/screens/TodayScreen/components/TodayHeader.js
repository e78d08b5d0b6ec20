import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ChildSwitcher, IconButton } from '../../../components';
import { selectUnreadCount } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

export function TodayHeader() {
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadCount);
  return (
    <View style={styles.header}>
      <ChildSwitcher />
      <IconButton
        icon="notifications-outline"
        label={strings.today.inbox(unreadCount)}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Inbox')}
        style={styles.inbox}
      />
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
  inbox: { marginLeft: 'auto' },
});
