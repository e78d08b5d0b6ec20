import { Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { OrderEngine } from '../engines/order/OrderEngine';
import { createArea } from '../geometry';
import { feltColors, lightenColor, Positioned, Slab } from '../materials';
import { peaStages } from './drawings/peaStages';
import { createSequencePart } from './drawings/pictureSequence';

const SOIL_Y = 126;
const getFenceTop = x => 108 - 0.32 * x;
const pickets = Array.from({ length: 20 }, (_, index) => 7.5 + index * 15)
  .map(x => `M${x} ${SOIL_Y}V${getFenceTop(x)}`)
  .join('');

const panorama = (
  <>
    <Rect
      width={300}
      height={SOIL_Y}
      fill={lightenColor(palette.water, 0.2).base}
    />
    <Path d={pickets} stroke={palette.cream.base} strokeWidth={11} />
    <Path
      d={`M-5 ${getFenceTop(-5)}L305 ${getFenceTop(305)}`}
      stroke={palette.wood.shade}
      strokeWidth={6}
    />
    <Rect y={SOIL_Y} width={300} height={46} fill={palette.walnut.shade} />
    <Rect y={SOIL_Y} width={300} height={4} fill={palette.walnut.base} />
  </>
);

const part = createSequencePart({
  id: 'pea',
  panorama,
  pictures: peaStages,
  pictureY: 40,
  matColor: feltColors.sage,
});

function Thumbnail() {
  return (
    <Positioned y={-29} scale={0.64}>
      <Slab
        area={createArea(-98, 0, 196, 46)}
        color={palette.walnut}
        radius={9}
      />
      <Positioned x={-62}>{peaStages.rootedSeed}</Positioned>
      {peaStages.sprout}
      <Positioned x={60}>{peaStages.floweringPlant}</Positioned>
    </Positioned>
  );
}

export const definition = {
  Engine: OrderEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [part],
};
