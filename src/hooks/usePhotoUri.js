import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadPhotoUri, selectIsOffline } from '../state';

const LOADING = { status: 'loading', uri: null };
const NOT_UPLOADED = { status: 'notUploaded', uri: null };

/**
 * Loads an observation's photo in `size` ('thumbnail' or 'full'), and again when connectivity changes.
 *
 * @returns {{status: 'loading'|'ready'|'notUploaded'|'offline'|'error', uri: ?string, reload: Function}}
 */
export function usePhotoUri({ id, photoFileName, photoRef }, size) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [result, setResult] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);
  const isAvailable = Boolean(photoFileName || photoRef);

  useEffect(() => {
    let isCurrent = true;
    async function loadUri() {
      const uri = await dispatch(
        loadPhotoUri({ id, photoFileName, photoRef }, size),
      ).catch(() => null);
      const failureStatus = isOffline ? 'offline' : 'error';
      if (isCurrent) {
        setResult({ id, uri, status: uri ? 'ready' : failureStatus });
      }
    }
    if (isAvailable) {
      loadUri();
    }
    return () => {
      isCurrent = false;
    };
  }, [
    dispatch,
    id,
    photoFileName,
    photoRef,
    size,
    isAvailable,
    isOffline,
    reloadCount,
  ]);

  function reload() {
    setResult(null);
    setReloadCount(reloadCount + 1);
  }

  // A recycled list row still holds the result for its previous observation.
  const currentResult = result?.id === id ? result : LOADING;
  const { status, uri } = isAvailable ? currentResult : NOT_UPLOADED;
  return { status, uri, reload };
}
