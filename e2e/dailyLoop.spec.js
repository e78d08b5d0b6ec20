const dayjs = require('dayjs');
const {
  addMember,
  createAccount,
  createFamily,
  listRecords,
} = require('./support/api');
const {
  expect,
  getVisibleText,
  openTab,
  tapButton,
  test,
} = require('./support/fixtures');

const ACTIVITY_TITLE = 'A tower from big to small';
const NOTE = 'Swapped the two smallest cubes without a word.';

async function setUpFamily(phone) {
  await tapButton(phone, 'Create family');
  await phone.getByLabel('Family name').fill('Our family');
  await tapButton(phone, 'Continue');
  await phone.getByLabel('Name', { exact: true }).fill('Mira');
  await tapButton(phone, 'Birth date, Choose');
  await phone
    .getByRole('textbox', { name: 'Birth date' })
    .fill(dayjs().subtract(50, 'month').format('YYYY-MM-DD'));
  await tapButton(phone, 'Done');
  await tapButton(phone, 'Add child');
}

async function addSuggestionAndNote(phone) {
  await phone
    .getByRole('group', { name: 'Suggested activities' })
    .getByText(ACTIVITY_TITLE)
    .tap();
  await tapButton(phone, 'Add to shelf');
  await tapButton(phone, 'Log observation');
  await phone.getByLabel('Note', { exact: true }).fill(NOTE);
  await tapButton(phone, 'Save');
  await expect(
    phone.getByRole('heading', { name: 'Notes about Mira' }),
  ).toBeVisible();
}

async function expectActivityAndNote(phone) {
  await expect(
    phone.getByRole('button', { name: ACTIVITY_TITLE, exact: true }),
  ).toBeVisible();
  await openTab(phone, 'Journal');
  await expect(getVisibleText(phone, NOTE)).toHaveCount(1);
}

test('a second caregiver joins by code and sees the shelf and the journal change live', async ({
  openPhone,
}) => {
  const ownerPhone = await openPhone(await createAccount('Mom'));
  await setUpFamily(ownerPhone);
  await openTab(ownerPhone, 'Family');
  const inviteCode = await ownerPhone.getByTestId('invite-code').textContent();

  const memberPhone = await openPhone(await createAccount('Dad'));
  await tapButton(memberPhone, 'Join with code');
  await memberPhone.getByLabel('Invite code').fill(inviteCode.toLowerCase());
  await tapButton(memberPhone, 'Join family');
  await expect(
    memberPhone.getByRole('heading', { name: 'On Mira’s shelf' }),
  ).toBeVisible();

  await openTab(ownerPhone, 'Today');
  await addSuggestionAndNote(ownerPhone);

  await expectActivityAndNote(memberPhone);
});

test('changes made offline reach the other phone exactly once', async ({
  openPhone,
}) => {
  const { owner, family } = await createFamily();
  const memberPhone = await openPhone(await addMember(family));
  const ownerPhone = await openPhone(owner);
  await expect(ownerPhone.getByText(ACTIVITY_TITLE)).toBeVisible();

  await ownerPhone.context().setOffline(true);
  await addSuggestionAndNote(ownerPhone);
  await tapButton(ownerPhone, 'Back');
  await expectActivityAndNote(ownerPhone);
  expect(await listRecords(owner, 'observation')).toEqual([]);
  await ownerPhone.context().setOffline(false);

  await expectActivityAndNote(memberPhone);
  expect(await listRecords(owner, 'observation')).toHaveLength(1);
  expect(await listRecords(owner, 'shelfEvent')).toHaveLength(1);
});
