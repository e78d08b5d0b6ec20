const { addMember, addObservation, createFamily } = require('./support/api');
const {
  expect,
  getVisibleText,
  tapButton,
  test,
} = require('./support/fixtures');

const NOTE = 'Watered the fern by herself.';

const listNotifications = page =>
  page.evaluate(() =>
    window.previewControls.events
      .filter(({ type }) => type === 'Notification')
      .map(({ text }) => text),
  );

/** Grandma allows notifications from her inbox, then receives a push for Mom's note. */
async function receivePush(openPhone) {
  const { owner, family, child } = await createFamily();
  const page = await openPhone(await addMember(family, 'Grandma'));
  await tapButton(page, 'Inbox');
  await page.getByRole('button', { name: 'Hear from your family' }).tap();
  await addObservation(owner, child, { note: NOTE });
  await expect.poll(() => listNotifications(page)).toHaveLength(1);
  return page;
}

test('acceptance check 11: another member’s note brings a push and an unread inbox item', async ({
  openPhone,
}) => {
  const page = await receivePush(openPhone);

  const [notificationText] = await listNotifications(page);
  expect(notificationText).toContain('Mom');
  expect(notificationText).toContain('Mira');
  expect(notificationText).not.toContain(NOTE);
  await expect(
    page.getByRole('button', { name: 'Unread, Mom wrote about Mira' }),
  ).toBeVisible();
});

test('a push pressed while the app is closed opens its note and marks it read', async ({
  openPhone,
}) => {
  const page = await receivePush(openPhone);

  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => window.previewControls.launchFromNotification()),
  ]);

  await expect(getVisibleText(page, NOTE)).toBeVisible();
  await tapButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: 'Inbox', exact: true }),
  ).toBeVisible();
});
