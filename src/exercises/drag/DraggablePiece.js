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
import Svg, { G, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { toRectProps } from '../geometry';
import { useStageScale } from '../stage';

/** Space in stage units around a piece for strokes and edges that exceed its size. */
const PADDING = 8;
/** A lifted piece grows by this many units, so small pieces show around the finger. */
const LIFT_GROWTH = 16;
const MAX_LIFTED_SCALE = 1.4;
const FOLLOW_SPRING = { mass: 0.25, stiffness: 1600, damping: 40 };
const SETTLE_SPRING = { mass: 1, stiffness: 240, damping: 26 };
const WOBBLE_SPRING = { mass: 1, stiffness: 420, damping: 9 };
const FLIP_TIMING = { duration: 700 };

function PieceLayer({ piece, style, children }) {
  const { x, y, width, height } = toRectProps(piece, -PADDING);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}

function PieceShadow({ piece, lift }) {
  const stageScale = useStageScale();
  const style = useAnimatedStyle(() => ({
    opacity: 0.14 + 0.06 * lift.value,
    transform: [
      { translateX: (0.5 + 4 * lift.value) * stageScale },
      { translateY: (1.5 + 8 * lift.value) * stageScale },
    ],
  }));
  return (
    <PieceLayer piece={piece} style={style}>
      <G
        fill={palette.charcoal.shade}
        stroke={palette.charcoal.shade}
        strokeWidth={0}
      >
        {piece.silhouette ?? <Rect {...toRectProps(piece)} rx={6} />}
      </G>
    </PieceLayer>
  );
}

function PieceFaces({ piece, isFlipped }) {
  // 1 shows the front and -1 the back.
  const facing = useDerivedValue(() =>
    withTiming(isFlipped ? -1 : 1, FLIP_TIMING),
  );
  const frontStyle = useAnimatedStyle(() => ({
    opacity: facing.value > 0 ? 1 : 0,
    transform: [{ scaleX: facing.value }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: facing.value < 0 ? 1 : 0,
    transform: [{ scaleX: -facing.value }],
  }));
  return (
    <>
      <PieceLayer piece={piece} style={frontStyle}>
        {piece.drawing}
      </PieceLayer>
      <PieceLayer piece={piece} style={backStyle}>
        {piece.backDrawing}
      </PieceLayer>
    </>
  );
}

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
  const wobble = useSharedValue(0);

  useEffect(() => {
    if (playCount > 0) {
      wobble.value = withSequence(
        withTiming(9, { duration: 60 }),
        withSpring(0, WOBBLE_SPRING),
      );
    }
  }, [playCount, wobble]);

  const poseStyle = useAnimatedStyle(() => {
    const center = ownDrag.value ?? { x, y: isSelected ? y - 6 : y };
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
  const wobbleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${wobble.value}deg` }],
  }));

  const frame = toRectProps(piece, -PADDING);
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
        <PieceLayer piece={piece} style={wobbleStyle}>
          {(isPlaced && piece.placedDrawing) || piece.drawing}
        </PieceLayer>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({ piece: { position: 'absolute' } });
