import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedCircle, ShadedRect, Stroke } from '../primitives';
import { WaterDrop } from './cleaning';

export function Orange({ color = palette.orange }) {
  return (
    <>
      <ShadedCircle cy={-16} r={16} color={color} />
      <Dots points="-8,-19 -4,-23 -9,-13" fill={color.shade} diameter={1.5} />
      <Path d="M0-30q3-9 13-6-4 8-13 6z" fill={palette.green.shade} />
      <Circle cy={-30} r={1.6} fill={palette.walnut.base} />
    </>
  );
}

export function Melon({ color = palette.green }) {
  return (
    <>
      <Stroke d="M0-49q0-5 4-6" stroke={palette.walnut.base} width={3} />
      <ShadedCircle cy={-25} r={25} color={color} />
      <Stroke
        d="M-3-48c-20 10-20 36 0 46M0-48c-6 12-6 34 0 46M2-48c10 12 10 34 0 46M6-47c18 10 18 34 0 44"
        stroke={palette.cream.base}
        width={2}
        opacity={0.5}
      />
    </>
  );
}

export function PeeledBanana() {
  return (
    <>
      <Path
        d="M-7-36c-2-16 1-28 8-36 8-4 9 4 8 9q-2 12 1 27z"
        fill={palette.cream.base}
      />
      <Path
        d="M2.6-72.7c6.5-2.2 7.3 5 6.4 9.7c-1.3 8-1 17 1 27h-4c-2-10-2.3-19-1-27c.7-3.4 .4-8.3-2.4-9.7z"
        fill={palette.cream.shade}
      />
      <Stroke
        d="M1-65q-4 12-1 25"
        stroke={palette.wood.base}
        width={1}
        opacity={0.7}
      />
      <Path
        d="M-9-40h20q2 22 16 34l-2 6c-22-2-33-18-34-40z"
        fill={palette.yellow.base}
      />
      <Path
        d="M5-40h6c1.3 14.7 6.7 26 16 34l-2 6c-2-.2-3.9-.5-5.7-.9l1.7-5.1c-9.3-8-14.7-19.3-16-34z"
        fill={palette.yellow.shade}
      />
      <Path
        d="M1-38c-10-16-28-4-27 18 7-12 15-14 27-18z"
        fill={palette.yellow.base}
      />
      <Path
        d="M-11.6-45.2c4.4-.6 9 1.5 12.6 7.2c-12 4-20 6-27 18c-.1-1.6 0-3.1 .1-4.6c6.3-8 13.6-10 23.9-13.4c-2.8-4.4-6.2-6.7-9.6-7.2z"
        fill={palette.yellow.shade}
      />
      <Path
        d="M0-38c12-16 29-5 29 14-8-9-17-10-29-14z"
        fill={palette.yellow.shade}
      />
      <Stroke d="M26-4l2 1" stroke={palette.walnut.shade} width={4} />
    </>
  );
}

export function BananaSlice() {
  return (
    <>
      <Circle cx={1.5} cy={-8} r={8} fill={palette.yellow.base} />
      <Circle cx={-0.5} cy={-8} r={7.5} fill={palette.cream.base} />
      <Dots
        points="-.5,-10.5 -2.7,-6.7 1.7,-6.7"
        fill={palette.wood.shade}
        diameter={1.7}
      />
    </>
  );
}

export function AvocadoToast() {
  return (
    <>
      <Path
        d="M-24-3v-33c-12-22 60-32 50-2l-2 2v33q0 3-3 3h-42q-3 0-3-3z"
        fill={palette.walnut.base}
      />
      <Path
        d="M3.3-56.7c14.2-.6 27.3 4.7 22.7 18.7l-2 2v33c0 2-1 3-3 3h-4c2 0 3-1 3-3v-33l2-2c4.2-12.7-6.2-18.2-18.7-18.7z"
        fill={palette.walnut.shade}
      />
      <Path d="M-20-4v-33c-9-16 48-25 41-2l-2 2v33z" fill={palette.wood.base} />
      <Path
        d="M-15-30c-2-14 28-16 29-4q3 10 0 19c-4 9-28 8-29-1q-3-8 0-16z"
        fill={palette.green.base}
      />
      <Path
        d="M-1.1-41.8c7.2-.6 14.6 1.9 15.1 7.8c2 6.7 2 13 0 19c-2.1 4.7-9.6 6.7-16.5 6.2c5.6-.4 10.8-2.4 12.5-6.2c2-6 2-12.3 0-19c-.4-4.8-5.4-7.3-11.1-7.8z"
        fill={palette.green.shade}
      />
      <Stroke
        d="M-9-31q8-5 16-2M-10-23q9-4 17-1M-8-15q7-3 13-1"
        stroke={palette.cream.base}
        width={1.6}
        opacity={0.55}
      />
    </>
  );
}

