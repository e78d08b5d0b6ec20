import { Ellipse } from 'react-native-svg';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { PairMatchEngine } from '../engines/pairMatch/PairMatchEngine';
import { createArea, splitArea } from '../geometry';
import { lightenColor, Positioned, Recess, Slab, Tray } from '../materials';
import { householdObjects, Solid, SolidSilhouette } from './drawings/solids';

const { names } = strings.materials;

const FORMS = Object.keys(householdObjects);
const PAIR_OFFSET = 35;
const supplyArea = createArea(6, 306, 308, 92);
const alcoveAreas = splitArea(createArea(3, 0, 314, 302), 4, 2);

function CastShadow({ form }) {
  return (
    <Positioned y={-61} scale={0.82}>
      <SolidSilhouette form={form} fill={palette.walnut.shade} opacity={0.5} />
    </Positioned>
  );
}

function Alcove({ form }) {
  return (
    <>
      <Slab area={{ width: 151, height: 146 }} />
      <Recess
        area={createArea(-70, -68, 140, 124)}
        color={lightenColor(palette.yellow, 0.55)}
      />
      <Ellipse
        cy={-14}
        rx={66}
        ry={48}
        fill={palette.cream.base}
        opacity={0.55}
      />
      <Positioned x={-PAIR_OFFSET} y={29}>
        <CastShadow form={form} />
        {householdObjects[form].drawing}
      </Positioned>
    </>
  );
}

function Thumbnail() {
  return (
    <>
      <Positioned x={-33} y={-40} scale={1.2}>
        {householdObjects.cone.drawing}
      </Positioned>
      <Positioned x={33} y={-39} scale={1.2}>
        <Solid form="cone" />
      </Positioned>
    </>
  );
}

export const definition = {
  Engine: PairMatchEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    {
      id: 'solids',
      background: (
        <>
          {FORMS.map((form, index) => (
            <Positioned key={form} {...alcoveAreas[index]}>
              <Alcove form={form} />
            </Positioned>
          ))}
          <Tray area={supplyArea} />
        </>
      ),
      supplyArea,
      supplyPoses: splitArea(createArea(14, 308, 292, 86), 4),
      pieces: FORMS.map(form => ({
        id: form,
        value: form,
        label: names[form],
        width: 62,
        height: 64,
        drawing: <Solid form={form} />,
        silhouette: <SolidSilhouette form={form} />,
        backdrop: <CastShadow form={form} />,
      })),
      targets: FORMS.map((form, index) => {
        const area = alcoveAreas[index];
        return {
          id: form,
          value: form,
          label: names[householdObjects[form].name],
          area,
          pose: { x: area.x + PAIR_OFFSET, y: area.y + 29 },
        };
      }),
    },
  ],
};
