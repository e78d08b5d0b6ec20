const {
  addChild,
  addMember,
  addObservation,
  createFamily,
  grantPlus,
  lapsePlus,
  listRecords,
} = require('./support/api');
const {
  expect,
  getVisibleText,
  openTab,
  tapButton,
  test,
} = require('./support/fixtures');

const getHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

async function findActivity(account, { isFree }) {
  const { activities } = await account.request('GET', '/catalog');
  return activities.find(
    activity => activity.environment === '3-6' && activity.isFree === isFree,
  );
}

async function openActivity(page, { title }) {
  await openTab(page, 'Activities');
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button', { name: `${title},` }).tap();
}

test('acceptance check 2: a second child without Plus opens the Paywall and is not created', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner);

  await openTab(page, 'Family');
  await tapButton(page, 'Add a child');

  await expect(getHeading(page, 'Room for every child')).toBeVisible();
  expect(await listRecords(owner, 'child')).toHaveLength(1);
});

test('acceptance check 3: a locked activity opens after a purchase on its Paywall', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const activity = await findActivity(owner, { isFree: false });
  const page = await openPhone(owner);

  await openActivity(page, activity);
  await expect(page.getByText('$4.99 a month')).toBeVisible();
  await tapButton(page, 'Subscribe');

  await expect(getHeading(page, activity.title)).toBeVisible();
  await expect(getHeading(page, 'You will need')).toBeVisible();
});

test('acceptance check 5: a member opens a Plus activity on the owner’s subscription', async ({
  openPhone,
}) => {
  const { owner, family } = await createFamily();
  await grantPlus(owner);
  const activity = await findActivity(owner, { isFree: false });
  const page = await openPhone(await addMember(family));

  await openActivity(page, activity);

  await expect(page.getByText(activity.steps[0])).toBeVisible();
});

test('acceptance check 6: after a lapse all records remain, the second child is read-only and free activities open', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  await grantPlus(owner);
  await addObservation(owner, await addChild(owner, { name: 'Theo' }), {
    note: 'Carried the tray alone.',
  });
  const freeActivity = await findActivity(owner, { isFree: true });
  const page = await openPhone(owner);

  await page.evaluate(() => window.previewControls.lapseSubscription());

  await tapButton(page, 'Switch child, Mira selected');
  await expect(page.getByRole('radio', { name: 'Theo' })).toContainText(
    'Read-only',
  );
  await expect(page.getByRole('radio', { name: 'Mira' })).not.toContainText(
    'Read-only',
  );
  await page.getByRole('radio', { name: 'Theo' }).tap();
  await openTab(page, 'Journal');
  await expect(getVisibleText(page, 'Carried the tray alone.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Write a note' })).toBeHidden();
  await openActivity(page, freeActivity);
  await expect(page.getByText(freeActivity.steps[0])).toBeVisible();
});

test('Plus and its lapse reach another member’s phone live', async ({
  openPhone,
}) => {
  const { owner, family } = await createFamily();
  const page = await openPhone(await addMember(family));
  await openActivity(page, await findActivity(owner, { isFree: false }));
  await expect(page.getByText('Ask Mom about Plus')).toBeVisible();

  await grantPlus(owner);
  await expect(getHeading(page, 'You will need')).toBeVisible();

  await lapsePlus(owner);
  await expect(page.getByText('This is part of Plus')).toBeVisible();
});
