const {
  sampleGlyph,
} = require('../../src/exercises/engines/trace/strokeSampling');
const { createFamily } = require('../support/api');
const { expect } = require('../support/fixtures');
const {
  createStageTouch,
  createTouch,
  getCenter,
} = require('../support/touch');
const { openExercise } = require('./exercisePage');
const { test } = require('./sharedPhone');

async function openInsets(phone) {
  await openExercise(phone, 'Shapes and frames');
  return {
    touch: await createTouch(phone),
    circle: phone.getByTestId('piece-circle'),
    supplyRegion: phone.getByTestId('loose-circle'),
    frame: phone.getByTestId('target-circle'),
  };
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

test('a finger resting on one piece does not disturb the drag of another', async ({
  phone,
}) => {
  const { touch, circle, supplyRegion, frame } = await openInsets(phone);

  await touch.press(phone.getByTestId('loose-oval'), 1);
  await touch.drag(supplyRegion, frame);
  await touch.release(1);

  await expectDrawnAt(circle, frame);
  await expect(phone.getByTestId(/^placed-/)).toHaveCount(1);
});

test('an interrupted drag animates the piece back to the tray', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const { touch, circle, supplyRegion, frame } = await openInsets(
    await openPhone(owner),
  );
  await touch.press(supplyRegion);
  await touch.move(frame);
  await expectDrawnAt(circle, frame);

  await touch.cancel();

  await expectDrawnAt(circle, supplyRegion);
});

test('tap, then tap, places a piece', async ({ phone }) => {
  const { touch, circle, supplyRegion, frame } = await openInsets(phone);

  await touch.tap(supplyRegion);
  await expect(supplyRegion).toHaveAttribute('aria-selected', 'true');
  await touch.tap(frame);

  await expectDrawnAt(circle, frame);
});

test('a resting second finger does not disturb a trace', async ({ phone }) => {
  await openExercise(phone, 'Trace c, m, a, t');
  const touch = await createStageTouch(phone);

  await touch.press({ x: 290, y: 380 }, 1);
  await touch.followPath(
    sampleGlyph('c')[0].filter((_, index) => index % 5 === 0),
  );
  await touch.release(1);

  await expect(phone.getByTestId('part-end')).toBeVisible();
});
