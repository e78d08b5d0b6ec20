import { Circle, Ellipse, Path } from 'react-native-svg';
import { palette } from '../../theme';
import { Dots, ShadedRect, Stroke } from '../primitives';

/** Faces right. */
export function Cow({ color = palette.cream }) {
  return (
    <>
      <Stroke d="M-27-36q-7 4-6 17" stroke={palette.walnut.shade} width={2} />
      <Stroke d="M-14-18v14M16-18v14" stroke={color.shade} width={6} />
      <Path
        d="M-18-41h36v24l-5 1v15h-7v-14h-25v14h-8v-31q0-9 9-9z"
        fill={color.base}
      />
      <Path
        d="M14-41h4v24l-5 1v15h-4v-15l5-1zM-19-15v14h-4v-14z"
        fill={color.shade}
      />
      <Path
        d="M-18-41h13.3c.1 12.5-15 15.3-17.1 .5c1.1-.3 2.3-.5 3.8-.5zM6-14.7v-.3h-8.8c-2.7-15.2 16.5-16.1 12.8-1zM-27-16.5v-10c8.2-.4 8.8 7.8 0 10z"
        fill={palette.charcoal.base}
      />
      <Path
        d="M-27-4h8v4h-8zM-17-4h6v4h-6zM6-4h13v4h-13z"
        fill={palette.walnut.shade}
      />
      <Stroke d="M16-49l-2-5M28-49l2-5" stroke={palette.wood.shade} width={3} />
      <Stroke d="M8-45h28" stroke={palette.charcoal.base} width={5} />
      <ShadedRect x={12} y={-51} width={20} height={26} rx={8} color={color} />
      <Ellipse cx={22} cy={-29} rx={11} ry={7} fill={palette.pink.base} />
      <Dots
        points="18,-41 26,-41 19,-29 25,-29"
        fill={palette.charcoal.base}
        diameter={2.6}
      />
    </>
  );
}

/** Faces right. */
export function Horse({ color = palette.clay }) {
  return (
    <>
      <Stroke d="M-24-38q-9 2-8 22" stroke={palette.walnut.shade} width={5} />
      <Stroke d="M-13-24v21M16-26l1 23" stroke={color.shade} width={5} />
      <Path
        d="M-16-42h20l10-19 3-6 3 6 14 13c2 6-3 8-7 6l-6-3-3 16q-1 5-6 7l-1 22h-6l-1-21h-19l-4 8v13h-6v-32q0-10 9-10z"
        fill={color.base}
      />
      <Path
        d="M15-63l2-4l3 6l14 13c1.8 5.5-2.2 7.7-6 6.4c2-.8 3.2-2.9 2-6.4l-14-13zM20.7-43.2l-2.7 14.2c-.7 3.3-2.7 5.7-6 7l-1 22h-4l1-22c3.3-1.3 5.3-3.7 6-7l3-16zM-15-21l-4 8v13h-4v-13l4-8z"
        fill={color.shade}
      />
      <Stroke d="M14-60q-8 6-12 18" stroke={palette.walnut.shade} width={5} />
      <Circle cx={22} cy={-53} r={1.5} fill={palette.charcoal.base} />
      <Path d="M-25-3h6v3h-6zM5-3h6v3h-6z" fill={palette.walnut.shade} />
    </>
  );
}

/** Faces right. */
export function Sheep({ color = palette.cream }) {
  return (
    <>
      <Stroke d="M-10-12v10M8-12v10" stroke={palette.walnut.shade} width={4} />
      <Dots
        points="-14,-19 -3,-16 9,-17 13,-25 -15,-27 -6,-32 5,-32"
        fill={color.shade}
        diameter={17}
      />
      <Dots
        points="-14,-21 -3,-20 7,-22 -14,-27 -6,-31 5,-31"
        fill={color.base}
        diameter={16}
      />
      <Ellipse cx={21} cy={-29} rx={7} ry={9} fill={palette.walnut.shade} />
      <Stroke d="M16-34l-5 3" stroke={palette.walnut.shade} width={4} />
      <Dots points="18,-38 23,-38" fill={color.base} diameter={7} />
      <Circle cx={23} cy={-30} r={1.3} fill={color.base} />
    </>
  );
}

/** Faces right. */
export function Sparrow({ color = palette.walnut }) {
  return (
    <>
      <Stroke d="M-2-8v7h3M5-8v7h3" stroke={palette.orange.shade} width={1.6} />
      <Path d="M17-30l8 3-8 3z" fill={palette.orange.base} />
      <Path
        d="M-27-24l16 1q7-1 9-6c4-12 21-9 20 3 1 14-8 20-17 20-12 0-18-8-28-13z"
        fill={color.base}
      />
      <Path
        d="M-27-24l13.8 .9c-.3 .1-.5 .1-.8 .1l-13-.8zM6.6-36.5c5.8-.8 12 3.2 11.4 10.5c1 14-8 20-17 20c-.5 0-1.1 0-1.6 0c8.5-.6 16.5-6.7 15.6-20c.5-6.1-3.6-9.9-8.4-10.5z"
        fill={color.shade}
      />
      <Path
        d="M18.1-24.4c.2 12.9-8.4 18.4-17.1 18.4c-2.2 0-4.2-.3-6-.7l0-4.3c11.7-2.7 12.9-13.4 23.1-13.4z"
        fill={palette.yellow.base}
      />
      <Path d="M-14-21l17-3c1 11-10 12-17 3z" fill={color.shade} />
      <Circle cx={11} cy={-29} r={1.7} fill={palette.charcoal.shade} />
    </>
  );
}
