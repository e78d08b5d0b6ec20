const { strings } = require('../../src/translations');
const { createFamily } = require('../support/api');
const {
  expect,
  getVisibleText,
  openTab,
  tapButton,
} = require('../support/fixtures');
const { createTouch } = require('../support/touch');
const { playDragParts } = require('./dragMoves');
const { dragSolutions } = require('./dragSolutions');
const {
  getExitButton,
  getPlayer,
  leaveExercise,
  openExercise,
} = require('./exercisePage');
const { test } = require('./sharedPhone');

async function openSignedInPhone(openPhone, contextOptions) {
  const { owner } = await createFamily();
  return openPhone(owner, contextOptions);
}

test('acceptance check 10: a finished counting exercise shows no score or reward, and "Again" restarts it', async ({
  phone,
}) => {
  await openExercise(phone, 'Red and blue rods');

  await playDragParts(phone, dragSolutions['order-number-rods']);

  await expect(phone.getByTestId('exercise-end')).toContainText(
    'Now try it for real',
  );
  const textOutsidePictures = getPlayer(phone)
    .getByText(/\w/)
    .and(phone.locator(':not(svg *)'));
  expect(await textOutsidePictures.allInnerTexts()).toEqual([
    'Hold to leave',
    'With an adult',
    'Red and blue rods',
    strings.exercises.byId['order-number-rods'].adultLine,
    'Now try it for real',
    expect.stringMatching(/rods/i),
    'Again',
  ]);

  await tapButton(phone, 'Again');

  await expect(phone.getByTestId('exercise-end')).toBeHidden();
  await expect(
    getPlayer(phone).getByRole('img', {
      name: strings.exercises.partPosition(1, 3),
    }),
  ).toBeVisible();
});

test('a child under three has no Exercises tab', async ({ openPhone }) => {
  const { owner } = await createFamily({ ageMonths: 20 });
  const phone = await openPhone(owner);

  await expect(getVisibleText(phone, 'Mira').first()).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Exercises' })).toBeHidden();
});

test('the grid filters by kind', async ({ phone }) => {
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

test('holding the exit shows progress', async ({ phone }) => {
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

  await openExercise(phone, 'Solids around the house');
  await playDragParts(phone, dragSolutions['match-solids-to-objects']);

  await expect(phone.getByTestId('exercise-end')).toBeVisible();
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
