import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Panel } from '../cardPrimitives';
import { Dots, Stroke } from '../primitives';

export function TrainTicket({ color = palette.orange }) {
  return (
    <>
      <Path
        d="M-29-34h58q3 0 3 3v9a5 5 0 0 0 0 10v9q0 3-3 3h-58q-3 0-3-3v-9a5 5 0 0 0 0-10v-9q0-3 3-3z"
        fill={color.base}
      />
      <Path
        d="M17-34h12q3 0 3 3v9a5 5 0 0 0 0 10v9q0 3-3 3H17z"
        fill={color.shade}
      />
      <Path
        d="M-22-28h15v8h7v-7h5v7h3q3 0 3 3v6h-31v-14h-2z"
        fill={palette.cream.base}
      />
      <Rect x={-17} y={-24.5} width={6} height={5} rx={1} fill={color.base} />
      <Dots
        points="-14,-7.5 -4,-7.5 6,-7.5"
        diameter={6.4}
        fill={palette.cream.base}
      />
    </>
  );
}

export function Postcard() {
  return (
    <>
      <Panel
        x={-42}
        y={-60}
        width={84}
        height={60}
        rx={3}
        color={palette.cream}
      />
      <Rect
        x={-37}
        y={-55}
        width={72}
        height={50}
        rx={1}
        fill={palette.water.base}
      />
      <Circle cx={19} cy={-42} r={7} fill={palette.yellow.base} />
      <Path d="M-37-18l21-28 16 20 8-9 20 22z" fill={palette.violet.base} />
      <Path d="M-16-46l7 8.8-5-1-3 3-2-3-3 .2z" fill={palette.cream.base} />
      <Path
        d="M-37-22c18-8 30 6 44 2s20-4 28-2V-5h-72z"
        fill={palette.green.base}
      />
      <Path d="M-37-9c22-8 44 2 72-6v10h-72z" fill={palette.green.shade} />
      <Rect x={13} y={-24} width={11} height={8} fill={palette.cream.base} />
      <Path d="M11-24l7.5-7 7.5 7z" fill={palette.red.base} />
    </>
  );
}

export function Envelope({ color = palette.yellow }) {
  return (
    <>
      <Path
        d="M-38-42L0-20l38-22V-3q0 3-3 3h-70q-3 0-3-3z"
        fill={color.shade}
      />
      <Path d="M-38-42L0-20-38-2z" fill={color.base} />
      <Path d="M-37 0L-3-26q3-2 6 0L37 0z" fill={color.base} />
      <Stroke d="M-36-1L-3-26" stroke={color.shade} width={1} />
    </>
  );
}

/** The back of an open envelope; contents go between it and `Envelope`. */
export function EnvelopeFlap({ color = palette.yellow }) {
  return <Path d="M-38-42L-3-68q3-2 6 0l35 26V-4h-76z" fill={color.shade} />;
}
