import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText, IconButton, Thumbnail, Touchable } from '../../../components';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { useRelatedActivity } from '../../../hooks/useRelatedActivity';
import { createStyles, maxCompactFontScale, spacing } from '../../../theme';
import { strings } from '../../../translations';

export function RelatedActivityLink({ exerciseId, onDismiss }) {
  const styles = useStyles();
  const openActivity = useOpenActivity();
  const activity = useRelatedActivity(exerciseId);
  const isFocused = useIsFocused();
  if (!activity || !isFocused) {
    return null;
  }

  const caption = activity.isLocked
    ? strings.exercises.realMaterialsWithPlus
    : strings.exercises.realMaterials;
  return (
    <View style={styles.bar}>
      <Touchable
        role="link"
        aria-label={`${caption}: ${activity.title}`}
        onPress={() => openActivity(activity)}
        style={styles.link}
      >
        <Thumbnail
          scene={activity.illustration}
          area={activity.area}
          size={56}
        />
        <View style={styles.text}>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={maxCompactFontScale}
          >
            {caption}
          </AppText>
          <AppText
            variant="bodyStrong"
            color="primary"
            numberOfLines={2}
            maxFontSizeMultiplier={maxCompactFontScale}
          >
            {activity.title}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        label={strings.exercises.dismissRealMaterials}
        onPress={onDismiss}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
}));
