import { Sun } from '../../illustrations/sprites';
import { sand } from '../engines/trace/materials/sand';
import { TraceEngine } from '../engines/trace/TraceEngine';
import {
  createBoardSprite,
  createLetterParts,
} from '../engines/trace/traceParts';
import { CookingPot, PatternedRug } from './drawings/everydayObjects';
import { Ladybug } from './drawings/smallAnimals';

const TracedBoard = createBoardSprite(sand);

export const definition = {
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: 's', x: -20, y: -4 },
    { sprite: Sun, x: 46, y: -58 },
    { sprite: Ladybug, x: 44, scale: 0.42, flipped: true },
  ],
  parts: createLetterParts(sand, {
    s: { sprite: Sun, scale: 1.9, y: -4 },
    r: { sprite: PatternedRug },
    i: { sprite: Ladybug },
    p: { sprite: CookingPot },
  }),
};
