const { strings } = require('../../src/translations');
const { createFamily } = require('../support/api');
const { expect, tapButton, test } = require('../support/fixtures');
const { createTouch, getCenter } = require('../support/touch');
const { getLoosePiece, getTarget, playMoves } = require('./dragMoves');
const { dragSolutions } = require('./dragSolutions');
const { openExercise } = require('./exercisePage');

async function startExercise(openPhone, exerciseId, contextOptions) {
  const { owner } = await createFamily();
  const phone = await openPhone(owner, contextOptions);
  await openExercise(phone, strings.exercises.byId[exerciseId].title);
  return { phone, touch: await createTouch(phone) };
}

async function expectDrawnAt(piece, target) {
  const expectedCenter = await getCenter(target);
  await expect
    .poll(() => getCenter(piece))
    .toEqual({
      x: expect.closeTo(expectedCenter.x, 0),
      y: expect.closeTo(expectedCenter.y, 0),
    });
}

for (const [exerciseId, movesByPart] of Object.entries(dragSolutions)) {
  test(`${exerciseId} plays to its end and restarts`, async ({ openPhone }) => {
    const { phone, touch } = await startExercise(openPhone, exerciseId);
    const placedPieces = phone.getByTestId(/^placed-/);

    for (const [partIndex, moves] of movesByPart.entries()) {
      if (partIndex > 0) {
        await tapButton(phone, 'Next');
        await expect(placedPieces).toHaveCount(0);
      }
      await playMoves(phone, touch, moves);
    }
    await expect(phone.getByTestId('exercise-end')).toBeVisible();

    await tapButton(phone, 'Again');
    await expect(phone.getByTestId('exercise-end')).toBeHidden();
    await expect(placedPieces).toHaveCount(0);
    await expect(phone.getByTestId(/^loose-/).first()).toBeVisible();
  });
}

test('a finger resting on one piece does not disturb the drag of another', async ({
  openPhone,
}) => {
  const { phone, touch } = await startExercise(
    openPhone,
    'fit-geometric-insets',
  );

  await touch.press(getLoosePiece(phone, 'oval'), 1);
  await touch.drag(getLoosePiece(phone, 'circle'), getTarget(phone, 'circle'));

  await expectDrawnAt(
    phone.getByTestId('piece-circle'),
    getTarget(phone, 'circle'),
  );
  await expect(phone.getByTestId(/^placed-/)).toHaveCount(1);
});

test('an interrupted drag returns the piece to the tray', async ({
  openPhone,
}) => {
  const { phone, touch } = await startExercise(
    openPhone,
    'fit-geometric-insets',
  );
  const circle = phone.getByTestId('piece-circle');
  await touch.press(getLoosePiece(phone, 'circle'));
  await touch.move(getTarget(phone, 'circle'));
  await expectDrawnAt(circle, getTarget(phone, 'circle'));

  await touch.cancel();

  await expectDrawnAt(circle, getLoosePiece(phone, 'circle'));
});

test('tap, then tap, places a piece with reduced motion', async ({
  openPhone,
}) => {
  const { phone, touch } = await startExercise(
    openPhone,
    'fit-geometric-insets',
    { reducedMotion: 'reduce' },
  );

  await touch.tap(getLoosePiece(phone, 'circle'));
  await expect(getLoosePiece(phone, 'circle')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await touch.tap(getTarget(phone, 'circle'));

  await expectDrawnAt(
    phone.getByTestId('piece-circle'),
    getTarget(phone, 'circle'),
  );
});
