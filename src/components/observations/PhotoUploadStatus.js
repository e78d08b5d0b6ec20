import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useQueuedWrite } from '../../hooks/useQueuedWrite';
import {
  retryPhotoUpload,
  selectIsOffline,
  selectPhotoUploadProgress,
} from '../../state';
import { createStyles, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { Badge } from '../primitives/Badge';
import { ProgressBar } from '../primitives/ProgressBar';

function PendingUpload({ observationId }) {
  const styles = useStyles();
  const isOffline = useSelector(selectIsOffline);
  const progress = useSelector(state =>
    selectPhotoUploadProgress(state, observationId),
  );
  const isUploading = progress !== null;
  const waitingLabel = isOffline
    ? strings.photos.waitingOffline
    : strings.photos.waiting;
  return (
    <View style={styles.overlay}>
      <View style={styles.pill}>
        <Badge
          icon="cloud-upload-outline"
          label={isUploading ? strings.photos.uploading : waitingLabel}
          style={styles.badge}
        />
        {isUploading && (
          <View style={styles.progress}>
            <ProgressBar label={strings.photos.uploading} progress={progress} />
          </View>
        )}
      </View>
    </View>
  );
}

function FailedUpload({ observationId }) {
  const styles = useStyles();
  const write = useQueuedWrite();
  return (
    <View style={styles.failure}>
      <AppText variant="bodySmall" color="danger" style={styles.failureMessage}>
        {strings.photos.uploadFailed}
      </AppText>
      <Button
        variant="dangerText"
        icon="refresh"
        label={strings.photos.retry}
        aria-label={strings.photos.retryUpload}
        onPress={() => write(retryPhotoUpload(observationId))}
      />
    </View>
  );
}

/** The state of this phone's upload: over the photo while pending, and below it after a failure. */
export function PhotoUploadStatus({
  observation: { id, photoFileName, photoState },
}) {
  if (photoState === 'failed') {
    return <FailedUpload observationId={id} />;
  }
  return photoFileName && photoState === 'pending' ? (
    <PendingUpload observationId={id} />
  ) : null;
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: 10,
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  badge: { flexShrink: 1 },
  progress: { width: 56, marginRight: spacing.md },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: colors.dangerTint,
  },
  failureMessage: { flexGrow: 1, flexBasis: 150 },
}));
