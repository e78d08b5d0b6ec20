const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const { expect, test } = require('@playwright/test');
const fc = require('fast-check');

const state = require('../../src/state');
const { fetchServerRecords, setUpFamily } = require('../support/nodeClient');
const { createDeployment } = require('./deployment');
const { createPhone, loadPhotoWidth, readReplica } = require('./phones');
const {
  NOTE_PREFIX,
  createExpectedRecords,
  retryFailedUploads,
  runWriter,
} = require('./workload');

const SEED = Number(process.env.FAULT_SEED ?? 1);
const WRITE_COUNT = Number(process.env.FAULT_WRITE_COUNT ?? 10000);
const WRITES_PER_FAULT_ROUND = 3500;
const MIN_WRITES_BETWEEN_FAULTS = 100;
const FAMILY_COUNT = 4;
const OUTAGE_MS = 4000;
const RUN_TIMEOUT_MS = 20 * 60 * 1000;
const WEEK_STARTS = ['2026-11-02', '2026-11-09'];

let deployment;
const phones = [];

const sumOverPhones = getCount =>
  phones.reduce((total, phone) => total + getCount(phone), 0);

const countAcknowledgedWrites = () =>
  sumOverPhones(phone => phone.acknowledgedKeys.size);

async function addFamily() {
  const pair = [await createPhone(deployment), await createPhone(deployment)];
  phones.push(...pair);
  const child = await setUpFamily(...pair.map(phone => phone.client));
  const activities = pair[0].client
    .select(state.selectActivities)
    .filter(activity => !activity.isLocked);
  pair.forEach((phone, index) =>
    Object.assign(phone, {
      partner: pair[1 - index],
      userId: phone.client.select(state.selectUserId),
      childId: child.id,
      ownActivityId: activities[index].id,
      weekStart: WEEK_STARTS[index],
      expected: createExpectedRecords(),
    }),
  );
}

/** Kills each server once a round, in seeded order, spread evenly over the writes. */
async function injectFaults() {
  const { apis, minio, postgres, redis, worker } = deployment;
  const servers = [...apis, worker, postgres, redis, minio];
  const schedule = fc
    .sample(fc.shuffledSubarray(servers, { minLength: servers.length }), {
      seed: SEED,
      numRuns: Math.ceil(WRITE_COUNT / WRITES_PER_FAULT_ROUND),
    })
    .flat();
  for (const [index, server] of schedule.entries()) {
    // Phones back off during an outage, and the next fault must find them writing again.
    const triggerCount = Math.max(
      (WRITE_COUNT * (index + 1)) / (schedule.length + 2),
      countAcknowledgedWrites() + MIN_WRITES_BETWEEN_FAULTS,
    );
    await expect
      .poll(countAcknowledgedWrites, { intervals: [10] })
      .toBeGreaterThan(triggerCount);
    await server.kill();
    await sleep(OUTAGE_MS);
    await server.start();
  }
  return schedule.length;
}

function printSummary(faultCount, durationMs) {
  const failureCounts = {};
  for (const failure of phones.flatMap(phone => phone.failures)) {
    failureCounts[failure] = (failureCounts[failure] ?? 0) + 1;
  }
  console.log({
    seed: SEED,
    durationSeconds: Math.round(durationMs / 1000),
    acknowledgedWriteCount: countAcknowledgedWrites(),
    photoCount: phones.flatMap(listExpectedPhotos).length,
    faultCount,
    failureCounts,
    failedUploadCount: sumOverPhones(phone => phone.failedUploadCount),
    replayCount: sumOverPhones(phone => phone.replayCount),
  });
}

const listExpectedPhotos = ({ expected }) =>
  Object.entries(expected.photoWidths).filter(([id]) => id in expected.notes);

const listServerRecords = (phone, entityType, predicate = () => true) =>
  Object.values(phone.serverRecords[entityType] ?? {}).filter(predicate);

const mapFieldById = (records, fieldName) =>
  Object.fromEntries(records.map(record => [record.id, record[fieldName]]));

// The tests inspect one run, which a failure must not repeat.
test.describe.configure({ mode: 'serial' });

