const { test } = require('../support/fixtures');
const { DISPLAYS, setDisplay } = require('./displays');
const { SCENARIOS } = require('./scenarios');
const { runScenario } = require('./steps');

const displayNames = process.env.DISPLAYS?.split(',') ?? Object.keys(DISPLAYS);
const colorSchemes = process.env.COLOR_SCHEMES?.split(',') ?? ['light', 'dark'];

async function captureState(page, stateName) {
  const hasFocusedInput = await page
    .locator('input:focus, textarea:focus')
    .isVisible();
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    for (const displayName of displayNames) {
      if (displayName !== 'keyboard' || hasFocusedInput) {
        await setDisplay(page, DISPLAYS[displayName]);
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
