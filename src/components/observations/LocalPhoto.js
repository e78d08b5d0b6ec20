import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useDispatch } from 'react-redux';
import { loadLocalPhotoUri } from '../../state';

/** A photo that is stored on this phone and not yet uploaded. */
export function LocalPhoto({ fileName, label, style }) {
  const dispatch = useDispatch();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    dispatch(loadLocalPhotoUri(fileName)).then(setUri);
  }, [dispatch, fileName]);

  return (
    uri && (
      <Image accessible aria-label={label} source={{ uri }} style={style} />
    )
  );
}
