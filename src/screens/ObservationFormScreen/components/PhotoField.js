import { useFormContext, useWatch } from 'react-hook-form';
import { Linking, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Icon,
  LocalPhoto,
  Notice,
  ObservationPhoto,
  PhotoPlaceholder,
  Touchable,
} from '../../../components';
import { hasPhoto } from '../../../domain';
import { createStyles, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', label: strings.photos.take },
  { source: 'library', icon: 'images-outline', label: strings.photos.choose },
];

function PhotoSources({ picker }) {
  const styles = useStyles();
  return (
    <View style={styles.sources}>
      <View style={styles.sourceRow}>
        {SOURCES.map(({ source, icon, label }) => (
          <Touchable
            key={source}
            aria-label={label}
            onPress={() => picker.pickPhoto(source)}
            style={styles.source}
          >
            <Icon name={icon} size={20} color="primary" />
            <AppText variant="control" style={styles.sourceLabel}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      {picker.failure && (
        <Notice tone="danger" message={picker.failure.message} />
      )}
      {picker.failure?.isDenied && (
        <Button
          variant="secondary"
          icon="settings-outline"
          label={strings.photos.openSettings}
          onPress={() => Linking.openSettings()}
        />
      )}
    </View>
  );
}

/** Shows the newly picked photo, else the saved photo of `observation`, else the buttons that pick one. */
export function PhotoField({ observation, picker }) {
  const styles = useStyles();
  const { setValue } = useFormContext();
  const [photoFileName, isPhotoRemoved] = useWatch({
    name: ['photoFileName', 'isPhotoRemoved'],
  });
  const hasSavedPhoto = observation && hasPhoto(observation) && !isPhotoRemoved;

  if (picker.isPicking) {
    return <PhotoPlaceholder status="loading" style={styles.placeholder} />;
  }
  if (!photoFileName && !hasSavedPhoto) {
    return <PhotoSources picker={picker} />;
  }
  return (
    <Card isFlush>
      {photoFileName ? (
        <LocalPhoto
          fileName={photoFileName}
          label={strings.photos.attached}
          style={styles.photo}
        />
      ) : (
        <ObservationPhoto observation={observation} />
      )}
      <Button
        variant="dangerText"
        icon="close"
        label={strings.photos.remove}
        onPress={() =>
          photoFileName
            ? setValue('photoFileName', null)
            : setValue('isPhotoRemoved', true)
        }
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sources: { gap: spacing.sm },
  sourceRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
    flexGrow: 1,
  },
  sourceLabel: { flexShrink: 1 },
  placeholder: { minHeight: 52, borderRadius: radii.input },
  photo: { width: '100%', aspectRatio: 4 / 3 },
}));
