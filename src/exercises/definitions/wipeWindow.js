import { Bubbles, Squeegee, Window } from '../../illustrations/sprites';
import { strings } from '../../translations';
import { PANE, soapyWindow } from '../engines/wipe/materials/soapyWindow';
import { WipeEngine } from '../engines/wipe/WipeEngine';
import { createCells } from '../engines/wipe/wipeState';

export const definition = {
  Engine: WipeEngine,
  thumbnail: [
    { sprite: Window, x: -14, y: -4, scale: 1.1 },
    { sprite: Bubbles, x: -28, y: -20, scale: 1.1 },
    { sprite: Bubbles, x: 4, y: -48 },
    { sprite: Squeegee, x: 47, scale: 0.85 },
  ],
  parts: [
    {
      id: 'window',
      label: strings.exercises.wipeWindow,
      material: soapyWindow,
      surface: {
        cells: createCells(PANE, 16),
        toolWidth: 92,
        toolHeight: 44,
        passDistance: 2,
        passCount: 1,
        requiredCoverage: 0.99,
      },
    },
  ],
};
