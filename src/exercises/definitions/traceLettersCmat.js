import { Apple, CrescentMoon, Mug } from '../../illustrations/sprites';
import { sandpaper } from '../engines/trace/materials/sandpaper';
import { TraceEngine } from '../engines/trace/TraceEngine';
import {
  createBoardSprite,
  createLetterParts,
} from '../engines/trace/traceParts';
import { Tent } from './drawings/everydayObjects';

const TracedBoard = createBoardSprite(sandpaper);

export const definition = {
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: 'a', x: -20, y: -4 },
    { sprite: Apple, x: 43, scale: 1.35 },
  ],
  parts: createLetterParts(sandpaper, {
    c: { sprite: Mug, scale: 2.4, color: 'blue' },
    m: { sprite: CrescentMoon, scale: 2.1, y: -8 },
    a: { sprite: Apple, scale: 1.9 },
    t: { sprite: Tent },
  }),
};
