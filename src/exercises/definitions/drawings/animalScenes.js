import { Path, Rect } from 'react-native-svg';
import { SpriteGroup } from '../../../illustrations';
import { Dots, Stroke } from '../../../illustrations/primitives';
import { Cow, Duck, Horse, Sheep } from '../../../illustrations/sprites';
import { palette } from '../../../theme';
import { feltColors, lightenColor } from '../../materials';
import { Calf, Foal, Lamb } from './youngAnimals';

const sky = lightenColor(palette.water, 0.35);

function Backdrop({ fill, groundFill }) {
  return (
    <>
      <Rect width={200} height={88} fill={fill} />
      <Rect y={66} width={200} height={22} fill={groundFill} />
    </>
  );
}

/** Scenes of 200 x 88, by parent. The parent is left of x = 116 and the young right of it. */
export const animalScenes = {
  horse: {
    youngName: 'foal',
    drawing: (
      <>
        <Backdrop
          fill={lightenColor(palette.yellow, 0.7).base}
          groundFill={feltColors.sage.base}
        />
        <Stroke
          d="M0 42h200M0 56h200M10 34v34M48 34v34M86 34v34M126 34v34M162 34v34M194 34v34"
          stroke={palette.wood.base}
          width={5}
        />
        <SpriteGroup
          scene={[
            { sprite: Horse, x: 60, y: 82, scale: 1.14 },
            { sprite: Foal, x: 158, y: 82, scale: 1.1, flipped: true },
          ]}
        />
      </>
    ),
  },
  sheep: {
    youngName: 'lamb',
    drawing: (
      <>
        <Backdrop fill={sky.base} groundFill={palette.green.base} />
        <Path d="M0 44Q110-8 200 34V70H0z" fill={palette.green.base} />
        <Dots
          points="10,76 20,58 104,80 110,40 124,70 130,28 190,52 188,80"
          fill={palette.yellow.base}
          diameter={4.5}
        />
        <SpriteGroup
          scene={[
            { sprite: Sheep, x: 56, y: 81, scale: 1.5 },
            { sprite: Lamb, x: 160, y: 81, scale: 1.15, flipped: true },
          ]}
        />
      </>
    ),
  },
  cow: {
    youngName: 'calf',
    drawing: (
      <>
        <Backdrop fill={palette.red.base} groundFill={palette.yellow.base} />
        <Stroke
          d="M14 0v65M42 0v65M70 0v65M98 0v65M128 0v65M156 0v65M184 0v65"
          stroke={palette.red.shade}
          width={2}
        />
        <Stroke
          d="M8 78l8-3M102 74l9 3M120 82l9-3M184 74l8 3"
          stroke={palette.yellow.shade}
          width={2}
        />
        <SpriteGroup
          scene={[
            { sprite: Cow, x: 56, y: 82, scale: 1.25 },
            { sprite: Calf, x: 161, y: 82, scale: 1.15, flipped: true },
          ]}
        />
      </>
    ),
  },
  duck: {
    youngName: 'duckling',
    drawing: (
      <>
        <Backdrop fill={sky.base} groundFill={palette.blue.base} />
        <Stroke
          d="M10 50V18M18 50V26M190 50V22"
          stroke={palette.green.shade}
          width={2}
        />
        <Stroke
          d="M10 12v10M18 22v9M190 16v10"
          stroke={palette.walnut.base}
          width={5}
        />
        <Path d="M0 48Q110 34 200 48V70H0z" fill={palette.blue.base} />
        <SpriteGroup
          scene={[
            { sprite: Duck, x: 58, y: 78, scale: 1.8, color: 'cream' },
            { sprite: Duck, x: 159, y: 77, scale: 1.1, flipped: true },
          ]}
        />
        <Path
          d="M0 74q12-5 25 0t25 0t25 0t25 0t25 0t25 0t25 0t25 0V88H0z"
          fill={palette.blue.shade}
        />
      </>
    ),
  },
};
