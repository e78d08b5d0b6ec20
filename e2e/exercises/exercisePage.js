const { strings } = require('../../src/translations');
const { exerciseSummaries } = require('../../src/exercises/registry');
const { expect, openTab } = require('../support/fixtures');
const { createTouch } = require('../support/touch');

const getPlayer = page => page.getByTestId('exercise-player');

const getExitButton = page =>
  page.getByRole('button', { name: 'Hold to leave' });

/** Filters the grid first, because it renders only the tiles near the viewport. */
async function openExercise(page, title) {
  const { kind } = exerciseSummaries.find(
    ({ id }) => strings.exercises.byId[id].title === title,
  );
  await openTab(page, 'Exercises');
  await page.getByRole('radio', { name: strings.exercises.kinds[kind] }).tap();
  await page.getByRole('button', { name: title }).tap();
  await expect(page.getByTestId('stage')).toBeVisible();
}

async function leaveExercise(page) {
  const touch = await createTouch(page);
  await touch.press(getExitButton(page));
  await expect(getPlayer(page)).toBeHidden();
  await touch.release();
}

/** Returns an array that receives the name of each sound that the page plays from now on. */
async function recordSounds(page) {
  const soundNames = [];
  await page.exposeFunction('recordSound', name => soundNames.push(name));
  await page.evaluate(() =>
    window.addEventListener('soundplay', event =>
      window.recordSound(event.detail),
    ),
  );
  return soundNames;
}

module.exports = {
  getExitButton,
  getPlayer,
  leaveExercise,
  openExercise,
  recordSounds,
};
