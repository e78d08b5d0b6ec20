import { minTouchTarget } from '../../theme';
import { getPieceArea, getDistance, toRectProps } from '../geometry';
import { exerciseSummaries, loadExercise } from '../registry';
import { STAGE_HEIGHT, STAGE_WIDTH } from '../stage';
import { findDestinationId } from './hitTesting';
import { createBoardState } from './placements';

const dragParts = exerciseSummaries.flatMap(({ id }) =>
  loadExercise(id)
    .parts.filter(part => part.supplyArea)
    .map(part => [`${id} ${part.id}`, part]),
);

describe.each(dragParts)('%s', (_, part) => {
  const { pieces, targets } = part;

  test('has no target or pile smaller than a child’s touch target', () => {
    const areas = [
      ...targets.map(({ area }) => area),
      ...pieces.flatMap(({ pileArea }) => pileArea ?? []),
    ];

    expect(
      Math.min(...areas.flatMap(({ width, height }) => [width, height])),
    ).toBeGreaterThanOrEqual(minTouchTarget.child);
  });

  test('keeps loose pieces and piles a touch target apart', () => {
    const { supplyPoses } = createBoardState(part);
    const centers = [
      ...new Set(pieces.map(piece => piece.pileArea ?? supplyPoses[piece.id])),
    ];
    const distances = centers.flatMap((center, index) =>
      centers.slice(index + 1).map(other => getDistance(center, other)),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(minTouchTarget.child);
  });

  test('keeps every piece on the stage at every supply pose', () => {
    const overflowingRects = pieces
      .flatMap(piece =>
        (part.supplyPoses ?? [piece.supplyPose]).map(supplyPose =>
          toRectProps(getPieceArea(piece, supplyPose)),
        ),
      )
      .filter(
        ({ x, y, width, height }) =>
          x < 0 ||
          y < 0 ||
          x + width > STAGE_WIDTH ||
          y + height > STAGE_HEIGHT,
      );

    expect(overflowingRects).toEqual([]);
  });

  test('resolves the center of each target to that target', () => {
    expect(targets.map(({ area }) => findDestinationId(part, area))).toEqual(
      targets.map(({ id }) => id),
    );
  });

  test('labels every piece and target', () => {
    const unlabeledItems = [...pieces, ...targets].filter(
      ({ label }) => !label || label.includes('undefined'),
    );

    expect(unlabeledItems.map(({ id }) => id)).toEqual([]);
  });
});

test.each([
  ['fill-spindle-box', 45],
  ['lay-out-counters', 55],
])('%s has %i pieces in all', (exerciseId, expectedCount) => {
  expect(
    loadExercise(exerciseId).parts.flatMap(part => part.pieces),
  ).toHaveLength(expectedCount);
});

test.each([0, 0.5, 0.99])(
  'leaves no piece in its solved position when random returns %d',
  randomValue => {
    const [part] = loadExercise('order-seed-growth').parts;

    const { supplyPoses } = createBoardState(part, () => randomValue);

    expect(
      part.pieces.filter(
        (piece, index) => supplyPoses[piece.id] === part.supplyPoses[index],
      ),
    ).toEqual([]);
  },
);
