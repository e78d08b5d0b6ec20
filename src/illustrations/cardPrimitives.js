import { Rect, Text } from 'react-native-svg';
import { fontFamilies } from '../theme';

const EDGE_WIDTH = 3;
const EDGE_HEIGHT = 2;

/** A thin upright sheet or board, with `color.shade` along its right and bottom edges. */
export function Panel({ width, height, color, ...rectProps }) {
  return (
    <>
      <Rect {...rectProps} width={width} height={height} fill={color.shade} />
      <Rect
        {...rectProps}
        width={width - EDGE_WIDTH}
        height={height - EDGE_HEIGHT}
        fill={color.base}
      />
    </>
  );
}

/** Text centered on `x`, with its baseline at `y`. */
export function Lettering(textProps) {
  return (
    <Text
      fontFamily={fontFamilies.semibold}
      textAnchor="middle"
      {...textProps}
    />
  );
}
