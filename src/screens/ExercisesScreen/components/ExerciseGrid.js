import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, VirtualList } from '../../../components';
import { exerciseSummaries } from '../../../exercises/registry';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ExerciseTile } from './ExerciseTile';

const TILE_MARGIN = spacing.md / 2;

/** The exercises of `kind`, or all exercises when it is null. */
export const ExerciseGrid = memo(function ExerciseGrid({ kind, onOpen }) {
  const columnCount = useColumnCount();
  return (
    <VirtualList
      data={exerciseSummaries.filter(summary => !kind || summary.kind === kind)}
      renderItem={({ item }) => (
        <ExerciseTile
          exerciseId={item.id}
          onOpen={onOpen}
          style={styles.tile}
        />
      )}
      keyExtractor={({ id }) => id}
      numColumns={columnCount}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <AppText
          variant="bodySmall"
          color="textMuted"
          style={styles.introduction}
        >
          {strings.exercises.introduction}
        </AppText>
      }
    />
  );
});

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.screen - TILE_MARGIN,
    paddingBottom: spacing.lg,
  },
  introduction: { margin: TILE_MARGIN },
  tile: { margin: TILE_MARGIN },
});
