import { Drum, MusicNotes } from '../../illustrations/sprites';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { InstrumentEngine } from '../engines/instrument/InstrumentEngine';
import { drums } from '../engines/instrument/materials/drums';
import { drumSounds } from '../sounds';

export const definition = {
  Engine: InstrumentEngine,
  thumbnail: [
    { sprite: Drum, x: -30, scale: 1.4, color: 'red' },
    { sprite: Drum, x: 40, color: 'blue' },
    { sprite: MusicNotes, x: 22, y: -58 },
  ],
  parts: [
    {
      id: 'drums',
      material: drums,
      recordsRhythm: true,
      keys: [
        {
          sound: drumSounds.low,
          label: strings.exercises.lowDrum,
          color: palette.red,
          bounds: { x: 4, y: 190, width: 182, height: 204 },
          center: { x: 102, y: 284 },
          radius: 84,
        },
        {
          sound: drumSounds.high,
          label: strings.exercises.highDrum,
          color: palette.blue,
          bounds: { x: 178, y: 144, width: 138, height: 160 },
          center: { x: 241, y: 218 },
          radius: 61,
        },
      ],
    },
  ],
};