export function AvocadoHalf() {
  return (
    <>
      <Path
        d="M0-44c11 0 10 12 15 21 11 30-41 30-30 0 5-9 4-21 15-21z"
        fill={palette.green.base}
      />
      <Path
        d="M0-44c11 0 10 12 15 21c5.8 15.7-5.8 23.2-16.5 22.4c9.7-.7 18.7-8.2 13.5-22.4c-4.8-8.6-4.1-19.9-13.5-20.9c.5-.1 1-.1 1.5-.1z"
        fill={palette.green.shade}
      />
      <Path
        d="M-.5-40c8 0 7 11 11.5 19 8 23-31 23-23 0 4.5-8 3.5-19 11.5-19z"
        fill={palette.cream.base}
        opacity={0.6}
      />
      <ShadedCircle cx={-0.5} cy={-15} r={7.5} color={palette.walnut} />
    </>
  );
}

export function Potato({ color = palette.wood }) {
  return (
    <>
      <Path
        d="M-19-10c-2-12 12-16 22-15 20 0 21 22 4 24-10 2-24 2-26-9z"
        fill={color.base}
      />
      <Path
        d="M8.1-24.5c14.9 3.4 14.3 21.6-1.1 23.5c-6.9 1.4-15.7 1.8-21.1-1.7c5 1.2 11.1 .7 16.1-.3c13.4-1.6 15.6-15.6 6.1-21.5z"
        fill={color.shade}
      />
      <Dots
        points="-10,-14 1,-19 -2,-8 9,-13"
        fill={palette.walnut.shade}
        diameter={2}
      />
    </>
  );
}

export function Broccoli() {
  return (
    <>
      <Path d="M-4 0l-1-9-6-8h22l-6 8-1 9z" fill={palette.green.base} />
      <Path d="M8-17h3l-6 8l-1 9h-3l1-9z" fill={palette.green.shade} />
      <Dots
        points="-9,-20 0,-26 9,-20 0,-19"
        fill={palette.green.shade}
        diameter={14}
      />
      <Dots
        points="-10,-22 -2,-28 3,-22 10,-21"
        fill={palette.green.base}
        diameter={2.5}
      />
    </>
  );
}

/** Tip down. */
export function Carrot({ color = palette.orange }) {
  return (
    <>
      <Stroke
        d="M0-30v-9M0-30l-5-7M0-30l5-7"
        stroke={palette.green.base}
        width={3}
      />
      <Path d="M-7-26c0-8 14-8 14 0q-2 16-7 26-5-10-7-26z" fill={color.base} />
      <Path
        d="M-2-31.8c4-.9 9 1 9 5.8c-1.3 10.7-3.7 19.3-7 26c-.7-1.4-1.4-2.9-2-4.5c2.3-5.9 4-13.1 5-21.5c0-3.2-2.3-5.2-5-5.8z"
        fill={color.shade}
      />
      <Stroke d="M-6-22h5M-4-14h4" stroke={color.shade} width={1.2} />
    </>
  );
}

export function BirthdayCake({ color = palette.pink }) {
  return (
    <>
      <ShadedRect
        x={-30}
        y={-42}
        width={60}
        height={37}
        rx={4}
        color={palette.wood}
      />
      <Rect x={-30} y={-19} width={60} height={4} fill={palette.cream.base} />
      <Path
        d="M-31-38q0-7 7-7h48q7 0 7 7v6c-2 8-10 8-12 1-3 8-10 8-13 0-2 8-10 8-12 0-3 8-10 8-13 0-2 7-10 7-12-1z"
        fill={color.base}
      />
      <Path
        d="M16-45h8c4.7 0 7 2.3 7 7v6c-1.6 6.4-7.1 7.7-10.2 4.3c1-1 1.8-2.4 2.2-4.3v-6c0-4.7-2.3-7-7-7zM15.5-26c-2.3 1.6-4.9 1.3-7-.8c1-1 1.8-2.4 2.5-4.1c.8 2.8 2.6 4.5 4.5 5zM2.2-25.6c-2.1 1.1-4.5 .6-6.2-1.4c.9-1 1.6-2.3 2-4c1 2.8 2.6 4.6 4.2 5.4zM-10.2-25.6c-2.1 1-4.4 .6-6.3-1.3c1-1 1.8-2.4 2.5-4.1c.7 2.8 2.1 4.6 3.8 5.4zM-23.5-26c-1.8 .4-3.7-.1-5.3-1.7c.8-.8 1.4-1.9 1.8-3.3c.9 2.3 2.1 4 3.5 5z"
        fill={color.shade}
      />
      <ShadedRect
        x={-38}
        y={-5}
        width={76}
        height={5}
        rx={2.5}
        color={palette.blue}
      />
      <ShadedRect
        x={-3}
        y={-64}
        width={6}
        height={19}
        rx={1.5}
        color={palette.blue}
      />
      <G transform="translate(0 -66) scale(0.8)">
        <WaterDrop color={palette.orange} />
      </G>
    </>
  );
}
