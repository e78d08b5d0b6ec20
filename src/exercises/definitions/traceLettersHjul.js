import { slate } from '../engines/trace/materials/slate';
import { Umbrella } from '../engines/trace/pictures';
import { TraceEngine } from '../engines/trace/TraceEngine';
import {
  createBoardSprite,
  createLetterParts,
} from '../engines/trace/traceParts';

const TracedBoard = createBoardSprite(slate);

export const definition = {
  id: 'trace-letters-hjul',
  kind: 'letters',
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: 'u', x: -20, y: -4 },
    { sprite: Umbrella, x: 30, scale: 0.62, rotation: 16 },
  ],
  parts: createLetterParts(slate, {
    h: { sprite: 'SunHat', scale: 2.2 },
    j: { sprite: 'Pitcher', scale: 1.6 },
    u: { sprite: Umbrella },
    l: { sprite: 'MapleLeaf', scale: 1.6, color: 'green' },
  }),
};
