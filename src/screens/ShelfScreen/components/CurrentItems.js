import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Sortable from 'react-native-sortables';
import { useSelector } from 'react-redux';
import { AppText, EmptyState, ShelfItemSheet } from '../../../components';
import { useShelfActions } from '../../../hooks/useShelfActions';
import { selectShelfItems } from '../../../state';
import { strings } from '../../../translations';
import { ShelfRow } from './ShelfRow';
import { SortableShelfRow } from './SortableShelfRow';

const MOVES = [
  { title: strings.shelf.moveUp, icon: 'arrow-up', offset: -1 },
  { title: strings.shelf.moveDown, icon: 'arrow-down', offset: 1 },
];

const getActivityId = item => item.activityId;

export function CurrentItems({ child, scrollViewRef }) {
  const navigation = useNavigation();
  const items = useSelector(state => selectShelfItems(state, child.id));
  const { reorderActivities } = useShelfActions(child.id);
  const [sheetActivityId, setSheetActivityId] = useState(null);
  const sheetItemIndex = items.findIndex(
    item => item.activityId === sheetActivityId,
  );

  function moveItem(fromIndex, toIndex) {
    const activityIds = items.map(getActivityId);
    const [movedId] = activityIds.splice(fromIndex, 1);
    activityIds.splice(toIndex, 0, movedId);
    reorderActivities(activityIds);
  }

  function getMoveActions(index) {
    return MOVES.filter(({ offset }) => items[index + offset]).map(
      ({ offset, ...action }) => ({
        ...action,
        onPress: () => moveItem(index, index + offset),
      }),
    );
  }

  if (items.length === 0) {
    return (
      <EmptyState
        illustration="emptyShelf"
        title={strings.shelf.emptyTitle}
        message={strings.shelf.emptyMessage(child.name)}
        actionLabel={strings.shelf.browse}
        onAction={() => navigation.navigate('Activities')}
      />
    );
  }
  if (child.isReadOnly) {
    return items.map(item => <ShelfRow key={item.activityId} item={item} />);
  }
  return (
    <>
      <Sortable.Grid
        customHandle
        data={items}
        keyExtractor={getActivityId}
        renderItem={({ item }) => (
          <SortableShelfRow item={item} onOpenMenu={setSheetActivityId} />
        )}
        onDragEnd={({ data, fromIndex, toIndex }) =>
          fromIndex !== toIndex && reorderActivities(data.map(getActivityId))
        }
        scrollableRef={scrollViewRef}
        rowGap={10}
        overDrag="vertical"
        activeItemScale={1.03}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={0.7}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {strings.shelf.gestureHint}
      </AppText>
      {sheetItemIndex >= 0 && (
        <ShelfItemSheet
          childId={child.id}
          activity={items[sheetItemIndex].activity}
          moveActions={getMoveActions(sheetItemIndex)}
          onClose={() => setSheetActivityId(null)}
        />
      )}
    </>
  );
}
