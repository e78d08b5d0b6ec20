const { createFamily } = require('./support/api');
const { expect, test } = require('./support/fixtures');

test('acceptance check 12: another family is denied a child’s record', async () => {
  const { child } = await createFamily();
  const { owner: otherOwner } = await createFamily();

  await expect(
    otherOwner.request('GET', `/children/${child.id}`),
  ).rejects.toMatchObject({ status: 403 });
});
