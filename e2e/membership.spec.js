const { strings } = require('../src/translations');
const { addMember, createFamily, listRecords } = require('./support/api');
const {
  expect,
  getVisibleText,
  openTab,
  tapButton,
  test,
} = require('./support/fixtures');

const NOTES = ['Buttoned her own coat.', 'Counted the stairs to nine.'];

const listNotes = async account =>
  (await listRecords(account, 'observation')).map(({ note }) => note).sort();

async function queueNotesOffline(page, notes) {
  await page.context().setOffline(true);
  await openTab(page, 'Journal');
  for (const note of notes) {
    await page.getByRole('button', { name: 'Write a note' }).last().tap();
    await page.getByLabel('Note', { exact: true }).fill(note);
    await tapButton(page, 'Save');
  }
}

/** Leaves `page` on Sign-in after a 401, with NOTES in the queue of `account`. */
async function expireSessionWithQueuedNotes(page, account) {
  await queueNotesOffline(page, NOTES);
  await account.request('DELETE', '/auth/sessions');
  await page.context().setOffline(false);
  await expect(page.getByText('Please sign in again.')).toBeVisible();
}

test('notes queued before a 401 are sent once when their author signs in again', async ({
  openPhone,
}) => {
  const { owner, family } = await createFamily();
  const member = await addMember(family);
  const page = await openPhone(member);
  await expireSessionWithQueuedNotes(page, member);

  await tapButton(page, 'Continue with Google');

  await openTab(page, 'Journal');
  await expect(getVisibleText(page, NOTES[1])).toBeVisible();
  await expect(page.getByText(strings.sync.waiting)).toHaveCount(0);
  await expect.poll(() => listNotes(owner)).toEqual(NOTES);
});

test('notes queued before a 401 are neither shown nor sent when another user signs in', async ({
  openPhone,
}) => {
  const { owner, family } = await createFamily();
  const member = await addMember(family);
  const page = await openPhone(member);
  await expireSessionWithQueuedNotes(page, member);

  await page.evaluate(login => {
    window.previewControls.login = login;
  }, owner.login);
  await tapButton(page, 'Continue with Google');

  await openTab(page, 'Journal');
  await expect(page.getByText(strings.journal.emptyTitle)).toBeVisible();
  expect(await listNotes(owner)).toEqual([]);
});

test('a member removed while offline gets an explanation, their unsent text and a cleared phone', async ({
  openPhone,
}) => {
  const { owner, family, child } = await createFamily();
  const member = await addMember(family);
  const page = await openPhone(member, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await queueNotesOffline(page, [NOTES[0]]);
  expect(await readStorage()).toContain(child.birthDate);

  await owner.request(
    'DELETE',
    `/families/${family.id}/members/${member.user.id}`,
  );
  await page.context().setOffline(false);

  await expect(
    page.getByText('You’re no longer in “Our family”'),
  ).toBeVisible();
  expect(await readStorage()).not.toContain(child.birthDate);
  await tapButton(page, 'Copy text');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(NOTES[0]);
  await tapButton(page, 'Continue');
  await expect(page.getByText('Set up your family')).toBeVisible();
});

test('an owner who deletes their account transfers the family to the chosen member', async ({
  openPhone,
}) => {
  const { owner, family } = await createFamily();
  await addMember(family, 'Dad');
  const grandparent = await addMember(family, 'Grandma');
  const page = await openPhone(owner);
  await openTab(page, 'Family');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Delete account');

  await page.getByRole('radio', { name: 'Grandma' }).tap();
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete for good');

  await expect(page.getByText('Continue with Google')).toBeVisible();
  const members = await listRecords(grandparent, 'member');
  expect(
    Object.fromEntries(
      members.map(({ displayName, role }) => [displayName, role]),
    ),
  ).toEqual({ Dad: 'member', Grandma: 'owner' });
});
