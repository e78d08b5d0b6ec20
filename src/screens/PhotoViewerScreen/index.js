import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { PhotoPlaceholder, ScreenHeader } from '../../components';
import { hasPhoto } from '../../domain';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { closeScreen } from '../../navigation/closeScreen';
import { selectObservationById } from '../../state';
import { createStyles, radii, spacing } from '../../theme';
import { ZoomablePhoto } from './components/ZoomablePhoto';

function FullPhoto({ observation, onDismiss }) {
  const styles = useStyles();
  const fullPhoto = usePhotoUri(observation, 'full');
  // The thumbnail is usually cached, so it shows while the full size downloads.
  const thumbnail = usePhotoUri(observation, 'thumbnail');
  const uri = fullPhoto.uri ?? thumbnail.uri;
  return uri ? (
    <ZoomablePhoto uri={uri} onDismiss={onDismiss} />
  ) : (
    <PhotoPlaceholder
      status={fullPhoto.status}
      onReload={fullPhoto.reload}
      style={styles.placeholder}
    />
  );
}

export function PhotoViewerScreen({ navigation, route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const observation = useSelector(state =>
    selectObservationById(state, route.params.observationId),
  );
  const isPhotoDeleted = !observation || !hasPhoto(observation);

  useEffect(() => {
    if (isPhotoDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isPhotoDeleted, isFocused, navigation]);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {!isPhotoDeleted && (
        <FullPhoto
          observation={observation}
          onDismiss={() => closeScreen(navigation)}
        />
      )}
      <ScreenHeader
        isModal
        style={[styles.header, { top: insets.top, left: insets.left }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.photoBackground,
  },
  header: { position: 'absolute' },
  placeholder: {
    alignSelf: 'center',
    margin: spacing.screen,
    borderRadius: radii.card,
  },
}));
