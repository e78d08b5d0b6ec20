import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Lettering, Panel } from '../cardPrimitives';
import { ShadedRect, Stroke } from '../primitives';

/** The width follows the length of `text`. */
export function WordCard({ color = palette.cream, text = 'cat' }) {
  const width = text.length * 13 + 18;
  const textColor = color === palette.cream ? palette.charcoal : palette.cream;
  return (
    <>
      <Panel
        x={-width / 2}
        y={-30}
        width={width}
        height={30}
        rx={3.5}
        color={color}
      />
      <Lettering x={-1.5} y={-8.5} fontSize={22} fill={textColor.base}>
        {text}
      </Lettering>
    </>
  );
}

export function AlphabetBox() {
  const rows = ['abcd', 'efgh'];
  return (
    <>
      <Panel
        x={-58}
        y={-62}
        width={116}
        height={62}
        rx={5}
        color={palette.wood}
      />
      {rows.map((row, rowIndex) =>
        [...row].map((letter, columnIndex) => (
          <G
            key={letter}
            transform={`translate(${columnIndex * 27 - 42} ${rowIndex * 28 - 32})`}
          >
            <Rect
              x={-12.5}
              y={-26}
              width={25}
              height={26}
              rx={2.5}
              fill={palette.cream.base}
            />
            <G transform="translate(0 -6) scale(0.48)">
              <LooseLetter text={letter} />
            </G>
          </G>
        )),
      )}
    </>
  );
}

/** Blue for a vowel and pink for a consonant. */
export function LooseLetter({ text = 'a' }) {
  const color = 'aeiou'.includes(text) ? palette.blue : palette.pink;
  return (
    <Lettering fontSize={48} fill={color.shade}>
      {text}
    </Lettering>
  );
}

export function Booklet({ color = palette.red, text = 'cat' }) {
  return (
    <>
      <Panel x={-20} y={-56} width={40} height={56} rx={3} color={color} />
      <Stroke
        d="M-16-52v48"
        stroke={palette.cream.base}
        width={1.2}
        strokeDasharray="3 4"
      />
      <Rect
        x={-12}
        y={-50}
        width={26}
        height={15}
        rx={2}
        fill={palette.cream.base}
      />
      <Lettering x={1} y={-38.5} fontSize={12} fill={palette.charcoal.base}>
        {text}
      </Lettering>
      <Circle cx={1} cy={-21} r={7} fill={palette.yellow.base} />
    </>
  );
}

export function RecipeCard() {
  return (
    <>
      <Panel
        x={-30}
        y={-88}
        width={60}
        height={88}
        rx={4}
        color={palette.cream}
      />
      {[1, 2, 3].map(step => (
        <Lettering
          key={step}
          x={-18}
          y={step * 26 - 89}
          fontSize={16}
          fill={palette.red.base}
        >
          {step}
        </Lettering>
      ))}
      <Path d="M-5-72q10-15 20 0z" fill={palette.wood.base} />
      <Path d="M-7-73h30v3h-7l-2 9H-4z" fill={palette.blue.base} />
      <ShadedRect
        x={-3}
        y={-51}
        width={17}
        height={17}
        rx={3}
        color={palette.violet}
      />
      <Rect
        x={-5}
        y={-53}
        width={21}
        height={4}
        rx={2}
        fill={palette.steel.base}
      />
      <Stroke d="M7-17l9-11" stroke={palette.walnut.base} width={2.4} />
      <Path d="M-8-19h28C20-3-8-3-8-19z" fill={palette.green.base} />
    </>
  );
}

/** Blank, with a border in `color`. A sprite listed after it becomes its picture. */
export function BorderedCard({ color = palette.blue }) {
  return (
    <>
      <Panel x={-22} y={-52} width={44} height={52} rx={4} color={color} />
      <Rect
        x={-19}
        y={-49}
        width={35.5}
        height={44.5}
        rx={2}
        fill={palette.cream.base}
      />
    </>
  );
}
