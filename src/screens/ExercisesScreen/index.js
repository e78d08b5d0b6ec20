import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Chip,
  ChipRow,
  Screen,
  ScreenHeader,
  VirtualList,
} from '../../components';
import { exerciseKinds, exerciseSummaries } from '../../exercises/registry';
import { useColumnCount } from '../../hooks/useColumnCount';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { ExerciseTile } from './components/ExerciseTile';
import { RelatedActivityLink } from './components/RelatedActivityLink';
import { KIND_AREAS } from './kindAreas';

const TILE_MARGIN = spacing.md / 2;

export function ExercisesScreen({ navigation }) {
  const columnCount = useColumnCount();
  const [selectedKind, setSelectedKind] = useState(null);
  const [lastOpenedId, setLastOpenedId] = useState(null);

  const openExercise = useCallback(
    exerciseId => {
      navigation.navigate('Exercise', { exerciseId });
      setLastOpenedId(exerciseId);
    },
    [navigation],
  );

  return (
    <Screen
      columnSize="wide"
      isScrollable={false}
      header={<ScreenHeader title={strings.exercises.title} />}
    >
      <View style={styles.filters}>
        <ChipRow>
          <Chip
            label={strings.exercises.allKinds}
            isSelected={!selectedKind}
            onPress={() => setSelectedKind(null)}
          />
          {exerciseKinds.map(kind => (
            <Chip
              key={kind}
              area={KIND_AREAS[kind]}
              label={strings.exercises.kinds[kind]}
              isSelected={kind === selectedKind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </ChipRow>
      </View>
      <VirtualList
        // Remounting returns the list to its top.
        key={selectedKind}
        data={exerciseSummaries.filter(
          ({ kind }) => !selectedKind || kind === selectedKind,
        )}
        renderItem={({ item }) => (
          <ExerciseTile
            exerciseId={item.id}
            onOpen={openExercise}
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
      {lastOpenedId && (
        <RelatedActivityLink
          exerciseId={lastOpenedId}
          onDismiss={() => setLastOpenedId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  list: {
    paddingHorizontal: spacing.screen - TILE_MARGIN,
    paddingBottom: spacing.lg,
  },
  introduction: { margin: TILE_MARGIN },
  tile: { margin: TILE_MARGIN },
});
