const path = require('node:path');

const { expect, test } = require('@playwright/test');

const state = require('../../src/state');
const { fetchServerRecords, setUpFamily } = require('../support/nodeClient');
const { createDeployment } = require('./deployment');
const {
  createPhone,
  importPhoto,
  loadPhotoWidth,
  readReplica,
  waitUntilSynchronized,
} = require('./phones');

const WEEK_START = '2026-11-02';
const PHOTO_WIDTHS = {
  backedUp: 201,
  lost: 202,
  addedLater: 203,
  ofNewSession: 204,
};

let deployment;
let childId;
// Named for their situation at the time of the restore.
let online, offline, newSession, newMember;
const noteIds = {};

async function writeNote(phone, note, { photoWidth } = {}) {
  const photoFileName = photoWidth && (await importPhoto(phone, photoWidth));
  return phone.client.dispatch(
    state.createObservation({ childId, note, photoFileName }),
  );
}

async function signInAgain({ client }) {
  await expect
    .poll(() => client.select(state.selectAppPhase))
    .toBe('signedOut');
  await client.dispatch(state.signIn('google'));
}

async function retryNotSavedItems({ client }) {
  for (const item of client.select(state.selectNotSavedItems)) {
    await client.dispatch(state.retryNotSavedItem(item.id));
  }
}

async function writeBeforeBackup() {
  online = await createPhone(deployment);
  offline = await createPhone(deployment);
  newSession = await createPhone(deployment);
  childId = (
    await setUpFamily(online.client, offline.client, newSession.client)
  ).id;
  noteIds.backedUp = await writeNote(online, 'In the backup', {
    photoWidth: PHOTO_WIDTHS.backedUp,
  });
  noteIds.addedLater = await writeNote(online, 'Before its edit');
  await waitUntilSynchronized([online, offline, newSession]);
}

async function writeAfterBackup() {
  const { dispatch } = online.client;
  noteIds.lost = await writeNote(online, 'After the backup', {
    photoWidth: PHOTO_WIDTHS.lost,
  });
  await dispatch(
    state.updateObservation(noteIds.addedLater, { note: 'Edited' }),
  );
  await dispatch(
    state.attachPhoto(
      noteIds.addedLater,
      await importPhoto(online, PHOTO_WIDTHS.addedLater),
    ),
  );
  await dispatch(
    state.createGrowthRecord({ childId, date: '2025-06-01', heightCm: 91.5 }),
  );
  await dispatch(
    state.saveReflection({
      childId,
      weekStart: WEEK_START,
      text: 'A calm week',
      baseText: '',
    }),
  );
  await writeNote(offline, 'Before going offline');

  await newSession.client.dispatch(state.signOut());
  await signInAgain(newSession);
  noteIds.ofNewSession = await writeNote(newSession, 'From a new session', {
    photoWidth: PHOTO_WIDTHS.ofNewSession,
  });

  newMember = await createPhone(deployment);
  const { inviteCode } = online.client.select(state.selectFamily);
  await newMember.client.dispatch(state.joinFamily(inviteCode));
  await writeNote(newMember, 'From a new member');
  await waitUntilSynchronized([online, offline, newSession, newMember]);
}

const fetchRecords = phone =>
  fetchServerRecords(phone.subject, deployment.apis[0].url);

const fetchFieldValues = async (entityType, fieldName) =>
  Object.values((await fetchRecords(online))[entityType] ?? {})
    .map(record => record[fieldName])
    .sort();

test.describe.configure({ mode: 'serial' });

test.beforeAll(async () => {
  deployment = await createDeployment(
    path.join(test.info().project.outputDir, 'restore'),
  );
  await deployment.start();
  await writeBeforeBackup();
  await deployment.postgres.writeBackup();
  await writeAfterBackup();
  offline.client.setConnected(false);
  await writeNote(offline, 'While offline');
  await deployment.restoreBackup();
});

test.afterAll(async () => {
  await Promise.all(
    [online, offline, newSession, newMember].map(phone => phone?.client.stop()),
  );
  await deployment?.stop();
});

test('the server has only what the backup held', async () => {
  expect(await fetchFieldValues('observation', 'note')).toEqual([
    'Before its edit',
    'In the backup',
  ]);
});

test('a connected phone lists its lost changes by itself', async () => {
  const listItems = () =>
    online.client
      .select(state.selectNotSavedItems)
      .map(({ type, text }) => [type, text])
      .sort();
  await expect.poll(listItems).toEqual([
    ['createGrowthRecord', null],
    ['createObservation', 'After the backup'],
    ['saveReflection', 'A calm week'],
    ['updateObservation', 'Edited'],
    ['uploadPhoto', null],
  ]);
});

test('a member whose account is not in the backup can copy their notes', async () => {
  await signInAgain(newMember);
  expect(
    newMember.client.select(state.selectRemovalNotice).unsentTexts,
  ).toEqual(['From a new member']);
});

test.describe('once each member has returned and pressed Retry', () => {
  test.beforeAll(async () => {
    await signInAgain(newSession);
    await retryNotSavedItems(online);
    await waitUntilSynchronized([online]);
    offline.client.setConnected(true);
    for (const phone of [offline, newSession]) {
      await waitUntilSynchronized([phone]);
      await retryNotSavedItems(phone);
    }
    await waitUntilSynchronized([online, offline, newSession]);
  });

  test('the server has each note once', async () => {
    expect(await fetchFieldValues('observation', 'note')).toEqual([
      'After the backup',
      'Before going offline',
      'Edited',
      'From a new session',
      'In the backup',
      'While offline',
    ]);
  });

  test('a growth record that several phones held returns once', async () => {
    expect(await fetchFieldValues('growthRecord', 'heightCm')).toEqual([91.5]);
  });

  test('the reflection returns', async () => {
    expect(await fetchFieldValues('weeklyReflection', 'text')).toEqual([
      'A calm week',
    ]);
  });

  test('another member can download each photo', async () => {
    for (const [name, width] of Object.entries(PHOTO_WIDTHS)) {
      expect(await loadPhotoWidth(offline, noteIds[name]), name).toBe(width);
    }
  });

  test('nothing is left under "Not saved"', () => {
    expect(
      [online, offline, newSession].flatMap(({ client }) =>
        client.select(state.selectNotSavedItems),
      ),
    ).toEqual([]);
  });

  test('every replica equals the server', async () => {
    for (const phone of [online, offline, newSession]) {
      expect(readReplica(phone)).toEqual(await fetchRecords(phone));
    }
  });
});
