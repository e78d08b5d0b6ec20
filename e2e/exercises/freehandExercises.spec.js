const {
  insetOutlines,
} = require('../../src/exercises/engines/trace/insetOutlines');
const {
  sampleStroke,
} = require('../../src/exercises/engines/trace/strokeSampling');
const { createFamily } = require('../support/api');
const { expect, tapButton, test } = require('../support/fixtures');
const { createStageTouch } = require('../support/touch');
const { openExercise, recordSounds } = require('./exercisePage');
const { traceParts, traceSymbols } = require('./tracing');

async function wipeWindow(page) {
  const touch = await createStageTouch(page);
  for (const x of [75, 160, 245]) {
    await touch.drag({ x, y: 20 }, { x, y: 310 });
  }
}

async function polishShoe(page) {
  const touch = await createStageTouch(page);
  for (const y of [95, 155, 215]) {
    await touch.followPath([5, 315, 5, 315, 5, 315].map(x => ({ x, y })));
  }
}

async function pourWater(page) {
  const touch = await createStageTouch(page);
  await touch.press({ x: 90, y: 90 });
  await touch.move({ x: 200, y: 200 });
  await expect(page.getByTestId('exercise-end')).toBeVisible();
  await touch.release();
}

async function pourRiceByTaps(page) {
  const touch = await createStageTouch(page);
  await touch.tap({ x: 90, y: 320 });
  await touch.tap(page.getByRole('button', { name: 'Pour into the funnel' }));
}

const SOLUTIONS = {
  'Trace c, m, a, t': page => traceSymbols(page, 'cmat'),
  'Trace s, r, i, p': page => traceSymbols(page, 'srip'),
  'Trace b, f, o, g': page => traceSymbols(page, 'bfog'),
  'Trace h, j, u, l': page => traceSymbols(page, 'hjul'),
  'Trace d, w, e, n': page => traceSymbols(page, 'dwen'),
  'Trace k, q, v, x, y, z': page => traceSymbols(page, 'kqvxyz'),
  'Trace the numbers': page => traceSymbols(page, '1234567890'),
  'Draw around a shape': page =>
    traceParts(
      page,
      Object.values(insetOutlines).map(outline => [sampleStroke(outline)]),
    ),
  'Clean the window': wipeWindow,
  'Polish a shoe': polishShoe,
  'Pour up to the line': pourWater,
  'Rice through a funnel': pourRiceByTaps,
};

async function openPhoneAtExercise(openPhone, title) {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);
  await openExercise(phone, title);
  return phone;
}

/** Every engine draws its progress as path data. */
const getStagePathData = page =>
  page
    .getByTestId('stage')
    .locator('path')
    .evaluateAll(paths => paths.map(path => path.getAttribute('d')));

for (const [title, playToEnd] of Object.entries(SOLUTIONS)) {
  test(`"${title}" plays to its end and restarts`, async ({ openPhone }) => {
    const phone = await openPhoneAtExercise(openPhone, title);
    const initialPathData = await getStagePathData(phone);

    await playToEnd(phone);
    await expect(phone.getByTestId('exercise-end')).toBeVisible();
    expect(await getStagePathData(phone)).not.toEqual(initialPathData);

    await tapButton(phone, 'Again');
    await expect(phone.getByTestId('exercise-end')).toBeHidden();
    expect(await getStagePathData(phone)).toEqual(initialPathData);
  });
}

test('"Play the bells" sounds before and after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhoneAtExercise(openPhone, 'Play the bells');
  const soundNames = await recordSounds(phone);

  await tapButton(phone, 'Low C bell');
  await expect.poll(() => soundNames).toEqual(['bell_c5']);

  await tapButton(phone, 'Again');
  await tapButton(phone, 'G bell');
  await expect.poll(() => soundNames).toEqual(['bell_c5', 'bell_g5']);
});

test('"Drum it back" replays a rhythm until a restart clears it', async ({
  openPhone,
}) => {
  const phone = await openPhoneAtExercise(openPhone, 'Drum it back');
  const soundNames = await recordSounds(phone);

  await tapButton(phone, 'High drum');
  await tapButton(phone, 'Hear the rhythm again');
  await expect.poll(() => soundNames).toEqual(['drum_high', 'drum_high']);

  await tapButton(phone, 'Again');
  await expect(
    phone.getByRole('button', { name: 'Hear the rhythm again' }),
  ).toBeDisabled();
});
