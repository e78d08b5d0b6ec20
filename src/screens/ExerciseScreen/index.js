import { useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useToastSuppression } from '../../components';
import { loadExercise } from '../../exercises/registry';
import { useRelatedActivity } from '../../hooks/useRelatedActivity';
import { recordExerciseOpened } from '../../state';
import { ExercisePlayer } from './components/ExercisePlayer';
import { useGuardedExit } from './hooks/useGuardedExit';

export function ExerciseScreen({ route }) {
  const { exerciseId } = route.params;
  const dispatch = useDispatch();
  const definition = useMemo(() => loadExercise(exerciseId), [exerciseId]);
  const relatedActivity = useRelatedActivity(exerciseId);
  const exitScreen = useGuardedExit();
  useToastSuppression();

  useEffect(() => {
    dispatch(recordExerciseOpened(exerciseId));
  }, [dispatch, exerciseId]);

  return (
    <ExercisePlayer
      definition={definition}
      relatedActivity={relatedActivity}
      onExit={exitScreen}
    />
  );
}
