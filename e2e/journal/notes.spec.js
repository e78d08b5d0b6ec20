const {
  addChild,
  addMember,
  createFamily,
  grantPlus,
  listRecords,
} = require('../support/api');
const {
  expect,
  getVisibleText,
  tapButton,
  test,
} = require('../support/fixtures');
const { getNoteField, openPhotoPicker, startNote } = require('./journalPage');

const NOTE = 'Watered the fern.';

test('a note of 500 emoji reaches the server intact', async ({ openPhone }) => {
  const note = '🌱'.repeat(500);
  const { owner } = await createFamily();
  const phone = await openPhone(owner);

  await startNote(phone, note);
  await tapButton(phone, 'Save');

  await expect(phone.getByRole('button', { name: note })).toBeVisible();
  await expect
    .poll(() => listRecords(owner, 'observation'))
    .toMatchObject([{ note }]);
});

test('a note of 501 emoji gets a length error and stays a draft', async ({
  openPhone,
}) => {
  const note = '🌱'.repeat(501);
  const { owner } = await createFamily();
  const phone = await openPhone(owner);

  await startNote(phone, note);
  await tapButton(phone, 'Save');
  await expect(phone.getByRole('alert')).toHaveText(
    'Shorten this to 500 characters or fewer.',
  );
  await tapButton(phone, 'Close');
  await tapButton(phone, /^Continue your draft/);

  await expect(getNoteField(phone)).toHaveValue(note);
});

test('after a kill with the camera open, the draft returns with its text, child and activity', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  await grantPlus(owner);
  await addChild(owner, { name: 'Theo', ageMonths: 24 });
  const phone = await openPhone(owner);
  await startNote(phone, NOTE);
  await phone.getByRole('radio', { name: 'Theo' }).tap();
  await tapButton(phone, 'Find an activity');
  await phone.getByRole('searchbox').fill('watering a plant');
  await phone.getByRole('radio', { name: 'Watering a plant' }).tap();
  await openPhotoPicker(phone, 'Take a photo');

  await phone.reload();
  await tapButton(phone, 'Write a note');

  await expect(getNoteField(phone)).toHaveValue(NOTE);
  await expect(phone.getByRole('radio', { name: 'Theo' })).toBeChecked();
  await expect(
    phone.getByRole('button', { name: 'Activity, Watering a plant' }),
  ).toBeVisible();
});

test('Save tapped twice with a lost response creates one note and one inbox item', async ({
  openPhone,
}) => {
  const { owner, family } = await createFamily();
  const member = await addMember(family);
  const phone = await openPhone(owner);
  await phone.route(
    '**/observations',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await startNote(phone, NOTE);
  const replayPromise = phone.waitForResponse('**/observations');

  // Two separate Playwright taps would be slower than the form's closing.
  await phone.getByRole('button', { name: 'Save' }).evaluate(button => {
    button.click();
    button.click();
  });
  await replayPromise;
  await expect(getVisibleText(phone, 'Waiting to sync')).toBeHidden();

  expect(await listRecords(member, 'observation')).toMatchObject([
    { note: NOTE },
  ]);
  expect(await listRecords(member, 'inboxItem')).toMatchObject([
    { type: 'observation' },
  ]);
});
