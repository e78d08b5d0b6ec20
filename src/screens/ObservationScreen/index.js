import { useSelector } from 'react-redux';
import { Screen, ScreenHeader } from '../../components';
import { useHasEverBeenTrue } from '../../hooks/useHasEverBeenTrue';
import { selectChildById, selectObservationById } from '../../state';
import { MissingObservation } from './components/MissingObservation';
import { ObservationActions } from './components/ObservationActions';
import { ObservationDetails } from './components/ObservationDetails';

export function ObservationScreen({ route }) {
  const observation = useSelector(state =>
    selectObservationById(state, route.params.observationId),
  );
  const child = useSelector(state =>
    selectChildById(state, observation?.childId),
  );
  const isAvailable = Boolean(observation && child);
  const wasAvailable = useHasEverBeenTrue(isAvailable);

  return (
    <Screen
      header={
        <ScreenHeader>
          {isAvailable && !child.isReadOnly && (
            <ObservationActions observation={observation} />
          )}
        </ScreenHeader>
      }
    >
      {isAvailable ? (
        <ObservationDetails observation={observation} child={child} />
      ) : (
        <MissingObservation isKnownDeleted={wasAvailable} />
      )}
    </Screen>
  );
}
