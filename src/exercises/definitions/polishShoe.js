import { strings } from '../../translations';
import {
  dullShoe,
  LEATHER_REGIONS,
  LeatherShoe,
  PolishTin,
} from '../engines/wipe/materials/dullShoe';
import { WipeEngine } from '../engines/wipe/WipeEngine';
import { createCells } from '../engines/wipe/wipeState';

export const definition = {
  Engine: WipeEngine,
  thumbnail: [
    { sprite: LeatherShoe, x: -10, y: -4, scale: 0.36 },
    { sprite: PolishTin, x: 50, y: 8, scale: 0.55 },
  ],
  parts: [
    {
      id: 'shoe',
      label: strings.exercises.polishShoe,
      material: dullShoe,
      surface: {
        cells: LEATHER_REGIONS.flatMap(region => createCells(region, 16)),
        toolWidth: 76,
        toolHeight: 76,
        passDistance: 70,
        passCount: 3,
        requiredCoverage: 0.9,
      },
    },
  ],
};
