import { Ellipse, Path } from 'react-native-svg';
import { Dots, ShadedCircle, Stroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';
import { mixColors, Positioned } from '../../materials';

const { cream, green, pink } = palette;
const seedColor = mixColors(green, palette.yellow, 0.5);

function Seed({ radius = 8 }) {
  return <ShadedCircle cy={13} r={radius} color={seedColor} />;
}

function Roots({ d }) {
  return <Stroke d={d} stroke={cream.base} width={2.4} />;
}

function LeafPair({ y, scale = 1 }) {
  return (
    <Positioned y={y} scale={scale}>
      <Path d="M0 0C-12 4-23-3-23-15C-10-17-2-11 0 0z" fill={green.base} />
      <Path d="M0 0C12 4 23-3 23-15C10-17 2-11 0 0z" fill={green.shade} />
    </Positioned>
  );
}

function Flower({ x, y }) {
  return (
    <Positioned x={x} y={y}>
      <Dots points="-5,-3 5,-3" fill={pink.base} diameter={15} />
      <Ellipse cy={3} rx={5} ry={6} fill={palette.red.base} />
    </Positioned>
  );
}

/** The stages in growing order, 60 wide, with their origin on the soil line. */
export const peaStages = {
  drySeed: <ShadedCircle cy={13} r={8} color={palette.yellow} />,
  rootedSeed: (
    <>
      <Roots d="M0 18q7 8 0 19" />
      <Seed radius={9.5} />
      <Stroke d="M-2 6q5 7 2 15" stroke={green.shade} width={1.5} />
    </>
  ),
  sprout: (
    <>
      <Roots d="M0 18q5 10 0 22M2 27l-9 6M2 30l8 5" />
      <Stroke d="M0 10q-4-16 0-32" stroke={green.shade} width={3.5} />
      <LeafPair y={-21} scale={0.75} />
      <Seed />
    </>
  ),
  youngPlant: (
    <>
      <Roots d="M0 14q4 12 0 27M1 21l-15 8M2 24l14 7M1 32l-9 7" />
      <Stroke d="M0 10q-4-20 0-40t0-36" stroke={green.shade} width={3.5} />
      <Stroke d="M0-66q0-14 8-13t0 7" stroke={green.shade} width={1.6} />
      <LeafPair y={-22} />
      <LeafPair y={-52} scale={0.85} />
      <Seed radius={5.5} />
    </>
  ),
  floweringPlant: (
    <>
      <Roots d="M0 4q4 18 0 37M1 12l-20 10l-3 8M2 15l19 9l2 9M1 25l-13 12M2 28l11 10" />
      <Stroke
        d="M0 4q-4-24 0-48t0-44l-9-16M0-82l14-10"
        stroke={green.shade}
        width={3.5}
      />
      <LeafPair y={-16} scale={1.1} />
      <LeafPair y={-42} scale={1.05} />
      <LeafPair y={-66} scale={0.85} />
      <Flower x={-10} y={-106} />
      <Flower x={15} y={-93} />
    </>
  ),
};
