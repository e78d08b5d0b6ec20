import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActivityRow,
  AppText,
  EmptyState,
  Icon,
  LoadErrorState,
  SearchField,
  Sheet,
  Skeleton,
  VirtualList,
} from '../../../components';
import { fitsChildAge, searchActivities } from '../../../domain';
import {
  selectActivities,
  selectCatalogStatus,
  selectShelfItems,
} from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

const createSection = (heading, activities) =>
  activities.length > 0 ? [{ id: heading, heading }, ...activities] : [];

function createRows({ activities, shelfItems, child, query }) {
  const shelfMatches = searchActivities(
    shelfItems.map(item => item.activity),
    { query },
  );
  const otherMatches = searchActivities(activities, { query }).filter(
    activity => !shelfItems.some(item => item.activityId === activity.id),
  );
  return [
    ...createSection(strings.observationForm.onShelf(child.name), shelfMatches),
    ...createSection(
      strings.observationForm.fitsAge(child.name),
      otherMatches.filter(activity => fitsChildAge(activity, child)),
    ),
    ...createSection(
      strings.observationForm.otherAges,
      otherMatches.filter(activity => !fitsChildAge(activity, child)),
    ),
  ];
}

function NoActivitiesState() {
  const catalogStatus = useSelector(selectCatalogStatus);
  if (catalogStatus !== 'ready') {
    return catalogStatus === 'error' ? (
      <LoadErrorState />
    ) : (
      <Skeleton height={64} rowCount={4} />
    );
  }
  return (
    <EmptyState
      illustration="noResults"
      title={strings.observationForm.noActivitiesTitle}
      message={strings.observationForm.noActivitiesMessage}
    />
  );
}

/** Searches the whole catalog, with the child's shelf first. */
export function ActivitySheet({
  child,
  selectedActivityId,
  onSelect,
  onClose,
}) {
  const activities = useSelector(selectActivities);
  const shelfItems = useSelector(state => selectShelfItems(state, child.id));
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const rows = useMemo(
    () => createRows({ activities, shelfItems, child, query }),
    [activities, shelfItems, child, query],
  );
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  const renderRow = ({ item }) =>
    item.heading ? (
      <AppText
        role="heading"
        variant="label"
        color="textMuted"
        style={styles.section}
      >
        {item.heading}
      </AppText>
    ) : (
      <ActivityRow
        activity={item}
        role="radio"
        aria-label={item.title}
        aria-checked={item.id === selectedActivityId}
        trailing={
          item.id === selectedActivityId && (
            <Icon name="checkmark-circle" color="primary" />
          )
        }
        onPress={() => onSelect(item.id)}
      />
    );

  return (
    <Sheet
      title={strings.observationForm.chooseActivity}
      isScrollable={false}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField
          label={strings.activities.search}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <VirtualList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.id}
        getItemType={row => (row.heading ? 'heading' : 'activity')}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <View style={styles.section}>
            <NoActivitiesState />
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  list: {
    paddingHorizontal: spacing.screen - spacing.lg,
    paddingBottom: spacing.lg,
  },
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
