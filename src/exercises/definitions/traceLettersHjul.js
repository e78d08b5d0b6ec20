import { MapleLeaf, Pitcher, SunHat } from '../../illustrations/sprites';
import { slate } from '../engines/trace/materials/slate';
import { TraceEngine } from '../engines/trace/TraceEngine';
import {
  createBoardSprite,
  createLetterParts,
} from '../engines/trace/traceParts';
import { Umbrella } from './drawings/everydayObjects';

const TracedBoard = createBoardSprite(slate);

export const definition = {
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: 'u', x: -20, y: -4 },
    { sprite: Umbrella, x: 30, scale: 0.62, rotation: 16 },
  ],
  parts: createLetterParts(slate, {
    h: { sprite: SunHat, scale: 2.2 },
    j: { sprite: Pitcher, scale: 1.6 },
    u: { sprite: Umbrella },
    l: { sprite: MapleLeaf, scale: 1.6, color: 'green' },
  }),
};
