import { chalk } from '../engines/trace/materials/chalk';
import { TraceEngine } from '../engines/trace/TraceEngine';
import {
  createBoardSprite,
  createLetterParts,
} from '../engines/trace/traceParts';
import { Goat } from './drawings/mammals';
import { SchoolBus } from './drawings/roadVehicles';
import { Fish, Octopus } from './drawings/smallAnimals';

const TracedBoard = createBoardSprite(chalk);

export const definition = {
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: 'g', x: -20, y: -4 },
    { sprite: Goat, x: 43, y: 4, scale: 0.6, flipped: true },
  ],
  parts: createLetterParts(chalk, {
    b: { sprite: SchoolBus },
    f: { sprite: Fish },
    o: { sprite: Octopus },
    g: { sprite: Goat },
  }),
};
