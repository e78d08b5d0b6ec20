import { clay } from '../engines/trace/materials/clay';
import {
  Kite,
  PatchworkQuilt,
  Van,
  Yak,
  Zebra,
} from '../engines/trace/pictures';
import { TraceEngine } from '../engines/trace/TraceEngine';
import {
  createBoardSprite,
  createLetterParts,
} from '../engines/trace/traceParts';

const TracedBoard = createBoardSprite(clay);

export const definition = {
  id: 'trace-letters-kqvxyz',
  kind: 'letters',
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: 'z', x: -20, y: -4 },
    { sprite: Zebra, x: 40, y: 4, scale: 0.56 },
  ],
  parts: createLetterParts(clay, {
    k: { sprite: Kite },
    q: { sprite: PatchworkQuilt },
    v: { sprite: Van },
    x: { sprite: 'CardboardBox', scale: 1.4 },
    y: { sprite: Yak },
    z: { sprite: Zebra },
  }),
};
