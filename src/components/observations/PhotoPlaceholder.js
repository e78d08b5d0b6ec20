import { ActivityIndicator, View } from 'react-native';
import {
  createStyles,
  maxCompactFontScale,
  spacing,
  useTheme,
} from '../../theme';
import { strings } from '../../translations';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

const EXPLANATIONS = {
  notUploaded: {
    icon: 'image-outline',
    message: strings.photos.onAnotherPhone,
  },
  offline: {
    icon: 'cloud-offline-outline',
    message: strings.photos.needsConnection,
  },
  error: { icon: 'image-outline', message: strings.photos.loadFailed },
};

/** Replaces a photo whose `usePhotoUri` status is not 'ready'. */
export function PhotoPlaceholder({ status, onReload, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const explanation = EXPLANATIONS[status];
  return (
    <View style={[styles.placeholder, style]}>
      {explanation ? (
        <>
          <Icon name={explanation.icon} size={28} color="textMuted" />
          <AppText
            variant="bodySmall"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={maxCompactFontScale}
          >
            {explanation.message}
          </AppText>
        </>
      ) : (
        <ActivityIndicator
          aria-label={strings.common.loading}
          color={colors.textMuted}
        />
      )}
      {status === 'error' && (
        <Button
          variant="text"
          label={strings.common.tryAgain}
          onPress={onReload}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.surfaceMuted,
  },
}));
