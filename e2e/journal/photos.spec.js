const sharp = require('sharp');
const { addMember, createFamily, listRecords } = require('../support/api');
const {
  expect,
  getVisibleText,
  openTab,
  tapButton,
  test,
} = require('../support/fixtures');
const { createTouch } = require('../support/touch');
const { openPhotoPicker, startNote } = require('./journalPage');

const PENDING_LABEL = 'Photo will upload when you’re online';
const UPLOAD_TIMEOUT_MS = 60000;

/** Returns a portrait photo as a camera stores it: 4032×3024 with EXIF orientation 6. */
const createCameraJpeg = () =>
  sharp({
    create: { width: 4032, height: 3024, channels: 3, background: 'green' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

async function saveNoteWithPhoto(page) {
  await startNote(page, 'Watered the fern.');
  const fileChooser = await openPhotoPicker(page, 'Take a photo');
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createCameraJpeg(),
  });
  await expect(
    page.getByRole('button', { name: 'Remove the photo' }),
  ).toBeVisible();
  await tapButton(page, 'Save');
}

/** The browser needs a connection to load the preview, so the API is blocked while it reloads. */
async function restartOffline(page) {
  await page.route(`${process.env.API_URL}/**`, route => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

const expectUploadedPhoto = account =>
  expect
    .poll(() => listRecords(account, 'observation'), {
      timeout: UPLOAD_TIMEOUT_MS,
    })
    .toMatchObject([{ photoState: 'uploaded' }]);

test('acceptance check 7: a photo saved offline is pending, and uploads once the phone is online', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);
  await phone.context().setOffline(true);
  await saveNoteWithPhoto(phone);
  await expect(getVisibleText(phone, PENDING_LABEL)).toBeVisible();

  await phone.context().setOffline(false);

  await expectUploadedPhoto(owner);
  await expect(getVisibleText(phone, /upload/i)).toBeHidden();
});

test('acceptance check 7: a pending photo survives a restart while offline', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);
  await phone.context().setOffline(true);
  await saveNoteWithPhoto(phone);
  await expect(getVisibleText(phone, PENDING_LABEL)).toBeVisible();

  await restartOffline(phone);
  await openTab(phone, 'Journal');
  await expect(getVisibleText(phone, PENDING_LABEL)).toBeVisible();
  await phone.context().setOffline(false);

  await expectUploadedPhoto(owner);
});

test('after three failed uploads, Retry sends the photo', async ({
  openPhone,
}) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);
  let failureCount = 0;
  await phone.route('**/observations/*/photo', route => {
    failureCount += 1;
    return route.fulfill({
      status: 503,
      json: { code: 'service_unavailable' },
    });
  });
  await saveNoteWithPhoto(phone);
  await expect(getVisibleText(phone, 'The photo didn’t upload')).toBeVisible({
    timeout: UPLOAD_TIMEOUT_MS,
  });
  expect(failureCount).toBe(3);

  await phone.unrouteAll();
  await tapButton(phone, 'Retry the upload');

  await expectUploadedPhoto(owner);
});

test('another member sees a rotated camera photo upright at 1200×1600', async ({
  openPhone,
}) => {
  const { owner, family } = await createFamily();
  const [ownerPhone, memberPhone] = await Promise.all([
    openPhone(owner),
    openPhone(await addMember(family)),
  ]);
  await saveNoteWithPhoto(ownerPhone);

  await openTab(memberPhone, 'Journal');
  await tapButton(memberPhone, 'Open the photo');

  const image = memberPhone.getByAltText('The note’s photo');
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
  await expect(image).toHaveJSProperty('naturalHeight', 1600);
});

test('a pinch enlarges the photo in the viewer', async ({ openPhone }) => {
  const { owner } = await createFamily();
  const phone = await openPhone(owner);
  await saveNoteWithPhoto(phone);
  await tapButton(phone, 'Open the photo');
  const image = phone.getByAltText('The note’s photo');
  const { width: initialWidth } = await image.boundingBox();

  const touch = await createTouch(phone);
  await touch.press({ x: 200, y: 380 }, 0);
  await touch.press({ x: 200, y: 440 }, 1);
  for (const y of [460, 480, 520, 580, 640]) {
    await touch.move({ x: 200, y }, 1);
  }
  await touch.release(1);
  await touch.release(0);

  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(2 * initialWidth);
});
