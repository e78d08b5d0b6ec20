import { getObservationDraftKey } from '../../domain';
import {
  attachPhoto,
  createObservation,
  removePhoto,
  updateObservation,
} from '../../state';
import { getChangedFields } from '../../utils/getChangedFields';
import { getObservationFields } from './observationFormValues';

/** A thunk that queues the form's `values` and then clears its draft. `savedValues` is null for a new note. */
export const saveObservationForm =
  (id, savedValues, values) => async dispatch => {
    const draftKey = getObservationDraftKey(id);
    const { photoFileName, isPhotoRemoved } = values;
    if (!savedValues) {
      await dispatch(
        createObservation(
          { id, photoFileName, ...getObservationFields(values) },
          { draftKey },
        ),
      );
      return;
    }

    const changedValues = getChangedFields(savedValues, values);
    if (photoFileName) {
      await dispatch(attachPhoto(id, photoFileName));
    } else if (isPhotoRemoved) {
      await dispatch(removePhoto(id));
    }
    await dispatch(
      updateObservation(id, getObservationFields(changedValues), { draftKey }),
    );
  };
