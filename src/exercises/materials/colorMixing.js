import { interpolateColor } from 'react-native-reanimated';
import { palette } from '../../theme';

/** Mixes two palette colors. `ratio` is the share of `second`, from 0 to 1. */
export function mixColors(first, second, ratio) {
  const mixTone = tone =>
    interpolateColor(ratio, [0, 1], [first[tone], second[tone]], 'RGB', {
      gamma: 1,
    });
  return { base: mixTone('base'), shade: mixTone('shade') };
}

export function lightenColor(color, ratio) {
  return mixColors(color, palette.cream, ratio);
}

export const feltColors = {
  sage: lightenColor(palette.green, 0.45),
  sky: lightenColor(palette.blue, 0.55),
  linen: lightenColor(palette.wood, 0.85),
  forest: mixColors(palette.green, palette.charcoal, 0.4),
};

export const paleWood = lightenColor(palette.wood, 0.5);
