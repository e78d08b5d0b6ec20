import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useStageScale } from '../stage';
import {
  getLayerBounds,
  PieceFaces,
  PieceLayer,
  PieceShadow,
} from './pieceLayers';

/** A lifted piece grows by this many units, so small pieces show around the finger. */
const LIFT_GROWTH = 16;
const MAX_LIFTED_SCALE = 1.4;
const SELECTED_LIFT_DISTANCE = 6;
const FOLLOW_SPRING = { mass: 0.25, stiffness: 1600, damping: 40 };
const SETTLE_SPRING = { mass: 1, stiffness: 240, damping: 26 };
const VIBRATION_DEGREES = 9;
const VIBRATION_TIMING = { duration: 60 };
const VIBRATION_SPRING = { mass: 1, stiffness: 420, damping: 9 };

/** Follows `drag` while it names this piece, and otherwise settles at the given pose. */
export const DraggablePiece = memo(function DraggablePiece({
  piece,
  x,
  y,
  rotation = 0,
  scale = 1,
  isFlipped = false,
  isPlaced,
  isSelected,
  playCount = 0,
  zIndex,
  drag,
}) {
  const stageScale = useStageScale();
  const { id: pieceId, heldRotation = rotation } = piece;
  const liftedScale = Math.min(
    MAX_LIFTED_SCALE,
    1 + LIFT_GROWTH / Math.max(piece.width, piece.height),
  );
  const ownDrag = useDerivedValue(() =>
    drag.value?.pieceId === pieceId && drag.value.isMovable ? drag.value : null,
  );
  const isLifted = useDerivedValue(() => isSelected || ownDrag.value !== null);
  const lift = useDerivedValue(() =>
    withSpring(isLifted.value ? 1 : 0, SETTLE_SPRING),
  );
  const vibrationAngle = useSharedValue(0);

  useEffect(() => {
    if (playCount > 0) {
      vibrationAngle.value = withSequence(
        withTiming(VIBRATION_DEGREES, VIBRATION_TIMING),
        withSpring(0, VIBRATION_SPRING),
      );
    }
  }, [playCount, vibrationAngle]);

  const poseStyle = useAnimatedStyle(() => {
    const center = ownDrag.value ?? {
      x,
      y: isSelected ? y - SELECTED_LIFT_DISTANCE : y,
    };
    const spring = ownDrag.value ? FOLLOW_SPRING : SETTLE_SPRING;
    const angle = ownDrag.value ? heldRotation : rotation;
    return {
      transform: [
        { translateX: withSpring(center.x * stageScale, spring) },
        { translateY: withSpring(center.y * stageScale, spring) },
        { rotate: withSpring(`${angle}deg`, SETTLE_SPRING) },
        {
          scale: withSpring(
            isLifted.value ? liftedScale : scale,
            SETTLE_SPRING,
          ),
        },
      ],
    };
  });
  const vibrationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${vibrationAngle.value}deg` }],
  }));

  const frame = getLayerBounds(piece);
  const frameStyle = {
    left: frame.x * stageScale,
    top: frame.y * stageScale,
    width: frame.width * stageScale,
    height: frame.height * stageScale,
    zIndex,
  };

  return (
    <Animated.View
      testID={`piece-${pieceId}`}
      style={[styles.piece, frameStyle, poseStyle]}
    >
      <PieceShadow piece={piece} lift={lift} />
      {piece.backDrawing ? (
        <PieceFaces piece={piece} isFlipped={isFlipped} />
      ) : (
        <PieceLayer piece={piece} style={vibrationStyle}>
          {(isPlaced && piece.placedDrawing) || piece.drawing}
        </PieceLayer>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({ piece: { position: 'absolute' } });
