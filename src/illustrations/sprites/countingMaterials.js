import { G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Lettering, Panel } from '../cardPrimitives';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function NumeralCard({ color = palette.red, text = '1' }) {
  return (
    <>
      <Panel
        x={-17}
        y={-42}
        width={34}
        height={42}
        rx={3.5}
        color={palette.cream}
      />
      <Lettering x={-1} y={-10.5} fontSize={30} fill={color.base}>
        {text}
      </Lettering>
    </>
  );
}

export function SandpaperNumeral({ color = palette.green, text = '1' }) {
  return (
    <>
      <Panel x={-21} y={-56} width={42} height={56} rx={4} color={color} />
      <Lettering x={-1.5} y={-12.5} fontSize={46} fill={palette.cream.shade}>
        {text}
      </Lettering>
    </>
  );
}

/** `text` is the number of segments. */
export function CountingRod({ text = '3' }) {
  return (
    <>
      {Array.from({ length: Number(text) }, (_, index) => (
        <ShadedRect
          key={index}
          x={-8}
          y={-30 * (index + 1)}
          width={16}
          height={30}
          radius={1}
          shadeWidth={5}
          color={index % 2 === 0 ? palette.red : palette.blue}
        />
      ))}
    </>
  );
}

/** Holds as many sticks as the numeral in `text`. */
export function NumberedCup({ color = palette.red, text = '3' }) {
  const stickCount = Number(text);
  return (
    <>
      {Array.from({ length: stickCount }, (_, index) => (
        <G
          key={index}
          transform={`rotate(${(index - (stickCount - 1) / 2) * 7})`}
        >
          <ShadedRect
            x={-3}
            y={-76}
            width={6}
            height={70}
            rx={3}
            color={palette.wood}
          />
        </G>
      ))}
      <Path d="M-18-40h36L14-3q0 3-3 3h-22q-3 0-3-3z" fill={color.base} />
      <Path d="M11-40h7L14-3q0 3-3 3H8z" fill={color.shade} />
      <Rect
        x={-19.5}
        y={-43}
        width={39}
        height={5}
        rx={2.5}
        fill={palette.cream.base}
      />
      <Lettering x={-1} y={-10} fontSize={27} fill={palette.cream.base}>
        {text}
      </Lettering>
    </>
  );
}

export function StickBundle({ color = palette.red }) {
  return (
    <>
      {[-2, -1, 0, 1, 2].map(offset => (
        <G
          key={offset}
          transform={`translate(${offset * 3.4} -33) rotate(${offset * 4.5})`}
        >
          <ShadedRect
            x={-3}
            y={-33}
            width={6}
            height={66}
            rx={3}
            color={palette.wood}
          />
        </G>
      ))}
      <ShadedRect x={-11} y={-37} width={22} height={7} rx={2} color={color} />
    </>
  );
}

export function ArrowLabel({ color = palette.blue, text = '10' }) {
  return (
    <>
      <Path d="M0-34l18 12V-2q0 2-2 2h-32q-2 0-2-2v-20z" fill={color.base} />
      <Path d="M15-24l3 2V-2q0 2-2 2h-1z" fill={color.shade} />
      <Lettering x={-1} y={-5} fontSize={20} fill={palette.cream.base}>
        {text}
      </Lettering>
    </>
  );
}

export function FoldedSlip({ color = palette.blue, text = '5' }) {
  return (
    <>
      <Path d="M20-58L32-3H14z" fill={palette.cream.shade} />
      <Path d="M-20-58h40L16 0h-44z" fill={palette.cream.base} />
      <Lettering x={-3} y={-13} fontSize={44} fill={color.base}>
        {text}
      </Lettering>
    </>
  );
}

const BEAD_COLORS = [
  palette.red,
  palette.green,
  palette.pink,
  palette.yellow,
  palette.water,
  palette.violet,
  palette.white,
  palette.walnut,
  palette.blue,
  palette.yellow,
];

/** `text` is the bead count, 1 to 10, which also selects the bar's Montessori color. */
export function BeadBar({ text = '10' }) {
  const beadCount = Number(text);
  const color = BEAD_COLORS[beadCount - 1];
  const centers = Array.from(
    { length: beadCount },
    (_, index) => `${(index - (beadCount - 1) / 2) * 10},-5`,
  ).join(' ');
  return (
    <>
      <Stroke
        d={`M${-beadCount * 5 - 2}-5H${beadCount * 5 + 2}`}
        stroke={palette.steel.shade}
        width={1.6}
      />
      <Dots
        points={centers}
        diameter={10}
        fill={color === palette.white ? palette.steel.base : color.shade}
      />
      <G transform="translate(-0.7 -0.5)">
        <Dots points={centers} diameter={8.2} fill={color.base} />
      </G>
    </>
  );
}

export function BeadStair() {
  return (
    <>
      {[1, 2, 3, 4, 5, 6, 7, 8, 9].map(beadCount => (
        <G key={beadCount} transform={`translate(0 ${(beadCount - 9) * 8.8})`}>
          <BeadBar text={String(beadCount)} />
        </G>
      ))}
    </>
  );
}
