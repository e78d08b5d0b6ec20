import { View } from 'react-native';
import { AppText, Icon, Thumbnail, Touchable } from '../../../components';
import {
  createStyles,
  minTouchTarget,
  palette,
  radii,
  spacing,
} from '../../../theme';
import { strings } from '../../../translations';

const DOT_SIZE = 8;
const DOT_GAP = 5;
const MAX_DOTS_PER_ROW = 6;

function PartDots({ partIndex, partCount }) {
  const styles = useStyles();
  const rowLength =
    partCount > MAX_DOTS_PER_ROW ? Math.ceil(partCount / 2) : partCount;
  return (
    <View
      accessible
      role="img"
      aria-label={strings.exercises.partPosition(partIndex + 1, partCount)}
      style={[styles.dots, { width: rowLength * (DOT_SIZE + DOT_GAP) }]}
    >
      {Array.from({ length: partCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === partIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

function NextButton({ isProminent, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={strings.exercises.next}
      onPress={onPress}
      style={[styles.next, isProminent && styles.prominentNext]}
    >
      <Icon
        name="arrow-forward"
        size={isProminent ? 34 : 24}
        color={isProminent ? 'onPrimary' : 'textMuted'}
      />
    </Touchable>
  );
}

/** Deliberately not a link: the grid offers the link after the adult's exit. */
function RelatedActivityPicture({ activity }) {
  const styles = useStyles();
  return (
    <View style={styles.related}>
      <Thumbnail
        scene={activity.illustration}
        area={activity.area}
        size={minTouchTarget.child}
      />
      <View style={styles.relatedText}>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {strings.exercises.realMaterialsShort}
        </AppText>
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1.1}>
          {activity.title}
        </AppText>
      </View>
    </View>
  );
}

export function PlayerFooter({
  playback,
  partCount,
  canSkip,
  relatedActivity,
}) {
  const styles = useStyles();
  const { partIndex, hasNextPart, isPartComplete, isFinished } = playback;

  const againButton = (
    <Touchable
      aria-label={strings.exercises.again}
      onPress={playback.startAgain}
      style={styles.again}
    >
      <Icon name="refresh" size={24} color="primary" />
      <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.2}>
        {strings.exercises.again}
      </AppText>
    </Touchable>
  );

  if (isFinished) {
    return (
      <View testID="exercise-end" style={styles.footer}>
        {relatedActivity && (
          <RelatedActivityPicture activity={relatedActivity} />
        )}
        {againButton}
      </View>
    );
  }

  return (
    <View
      testID={isPartComplete ? 'part-end' : undefined}
      style={styles.footer}
    >
      <View style={styles.side}>
        {partCount > 1 && (
          <PartDots partIndex={partIndex} partCount={partCount} />
        )}
      </View>
      {againButton}
      <View style={styles.side}>
        {hasNextPart && (isPartComplete || canSkip) && (
          <NextButton
            isProminent={isPartComplete}
            onPress={playback.startNextPart}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  footer: {
    height: minTouchTarget.child,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  side: { flex: 1, alignItems: 'center' },
  again: {
    height: minTouchTarget.child,
    minWidth: 108,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  next: {
    width: 80,
    height: minTouchTarget.child,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  prominentNext: { backgroundColor: colors.primary },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: DOT_GAP,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: palette.walnut.base,
    opacity: 0.3,
  },
  currentDot: { opacity: 1 },
  related: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  relatedText: { flex: 1 },
}));
