import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet, IconButton, showToast } from '../../../components';
import {
  canDeleteObservation,
  canEditObservation,
  getObservationDraftKey,
  hasPhoto,
} from '../../../domain';
import { closeScreen } from '../../../navigation/closeScreen';
import {
  clearDraft,
  deleteObservation,
  selectFamily,
  selectUserId,
} from '../../../state';
import { strings } from '../../../translations';

export function ObservationActions({ observation }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const family = useSelector(selectFamily);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function deleteAndClose() {
    await dispatch(deleteObservation(observation.id));
    dispatch(clearDraft(getObservationDraftKey(observation.id)));
    showToast(strings.journal.deleted);
    closeScreen(navigation);
  }

  return (
    <>
      {canDeleteObservation(observation, userId, family) && (
        <IconButton
          icon="trash-outline"
          label={strings.journal.deleteNote}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {canEditObservation(observation, userId) && (
        <IconButton
          icon="create-outline"
          label={strings.journal.editNote}
          onPress={() =>
            navigation.navigate('ObservationForm', {
              observationId: observation.id,
            })
          }
        />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title={strings.journal.deleteTitle}
          message={strings.journal.deleteMessage(hasPhoto(observation))}
          confirmLabel={strings.journal.confirmDelete}
          onConfirm={deleteAndClose}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
