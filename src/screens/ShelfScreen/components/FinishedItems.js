import { StyleSheet, View } from 'react-native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, EmptyState, IconButton } from '../../../components';
import { useShelfActions } from '../../../hooks/useShelfActions';
import { selectFinishedShelfItems } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ShelfRow } from './ShelfRow';

// These rows are not virtualized, so the first page fills about one screen.
const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 20;

export function FinishedItems({ child }) {
  const items = useSelector(state => selectFinishedShelfItems(state, child.id));
  const { addActivity } = useShelfActions(child.id);
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);

  if (items.length === 0) {
    return (
      <EmptyState
        illustration="finishedShelf"
        title={strings.shelf.noneFinishedTitle}
        message={strings.shelf.noneFinishedMessage(child.name)}
      />
    );
  }
  return (
    <View style={styles.list}>
      {items.slice(0, visibleCount).map(item => (
        <ShelfRow
          key={item.activityId}
          item={item}
          trailing={
            !child.isReadOnly &&
            !item.activity.isLocked && (
              <IconButton
                variant="tinted"
                icon="refresh"
                label={strings.shelf.offerAgainFor(item.activity.title)}
                onPress={() => addActivity(item.activity)}
                style={styles.offerButton}
              />
            )
          }
        />
      ))}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={strings.shelf.showEarlier}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  offerButton: { marginRight: spacing.md },
});
