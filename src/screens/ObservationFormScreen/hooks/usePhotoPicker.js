import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { importPhoto } from '../../../state';
import { getErrorMessage, strings } from '../../../translations';

/**
 * Picks a photo from 'camera' or 'library', copies it to durable storage and calls `onPick(photoFileName)`.
 * `failure` is `{ message, isDenied }` when the last attempt failed, otherwise null.
 */
export function usePhotoPicker(onPick) {
  const dispatch = useDispatch();
  const { photoPicker } = useServices();
  const [failure, setFailure] = useState(null);

  const picking = useAsyncAction(async source => {
    Keyboard.dismiss();
    setFailure(null);
    try {
      const { status, uri } = await photoPicker.pickPhoto(source);
      if (status === 'picked') {
        onPick(await dispatch(importPhoto(uri)));
      } else if (status !== 'cancelled') {
        setFailure({
          message: strings.photos[status][source],
          isDenied: status === 'denied',
        });
      }
    } catch (error) {
      const errorCode =
        error.code === 'storage_error' ? error.code : 'invalid_photo';
      setFailure({ message: getErrorMessage(errorCode), isDenied: false });
    }
  });

  return { pickPhoto: picking.run, isPicking: picking.isRunning, failure };
}