test.beforeAll(async () => {
  test.setTimeout(RUN_TIMEOUT_MS);
  deployment = await createDeployment(
    path.join(test.info().project.outputDir, 'outages'),
  );
  await deployment.start();
  for (let index = 0; index < FAMILY_COUNT; index += 1) {
    await addFamily();
  }

  const startTime = Date.now();
  let faultCount = null;
  const shouldStop = () =>
    faultCount !== null && countAcknowledgedWrites() > WRITE_COUNT;
  await Promise.all([
    injectFaults().then(count => (faultCount = count)),
    ...phones.map((phone, index) =>
      runWriter(phone, SEED * phones.length + index, shouldStop),
    ),
  ]);
  for (const phone of phones) {
    await expect
      .poll(async () => {
        await retryFailedUploads(phone);
        return phone.client.select(state.selectPendingCount);
      })
      .toBe(0);
  }
  printSummary(faultCount, Date.now() - startTime);
  for (const phone of phones) {
    phone.serverRecords = await fetchServerRecords(
      phone.subject,
      deployment.apis[0].url,
    );
  }
});

test.afterAll(async () => {
  await Promise.all(phones.map(phone => phone.client.stop()));
  await deployment?.stop();
});

test('every acknowledged write is committed', async () => {
  const committedKeys = new Set(
    await deployment.postgres.queryValues('SELECT key FROM idempotency_keys'),
  );
  expect(
    phones
      .flatMap(phone => [...phone.acknowledgedKeys])
      .filter(key => !committedKeys.has(key)),
  ).toEqual([]);
});

test('no write is refused', () => {
  expect(
    phones.flatMap(phone => phone.client.select(state.selectNotSavedItems)),
  ).toEqual([]);
});

test('no request is answered with 500', () => {
  expect(phones.flatMap(phone => phone.failures)).not.toContain(500);
});

test('the server has exactly the notes that were kept, each with its last text', () => {
  for (const phone of phones) {
    const notes = listServerRecords(
      phone,
      'observation',
      ({ authorId }) => authorId === phone.userId,
    );
    expect(mapFieldById(notes, 'note')).toEqual(phone.expected.notes);
  }
});

test('each growth record has its last height', () => {
  for (const phone of phones) {
    expect(
      mapFieldById(listServerRecords(phone, 'growthRecord'), 'heightCm'),
    ).toEqual({ ...phone.expected.heights, ...phone.partner.expected.heights });
  }
});

test('each reflection has its last text', () => {
  for (const phone of phones) {
    const [reflection] = listServerRecords(
      phone,
      'weeklyReflection',
      ({ weekStart }) => weekStart === phone.weekStart,
    );
    expect(reflection?.text ?? '').toBe(phone.expected.reflectionText);
  }
});

test('each shelf change has one event', () => {
  for (const phone of phones) {
    expect(
      listServerRecords(
        phone,
        'shelfEvent',
        ({ activityId }) => activityId === phone.ownActivityId,
      ),
    ).toHaveLength(phone.expected.shelfEventCount);
  }
});

test("each note has one item in the other member's inbox", () => {
  for (const { expected, partner } of phones) {
    const noteIds = listServerRecords(partner, 'inboxItem')
      .map(item => item.targetRef)
      .filter(id => id in expected.notes);
    expect(noteIds.sort()).toEqual(Object.keys(expected.notes).sort());
  }
});

test('every replica converges without a manual refresh', async () => {
  for (const phone of phones) {
    await expect.poll(() => readReplica(phone)).toEqual(phone.serverRecords);
  }
});

test('the other member can download every photo', async () => {
  await Promise.all(
    phones.map(async phone => {
      for (const [id, width] of listExpectedPhotos(phone)) {
        expect(await loadPhotoWidth(phone.partner, id)).toBe(width);
      }
    }),
  );
});

test('the outbox drains', async () => {
  // The objects of an interrupted upload are deleted after a delay, so those jobs remain.
  await expect
    .poll(() =>
      deployment.postgres.queryValues(
        'SELECT count(*) FROM outbox_jobs WHERE run_at <= now() OR failure_count > 0',
      ),
    )
    .toEqual(['0']);
});

test("the logs hold no session token, note text or child's name", () => {
  const logs = deployment.readApplicationLogs();
  const privateValues = phones.flatMap(({ client, sessionTokens }) => [
    NOTE_PREFIX,
    client.select(state.selectSelectedChild).name,
    ...sessionTokens,
  ]);
  expect(logs).toContain('POST /observations');
  expect(privateValues.filter(value => logs.includes(value))).toEqual([]);
});
