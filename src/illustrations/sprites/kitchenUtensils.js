import { Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';
import { Lettering, Panel } from '../cardPrimitives';
import { Dots, ShadedRect, Stroke } from '../primitives';

export function CitrusJuicer({ color = palette.orange }) {
  return (
    <>
      <Stroke
        d="M-25-26c-17 0-15 19 2 18"
        stroke={palette.cream.shade}
        width={4.5}
      />
      <Path
        d="M-27-32h60l-7 9C26-8 20 0 12 0h-24c-9 0-15-10-15-32z"
        fill={palette.cream.base}
      />
      <Path
        d="M-22-19h44C21-9 17-4 11-4h-22c-6 0-10-5-11-15z"
        fill={color.base}
      />
      <Path
        d="M-17-35C-16-49-8-58 0-62c8 4 16 13 17 27z"
        fill={palette.steel.base}
      />
      <Stroke
        d="M0-59v23M-3-57q-7 10-7 21M3-57q7 10 7 21"
        stroke={palette.steel.shade}
        width={1.6}
      />
      <Rect
        x={-30}
        y={-37}
        width={60}
        height={6}
        rx={3}
        fill={palette.steel.shade}
      />
    </>
  );
}

export function Peeler({ color = palette.red }) {
  return (
    <>
      <Stroke
        d="M-13-54v8C-13-37-4-35 0-30c4-5 13-7 13-16v-8"
        stroke={color.base}
        width={4.5}
      />
      <ShadedRect
        x={-4.5}
        y={-33}
        width={9}
        height={33}
        rx={4.5}
        color={color}
      />
      <Rect
        x={-12}
        y={-54}
        width={24}
        height={7}
        rx={1.5}
        fill={palette.steel.base}
      />
      <Stroke d="M-8-50.5H8" stroke={palette.charcoal.base} width={1.2} />
    </>
  );
}

export function CrinkleCutter() {
  return (
    <>
      <Panel
        x={-20}
        y={-28}
        width={40}
        height={28}
        rx={1.5}
        color={palette.steel}
      />
      <Stroke
        d="M-15-26v25M-8-26v25M-1-26v25M6-26v25"
        stroke={palette.steel.shade}
        width={2}
      />
      <ShadedRect
        x={-23}
        y={-40}
        width={46}
        height={14}
        rx={6}
        color={palette.walnut}
      />
    </>
  );
}

export function Whisk({ color = palette.red }) {
  return (
    <>
      <Stroke
        d="M0-22C-26-62 26-62 0-22C-11-62 11-62 0-22"
        stroke={palette.steel.shade}
        width={1.8}
      />
      <ShadedRect x={-3} y={-23} width={6} height={23} rx={3} color={color} />
    </>
  );
}

export function Grater() {
  return (
    <>
      <Stroke d="M-7-40v-8H7v8" stroke={palette.charcoal.base} width={3} />
      <Path d="M-11-41h22L16 0h-32z" fill={palette.steel.base} />
      <Path d="M6-41h5L16 0H9z" fill={palette.steel.shade} />
      <Stroke
        d="M-7-33h2M0-33h2M-8-25h2M0-25h2M-9-17h3M0-17h3M-10-9h3M0-9h3"
        stroke={palette.charcoal.base}
        width={1.6}
      />
    </>
  );
}

export function SaltShaker() {
  return (
    <>
      <Path
        d="M-10-34h20L14-4q0 4-4 4h-20q-4 0-4-4z"
        fill={palette.white.base}
      />
      <Path d="M4-34h6L14-4q0 4-4 4H6z" fill={palette.white.shade} />
      <Path d="M-11-33c0-17 22-17 22 0z" fill={palette.steel.shade} />
      <Dots
        points="-4,-39 0,-42 4,-39"
        diameter={2}
        fill={palette.charcoal.base}
      />
      <Lettering x={-1} y={-10} fontSize={17} fill={palette.blue.base}>
        S
      </Lettering>
    </>
  );
}

export function TableKnife() {
  return (
    <>
      <Path d="M-3-58C5-54 7-40 6-26h-9z" fill={palette.steel.base} />
      <ShadedRect
        x={-3}
        y={-28}
        width={6}
        height={28}
        rx={3}
        color={palette.steel}
      />
    </>
  );
}

export function TapeMark({ color = palette.red }) {
  return (
    <ShadedRect x={-14} y={-4} width={28} height={4} rx={0.5} color={color} />
  );
}

/** `color` is the color of the liquid and `text` its level, 1 to 5. */
export function FilledGlass({ color = palette.water, text = '4' }) {
  const height = Number(text) * 7.5;
  const flare = height * 0.06;
  return (
    <>
      <Path
        d="M-15-46h30L12-3q0 3-3 3H-9q-3 0-3-3z"
        fill={palette.white.base}
        opacity={0.85}
      />
      <Path
        d={`M-10-3h20l${flare} ${-height}H${-10 - flare}z`}
        fill={color.base}
      />
      <Path d={`M4-3h6l${flare} ${-height}H5z`} fill={color.shade} />
      <Rect
        x={-9}
        y={-41}
        width={2.5}
        height={30}
        rx={1.2}
        fill={palette.white.base}
        opacity={0.7}
      />
    </>
  );
}

export function ClearPitcher({ color = palette.blue }) {
  return (
    <>
      <Stroke d="M-15-42c-16-2-16 24-1 24" stroke={color.shade} width={4.5} />
      <Path d="M-17-52h40l-6 10 2 34q0 8-8 8h-22q-8 0-8-8z" fill={color.base} />
      <Path
        d="M15-52h8l-6 10 2 34q0 8-8 8H3q8 0 8-8L9-42z"
        fill={color.shade}
      />
      <Path
        d="M-14-49h31l-3 6 2 35q0 5-5 5h-22q-5 0-5-5z"
        fill={palette.water.base}
      />
    </>
  );
}
