import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';
import { useImageResolution } from 'react-native-zoom-toolkit';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { strings } from '../../translations';
import { Touchable } from '../primitives/Touchable';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { PhotoUploadStatus } from './PhotoUploadStatus';

const MIN_ASPECT_RATIO = 3 / 4;

/** Has a fixed shape, so that a list does not shift as photos load. */
function ThumbnailImage({ uri }) {
  return (
    <Image
      source={{ uri }}
      accessibilityIgnoresInvertColors
      style={styles.photo}
    />
  );
}

function FullImage({ uri }) {
  const { resolution } = useImageResolution({ uri });
  const shape = resolution && {
    aspectRatio: Math.max(
      resolution.width / resolution.height,
      MIN_ASPECT_RATIO,
    ),
  };
  return (
    <Image
      source={{ uri }}
      accessibilityIgnoresInvertColors
      style={[styles.photo, shape]}
    />
  );
}

/** An observation's photo in `size` ('thumbnail' or 'full'), with its download and upload states. Opens the viewer. */
export function ObservationPhoto({ observation, size = 'thumbnail' }) {
  const navigation = useNavigation();
  const { status, uri, reload } = usePhotoUri(observation, size);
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
          {size === 'full' ? (
            <FullImage uri={uri} />
          ) : (
            <ThumbnailImage uri={uri} />
          )}
        </Touchable>
      ) : (
        <PhotoPlaceholder
          status={status}
          onReload={reload}
          style={status !== 'notUploaded' && styles.photo}
        />
      )}
      <PhotoUploadStatus observation={observation} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3 },
});
