import { useSelector } from 'react-redux';
import { NoChildState, Screen, ScreenHeader } from '../../components';
import { findObservationDraft } from '../../domain';
import { useHasEverBeenTrue } from '../../hooks/useHasEverBeenTrue';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import {
  selectChildren,
  selectDrafts,
  selectObservationById,
} from '../../state';
import { ObservationForm } from './components/ObservationForm';
import { OrphanedDraft } from './components/OrphanedDraft';

export function ObservationFormScreen({ route }) {
  const { observationId, activityId, date } = route.params ?? {};
  const draft = useInitialSelection(state =>
    findObservationDraft(selectDrafts(state), {
      observationId,
      activityId,
    }),
  );
  const hasChildren = useSelector(selectChildren).length > 0;
  // A new note's draft outlives its save if the app is killed in between. It then continues as an edit.
  const observation = useSelector(state =>
    selectObservationById(state, observationId ?? draft?.id),
  );
  const wasObservationFound = useHasEverBeenTrue(observation !== null);

  if (observationId && !wasObservationFound) {
    return <OrphanedDraft observationId={observationId} draft={draft} />;
  }
  if (!hasChildren) {
    return (
      <Screen header={<ScreenHeader isModal />}>
        <NoChildState />
      </Screen>
    );
  }
  return (
    <ObservationForm
      observation={observation}
      draft={draft}
      initialActivityId={activityId}
      initialDate={date}
    />
  );
}
