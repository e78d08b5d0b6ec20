import { CardboardBox } from '../../illustrations/sprites';
import { clay } from '../engines/trace/materials/clay';
import { TraceEngine } from '../engines/trace/TraceEngine';
import {
  createBoardSprite,
  createLetterParts,
} from '../engines/trace/traceParts';
import { Kite, PatchworkQuilt } from './drawings/everydayObjects';
import { Yak, Zebra } from './drawings/mammals';
import { Van } from './drawings/roadVehicles';

const TracedBoard = createBoardSprite(clay);

export const definition = {
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: 'z', x: -20, y: -4 },
    { sprite: Zebra, x: 40, y: 4, scale: 0.56 },
  ],
  parts: createLetterParts(clay, {
    k: { sprite: Kite },
    q: { sprite: PatchworkQuilt },
    v: { sprite: Van },
    x: { sprite: CardboardBox, scale: 1.4 },
    y: { sprite: Yak },
    z: { sprite: Zebra },
  }),
};
