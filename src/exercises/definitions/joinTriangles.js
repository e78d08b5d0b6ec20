import { Path } from 'react-native-svg';
import { Stroke } from '../../illustrations/primitives';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { ShapeFitEngine } from '../engines/shapeFit/ShapeFitEngine';
import { createArea } from '../geometry';
import { feltColors, lightenColor, Positioned, Rug, Tray } from '../materials';

const { names } = strings.materials;

const CENTER = { x: 160, y: 118 };
const SUPPLY_SCALE = 0.62;
const matArea = createArea(6, 2, 308, 236);
const supplyArea = createArea(6, 246, 308, 152);

// Every triangle is isosceles, with its black edge as the base: `width` long and `height` from the apex.
const createRightTriangle = width => ({
  value: 'rightTriangle',
  width,
  height: width / 2,
});
const createEquilateralTriangle = width => ({
  value: 'equilateralTriangle',
  width,
  height: (width * Math.sqrt(3)) / 2,
});
const createObtuseTriangle = width => ({
  value: 'obtuseTriangle',
  width,
  height: width / (2 * Math.sqrt(3)),
});

function getOutline({ width, height }) {
  return `M${-width / 2} ${height / 2}h${width}L0 ${-height / 2}z`;
}

/** Moves `pose` by `distance` in the direction that its apex points. */
function advancePose({ x, y, rotation }, distance) {
  const angle = (rotation * Math.PI) / 180;
  return {
    x: x + distance * Math.sin(angle),
    y: y - distance * Math.cos(angle),
    rotation,
  };
}

function Triangle({ shape, color }) {
  const { width, height } = shape;
  const edgeInset = (2 * width) / height;
  return (
    <>
      <Path
        d={getOutline(shape)}
        fill={color.base}
        stroke={color.shade}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d={`M${-width / 2} ${height / 2}h${width}l${-edgeInset} -4H${edgeInset - width / 2}z`}
        fill={palette.charcoal.shade}
        stroke={palette.charcoal.shade}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </>
  );
}

/** The black edges lie `edgeDistance` from the center, facing each of `rotations`. */
function createPart({
  id,
  color,
  shape,
  distractorShape,
  rotations,
  edgeDistance = 0,
  supplyPoses,
  centerDrawing,
}) {
  return {
    id,
    background: (
      <>
        <Rug area={matArea} color={feltColors.linen} />
        <Positioned {...CENTER}>{centerDrawing}</Positioned>
        <Tray area={supplyArea} />
      </>
    ),
    supplyArea,
    supplyPoses: supplyPoses.map(([x, y, rotation]) => ({
      x,
      y,
      rotation,
      scale: SUPPLY_SCALE,
    })),
    getMismatchPose: (piece, target) =>
      advancePose(target.pose, (piece.height - shape.height) / 2),
    pieces: [...rotations.map(() => shape), distractorShape].map(
      (pieceShape, index) => ({
        ...pieceShape,
        id: `triangle-${index}`,
        label: names[pieceShape.value],
        drawing: <Triangle shape={pieceShape} color={color} />,
        silhouette: <Path d={getOutline(pieceShape)} />,
      }),
    ),
    targets: rotations.map((rotation, index) => {
      const pose = advancePose(
        { ...CENTER, rotation },
        edgeDistance + shape.height / 2,
      );
      return {
        id: String(index + 1),
        value: shape.value,
        label: strings.materials.outlineOf(names[shape.value]),
        area: { x: pose.x, y: pose.y, width: 110, height: 110 },
        pose,
        drawing: (
          <Stroke
            d={getOutline(shape)}
            fill={lightenColor(color, 0.8).base}
            stroke={color.shade}
            width={1.5}
            strokeDasharray="6 6"
          />
        ),
      };
    }),
  };
}

function Thumbnail() {
  const shape = createRightTriangle(104);
  return (
    <>
      <Positioned x={-26} y={-68} rotation={-45}>
        <Triangle shape={shape} color={palette.green} />
      </Positioned>
      <Positioned x={24} y={-19} rotation={135}>
        <Triangle shape={shape} color={palette.yellow} />
      </Positioned>
    </>
  );
}

const THREE_SUPPLY_POSES = [
  [84, 344, 0],
  [160, 302, 180],
  [236, 344, 0],
];

export const definition = {
  Engine: ShapeFitEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    createPart({
      id: 'square',
      color: palette.green,
      shape: createRightTriangle(220),
      distractorShape: createEquilateralTriangle(156),
      rotations: [-45, 135],
      supplyPoses: THREE_SUPPLY_POSES,
    }),
    createPart({
      id: 'rhombus',
      color: palette.red,
      shape: createEquilateralTriangle(148),
      distractorShape: createRightTriangle(206),
      rotations: [-90, 90],
      supplyPoses: THREE_SUPPLY_POSES,
    }),
    createPart({
      id: 'hexagon',
      color: palette.blue,
      shape: createObtuseTriangle(176),
      distractorShape: createEquilateralTriangle(88),
      rotations: [-60, 60, 180],
      edgeDistance: 50.8,
      supplyPoses: [
        [88, 288, 0],
        [232, 288, 0],
        [88, 354, 0],
        [232, 354, 0],
      ],
      centerDrawing: (
        <Stroke
          d="M-84.5 48.8h169L0-97.6z"
          fill={palette.blue.base}
          stroke={palette.charcoal.shade}
          width={4}
        />
      ),
    }),
  ],
};
