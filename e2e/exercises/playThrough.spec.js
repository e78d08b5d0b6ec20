const { exerciseSummaries } = require('../../src/exercises/registry');
const { strings } = require('../../src/translations');
const { expect, tapButton } = require('../support/fixtures');
const { playDragParts } = require('./dragMoves');
const { dragSolutions } = require('./dragSolutions');
const { getPlayer, openExercise, recordSounds } = require('./exercisePage');
const { freehandSolutions } = require('./freehandSolutions');
const { test } = require('./sharedPhone');

const INSTRUMENT_IDS = ['play-bells', 'echo-drum-rhythm'];

const getTitle = exerciseId => strings.exercises.byId[exerciseId].title;

const restartExercise = page => tapButton(getPlayer(page), 'Again');

/** The trace, wipe and pour engines draw their progress as path data. */
const getStagePathData = page =>
  page
    .getByTestId('stage')
    .locator('path')
    .evaluateAll(paths => paths.map(path => path.getAttribute('d')));

test('every exercise is played below', () => {
  const playedIds = [
    ...Object.keys(dragSolutions),
    ...Object.keys(freehandSolutions),
    ...INSTRUMENT_IDS,
  ];

  expect(playedIds.sort()).toEqual(
    exerciseSummaries.map(({ id }) => id).sort(),
  );
});

for (const [exerciseId, movesByPart] of Object.entries(dragSolutions)) {
  test(`${exerciseId} plays to its end and restarts`, async ({ phone }) => {
    await openExercise(phone, getTitle(exerciseId));

    await playDragParts(phone, movesByPart);
    await expect(phone.getByTestId('exercise-end')).toBeVisible();

    await restartExercise(phone);
    await expect(phone.getByTestId('exercise-end')).toBeHidden();
    await expect(phone.getByTestId(/^placed-/)).toHaveCount(0);
    await expect(phone.getByTestId(/^loose-/).first()).toBeVisible();
  });
}

for (const [exerciseId, playToEnd] of Object.entries(freehandSolutions)) {
  test(`${exerciseId} plays to its end and restarts`, async ({ phone }) => {
    await openExercise(phone, getTitle(exerciseId));
    const initialPathData = await getStagePathData(phone);

    await playToEnd(phone);
    await expect(phone.getByTestId('exercise-end')).toBeVisible();
    expect(await getStagePathData(phone)).not.toEqual(initialPathData);

    await restartExercise(phone);
    await expect(phone.getByTestId('exercise-end')).toBeHidden();
    await expect.poll(() => getStagePathData(phone)).toEqual(initialPathData);
  });
}

test('play-bells sounds before and after a restart', async ({ phone }) => {
  await openExercise(phone, getTitle('play-bells'));
  const getSoundNames = await recordSounds(phone);

  await tapButton(phone, 'Low C bell');
  await expect.poll(getSoundNames).toEqual(['bell_c5']);

  await restartExercise(phone);
  await tapButton(phone, 'G bell');
  await expect.poll(getSoundNames).toEqual(['bell_c5', 'bell_g5']);
});

test('echo-drum-rhythm replays a rhythm until a restart clears it', async ({
  phone,
}) => {
  await openExercise(phone, getTitle('echo-drum-rhythm'));
  const getSoundNames = await recordSounds(phone);

  await tapButton(phone, 'High drum');
  await tapButton(phone, 'Hear the rhythm again');
  await expect.poll(getSoundNames).toEqual(['drum_high', 'drum_high']);

  await restartExercise(phone);
  await expect(
    phone.getByRole('button', { name: 'Hear the rhythm again' }),
  ).toBeDisabled();
});
