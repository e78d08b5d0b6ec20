import { G } from 'react-native-svg';

/** Draws `children`, which are centered on the origin, at a pose. */
export function Positioned({
  x = 0,
  y = 0,
  rotation = 0,
  scale = 1,
  children,
}) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>
      {children}
    </G>
  );
}
