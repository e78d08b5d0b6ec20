import { Horse } from '../../illustrations/sprites';
import { strings } from '../../translations';
import { PairMatchEngine } from '../engines/pairMatch/PairMatchEngine';
import { createArea, splitArea } from '../geometry';
import { Clipped, feltColors, Positioned, Slab } from '../materials';
import { animalScenes } from './drawings/animalScenes';
import { Foal } from './drawings/youngAnimals';

const { names } = strings.materials;

const PARENTS = Object.keys(animalScenes);
const sceneArea = createArea(0, 0, 200, 88);
const parentArea = createArea(0, 0, 117, 88);
const youngArea = createArea(116, 0, 84, 88);
const matArea = createArea(4, 2, 214, 396);
const supplyArea = createArea(223, 2, 93, 396);
const rowAreas = splitArea(createArea(4, 6, 214, 384), 4, 1);

/** The portion `area` of a scene, centered on the origin. */
function SceneCard({ parent, area }) {
  return (
    <Positioned x={-area.x} y={-area.y}>
      <Clipped area={sceneArea} radius={9}>
        <Clipped area={area}>{animalScenes[parent].drawing}</Clipped>
      </Clipped>
    </Positioned>
  );
}

function getCardPose(rowArea, cardArea) {
  return { x: rowArea.x + cardArea.x - sceneArea.x, y: rowArea.y };
}

export const definition = {
  Engine: PairMatchEngine,
  thumbnail: [
    { sprite: Horse, x: -24, scale: 1.3 },
    { sprite: Foal, x: 42, flipped: true },
  ],
  parts: [
    {
      id: 'farm',
      background: (
        <>
          <Slab area={matArea} />
          {PARENTS.map((parent, index) => (
            <Positioned
              key={parent}
              {...getCardPose(rowAreas[index], parentArea)}
            >
              <SceneCard parent={parent} area={parentArea} />
            </Positioned>
          ))}
          <Slab area={supplyArea} color={feltColors.linen} />
        </>
      ),
      supplyArea,
      supplyPoses: rowAreas.map(({ y }, index) => ({
        x: supplyArea.x,
        y,
        rotation: index % 2 ? 4 : -4,
        scale: 0.88,
      })),
      pieces: PARENTS.map(parent => {
        const { youngName } = animalScenes[parent];
        return {
          id: youngName,
          value: parent,
          label: names[youngName],
          width: youngArea.width,
          height: youngArea.height,
          drawing: <SceneCard parent={parent} area={youngArea} />,
        };
      }),
      targets: PARENTS.map((parent, index) => ({
        id: parent,
        value: parent,
        label: names[parent],
        area: rowAreas[index],
        pose: getCardPose(rowAreas[index], youngArea),
      })),
    },
  ],
};
