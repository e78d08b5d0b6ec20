import { sand } from '../engines/trace/materials/sand';
import { CookingPot, Ladybug, Rug } from '../engines/trace/pictures';
import { TraceEngine } from '../engines/trace/TraceEngine';
import {
  createBoardSprite,
  createLetterParts,
} from '../engines/trace/traceParts';

const TracedBoard = createBoardSprite(sand);

export const definition = {
  id: 'trace-letters-srip',
  kind: 'letters',
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: 's', x: -20, y: -4 },
    { sprite: 'Sun', x: 46, y: -58 },
    { sprite: Ladybug, x: 44, scale: 0.42, flipped: true },
  ],
  parts: createLetterParts(sand, {
    s: { sprite: 'Sun', scale: 1.9, y: -4 },
    r: { sprite: Rug },
    i: { sprite: Ladybug },
    p: { sprite: CookingPot },
  }),
};
