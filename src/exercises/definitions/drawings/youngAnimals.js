import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { Dots, Stroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';

// SpriteGroup that face right, with their origin at the bottom center.

export function Foal() {
  const { clay, walnut } = palette;
  return (
    <>
      <Stroke d="M-14-31q-7-1-7 8" stroke={walnut.shade} width={4} />
      <Stroke
        d="M-6-24l-1 11l1 11M10-24l3 22"
        stroke={clay.shade}
        width={3.4}
      />
      <Stroke d="M-11-24l-3 11v11M5-24v22" stroke={clay.base} width={3.6} />
      <Stroke d="M-9-28H6" stroke={clay.base} width={13} />
      <Stroke d="M7-29l5-15l10 5" stroke={clay.base} width={9.5} />
      <Circle cx={13} cy={-44} r={7} fill={clay.base} />
      <Path d="M9-49l2-8l5 7z" fill={clay.shade} />
      <Stroke d="M8-49q-4 5-5 13" stroke={walnut.shade} width={3.5} />
      <Stroke d="M19-47l5 5" stroke={palette.cream.base} width={2.2} />
      <Circle cx={15} cy={-44.5} r={1.7} fill={palette.charcoal.base} />
      <Dots
        points="-14,-1.5 -6,-1.5 5,-1.5 13,-1.5"
        fill={walnut.shade}
        diameter={4}
      />
    </>
  );
}

export function Lamb() {
  const { cream, walnut } = palette;
  return (
    <>
      <Stroke
        d="M-9-14l-2 12M-4-14v12M4-14v12M8-14l3 12"
        stroke={walnut.shade}
        width={2.8}
      />
      <Dots
        points="-8,-17 0,-16 7,-17 -15,-23"
        fill={cream.shade}
        diameter={11}
      />
      <Dots
        points="-8,-20 0,-18 7,-20 -5,-24 3,-24"
        fill={cream.base}
        diameter={11}
      />
      <Stroke d="M8-32l-6 3M19-32l6 3" stroke={walnut.shade} width={4} />
      <Ellipse cx={13.5} cy={-29} rx={7} ry={8} fill={walnut.base} />
      <Dots points="10,-36 14,-38 17,-36" fill={cream.base} diameter={6} />
      <Dots
        points="11,-29.5 16.5,-29.5"
        fill={palette.charcoal.shade}
        diameter={2.6}
      />
      <Circle cx={13.8} cy={-25} r={1.6} fill={palette.pink.base} />
    </>
  );
}

export function Calf() {
  const { charcoal, cream, pink } = palette;
  return (
    <>
      <Stroke d="M-16-24q-5 2-4 10" stroke={palette.walnut.shade} width={2} />
      <Stroke d="M-7-14v12M10-14v12" stroke={cream.shade} width={4} />
      <Stroke d="M-13-14v12M4-14v12" stroke={cream.base} width={4} />
      <Rect x={-17} y={-29} width={31} height={17} rx={7} fill={cream.base} />
      <Path d="M-9-29h12c0 11-12 11-12 0z" fill={charcoal.base} />
      <Stroke d="M7-37l-6-1M21-37l6-1" stroke={charcoal.base} width={5} />
      <Rect x={5} y={-43} width={18} height={20} rx={8} fill={cream.base} />
      <Ellipse cx={14} cy={-25} rx={8.5} ry={5.5} fill={pink.base} />
      <Dots points="10.5,-34 17.5,-34" fill={charcoal.base} diameter={3} />
      <Dots points="11.5,-25 16.5,-25" fill={pink.shade} diameter={2.2} />
      <Dots
        points="-13,-1.5 -7,-1.5 4,-1.5 10,-1.5"
        fill={palette.walnut.shade}
        diameter={4.2}
      />
    </>
  );
}
