const { test } = require('../support/fixtures');
const { DISPLAYS, setDisplay, waitForLayout } = require('./displays');
const { SCENARIOS } = require('./scenarios');
const { runScenario } = require('./steps');

const displayNames = process.env.DISPLAYS?.split(',') ?? Object.keys(DISPLAYS);
const colorSchemes = process.env.COLOR_SCHEMES?.split(',') ?? ['light', 'dark'];

/** react-native-web blurs the input when a resize scrolls a list with `keyboardDismissMode`, even a covered one. */
async function restoreFocus(page, input) {
  if (input) {
    await input.focus();
    await waitForLayout(page);
  }
}

async function captureState(page, stateName) {
  const [focusedInput] = await page
    .locator('input:focus, textarea:focus')
    .elementHandles();
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    for (const displayName of displayNames) {
      if (displayName !== 'keyboard' || focusedInput) {
        await setDisplay(page, DISPLAYS[displayName]);
        await restoreFocus(page, focusedInput);
        await page.screenshot({
          path: `screenshots/${displayName}-${colorScheme}/${stateName}.png`,
        });
      }
    }
  }
  await setDisplay(page, DISPLAYS.phone);
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(scenarioName, ({ openPhone }) =>
    runScenario(scenario, {
      openPhone,
      display: DISPLAYS.phone,
      onState: captureState,
    }),
  );
}
