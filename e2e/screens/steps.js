// Each function returns a step, `(page, records) => Promise`. `records` is the result of the scenario's `createRecords`.
const sharp = require('sharp');
const { openPhotoPicker } = require('../journal/journalPage');
const api = require('../support/api');
const { getVisibleText, test } = require('../support/fixtures');
const { setDisplay, waitForLayout } = require('./displays');

const tapRole = (role, name) => page =>
  page.getByRole(role, { name, exact: true }).last().tap();

const tap = name => tapRole('button', name);
const tapTab = name => tapRole('tab', name);
const tapOption = name => tapRole('radio', name);
const tapSwitch = name => tapRole('switch', name);

const getField = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

const fill = (label, text) => page => getField(page, label).fill(text);
const focusField = label => page => getField(page, label).focus();

const waitForText = text => page =>
  getVisibleText(page, text).first().waitFor();

const scrollToText = text => page =>
  getVisibleText(page, text).scrollIntoViewIfNeeded();

const waitForSkeleton = () => page =>
  page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();

const setControl = (name, value) => page =>
  page.evaluate(
    controls => {
      Object.assign(window.previewControls, controls);
    },
    { [name]: value },
  );

const signInAs = accountName => async (page, records) => {
  await setControl('login', records[accountName].login)(page);
  await tap('Continue with Google')(page);
  await page.getByText('Continue with Google').waitFor({ state: 'hidden' });
};

const setOffline = isOffline => page => page.context().setOffline(isOffline);

const restartApp = () => page => page.reload();

const interceptRequests = (path, handleRoute) => page =>
  page.route(`${process.env.API_URL}${path}*`, handleRoute);

const suspendRequests = path => interceptRequests(path, () => {});

const rejectRequests = (path, status = 503, code = 'service_unavailable') =>
  interceptRequests(path, route => route.fulfill({ status, json: { code } }));

const restoreRequests = () => page =>
  page.unrouteAll({ behavior: 'ignoreErrors' });

const lapsePlus =
  () =>
  (_page, { owner }) =>
    api.lapsePlus(owner);

const deleteObservation =
  () =>
  (_page, { owner, observation }) =>
    owner.request('DELETE', `/observations/${observation.id}`);

const createJpeg = () =>
  sharp({
    create: { width: 1600, height: 1200, channels: 3, background: '#8FB7A0' },
  })
    .jpeg()
    .toBuffer();

const attachPhoto = () => async page => {
  const fileChooser = await openPhotoPicker(page, 'Choose a photo');

  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await waitForText('Remove the photo')(page);
};

/** Runs a scenario in a new phone, and awaits `onState(page, stateName)` in each of its states. */
async function runScenario(
  { createRecords, states },
  { openPhone, display, onState },
) {
  const records = await createRecords();
  const page = await openPhone(null, { reducedMotion: 'reduce' });
  await setDisplay(page, display);
  for (const [stateName, steps] of Object.entries(states)) {
    await test.step(stateName, async () => {
      for (const runStep of steps) {
        await runStep(page, records);
      }
      await waitForLayout(page);
      await onState(page, stateName);
    });
  }
}

module.exports = {
  attachPhoto,
  createJpeg,
  deleteObservation,
  fill,
  focusField,
  interceptRequests,
  lapsePlus,
  rejectRequests,
  restartApp,
  restoreRequests,
  runScenario,
  scrollToText,
  setControl,
  setOffline,
  signInAs,
  suspendRequests,
  tap,
  tapOption,
  tapSwitch,
  tapTab,
  waitForSkeleton,
  waitForText,
};
