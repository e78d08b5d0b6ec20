const { createFamily } = require('./support/api');
const {
  expect,
  getVisibleText,
  openTab,
  tapButton,
  test,
} = require('./support/fixtures');

const getSuggestions = phone =>
  phone.getByRole('group', { name: 'Suggested activities' });

test('acceptance check 9: an activity marked "not yet" leaves the suggestions', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);
  await getSuggestions(phone).getByText('A tower from big to small').tap();

  await phone.getByRole('radio', { name: 'Not yet' }).tap();
  await tapButton(phone, 'Back');

  await expect(
    getSuggestions(phone).getByRole('button', { name: /^Add / }),
  ).toHaveCount(3);
  await expect(getSuggestions(phone)).not.toContainText(
    'A tower from big to small',
  );
});

test('search finds an activity by its material, whatever the case and accents', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);
  await openTab(phone, 'Activities');

  await phone.getByRole('searchbox').fill('  DRÓPPER ');

  await expect(
    phone.getByRole('button', { name: /about \d+ minutes/ }),
  ).toHaveText([/Mixing two colors/]);
});

test('guides open after a restart without the server', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);
  await tapButton(phone, 'Guides');
  await expect(
    phone.getByRole('button', { name: 'Hitting and biting' }),
  ).toBeVisible();

  await phone.route(`${process.env.API_URL}/**`, route => route.abort());
  await phone.reload();
  await tapButton(phone, 'Guides');
  await tapButton(phone, 'Hitting and biting');

  await expect(
    getVisibleText(phone, 'When to ask a professional'),
  ).toBeVisible();
});
