const { addMember, createFamily, listRecords } = require('../support/api');
const {
  expect,
  getVisibleText,
  openTab,
  tapButton,
  test,
} = require('../support/fixtures');
const { openWeeklyReview, startNote } = require('./journalPage');

async function restartAt(page, time) {
  await page.clock.setSystemTime(time);
  await page.reload();
}

async function writeReflectionOffline(page, text) {
  await openWeeklyReview(page);
  await page.context().setOffline(true);
  await tapButton(page, 'Write a reflection');
  await page.getByLabel('Reflection', { exact: true }).fill(text);
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();
}

const SUNDAY_NIGHT_NOTES = [
  {
    timezoneId: 'America/Los_Angeles',
    writtenAt: '2027-01-10T22:30:00-08:00',
    readAt: '2027-01-13T12:00:00-05:00',
    expectedWeek: 'January 4 – 10',
  },
  {
    timezoneId: 'America/Chicago',
    writtenAt: '2027-01-03T23:30:00-06:00',
    readAt: '2027-01-06T12:00:00-05:00',
    expectedWeek: 'Dec 28 – Jan 3',
  },
];

for (const {
  timezoneId,
  writtenAt,
  readAt,
  expectedWeek,
} of SUNDAY_NIGHT_NOTES) {
  test(`a note written at ${writtenAt} is on Sunday for its author and in New York`, async ({
    openPhone,
  }) => {
    const { owner, family } = await createFamily();
    const member = await addMember(family);
    const [authorPhone, readerPhone] = await Promise.all([
      openPhone(owner, { timezoneId }),
      openPhone(member, { timezoneId: 'America/New_York' }),
    ]);
    await Promise.all([
      restartAt(authorPhone, writtenAt),
      restartAt(readerPhone, readAt),
    ]);

    await startNote(authorPhone, 'Asked for one more story.');
    await tapButton(authorPhone, 'Save');
    await openWeeklyReview(authorPhone);
    await openTab(readerPhone, 'Journal');
    await tapButton(readerPhone, /^Look back on last week/);

    for (const phone of [authorPhone, readerPhone]) {
      await expect(getVisibleText(phone, expectedWeek)).toBeVisible();
      await expect(
        phone.getByRole('button', { name: 'Sunday, 1 note' }),
      ).toBeVisible();
    }
  });
}

test('two parents who edit one reflection offline keep both texts', async ({
  openPhone,
}) => {
  const { owner, family } = await createFamily();
  const member = await addMember(family);
  const [ownerPhone, memberPhone] = await Promise.all([
    openPhone(owner),
    openPhone(member),
  ]);
  await Promise.all([
    writeReflectionOffline(ownerPhone, 'Water held her longest.'),
    writeReflectionOffline(memberPhone, 'She returned to the cubes.'),
  ]);

  await ownerPhone.context().setOffline(false);
  await expect
    .poll(() => listRecords(owner, 'weeklyReflection'))
    .toHaveLength(1);
  await memberPhone.context().setOffline(false);
  await tapButton(memberPhone, 'Combine both');
  await tapButton(memberPhone, 'Save');

  await expect(
    getVisibleText(
      ownerPhone,
      'Water held her longest. She returned to the cubes.',
    ),
  ).toBeVisible();
});
