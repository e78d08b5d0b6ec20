import { ClearPitcher, Glass, TapeMark } from '../../illustrations/sprites';
import { strings } from '../../translations';
import {
  GLASS_RIM_Y,
  waterGlasses,
} from '../engines/pour/materials/waterGlasses';
import { PourEngine } from '../engines/pour/PourEngine';

const GLASS_CAPACITY = 0.6;

export const definition = {
  Engine: PourEngine,
  thumbnail: [
    { sprite: ClearPitcher, x: -42, scale: 1.1 },
    { sprite: Glass, x: -2 },
    { sprite: TapeMark, x: -2, y: -18, scale: 0.8 },
    { sprite: Glass, x: 27 },
    { sprite: TapeMark, x: 27, y: -24, scale: 0.8 },
    { sprite: Glass, x: 56 },
    { sprite: TapeMark, x: 56, y: -18, scale: 0.8 },
  ],
  parts: [
    {
      id: 'glasses',
      material: waterGlasses,
      vesselLabels: strings.exercises.pourIntoGlass,
      setup: {
        restPoint: { x: 136, y: 30 },
        rimY: GLASS_RIM_Y,
        aimDistance: 35,
        // The lines add up to exactly one pitcher.
        vessels: [
          { x: 134, capacity: GLASS_CAPACITY, targetVolume: 0.24 },
          { x: 203, capacity: GLASS_CAPACITY, targetVolume: 0.44 },
          { x: 272, capacity: GLASS_CAPACITY, targetVolume: 0.32 },
        ],
        gentleRate: 0.14,
        steepRate: 0.3,
      },
    },
  ],
};
