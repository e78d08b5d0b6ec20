import { G } from 'react-native-svg';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { InstrumentEngine } from '../engines/instrument/InstrumentEngine';
import {
  BellDome,
  bells,
  BellStand,
} from '../engines/instrument/materials/bells';
import { bellSounds } from '../sounds';

const COLOR_NAMES = [
  'red',
  'orange',
  'yellow',
  'green',
  'water',
  'blue',
  'violet',
  'pink',
];
const COLUMN_COUNT = 4;
const KEY_WIDTH = 76;
const KEY_HEIGHT = 170;
const ROW_SURFACE_YS = [180, 380];

function createBell(sound, index) {
  const left = 8 + KEY_WIDTH * (index % COLUMN_COUNT);
  const surfaceY = ROW_SURFACE_YS[Math.floor(index / COLUMN_COUNT)];
  return {
    sound,
    label: strings.exercises.bells[index],
    color: palette[COLOR_NAMES[index]],
    bounds: {
      x: left,
      y: surfaceY - KEY_HEIGHT,
      width: KEY_WIDTH,
      height: KEY_HEIGHT,
    },
    // A higher note has a smaller bell on a taller stand.
    center: { x: left + KEY_WIDTH / 2, y: surfaceY - 76 - 8 * index },
    radius: 36 - index,
  };
}

function StandingBell({ color }) {
  return (
    <>
      <BellStand x={0} y={0} height={70} />
      <G transform="translate(0 -76)">
        <BellDome radius={36} color={color} />
      </G>
    </>
  );
}

export const definition = {
  Engine: InstrumentEngine,
  thumbnail: [
    { sprite: StandingBell, x: -46, scale: 0.68, color: 'red' },
    { sprite: StandingBell, x: 4, scale: 0.6, color: 'green' },
    { sprite: StandingBell, x: 49, scale: 0.52, color: 'blue' },
  ],
  parts: [{ id: 'bells', material: bells, keys: bellSounds.map(createBell) }],
};
