import { useDerivedValue } from 'react-native-reanimated';
import { G, Path, Rect } from 'react-native-svg';
import { roundStroke, Stroke } from '../../../../illustrations/primitives';
import { materialColors, palette } from '../../../../theme';
import { createGrainPath, getNoise, scatterPoints } from '../../../geometry';
import { Backdrop } from '../../../materials';
import { DerivedPath } from '../../../stage';
import { PouringTray } from './PouringTray';

export const JAR_X = 232;
export const FUNNEL_RIM_Y = 170;
const FUNNEL_HALF_WIDTH = 56;
const FUNNEL_THROAT_Y = 230;
const JAR_FLOOR_Y = 362;
const JAR_FILL_HEIGHT = 88;
const GRAIN_LENGTH = 3;
const STREAM_HALF_WIDTH = 3.5;
const FALL_CYCLES_PER_PITCHER = 16;
const SPILLED_GRAINS_PER_PITCHER = 250;
const RICE_COLOR = palette.wood.base;

const JAR_PATH = `M${JAR_X - 26} 238v10q-20 6-20 24v84q0 8 8 8h76q8 0 8-8v-84q0-18-20-24v-10`;
const FUNNEL_PATH = `M${JAR_X - FUNNEL_HALF_WIDTH - 4} ${FUNNEL_RIM_Y}L${JAR_X - 7} ${FUNNEL_THROAT_Y}v34l14-6v-28L${JAR_X + FUNNEL_HALF_WIDTH + 4} ${FUNNEL_RIM_Y}`;

// Sorted from the floor up, so that a grain keeps its index and angle as the level rises.
const JAR_GRAINS = scatterPoints(
  {
    x: JAR_X - 40,
    y: JAR_FLOOR_Y - JAR_FILL_HEIGHT,
    width: 80,
    height: JAR_FILL_HEIGHT - 2,
  },
  150,
).sort((first, second) => second.y - first.y);
const SPILLED_GRAINS = scatterPoints(
  { x: 140, y: 366, width: 156, height: 10 },
  120,
);

/** Returns grains falling from `from` to `to`. `phase` advances them along the path. */
function getFallingGrains(from, to, phase) {
  'worklet';
  const grainCount = 22;
  return Array.from({ length: grainCount }, (_, index) => {
    const progress = (index / grainCount + phase) % 1;
    return {
      x:
        from.x +
        (to.x - from.x) * Math.sqrt(progress) +
        STREAM_HALF_WIDTH * getNoise(index),
      y: from.y + (to.y - from.y) * progress,
    };
  });
}

/** Returns the y of the surface in the jar and the filled fraction of the funnel's height. */
function getLevels(setup, state) {
  'worklet';
  return {
    jarY: JAR_FLOOR_Y - JAR_FILL_HEIGHT * state.vesselVolumes[0],
    funnelFraction: Math.sqrt(state.funnelVolume / setup.funnel.capacity),
  };
}

function getMovingGrains(setup, state) {
  'worklet';
  const { jarY, funnelFraction } = getLevels(setup, state);
  const phase = FALL_CYCLES_PER_PITCHER * state.vesselVolumes[0];
  const isPouring = state.streamIndex >= 0;
  const throat = { x: JAR_X, y: FUNNEL_THROAT_Y };
  const grains = [];
  if (isPouring) {
    grains.push(...getFallingGrains(state.spout, throat, phase));
  }
  if (isPouring || funnelFraction > 0) {
    grains.push(...getFallingGrains(throat, { x: JAR_X, y: jarY }, phase));
  }
  if (funnelFraction === 1) {
    const rim = { x: JAR_X + FUNNEL_HALF_WIDTH, y: FUNNEL_RIM_Y };
    grains.push(
      ...getFallingGrains(rim, { x: rim.x + 10, y: JAR_FLOOR_Y }, phase),
    );
  }
  return grains;
}

function Background() {
  return (
    <G>
      <Backdrop area="art" tableY={326} />
      <PouringTray />
      <Path d={JAR_PATH} fill={palette.water.base} fillOpacity={0.55} />
      <Path d={FUNNEL_PATH} fill={palette.blue.base} fillOpacity={0.5} />
    </G>
  );
}

function Contents({ setup, pour }) {
  const heapPath = useDerivedValue(() => {
    const { jarY, funnelFraction } = getLevels(setup, pour.value);
    const moundHeight = Math.min(18, JAR_FLOOR_Y - jarY);
    const halfWidth = FUNNEL_HALF_WIDTH * funnelFraction;
    const funnelY =
      FUNNEL_THROAT_Y - (FUNNEL_THROAT_Y - FUNNEL_RIM_Y) * funnelFraction;
    return (
      `M${JAR_X - 45} ${JAR_FLOOR_Y}V${jarY}Q${JAR_X} ${jarY - moundHeight} ${JAR_X + 45} ${jarY}V${JAR_FLOOR_Y}z` +
      `M${JAR_X} ${FUNNEL_THROAT_Y + 6}L${JAR_X - halfWidth} ${funnelY}Q${JAR_X} ${funnelY - 0.6 * halfWidth} ${JAR_X + halfWidth} ${funnelY}z`
    );
  });
  const restingGrainPath = useDerivedValue(() => {
    const { jarY } = getLevels(setup, pour.value);
    const spilledCount = Math.round(
      SPILLED_GRAINS_PER_PITCHER * pour.value.spilledVolume,
    );
    return (
      createGrainPath(
        JAR_GRAINS.filter(grain => grain.y > jarY),
        GRAIN_LENGTH,
      ) + createGrainPath(SPILLED_GRAINS.slice(0, spilledCount), GRAIN_LENGTH)
    );
  });
  const movingGrainPath = useDerivedValue(() =>
    createGrainPath(getMovingGrains(setup, pour.value), GRAIN_LENGTH),
  );
  return (
    <G>
      <DerivedPath pathData={heapPath} fill={RICE_COLOR} />
      <DerivedPath
        pathData={restingGrainPath}
        {...roundStroke}
        stroke={palette.cream.base}
        strokeWidth={2.6}
      />
      <DerivedPath
        pathData={movingGrainPath}
        {...roundStroke}
        stroke={RICE_COLOR}
        strokeWidth={5}
      />
      <DerivedPath
        pathData={movingGrainPath}
        {...roundStroke}
        stroke={palette.cream.base}
        strokeWidth={2.6}
      />
    </G>
  );
}

function Foreground() {
  return (
    <G>
      <Stroke d={JAR_PATH} stroke={materialColors.glass.base} width={4} />
      <Stroke
        d={`M${JAR_X - 34} 280v62`}
        stroke={palette.white.base}
        width={5}
        strokeOpacity={0.6}
      />
      <Stroke d={`${FUNNEL_PATH}z`} stroke={palette.blue.base} width={5} />
      <Rect
        x={JAR_X - 31}
        y={228}
        width={62}
        height={12}
        rx={6}
        fill={materialColors.glass.base}
      />
    </G>
  );
}

export const riceFunnel = {
  Background,
  Contents,
  Foreground,
  hintPath: 'M92 232C96 110 200 70 224 140M207 131L225 143L232 122',
  pitcherColors: {
    trimColor: palette.red.base,
    contentColor: RICE_COLOR,
    grainColor: palette.cream.base,
  },
};
