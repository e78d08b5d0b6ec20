const { openTab, tapButton } = require('../support/fixtures');

const getNoteField = page => page.getByLabel('Note', { exact: true });

/** Opens the note form from the Journal tab and types `note`. */
async function startNote(page, note) {
  await openTab(page, 'Journal');
  await tapButton(page, 'Write a note');
  await getNoteField(page).fill(note);
}

/** Taps a photo button, and resolves with the file chooser that replaces the camera or the library. */
async function openPhotoPicker(page, buttonName) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  return fileChooserPromise;
}

async function openWeeklyReview(page) {
  await openTab(page, 'Journal');
  await tapButton(page, /^Look back on this week/);
}

module.exports = { getNoteField, openPhotoPicker, openWeeklyReview, startNote };
