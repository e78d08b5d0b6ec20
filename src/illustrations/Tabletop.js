import { Rect } from 'react-native-svg';
import { useTheme } from '../theme';

// Wider than any view box, so that the surface reaches both edges of a wide canvas.
const WIDTH = 4000;

/** The surface that objects stand on, from its back edge at `y` down through `depth`. */
export function Tabletop({ y, depth }) {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={-WIDTH / 2}
        y={y}
        width={WIDTH}
        height={depth}
        fill={colors.sceneTable}
      />
      <Rect
        x={-WIDTH / 2}
        y={y}
        width={WIDTH}
        height={2.5}
        fill={colors.sceneTableEdge}
      />
    </>
  );
}
