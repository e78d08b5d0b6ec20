import { Dots } from '../../../illustrations/primitives';
import { palette } from '../../../theme';
import { splitArea } from '../../geometry';

function getBeadPoints(
  { columnCount = 1, rowCount = 1, diameter },
  offsetRatio,
) {
  const offset = offsetRatio * diameter;
  const area = {
    x: offset,
    y: offset,
    width: columnCount * diameter,
    height: rowCount * diameter,
  };
  return splitArea(area, columnCount * rowCount, columnCount)
    .map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`)
    .join(' ');
}

/** A grid of `columnCount` by `rowCount` beads, each `diameter` wide. */
export function GoldenBeads(grid) {
  return (
    <>
      <Dots
        points={getBeadPoints(grid, 0)}
        fill={palette.yellow.shade}
        diameter={grid.diameter}
      />
      <Dots
        points={getBeadPoints(grid, -0.06)}
        fill={palette.yellow.base}
        diameter={grid.diameter * 0.78}
      />
      <Dots
        points={getBeadPoints(grid, -0.17)}
        fill={palette.cream.base}
        diameter={grid.diameter * 0.22}
      />
    </>
  );
}
