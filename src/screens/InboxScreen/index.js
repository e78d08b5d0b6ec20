import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  NotificationPrompt,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SyncNotices,
  VirtualList,
} from '../../components';
import { formatLocalDate } from '../../domain';
import { useQueuedWrite } from '../../hooks/useQueuedWrite';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import {
  markAllInboxItemsRead,
  selectInboxItems,
  selectToday,
  selectUnreadCount,
} from '../../state';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { formatRelativeDate } from '../../utils/format';
import { EmptyInbox } from './components/EmptyInbox';
import { InboxRow } from './components/InboxRow';

const PAGE_SIZE = 50;

/** Returns `{ inboxItem, dateHeading }` rows. Only the first row of each day has a heading. */
function buildRows(inboxItems, today) {
  const dates = inboxItems.map(({ createdAt }) =>
    formatLocalDate(new Date(createdAt)),
  );
  return inboxItems.map((inboxItem, index) => ({
    inboxItem,
    dateHeading:
      dates[index] === dates[index - 1]
        ? null
        : formatRelativeDate(dates[index], today),
  }));
}

function renderRow({ item: { inboxItem, dateHeading } }) {
  return (
    <>
      {dateHeading && (
        <AppText
          role="heading"
          variant="label"
          color="textMuted"
          style={styles.dateHeading}
        >
          {dateHeading}
        </AppText>
      )}
      <InboxRow item={inboxItem} />
    </>
  );
}

export function InboxScreen() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const inboxItems = useSelector(state => selectInboxItems(state, limit));
  const unreadCount = useSelector(selectUnreadCount);
  const today = useSelector(selectToday);
  const rows = useMemo(() => buildRows(inboxItems, today), [inboxItems, today]);
  const refreshControl = useRefreshControl();
  const write = useQueuedWrite();

  function loadNextPage() {
    if (inboxItems.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader>
          {unreadCount > 0 && (
            <Button
              variant="text"
              icon="checkmark-done"
              label={strings.inbox.markAllRead}
              onPress={() => write(markAllInboxItemsRead())}
            />
          )}
        </ScreenHeader>
      }
    >
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.inboxItem.id}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ScreenTitle title={strings.inbox.title} />
            <SyncNotices />
            <NotificationPrompt />
          </View>
        }
        ListEmptyComponent={EmptyInbox}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  listHeader: { gap: spacing.lg, paddingTop: spacing.xs },
  dateHeading: { marginTop: spacing.lg },
});
