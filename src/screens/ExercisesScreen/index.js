import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Screen, ScreenHeader } from '../../components';
import { exerciseKinds } from '../../exercises/registry';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { ExerciseGrid } from './components/ExerciseGrid';
import { RelatedActivityLink } from './components/RelatedActivityLink';
import { KIND_AREAS } from './kindAreas';

export function ExercisesScreen({ navigation }) {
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
      <ExerciseGrid
        // Remounting returns the list to its top.
        key={selectedKind}
        kind={selectedKind}
        onOpen={openExercise}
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
});
