import { Circle, Path } from 'react-native-svg';
import { ShadedCircle } from '../../illustrations/primitives';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { ShapeFitEngine } from '../engines/shapeFit/ShapeFitEngine';
import { createArea, splitArea } from '../geometry';
import { Positioned, Slab, Tray } from '../materials';

const { names, frameOf } = strings.materials;

const OUTLINES = {
  circle: 'M-36 0a36 36 0 1 0 72 0a36 36 0 1 0-72 0z',
  square: 'M-33-33h66v66h-66z',
  triangle: 'M0-34L39 33H-39z',
  oval: 'M0-38C15-38 27-13 27 8S15 38 0 38S-27 29-27 8S-15-38 0-38z',
  hexagon: 'M-19.5-34h39L39 0L19.5 34h-39L-39 0z',
};
const SHAPES = Object.keys(OUTLINES);
const supplyArea = createArea(6, 210, 308, 188);
const frameAreas = splitArea(createArea(4, 0, 312, 206), 5, 3);

function Frame({ shape }) {
  return (
    <>
      <Slab
        area={{ y: 2, width: 98, height: 98 }}
        color={palette.pink}
        radius={9}
      />
      <Path
        d={OUTLINES[shape]}
        fill={palette.cream.base}
        stroke={palette.pink.shade}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </>
  );
}

function Inset({ shape }) {
  const knobY = shape === 'triangle' ? 10 : 0;
  return (
    <>
      <Path
        d={OUTLINES[shape]}
        fill={palette.blue.base}
        stroke={palette.blue.shade}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cx={2} cy={knobY + 3} r={8} fill={palette.blue.shade} />
      <ShadedCircle cy={knobY} r={7.5} color={palette.cream} />
    </>
  );
}

function Thumbnail() {
  return (
    <>
      <Positioned x={-22} y={-45} scale={0.82}>
        <Frame shape="triangle" />
      </Positioned>
      <Positioned x={32} y={-27} scale={0.82}>
        <Inset shape="triangle" />
      </Positioned>
    </>
  );
}

export const definition = {
  Engine: ShapeFitEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    {
      id: 'insets',
      background: <Tray area={supplyArea} />,
      supplyArea,
      supplyPoses: splitArea(createArea(14, 220, 292, 166), 5, 3),
      pieces: SHAPES.map(shape => ({
        id: shape,
        value: shape,
        label: names[shape],
        width: 78,
        height: 76,
        drawing: <Inset shape={shape} />,
        silhouette: <Path d={OUTLINES[shape]} />,
      })),
      targets: SHAPES.map((shape, index) => ({
        id: shape,
        value: shape,
        label: frameOf(names[shape]),
        area: frameAreas[index],
        pose: frameAreas[index],
        drawing: <Frame shape={shape} />,
      })),
    },
  ],
};
