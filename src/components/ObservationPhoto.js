import { useNavigation } from '@react-navigation/native';
import { Image, View } from 'react-native';
import { usePhotoUri } from '../hooks/usePhotoUri';
import { strings } from '../translations';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { PhotoUploadStatus } from './PhotoUploadStatus';
import { Touchable } from './Touchable';

/** An observation's photo, cropped to `aspectRatio`, with its download and upload states. Opens the viewer. */
export function ObservationPhoto({
  observation,
  size = 'thumbnail',
  aspectRatio = 3 / 2,
}) {
  const navigation = useNavigation();
  const { status, uri, reload } = usePhotoUri(observation, size);
  const dimensions = { width: '100%', aspectRatio };
  return (
    <View>
      {status === 'ready' ? (
        <Touchable
          aria-label={strings.photos.open}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              observationId: observation.id,
            })
          }
        >
          <Image
            source={{ uri }}
            accessibilityIgnoresInvertColors
            style={dimensions}
          />
        </Touchable>
      ) : (
        <PhotoPlaceholder
          status={status}
          onReload={reload}
          style={dimensions}
        />
      )}
      <PhotoUploadStatus observation={observation} />
    </View>
  );
}
