import { clamp, useDerivedValue } from 'react-native-reanimated';
import { G, Path, Rect } from 'react-native-svg';
import { SpriteGroup } from '../../../../illustrations';
import { roundStroke, Stroke } from '../../../../illustrations/primitives';
import { Sponge } from '../../../../illustrations/sprites';
import { materialColors, palette } from '../../../../theme';
import { EMPTY_PATH } from '../../../geometry';
import { Backdrop } from '../../../materials';
import { DerivedPath } from '../../../stage';
import { PouringTray } from './PouringTray';

export const GLASS_RIM_Y = 252;
const GLASS_FLOOR_Y = 358;
const GLASS_HEIGHT = GLASS_FLOOR_Y - GLASS_RIM_Y;
const PUDDLE = { minX: 20, maxX: 300, maxRadius: 115, fullPitcherRadius: 190 };
const WATER_COLOR = materialColors.pouredWater.base;

const getLevelY = fillFraction => {
  'worklet';
  return GLASS_FLOOR_Y - GLASS_HEIGHT * fillFraction;
};

const getHalfWidth = fillFraction => {
  'worklet';
  return 24 + 6 * fillFraction;
};

/** The tapered inside of the glass at `x`, up to `fillFraction` of its height. */
function createGlassPath(x, fillFraction) {
  'worklet';
  const halfWidth = getHalfWidth(fillFraction);
  const y = getLevelY(fillFraction);
  return `M${x - halfWidth} ${y}L${x - getHalfWidth(0)} ${GLASS_FLOOR_Y}H${x + getHalfWidth(0)}L${x + halfWidth} ${y}`;
}

/** An ellipse under the first full glass, whose area follows the spilled volume. */
function createPuddlePath(setup, { spilledVolume, vesselVolumes }) {
  'worklet';
  const { minX, maxX, maxRadius, fullPitcherRadius } = PUDDLE;
  const radius = Math.round(
    Math.min(maxRadius, fullPitcherRadius * Math.sqrt(spilledVolume)),
  );
  if (radius === 0) {
    return EMPTY_PATH;
  }
  const fullVessel = setup.vessels.find(
    ({ capacity }, index) => vesselVolumes[index] === capacity,
  );
  const left = clamp(fullVessel.x - radius, minX, maxX - 2 * radius);
  const arc = `a${radius} ${Math.min(12, radius / 4)} 0 1 0`;
  return `M${left} 365${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function Background({ setup }) {
  return (
    <G>
      <Backdrop area="practical" tableY={326} />
      <Path d="M40 146v18l18-18M124 146v18l-18-18" fill={palette.wood.shade} />
      <Rect
        x={20}
        y={138}
        width={124}
        height={10}
        rx={5}
        fill={palette.wood.base}
      />
      <PouringTray />
      <SpriteGroup scene={[{ sprite: Sponge, x: 58, y: 370, scale: 2.2 }]} />
      {setup.vessels.map(({ x }) => (
        <Path
          key={x}
          d={createGlassPath(x, 1)}
          fill={palette.white.base}
          fillOpacity={0.35}
        />
      ))}
    </G>
  );
}

function Contents({ setup, pour }) {
  const waterPath = useDerivedValue(() =>
    setup.vessels
      .map(({ x, capacity }, index) =>
        createGlassPath(x, pour.value.vesselVolumes[index] / capacity),
      )
      .join(''),
  );
  const streamPath = useDerivedValue(() => {
    const { spout, streamIndex, vesselVolumes } = pour.value;
    if (streamIndex < 0) {
      return EMPTY_PATH;
    }
    const { x, capacity } = setup.vessels[streamIndex];
    return `M${spout.x} ${spout.y}Q${x} ${spout.y + 10} ${x} ${getLevelY(vesselVolumes[streamIndex] / capacity)}`;
  });
  const puddlePath = useDerivedValue(() => createPuddlePath(setup, pour.value));
  return (
    <G>
      <DerivedPath pathData={puddlePath} fill={palette.water.base} />
      <DerivedPath pathData={waterPath} fill={WATER_COLOR} />
      <DerivedPath
        pathData={streamPath}
        {...roundStroke}
        stroke={WATER_COLOR}
        strokeWidth={7}
      />
    </G>
  );
}

function Foreground({ setup }) {
  return setup.vessels.map(({ x, capacity, targetVolume }) => {
    const lineFraction = targetVolume / capacity;
    const halfWidth = getHalfWidth(lineFraction);
    return (
      <G key={x}>
        <Stroke
          d={`${createGlassPath(x, 1)}z`}
          stroke={materialColors.glass.base}
          width={3.5}
        />
        <Rect
          x={x - 27}
          y={GLASS_FLOOR_Y - 1}
          width={54}
          height={9}
          rx={4}
          fill={materialColors.glass.base}
        />
        <Stroke
          d={`M${x - 21} ${GLASS_RIM_Y + 14}l5 76`}
          stroke={palette.white.base}
          width={4}
          strokeOpacity={0.6}
        />
        <Stroke
          d={`M${x - halfWidth} ${getLevelY(lineFraction)}h${2 * halfWidth}`}
          stroke={palette.red.base}
          width={4.5}
        />
      </G>
    );
  });
}

export const waterGlasses = {
  Background,
  Contents,
  Foreground,
  hintPath: 'M152 84Q214 140 148 228M148 208L147 229L167 224',
  pitcherColors: { trimColor: palette.blue.shade, contentColor: WATER_COLOR },
};
