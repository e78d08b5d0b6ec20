import { sandpaper } from '../engines/trace/materials/sandpaper';
import { TraceEngine } from '../engines/trace/TraceEngine';
import { createBoardSprite } from '../engines/trace/traceParts';
import { CountingBeads } from './drawings/CountingBeads';

const TracedBoard = createBoardSprite(sandpaper);

export const definition = {
  Engine: TraceEngine,
  thumbnail: [
    { sprite: TracedBoard, text: '3', x: -24, y: -4 },
    { sprite: CountingBeads, text: '3', x: 45, y: -6, scale: 0.46 },
  ],
  parts: [...'1234567890'].map(symbol => ({
    id: symbol,
    symbol,
    material: sandpaper,
    picture: [{ sprite: CountingBeads, text: symbol, scale: 0.94 }],
  })),
};
