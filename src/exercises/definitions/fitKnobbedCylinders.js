import { Ellipse, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../illustrations/primitives';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { ShapeFitEngine } from '../engines/shapeFit/ShapeFitEngine';
import { createArea, splitArea, toRectProps } from '../geometry';
import {
  feltColors,
  mixColors,
  paleWood,
  Positioned,
  Rug,
  Slab,
} from '../materials';

const DIAMETERS = [70, 59, 48, 38, 28, 18];
const BODY_HEIGHT = 40;
const KNOB_HEIGHT = 16;
const BODY_TOP = (KNOB_HEIGHT - BODY_HEIGHT) / 2;

const supplyArea = createArea(6, 260, 308, 138);
const blockAreas = [createArea(14, 60, 292, 62), createArea(14, 184, 292, 62)];
const socketAreas = blockAreas.flatMap(area =>
  splitArea({ ...area, width: 276 }, 3),
);
const socketColor = mixColors(palette.walnut, palette.charcoal, 0.45);

const getRimRadius = diameter => diameter / 10;

/** The body from `left` to its right side, between its top and bottom rims. */
function getBodyOutline(diameter, left = -diameter / 2) {
  const radius = diameter / 2;
  const arc = `A${radius} ${getRimRadius(diameter)} 0 0 1`;
  const rimOffset =
    getRimRadius(diameter) * Math.sqrt(1 - (left / radius) ** 2);
  const bottom = BODY_TOP + BODY_HEIGHT;
  return `M${left} ${BODY_TOP - rimOffset}${arc} ${radius} ${BODY_TOP}V${bottom}${arc} ${left} ${bottom + rimOffset}z`;
}

function Cylinder({ diameter }) {
  return (
    <>
      <Path d={getBodyOutline(diameter)} fill={palette.wood.base} />
      <Path
        d={getBodyOutline(diameter, diameter / 5)}
        fill={palette.wood.shade}
      />
      <Stroke
        d={`M${-diameter * 0.3} ${BODY_TOP + 11}q2 12 0 26m${diameter * 0.2} -18q-2 8 0 20`}
        stroke={palette.wood.shade}
        width={1}
      />
      <Ellipse
        cy={BODY_TOP}
        rx={diameter / 2}
        ry={getRimRadius(diameter)}
        fill={paleWood.base}
      />
      <Stroke
        d={`M0 ${BODY_TOP - 1}v-6`}
        stroke={palette.walnut.shade}
        width={6}
      />
      <Ellipse cy={BODY_TOP - 10} rx={8.5} ry={6} fill={palette.walnut.base} />
    </>
  );
}

function Socket({ diameter }) {
  return (
    <Stroke
      d={getBodyOutline(diameter)}
      fill={socketColor.shade}
      stroke={socketColor.shade}
      width={2.5}
    />
  );
}

/** Cut away at the front. The top of `area` is the center line of the top face. */
function CylinderBlock({ area }) {
  const rect = toRectProps(area);
  return (
    <>
      <Slab area={area} color={palette.walnut} radius={8} thickness={6} />
      <Rect
        {...rect}
        y={rect.y - 11}
        height={21}
        rx={6}
        fill={palette.wood.shade}
      />
    </>
  );
}

/** A cylinder that is too wide stands on the block; a narrow one leans in the socket. */
function getMismatchPose(piece, { value, pose }) {
  return piece.value > value
    ? { ...pose, y: pose.y - BODY_HEIGHT }
    : { ...pose, rotation: 5 };
}

function Thumbnail() {
  return (
    <Positioned y={-34} scale={0.72}>
      <Slab area={createArea(-90, -96, 180, 110)} color={feltColors.sky} />
      <CylinderBlock area={createArea(-90, BODY_TOP, 180, 60)} />
      {[
        [-52, 52],
        [6, 38],
        [56, 24],
      ].map(([x, diameter], index) => (
        <Positioned key={x} x={x}>
          <Socket diameter={diameter} />
          <Positioned y={index === 1 ? -54 : 0} rotation={index === 1 ? 8 : 0}>
            <Cylinder diameter={diameter} />
          </Positioned>
        </Positioned>
      ))}
    </Positioned>
  );
}

export const definition = {
  Engine: ShapeFitEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    {
      id: 'cylinders',
      background: (
        <>
          <Slab
            area={createArea(6, 2, 308, 252)}
            color={feltColors.sky}
            thickness={0}
          />
          {blockAreas.map(area => (
            <CylinderBlock key={area.y} area={area} />
          ))}
          <Rug area={supplyArea} color={feltColors.linen} />
        </>
      ),
      supplyArea,
      supplyPoses: splitArea(createArea(34, 260, 252, 138), 6).map(
        ({ x }, index) => ({ x, y: index % 2 ? 354 : 298 }),
      ),
      getMismatchPose,
      pieces: DIAMETERS.map((diameter, index) => ({
        id: `cylinder-${diameter}`,
        value: diameter,
        label: strings.materials.cylinder(DIAMETERS.length - index),
        width: diameter,
        height: BODY_HEIGHT + KNOB_HEIGHT,
        drawing: <Cylinder diameter={diameter} />,
        silhouette: <Path d={getBodyOutline(diameter)} />,
      })),
      targets: DIAMETERS.map((diameter, index) => {
        const area = socketAreas[index];
        return {
          id: String(diameter),
          value: diameter,
          label: strings.materials.socket(DIAMETERS.length - index),
          area: { ...area, y: area.y - 20, height: area.height + 40 },
          pose: { x: area.x, y: area.y - area.height / 2 - BODY_TOP },
          drawing: <Socket diameter={diameter} />,
        };
      }),
    },
  ],
};
