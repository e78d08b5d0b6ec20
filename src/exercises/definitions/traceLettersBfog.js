import { chalk } from '../engines/trace/materials/chalk';
import { Bus, Fish, Goat, Octopus } from '../engines/trace/pictures';
import { TraceEngine } from '../engines/trace/TraceEngine';
import {
  createBoardSprite,
  createLetterParts,
} from '../engines/trace/traceParts';

const TracedBoard = createBoardSprite(chalk);

export const definition = {
  id: 'trace-letters-bfog',
  kind: 'letters',
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: 'g', x: -20, y: -4 },
    { sprite: Goat, x: 43, y: 4, scale: 0.6, flipped: true },
  ],
  parts: createLetterParts(chalk, {
    b: { sprite: Bus },
    f: { sprite: Fish },
    o: { sprite: Octopus },
    g: { sprite: Goat },
  }),
};
