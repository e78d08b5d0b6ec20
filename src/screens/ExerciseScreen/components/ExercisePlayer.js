import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components';
import { Stage } from '../../../exercises/stage';
import {
  createStyles,
  maxContentWidth,
  radii,
  spacing,
  typography,
} from '../../../theme';
import { strings } from '../../../translations';
import { usePlayback } from '../hooks/usePlayback';
import { HoldToLeaveButton } from './HoldToLeaveButton';
import { PlayerFooter } from './PlayerFooter';
import { SymbolTiles } from './SymbolTiles';

/** Below this safe-area height, the title and the symbol tiles give their space to the stage. */
const MIN_REGULAR_HEIGHT = 700;
/** Larger text would shrink the stage, and with it the child's touch targets. */
const MAX_FONT_SCALE = 1.3;

// Registering the exit guard renders the screen a second time.
export const ExercisePlayer = memo(function ExercisePlayer({
  definition,
  relatedActivity,
  onExit,
}) {
  const { id, Engine, parts } = definition;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact =
    useWindowDimensions().height - insets.top - insets.bottom <
    MIN_REGULAR_HEIGHT;
  const playback = usePlayback(parts.length);
  const part = parts[playback.partIndex];
  const { title, adultLine, partLines } = strings.exercises.byId[id];
  const hasSymbolTiles = Boolean(part.symbol) && !isCompact;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View testID="exercise-player" style={[styles.screen, safeAreaPadding]}>
      <View style={[styles.column, !isCompact && styles.regularColumn]}>
        <View style={styles.topBar}>
          <HoldToLeaveButton onExit={onExit} />
          <View style={styles.banner}>
            <AppText
              variant="control"
              color="success"
              maxFontSizeMultiplier={1.2}
            >
              {strings.exercises.withAdult}
            </AppText>
          </View>
        </View>
        <View style={styles.instructions}>
          {!isCompact && (
            <AppText
              role="heading"
              variant="heading"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          )}
          <AppText
            variant={isCompact ? 'caption' : 'bodySmall'}
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {partLines?.[part.id] ?? adultLine}
          </AppText>
        </View>
        <View style={[styles.stage, !isCompact && styles.regularStage]}>
          <Stage>
            <Engine
              key={playback.attemptId}
              part={part}
              onComplete={playback.completePart}
            />
          </Stage>
        </View>
        {hasSymbolTiles && (
          <SymbolTiles
            parts={parts}
            selectedIndex={playback.partIndex}
            onSelect={playback.startPart}
          />
        )}
        <PlayerFooter
          playback={playback}
          partCount={parts.length}
          canSkip={Boolean(part.symbol)}
          relatedActivity={relatedActivity}
        />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    backgroundColor: colors.exerciseBackground,
    userSelect: 'none',
  },
  // The compact chrome is 148 points high, which leaves 400 of 568 below a status bar.
  column: {
    flex: 1,
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
    paddingTop: 2,
    paddingBottom: spacing.xs,
  },
  regularColumn: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  banner: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.successTint,
  },
  instructions: {
    minHeight: 2 * typography.caption.lineHeight,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
  },
  stage: { flex: 1, marginBottom: 2 },
  regularStage: { marginHorizontal: spacing.xs },
}));
