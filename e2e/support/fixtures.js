const { test: baseTest, expect } = require('@playwright/test');

const tapButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).tap();

const openTab = (page, name) => page.getByRole('tab', { name }).tap();

/** Screens beneath the current one stay mounted, so plain text queries also match them. */
const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true });

/** Opens the app in `context` and signs `account` in, if there is one. */
async function launchApp(context, account) {
  await context.addInitScript(
    controls => {
      window.previewControls = controls;
    },
    { apiUrl: process.env.API_URL, login: account?.login ?? 'new' },
  );
  const page = await context.newPage();
  await page.goto('/phone');
  if (account) {
    await tapButton(page, 'Continue with Google');
    await expect(page.getByText('Continue with Google')).toBeHidden();
  }
  return page;
}

const test = baseTest.extend({
  /**
   * `openPhone(account, contextOptions)` opens the app in a browser context of its own and
   * signs `account` in; with no account it stays on Sign-in. An uncaught error fails the test.
   */
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (account, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      return launchApp(context, account);
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

module.exports = {
  expect,
  getVisibleText,
  launchApp,
  openTab,
  tapButton,
  test,
};
