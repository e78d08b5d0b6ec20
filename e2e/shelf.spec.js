const { addShelfItem, createFamily, listRecords } = require('./support/api');
const { expect, tapButton, test } = require('./support/fixtures');
const { createTouch, interpolatePoints } = require('./support/touch');

const ACTIVITY_IDS = ['graded-tower', 'pouring-water', 'sink-or-float'];

async function openShelf(openPhone) {
  const { owner, child } = await createFamily();
  for (const activityId of ACTIVITY_IDS) {
    await addShelfItem(owner, child, activityId);
  }
  const phone = await openPhone(owner);
  await tapButton(phone, 'Open shelf');
  return { owner, phone };
}

async function listShelfActivityIds(account) {
  const items = await listRecords(account, 'shelfItem');
  return items
    .filter(item => item.status === 'on_shelf')
    .sort((first, second) => first.position - second.position)
    .map(item => item.activityId);
}

async function swipeAndTap(phone, activityId, actionLabel) {
  const row = phone.getByTestId(`shelf-row-${activityId}`);
  await row.tap({ trial: true });
  const { x, y, width } = await row.boundingBox();
  const touch = await createTouch(phone);
  const end = { x: x + 40, y: y + 40 };
  await touch.followPath([
    ...interpolatePoints({ ...end, x: x + width - 80 }, end),
    // The finger comes to rest, because Chromium ignores the tap that follows a fling.
    ...interpolatePoints(end, { ...end, x: end.x - 1 }, 12),
  ]);
  await row.getByLabel(actionLabel, { exact: true }).tap();
}

test('dragging a handle reorders the shelf', async ({ openPhone }) => {
  const { owner, phone } = await openShelf(openPhone);
  const handles = phone.getByRole('button', { name: /^Arrange/ });
  await handles.last().tap({ trial: true });
  const { x, y } = await handles.last().boundingBox();
  const rowWidth = (
    await phone.getByTestId('shelf-row-graded-tower').boundingBox()
  ).width;
  const touch = await createTouch(phone);

  await touch.press(handles.first());
  // The row grows once it has been picked up.
  await expect
    .poll(
      async () =>
        (await phone.getByTestId('shelf-row-graded-tower').boundingBox()).width,
    )
    .toBeGreaterThan(rowWidth);
  for (let offset = -140; offset <= 80; offset += 20) {
    await touch.move({ x: x + 24, y: y + offset });
  }
  await touch.release();

  await expect
    .poll(() => listShelfActivityIds(owner))
    .toEqual(['pouring-water', 'sink-or-float', 'graded-tower']);
});

test('tapping a handle reorders the shelf without dragging', async ({
  openPhone,
}) => {
  const { owner, phone } = await openShelf(openPhone);

  await tapButton(phone, 'Arrange A tower from big to small');
  await tapButton(phone, 'Move down');

  await expect
    .poll(() => listShelfActivityIds(owner))
    .toEqual(['pouring-water', 'graded-tower', 'sink-or-float']);
});

test('swiping to Finished moves the activity to the finished list', async ({
  openPhone,
}) => {
  const { phone } = await openShelf(openPhone);

  await swipeAndTap(phone, 'pouring-water', 'Finished');
  await phone.getByRole('radio', { name: 'Finished' }).tap();

  await expect(
    phone.getByRole('button', {
      name: 'Offer Pouring water up to a line again',
    }),
  ).toBeVisible();
});

test('Undo returns a removed activity to its position', async ({
  openPhone,
}) => {
  const { owner, phone } = await openShelf(openPhone);
  await swipeAndTap(phone, 'pouring-water', 'Remove');
  await expect
    .poll(() => listShelfActivityIds(owner))
    .not.toContain('pouring-water');

  await tapButton(phone, 'Undo');

  await expect.poll(() => listShelfActivityIds(owner)).toEqual(ACTIVITY_IDS);
});
