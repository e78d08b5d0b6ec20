import { Duck } from '../../illustrations/sprites';
import { yarn } from '../engines/trace/materials/yarn';
import { TraceEngine } from '../engines/trace/TraceEngine';
import {
  createBoardSprite,
  createLetterParts,
} from '../engines/trace/traceParts';
import { Egg, Nest, SpiderWeb } from './drawings/smallAnimals';

const TracedBoard = createBoardSprite(yarn);

export const definition = {
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: 'd', x: -20, y: -4 },
    { sprite: Duck, x: 42, y: 2, scale: 1.3, flipped: true },
  ],
  parts: createLetterParts(yarn, {
    d: { sprite: Duck, scale: 2.3 },
    w: { sprite: SpiderWeb },
    e: { sprite: Egg },
    n: { sprite: Nest, scale: 1.15 },
  }),
};
