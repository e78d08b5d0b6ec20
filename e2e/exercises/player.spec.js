const {
  sampleGlyph,
} = require('../../src/exercises/engines/trace/strokeSampling');
const { createFamily } = require('../support/api');
const {
  expect,
  getVisibleText,
  openTab,
  tapButton,
  test,
} = require('../support/fixtures');
const { createStageTouch, createTouch } = require('../support/touch');
const {
  getExitButton,
  getPlayer,
  leaveExercise,
  openExercise,
} = require('./exercisePage');
const { traceSymbols } = require('./tracing');

async function openSignedInPhone(openPhone, contextOptions) {
  const { owner } = await createFamily();
  return openPhone(owner, contextOptions);
}

test('acceptance check 10: a finished counting exercise shows no score or reward, and "Again" restarts it', async ({
  openPhone,
}) => {
  const phone = await openSignedInPhone(openPhone);
  await openExercise(phone, 'Trace the numbers');

  await traceSymbols(phone, '1234567890');

  await expect(phone.getByTestId('exercise-end')).toContainText(
    'Now try it for real',
  );
  const textOutsidePictures = getPlayer(phone)
    .getByText(/\w/)
    .and(phone.locator(':not(svg *)'));
  expect(await textOutsidePictures.allInnerTexts()).toEqual([
    'Hold to leave',
    'With an adult',
    'Trace the numbers',
    'Say: “This is zero. There are no beads at all.”',
    'Now try it for real',
    expect.stringMatching(/numerals|numbers/i),
    'Again',
  ]);

  await tapButton(phone, 'Again');

  await expect(phone.getByTestId('exercise-end')).toBeHidden();
  await expect(
    getPlayer(phone).getByRole('radio', { name: '1' }),
  ).toBeChecked();
});

test('a child under three has no Exercises tab', async ({ openPhone }) => {
  const { owner } = await createFamily({ ageMonths: 20 });
  const phone = await openPhone(owner);

  await expect(getVisibleText(phone, 'Mira').first()).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Exercises' })).toBeHidden();
});

test('the grid filters by kind', async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone);
  await openTab(phone, 'Exercises');

  await phone.getByRole('radio', { name: 'Music' }).tap();

  await expect(phone.getByRole('button', { name: /, Music$/ })).toHaveCount(5);
  await expect(phone.getByRole('button', { name: /, Letters$/ })).toHaveCount(
    0,
  );
});

test('a tap on the exit does not leave', async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone);
  await openExercise(phone, 'Trace c, m, a, t');
  await phone.clock.install();

  await getExitButton(phone).tap();
  await phone.clock.fastForward(5000);

  await expect(getPlayer(phone)).toBeVisible();
});

test('holding the exit shows progress', async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone);
  await openExercise(phone, 'Trace c, m, a, t');
  const touch = await createTouch(phone);
  await phone.getByTestId('exit-progress').evaluate(fill => {
    window.fillWidths = [];
    new MutationObserver(() =>
      window.fillWidths.push(parseFloat(fill.style.width)),
    ).observe(fill, { attributes: true });
  });

  await touch.press(getExitButton(phone));
  await expect(getPlayer(phone)).toBeHidden();

  const fillWidths = await phone.evaluate(() => window.fillWidths);
  expect(
    fillWidths.some(percentage => percentage > 0 && percentage < 100),
  ).toBe(true);
});

test('the related activity becomes a link only after the exit', async ({
  openPhone,
}) => {
  const phone = await openSignedInPhone(openPhone);
  await openExercise(phone, 'Pour up to the line');
  await expect(phone.getByRole('link')).toHaveCount(0);

  await leaveExercise(phone);
  await phone.getByRole('link', { name: /^Try it with real materials/ }).tap();

  await expect(
    phone.getByRole('heading', { name: 'Pouring water up to a line' }),
  ).toBeVisible();
});

test('the last-opened date survives a restart', async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone);
  await openExercise(phone, 'Trace c, m, a, t');
  await leaveExercise(phone);

  await phone.reload();
  await openTab(phone, 'Exercises');

  await expect(
    phone.getByRole('button', { name: 'Trace c, m, a, t' }),
  ).toContainText('Opened');
});

test('an exercise opens and plays to its end offline', async ({
  openPhone,
}) => {
  const phone = await openSignedInPhone(openPhone);
  await expect(phone.getByRole('tab', { name: 'Exercises' })).toBeVisible();
  await phone.context().setOffline(true);

  await openExercise(phone, 'Trace h, j, u, l');
  await traceSymbols(phone, 'hjul');

  await expect(phone.getByTestId('exercise-end')).toBeVisible();
});

test('a resting second finger does not disturb a trace', async ({
  openPhone,
}) => {
  const phone = await openSignedInPhone(openPhone);
  await openExercise(phone, 'Trace c, m, a, t');
  const touch = await createStageTouch(phone);

  await touch.press({ x: 290, y: 380 }, 1);
  await touch.followPath(
    sampleGlyph('c')[0].filter((_, index) => index % 5 === 0),
  );

  await expect(phone.getByTestId('part-end')).toBeVisible();
});

test('the smallest phone leaves the stage its full size', async ({
  openPhone,
}) => {
  const statusBarHeight = 20;
  const phone = await openSignedInPhone(openPhone, {
    viewport: { width: 320, height: 568 - statusBarHeight },
  });

  await openExercise(phone, 'Trace c, m, a, t');

  expect(await phone.getByTestId('stage').boundingBox()).toMatchObject({
    width: 320,
    height: 400,
  });
});
