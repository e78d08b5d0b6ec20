import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { groupObservationsByDate, hasPhoto } from '../../domain';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { selectToday } from '../../state';
import { spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/format';
import { VirtualList } from '../layout/VirtualList';
import { AppText } from '../primitives/AppText';
import { ObservationCard } from './ObservationCard';

/** FlashList recycles a row only for another of the same `type`. */
const createRows = observations =>
  Array.from(groupObservationsByDate(observations)).flatMap(
    ([date, dayObservations]) => [
      { type: 'day', key: date, date },
      ...dayObservations.map(observation => ({
        type: hasPhoto(observation) ? 'photo' : 'text',
        key: observation.id,
        observation,
      })),
    ],
  );

function DayHeading({ date }) {
  const today = useSelector(selectToday);
  return (
    <AppText
      role="heading"
      variant="label"
      color="textMuted"
      style={styles.dayHeading}
    >
      {formatRelativeDate(date, today)}
    </AppText>
  );
}

const getRowKey = row => row.key;
const getRowType = row => row.type;
const renderRow = ({ item }) =>
  item.type === 'day' ? (
    <DayHeading date={item.date} />
  ) : (
    <ObservationCard observation={item.observation} style={styles.card} />
  );

/**
 * A virtualized list of observations under day headings, with pull to refresh.
 * `ref` receives `scrollToTop()` and `scrollToDate(date)`.
 */
export function ObservationList({
  ref,
  observations,
  header,
  emptyState,
  bottomPadding = spacing.lg,
  onEndReached,
}) {
  const listRef = useRef(null);
  const refreshControl = useRefreshControl();
  const rows = useMemo(() => createRows(observations), [observations]);

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current.scrollToTop(),
    scrollToDate: date =>
      listRef.current.scrollToIndex({
        index: rows.findIndex(row => row.key === date),
        animated: true,
      }),
  }));

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={{
        paddingHorizontal: spacing.screen,
        paddingBottom: bottomPadding,
      }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  emptyState: { paddingTop: spacing.xs },
  dayHeading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  card: { marginBottom: spacing.md },
});
