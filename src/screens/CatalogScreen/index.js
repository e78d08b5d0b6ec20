import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActivityTile,
  Screen,
  ScreenHeader,
  SegmentedControl,
  VirtualList,
} from '../../components';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { CatalogEmptyState } from './components/CatalogEmptyState';
import { CatalogFilters } from './components/CatalogFilters';
import { useCatalogSearch } from './hooks/useCatalogSearch';

const TILE_MARGIN = spacing.md / 2;

const renderTile = ({ item }) => (
  <ActivityTile activity={item} style={styles.tile} />
);

export function CatalogScreen() {
  const search = useCatalogSearch();
  const columnCount = useColumnCount();
  const refreshControl = useRefreshControl();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [search.environment]);

  return (
    <Screen
      columnSize="wide"
      isScrollable={false}
      header={
        <ScreenHeader title={strings.activities.title}>
          <SegmentedControl
            isInline
            label={strings.activities.ages}
            options={strings.children.environments}
            value={search.environment}
            onChange={search.setEnvironment}
          />
        </ScreenHeader>
      }
    >
      <VirtualList
        ref={listRef}
        data={search.results}
        renderItem={renderTile}
        keyExtractor={activity => activity.id}
        numColumns={columnCount}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.fullWidthRow}>
            <CatalogFilters
              filters={search.filters}
              onChange={search.updateFilters}
            />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.fullWidthRow}>
            <CatalogEmptyState search={search} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.screen - TILE_MARGIN,
    paddingBottom: spacing.lg,
  },
  fullWidthRow: { paddingHorizontal: TILE_MARGIN, paddingVertical: spacing.xs },
  tile: { margin: TILE_MARGIN },
});
