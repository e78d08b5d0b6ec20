import { G, Rect } from 'react-native-svg';
import { Stroke } from '../../illustrations/primitives';
import { Pencil } from '../../illustrations/sprites';
import { palette } from '../../theme';
import { insetOutlines } from '../engines/trace/insetOutlines';
import { createInsetMaterial } from '../engines/trace/materials/inset';
import { TraceEngine } from '../engines/trace/TraceEngine';

const LAYERS = [
  {
    id: 'ellipse',
    color: palette.red,
    outline: insetOutlines.ellipse,
  },
  {
    id: 'curved-triangle',
    color: palette.green,
    outline: insetOutlines.curvedTriangle,
  },
  {
    id: 'quatrefoil',
    color: palette.violet,
    outline: insetOutlines.quatrefoil,
  },
];

function LayeredDesign() {
  return (
    <G transform="scale(0.27) translate(-160 -365)">
      <Rect
        x={-5}
        y={35}
        width={330}
        height={330}
        rx={22}
        fill={palette.pink.shade}
      />
      <Rect
        x={13}
        y={53}
        width={294}
        height={294}
        rx={8}
        fill={palette.cream.base}
      />
      {LAYERS.map(({ id, color, outline }) => (
        <Stroke key={id} d={outline} stroke={color.base} width={11} />
      ))}
    </G>
  );
}

export const definition = {
  Engine: TraceEngine,
  thumbnail: [
    { sprite: LayeredDesign, x: -16 },
    { sprite: Pencil, x: 40, color: 'red' },
    { sprite: Pencil, x: 50, color: 'green' },
    { sprite: Pencil, x: 60, color: 'violet' },
  ],
  parts: LAYERS.map(({ id, color, outline }, index) => ({
    id,
    outline,
    material: createInsetMaterial(color, LAYERS.slice(0, index)),
  })),
};
