const fs = require('node:fs');
const path = require('node:path');
const { minTouchTarget } = require('../../src/theme/layout');
const { addShelfItem, createFamily } = require('../support/api');
const {
  expect,
  getVisibleText,
  tapButton,
  test,
} = require('../support/fixtures');
const {
  findBrokenWords,
  findSmallControls,
  findUnlabeledControls,
} = require('./audits');
const { DISPLAYS, setDisplay } = require('./displays');
const { SCENARIOS } = require('./scenarios');
const { runScenario } = require('./steps');

const { freePlan, onboarding, sampleFamily } = SCENARIOS;
const AUDITED_SCENARIOS = { freePlan, onboarding, sampleFamily };

async function expectReachableControls(container) {
  const controls = container.getByRole('button', {
    name: /^(Back|Close|Save|Continue|Add child|Join family)$/,
  });
  for (const control of await controls.all()) {
    await expect.soft(control).toBeInViewport({ ratio: 0.99 });
  }
}

/** `preventScroll` leaves it to the app to bring each field into view. */
async function expectVisibleFocusedFields(container) {
  for (const field of await container.getByRole('textbox').all()) {
    await expect(async () => {
      await field.evaluate(element => element.focus({ preventScroll: true }));
      await expect(field).toBeInViewport({ ratio: 0.99, timeout: 1000 });
    }).toPass({ timeout: 20000 });
  }
}

async function auditScreen(page) {
  expect.soft(await page.evaluate(findUnlabeledControls)).toEqual([]);
  expect
    .soft(await page.evaluate(findSmallControls, minTouchTarget.adult))
    .toEqual([]);
  expect.soft(await page.evaluate(findBrokenWords)).toEqual([]);

  const sheet = page.getByRole('dialog');
  const container = (await sheet.isVisible()) ? sheet : page;
  await expectReachableControls(container);
  await expectVisibleFocusedFields(container);
}

test('the audited scenarios open every screen', () => {
  const stateNames = Object.values(AUDITED_SCENARIOS).flatMap(({ states }) =>
    Object.keys(states),
  );
  const screenNames = fs
    .readdirSync(path.join(__dirname, '../../src/screens'))
    .map(directoryName => directoryName.replace(/Screen$/, ''));

  expect(screenNames.filter(name => !stateNames.includes(name))).toEqual([]);
});

// One pass makes all the checks, because opening the screens takes most of the time.
for (const [scenarioName, scenario] of Object.entries(AUDITED_SCENARIOS)) {
  test(`${scenarioName}: controls have a role, a label and 44 points, and stay reachable at 200% text above a keyboard`, ({
    openPhone,
  }) => {
    test.slow();
    return runScenario(scenario, {
      openPhone,
      display: DISPLAYS.keyboard,
      onState: auditScreen,
    });
  });
}

test('safety notes are complete at 200% text on a 320-point screen', async ({
  openPhone,
}) => {
  const { owner, child } = await createFamily();
  const { activities } = await owner.request('GET', '/catalog');
  const { id, title, safety } = activities.find(
    activity => activity.id === 'pouring-water',
  );
  await addShelfItem(owner, child, id);
  const phone = await openPhone(owner);
  await setDisplay(phone, DISPLAYS['large-text']);

  await tapButton(phone, title);

  expect(safety).not.toHaveLength(0);
  for (const note of safety.map(text => getVisibleText(phone, text))) {
    await note.evaluate(element => element.scrollIntoView({ block: 'end' }));
    await expect(note).toHaveCSS('font-size', '28px');
    await expect(note).toHaveCSS('overflow', 'visible');
    await expect(note).toBeInViewport({ ratio: 0.99 });
  }
});

test('a note starts from Today without scrolling on a 320×568 screen', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);

  await setDisplay(phone, DISPLAYS['large-text']);

  await expect(
    phone.getByRole('button', { name: 'New note' }),
  ).toBeInViewport();
});
