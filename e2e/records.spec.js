const { addObservation, createFamily, listRecords } = require('./support/api');
const {
  expect,
  getVisibleText,
  openTab,
  tapButton,
  test,
} = require('./support/fixtures');

async function openGrowthForm(phone) {
  await openTab(phone, 'Family');
  await tapButton(phone, 'Mira’s growth');
  await tapButton(phone, 'Add record');
}

async function openBirthDatePicker(phone) {
  await openTab(phone, 'Family');
  await tapButton(phone, /^Mira’s profile/);
  await tapButton(phone, /^Birth date/);
  return phone.getByRole('textbox', { name: 'Birth date' });
}

test('acceptance check 8: a height of 200 shows an error and saves nothing', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner, { locale: 'en-NZ' });
  await openGrowthForm(phone);

  await phone.getByLabel('Height (cm)').fill('200');
  await tapButton(phone, 'Save');

  await expect(phone.getByRole('alert')).toHaveText(
    'Enter a height between 30 cm and 150 cm.',
  );
  expect(await listRecords(owner, 'growthRecord')).toEqual([]);
});

test('14 lb 6 oz is shown as entered after a round trip through the server', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);
  await openGrowthForm(phone);

  await phone.getByLabel('Weight (lb)').fill('14');
  await phone.getByLabel('Weight (oz)').fill('6');
  await tapButton(phone, 'Save');

  await expect.poll(() => listRecords(owner, 'growthRecord')).toHaveLength(1);
  await expect(getVisibleText(phone, 'Waiting to sync')).toHaveCount(0);
  await expect(phone.getByRole('button', { name: '14 lb 6 oz' })).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a birth date is stored and shown unchanged in ${timezoneId}`, async ({
    openPhone,
  }) => {
    const { owner } = await createFamily();
    const phone = await openPhone(owner, { timezoneId });

    await (await openBirthDatePicker(phone)).fill('2022-09-01');
    await tapButton(phone, 'Done');
    await tapButton(phone, 'Save');

    await expect(await openBirthDatePicker(phone)).toHaveValue('2022-09-01');
    expect(await listRecords(owner, 'child')).toMatchObject([
      { birthDate: '2022-09-01' },
    ]);
  });
}

test('a schedule entry is saved on the chosen weekday', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);
  await tapButton(phone, 'Schedule');
  await tapButton(phone, 'Add entry');

  await phone.getByLabel('Title').fill(' Swimming ');
  await phone.getByRole('combobox', { name: 'Day' }).selectOption('Thursday');
  await tapButton(phone, 'Save');

  await expect
    .poll(() => listRecords(owner, 'scheduleEntry'))
    .toMatchObject([
      { title: 'Swimming', weekday: 4, start: '15:00', end: '16:00' },
    ]);
});

test('an export is built by the worker and downloads as a ZIP', async ({
  openPhone,
}) => {
  const { owner, child } = await createFamily();
  await addObservation(owner, child, { note: 'Poured without a spill.' });
  const phone = await openPhone(owner);
  await openTab(phone, 'Family');
  await tapButton(phone, 'Settings');
  await tapButton(phone, /^Export/);
  await tapButton(phone, 'Create export');
  await expect(
    phone.getByRole('heading', { name: 'Your export is ready' }),
  ).toBeVisible();

  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    tapButton(phone, 'Download ZIP'),
  ]);

  expect(download.suggestedFilename()).toMatch(/\.zip$/);
});
