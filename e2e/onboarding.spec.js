const { addShelfItem, createAccount, createFamily } = require('./support/api');
const { expect, tapButton, test } = require('./support/fixtures');

async function submitInviteCode(phone, code) {
  await tapButton(phone, 'Join with code');
  await phone.getByLabel('Invite code').fill(code);
  await tapButton(phone, 'Join family');
}

test('acceptance check 1: a new user reaches Family Setup, then New Child', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await tapButton(phone, 'Continue with Google');
  await expect(
    phone.getByRole('heading', { name: 'Set up your family' }),
  ).toBeVisible();

  await tapButton(phone, 'Create family');
  await phone.getByLabel('Family name').fill('Our family');
  await tapButton(phone, 'Continue');
  await expect(phone.getByRole('heading', { name: 'New child' })).toBeVisible();
});

test('acceptance check 4: a valid code shows the family’s child and shelf', async ({
  openPhone,
}) => {
  const { owner, family, child } = await createFamily();
  await addShelfItem(owner, child, 'pouring-water');
  const phone = await openPhone(await createAccount('Dad'));

  await submitInviteCode(phone, family.inviteCode);

  await expect(
    phone.getByRole('heading', { name: 'On Mira’s shelf' }),
  ).toBeVisible();
  await expect(
    phone.getByRole('button', { name: 'Pouring water up to a line' }),
  ).toBeVisible();
});

// server/tests shows that a code past its seven days gets the same response as a replaced one.
test('acceptance check 4: a code that is no longer current shows "Code not valid"', async ({
  openPhone,
}) => {
  const { owner, family } = await createFamily();
  await owner.request('POST', `/families/${family.id}/invite`);
  const phone = await openPhone(await createAccount('Dad'));

  await submitInviteCode(phone, family.inviteCode);

  await expect(phone.getByRole('alert')).toHaveText('Code not valid');
});

test('signing in offline shows an error and stays on Sign-in', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.context().setOffline(true);

  await tapButton(phone, 'Continue with Apple');

  await expect(phone.getByRole('alert')).toBeVisible();
  await expect(
    phone.getByRole('button', { name: 'Continue with Apple' }),
  ).toBeEnabled();
});
