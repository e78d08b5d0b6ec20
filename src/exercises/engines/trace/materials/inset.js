import { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../../../illustrations/primitives';
import { palette } from '../../../../theme';
import { MovingDrawing } from '../../../stage';

const CENTER = { x: 160, y: 200 };
const LINE_WIDTH = 9;

function Stencil({ part, completion }) {
  const style = useAnimatedStyle(() => ({
    opacity: 1 - completion.value,
    transform: [{ scale: 1 + 0.15 * completion.value }],
  }));
  // Slightly smaller than the outline, which leaves the line beside its edge visible.
  const insetTransform = `scale(0.9) translate(${-CENTER.x} ${-CENTER.y})`;
  return (
    <MovingDrawing {...CENTER} radius={142} style={style}>
      <Path
        d={part.outline}
        fill={palette.blue.shade}
        transform={`translate(0 4) ${insetTransform}`}
      />
      <Path
        d={part.outline}
        fill={palette.blue.base}
        transform={insetTransform}
      />
      <Circle cx={2} cy={5} r={16} fill={palette.blue.shade} />
      <Circle r={15} fill={palette.wood.base} />
      <Circle cx={-4} cy={-4} r={5} fill={palette.cream.base} opacity={0.6} />
    </MovingDrawing>
  );
}

/** A pencil of `color` on paper that already shows `previousLayers`, each `{ outline, color }`. */
export function createInsetMaterial(color, previousLayers) {
  function Surface({ part }) {
    return (
      <G>
        <Rect
          x={6}
          y={17}
          width={308}
          height={374}
          rx={22}
          fill={palette.pink.shade}
        />
        <Rect
          x={6}
          y={10}
          width={308}
          height={374}
          rx={22}
          fill={palette.pink.base}
        />
        <Rect
          x={18}
          y={26}
          width={284}
          height={342}
          rx={6}
          fill={palette.cream.base}
        />
        <Stroke
          d={part.outline}
          stroke={color.base}
          strokeOpacity={0.16}
          width={24}
        />
        {previousLayers.map(layer => (
          <Stroke
            key={layer.outline}
            d={layer.outline}
            stroke={layer.color.base}
            width={LINE_WIDTH}
          />
        ))}
      </G>
    );
  }

  function Tool() {
    return (
      <G transform="rotate(62)">
        <Path d="M0 0L-9-24H9z" fill={palette.wood.base} />
        <Path d="M0 1L-4-10H4z" fill={color.shade} />
        <Rect x={-9} y={-80} width={18} height={57} rx={3} fill={color.base} />
        <Rect x={3} y={-80} width={6} height={57} rx={3} fill={color.shade} />
      </G>
    );
  }

  return {
    Surface,
    Stencil,
    Tool,
    lineLayers: [{ stroke: color.base, strokeWidth: LINE_WIDTH }],
  };
}
