import { Path } from 'react-native-svg';
import { Jar, Pitcher, RiceHeap } from '../../illustrations/sprites';
import { palette } from '../../theme';
import { strings } from '../../translations';
import {
  FUNNEL_RIM_Y,
  JAR_X,
  riceFunnel,
} from '../engines/pour/materials/riceFunnel';
import { PourEngine } from '../engines/pour/PourEngine';

function Funnel() {
  return (
    <>
      <Path d="M-25-40H25L4-14V0H-4V-14z" fill={palette.blue.base} />
      <Path d="M13-40H25L4-14V0H1V-14z" fill={palette.blue.shade} />
    </>
  );
}

export const definition = {
  Engine: PourEngine,
  thumbnail: [
    { sprite: Pitcher, x: -32, scale: 1.15, color: 'red' },
    { sprite: RiceHeap, x: 28, y: -2 },
    { sprite: RiceHeap, x: 28, y: -72 },
    { sprite: Funnel, x: 28, y: -36 },
    { sprite: Jar, x: 28, scale: 1.2 },
  ],
  parts: [
    {
      id: 'jar',
      material: riceFunnel,
      vesselLabels: [strings.exercises.pourIntoFunnel],
      setup: {
        restPoint: { x: 134, y: 258 },
        rimY: FUNNEL_RIM_Y,
        aimDistance: 64,
        vessels: [{ x: JAR_X, capacity: 1.1, targetVolume: 1 }],
        gentleRate: 0.17,
        steepRate: 0.55,
        funnel: { capacity: 0.2, drainRate: 0.16 },
      },
    },
  ],
};
