import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { toRectProps } from '../geometry';
import { useStageScale } from '../stage';

/** Space in stage units around a piece for strokes and edges that exceed its size. */
const PADDING = 8;
const FLIP_TIMING = { duration: 700 };

export function getLayerBounds(piece) {
  return toRectProps(piece, -PADDING);
}

export function PieceLayer({ piece, style, children }) {
  const { x, y, width, height } = getLayerBounds(piece);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}

export function PieceShadow({ piece, lift }) {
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

export function PieceFaces({ piece, isFlipped }) {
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
