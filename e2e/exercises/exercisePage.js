const { strings } = require('../../src/translations');
const { exerciseSummaries } = require('../../src/exercises/registry');
const { expect, openTab } = require('../support/fixtures');
const { createTouch } = require('../support/touch');

const getPlayer = page => page.getByTestId('exercise-player');

const getExitButton = page =>
  getPlayer(page).getByRole('button', { name: 'Hold to leave' });

async function openExercise(page, title) {
  const { kind } = exerciseSummaries.find(
    ({ id }) => strings.exercises.byId[id].title === title,
  );
  const kindLabel = strings.exercises.kinds[kind];
  const kindChip = page.getByRole('radio', { name: kindLabel });
  const tile = page.getByRole('button', { name: title });
  const lastMountedTile = page
    .getByRole('button', { name: `, ${kindLabel}` })
    .last();

  if (!(await tile.isVisible())) {
    await openTab(page, 'Exercises');
    await kindChip.tap();
    await expect(kindChip).toBeChecked();
    // The grid mounts only the tiles near the viewport.
    await expect(async () => {
      if (!(await tile.isVisible())) {
        await lastMountedTile.scrollIntoViewIfNeeded();
      }
      expect(await tile.isVisible()).toBe(true);
    }).toPass();
  }
  await tile.tap();
  await expect(page.getByTestId('stage')).toBeVisible();
}

async function leaveExercise(page) {
  const touch = await createTouch(page);
  await touch.press(getExitButton(page));
  await expect(getPlayer(page)).toBeHidden();
  await touch.release();
}

/** Returns `getSoundNames()`, which resolves to the sounds that the page has played since this call. */
async function recordSounds(page) {
  const namesHandle = await page.evaluateHandle(() => {
    const names = [];
    window.addEventListener('soundplay', event => names.push(event.detail));
    return names;
  });
  return () => namesHandle.jsonValue();
}

module.exports = {
  getExitButton,
  getPlayer,
  leaveExercise,
  openExercise,
  recordSounds,
};
