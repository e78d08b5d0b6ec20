import { Circle, G, Path, Rect } from 'react-native-svg';
import { SpriteGroup } from '../../../../illustrations';
import {
  Blossom,
  Butterfly,
  GrassTuft,
  PicketGate,
  ShadeTree,
  Snail,
} from '../../../../illustrations/sprites';
import { materialColors, palette } from '../../../../theme';
import { createCirclePath, getNoise, jitterPoints } from '../../../geometry';

export const PANE = { x: 32, y: 22, width: 256, height: 288 };

const GARDEN = [
  { sprite: ShadeTree, x: 102, y: 244, scale: 1.7 },
  { sprite: PicketGate, x: 232, y: 244, scale: 1 },
  { sprite: Butterfly, x: 206, y: 150, scale: 0.85, rotation: 14 },
  { sprite: GrassTuft, x: 56, y: 302 },
  { sprite: Snail, x: 112, y: 300, scale: 1.1 },
  { sprite: Blossom, x: 184, y: 276, scale: 1.4, color: 'red' },
  { sprite: Blossom, x: 224, y: 290, scale: 1.3, color: 'cream' },
  { sprite: Blossom, x: 262, y: 272, scale: 1.4 },
];

function Background() {
  return (
    <G>
      <Rect
        x={14}
        y={4}
        width={292}
        height={324}
        rx={14}
        fill={palette.wood.base}
      />
      <Rect
        {...PANE}
        fill={palette.water.shade}
        stroke={palette.wood.shade}
        strokeWidth={8}
      />
      <Rect {...PANE} fill={palette.water.shade} />
      <Circle
        cx={238}
        cy={68}
        r={37}
        fill={palette.cream.base}
        opacity={0.35}
      />
      <Circle cx={238} cy={68} r={26} fill={palette.yellow.base} />
      <Path
        d="M32 226Q130 216 190 196T288 192V310H32z"
        fill={palette.green.shade}
      />
      <Path d="M32 232Q160 216 288 238V310H32z" fill={palette.green.base} />
      <Path
        d="M184 268V310M224 280V310M262 264V310"
        stroke={palette.green.shade}
        strokeWidth={4}
      />
      <SpriteGroup scene={GARDEN} />
      <Rect
        x={4}
        y={326}
        width={312}
        height={14}
        rx={7}
        fill={palette.walnut.base}
      />
      <Rect
        x={4}
        y={322}
        width={312}
        height={13}
        rx={6.5}
        fill={palette.wood.shade}
      />
    </G>
  );
}

function Tool() {
  return (
    <G>
      <Rect
        x={-46}
        y={-15}
        width={92}
        height={8}
        rx={3}
        fill={palette.charcoal.base}
      />
      <Path
        d="M-24 0H24Q9 8 9 22V50a9 9 0 0 1-18 0V22Q-9 8-24 0z"
        fill={palette.red.shade}
      />
      <Rect
        x={-43}
        y={-10}
        width={86}
        height={15}
        rx={6}
        fill={palette.red.base}
      />
      <Circle cy={49} r={3.5} fill={palette.cream.base} />
    </G>
  );
}

const createFoamLayer = (radius, jitter, pathProps) => ({
  removedAtPass: 1,
  pathProps,
  createCellPath: (cell, index) =>
    createCirclePath(
      jitterPoints([cell], jitter, 7 * index + radius)[0],
      Math.round(radius + 2.5 * getNoise(index)),
    ),
});

export const soapyWindow = {
  Background,
  Tool,
  toolRestPoint: { x: 160, y: 336 },
  coatOutline: `M${PANE.x} ${PANE.y}h${PANE.width}v${PANE.height}h${-PANE.width}z`,
  coatLayers: [
    createFoamLayer(15, 1.5, {
      fill: materialColors.foam.base,
      fillOpacity: 0.9,
    }),
    createFoamLayer(8, 6, { fill: palette.white.base, fillOpacity: 0.8 }),
    createFoamLayer(3, 8, {
      fill: 'none',
      stroke: palette.water.base,
      strokeWidth: 1,
    }),
  ],
};
