const { createFamily } = require('../support/api');
const { expect, launchApp, test: baseTest } = require('../support/fixtures');
const { getPlayer, leaveExercise } = require('./exercisePage');

// Launching the app costs more CPU than playing most exercises, so a worker's tests share
// one phone. Playwright replaces the worker, and with it the phone, after a failure.
const test = baseTest.extend({
  workerPhone: [
    async ({ browser }, provideFixture, { project }) => {
      const context = await browser.newContext({
        ...project.use,
        reducedMotion: 'reduce',
      });
      context.setDefaultTimeout(project.use.actionTimeout);
      const { owner } = await createFamily();
      await provideFixture(await launchApp(context, owner));
      await context.close();
    },
    { scope: 'worker' },
  ],

  /** A signed-in phone with reduced motion and no open exercise. An uncaught error fails the test. */
  phone: async ({ workerPhone }, provideFixture) => {
    await provideFixture(workerPhone);

    if (await getPlayer(workerPhone).isVisible()) {
      await leaveExercise(workerPhone);
    }
    expect(await workerPhone.pageErrors()).toEqual([]);
  },
});

module.exports = { test };
