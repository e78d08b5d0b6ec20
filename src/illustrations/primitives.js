import { Circle, Path, Rect } from 'react-native-svg';

const SHADE_WIDTH_RATIO = 0.26;
const MAX_SHADE_WIDTH = 11;

export const roundStroke = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

/** An unfilled path with round caps and joins. */
export function Stroke({ width, ...pathProps }) {
  return <Path {...roundStroke} strokeWidth={width} {...pathProps} />;
}

/** Equal dots at `points` ("x,y x,y"), drawn as one path so that they cost one native view. */
export function Dots({ points, fill, diameter, opacity }) {
  const pathData = points
    .split(' ')
    .map(point => `M${point}h.1`)
    .join('');
  return (
    <Stroke d={pathData} stroke={fill} width={diameter} opacity={opacity} />
  );
}

/** A rounded rectangle in `color.base` with its right side in `color.shade`. */
export function ShadedRect({ x = 0, y = 0, width, height, rx = 0, color }) {
  const shadeWidth = Math.max(
    rx,
    Math.min(width * SHADE_WIDTH_RATIO, MAX_SHADE_WIDTH),
  );
  const right = x + width;
  const bottom = y + height;
  const corner = `A${rx} ${rx} 0 0 1`;
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        rx={rx}
        fill={color.base}
      />
      <Path
        d={[
          `M${right - shadeWidth} ${bottom}V${y}H${right - rx}`,
          `${corner} ${right} ${y + rx}V${bottom - rx}`,
          `${corner} ${right - rx} ${bottom}z`,
        ].join('')}
        fill={color.shade}
      />
    </>
  );
}

/** A circle in `color.base` with a crescent of `color.shade` on its lower right. */
export function ShadedCircle({ cx = 0, cy = 0, r, color }) {
  const upperTip = `${cx + 0.6 * r} ${cy - 0.8 * r}`;
  const lowerTip = `${cx - 0.28 * r} ${cy + 0.96 * r}`;
  const innerRadius = 1.25 * r;
  return (
    <>
      <Circle cx={cx} cy={cy} r={r} fill={color.base} />
      <Path
        d={`M${upperTip}A${r} ${r} 0 0 1 ${lowerTip}A${innerRadius} ${innerRadius} 0 0 0 ${upperTip}z`}
        fill={color.shade}
      />
    </>
  );
}
