// Renders screenshots/screens.png, the picture at the top of the README.
const sharp = require('sharp');
const { test } = require('../support/fixtures');
const { DISPLAYS, waitForLayout } = require('./displays');
const { SCENARIOS } = require('./scenarios');
const { runScenario } = require('./steps');

const COLOR_SCHEMES = {
  Today: 'light',
  ActivityDetail: 'light',
  Journal: 'light',
  Exercise: 'light',
  Catalog: 'dark',
};
const DISPLAY = {
  ...DISPLAYS.phone,
  height: 800,
  insets: { top: 20, bottom: 16 },
};
const STYLE = `
  body { display: flex; gap: 28px; width: max-content; margin: 0; padding: 36px; background: #E7E2DA; }
  img { width: ${DISPLAY.width}px; border-radius: 36px; }`;

test.use({ deviceScaleFactor: 2 });

test('overview', async ({ openPhone, page: compositePage }) => {
  const images = {};
  async function captureState(page, stateName) {
    if (stateName in COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme: COLOR_SCHEMES[stateName] });
      await waitForLayout(page);
      images[stateName] = (await page.screenshot()).toString('base64');
    }
  }
  await runScenario(SCENARIOS.sampleFamily, {
    openPhone,
    display: DISPLAY,
    onState: captureState,
  });

  const imageTags = Object.keys(COLOR_SCHEMES).map(
    stateName => `<img src="data:image/png;base64,${images[stateName]}">`,
  );
  await compositePage.setViewportSize({ width: 2200, height: 900 });
  await compositePage.setContent(
    `<!doctype html><meta name="viewport" content="width=device-width"><style>${STYLE}</style>${imageTags.join('')}`,
  );
  const composite = await compositePage.locator('body').screenshot();
  await sharp(composite)
    .resize({ width: 2400 })
    .png({ palette: true, dither: 0 })
    .toFile('screenshots/screens.png');
});
