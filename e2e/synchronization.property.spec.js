const { randomUUID } = require('node:crypto');

const { expect, test } = require('@playwright/test');
const fc = require('fast-check');

const state = require('../src/state');
const {
  NETWORK_FAULTS,
  createFaultInjector,
} = require('./support/faultInjector');
const {
  createNodeClient,
  fetchServerRecords,
  setUpFamily,
} = require('./support/nodeClient');
const {
  USER_ACTIONS,
  selectShelfStatus,
} = require('./support/synchronizationActions');

const SEED = Number(process.env.PROPERTY_SEED ?? 20270113);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12);
const RUN_TIMEOUT_MS = 30000;

const DEVICE_ACTIONS = {
  injectNetworkFaults: ({ faults }, step) =>
    faults.addNetworkFaults(step.networkFaults),
  replayWrite: ({ faults }, step) => faults.replayWrite(step.index),
  crash: ({ faults }) => faults.crash(),
  crashDuringWrite: ({ faults }, step) =>
    faults.crashAfterWrites(step.index % 10),
  disconnect: ({ client }) => client.setConnected(false),
};

const ACTIONS = {
  ...USER_ACTIONS,
  ...DEVICE_ACTIONS,
  synchronize({ client }) {
    client.setConnected(true);
    return client.dispatch(state.synchronize());
  },
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(USER_ACTIONS)) },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(DEVICE_ACTIONS)) },
    { weight: 2, arbitrary: fc.constant('synchronize') },
  ),
  index: fc.nat(100),
  networkFaults: fc.array(fc.constantFrom(null, ...NETWORK_FAULTS), {
    minLength: 1,
    maxLength: 3,
  }),
});

const mapField = (records, fieldName) =>
  Object.fromEntries(records.map(record => [record.id, record[fieldName]]));

async function createPhones() {
  // A strictly increasing clock gives every shelf event its own time.
  let now = Date.now();
  const getNow = () => (now += 1);
  const phones = await Promise.all(
    [randomUUID(), randomUUID()].map(async subject => {
      const faults = createFaultInjector();
      const getOverrides = dependencies => ({
        ...faults.getOverrides(dependencies),
        getNow,
      });
      return {
        subject,
        faults,
        client: await createNodeClient({ subject, getOverrides }),
      };
    }),
  );
  const child = await setUpFamily(...phones.map(phone => phone.client));
  const activities = phones[0].client
    .select(state.selectActivities)
    .filter(activity => activity.isFree);
  return phones.map((phone, index) => ({
    ...phone,
    childId: child.id,
    ownActivityId: activities[index].id,
    sharedActivityId: activities[phones.length].id,
    expected: {
      notes: {},
      heights: {},
      shelfStatus: null,
      reflectionWords: [],
    },
  }));
}

async function runStep(phone, step) {
  try {
    await ACTIONS[step.action](phone, step);
  } catch (error) {
    if (!phone.faults.hasCrashed()) {
      throw error;
    }
    // The save was not confirmed, so the user repeats it after the relaunch.
    await phone.client.restart();
    await runStep(phone, step);
  }
  if (phone.faults.hasCrashed()) {
    await phone.client.restart();
  }
}

function expectOwnNotesVisible({ client, expected }) {
  const authorId = client.select(state.selectUserId);
  const notes = client.select(state.createObservationsSelector({ authorId }));
  expect(mapField(notes, 'note')).toEqual(expected.notes);
  expect(notes).toHaveLength(Object.keys(expected.notes).length);
}

async function waitForConvergence(phones) {
  for (const { client, faults } of phones) {
    faults.clearFaults();
    // The relaunch also proves that everything compared afterwards was on disk.
    await client.restart();
  }
  for (const phone of [...phones, ...phones]) {
    expect(await ACTIONS.synchronize(phone)).toBe(true);
  }
}

function expectReplicaEqual({ client }, serverRecords) {
  for (const [entityType, partitions] of Object.entries(
    client.select(appState => appState.replica),
  )) {
    const sortById = records =>
      records.sort((first, second) => first.id.localeCompare(second.id));
    expect(sortById(Object.values(partitions).flat()), entityType).toEqual(
      sortById(Object.values(serverRecords[entityType] ?? {})),
    );
  }
}

function expectNoLoss(
  { client, childId, expected, ownActivityId },
  phones,
  listRecords,
) {
  const mergeExpected = name =>
    Object.assign({}, ...phones.map(phone => phone.expected[name]));
  expect(mapField(listRecords('observation'), 'note')).toEqual(
    mergeExpected('notes'),
  );
  expect(mapField(listRecords('growthRecord'), 'heightCm')).toEqual(
    mergeExpected('heights'),
  );
  expect(client.select(selectShelfStatus, childId, ownActivityId)).toBe(
    expected.shelfStatus,
  );

  // Only a reflection conflict may remain, and it must still hold its text.
  const conflicts = client
    .select(state.selectNotSavedItems)
    .filter(item => item.errorCode === 'reflection_conflict');
  expect(client.select(state.selectOperations)).toHaveLength(conflicts.length);
  const words = [...listRecords('weeklyReflection'), ...conflicts].flatMap(
    ({ text }) => text.split(' '),
  );
  expect(words).toEqual(expect.arrayContaining(expected.reflectionWords));
}

function expectNoDuplicate(listRecords) {
  const keyLists = [
    listRecords('inboxItem').map(item => item.targetRef),
    listRecords('shelfItem').map(item => item.activityId),
    listRecords('shelfEvent').map(event => `${event.type} ${event.occurredAt}`),
    listRecords('weeklyReflection').flatMap(reflection =>
      reflection.text.split(' '),
    ),
  ];
  keyLists.forEach(keys => expect(keys).toEqual(Array.from(new Set(keys))));
}

async function runScenario(steps) {
  const phones = await createPhones();
  try {
    for (const [stepIndex, step] of steps.entries()) {
      const phone = phones[step.phoneIndex];
      await runStep(phone, {
        ...step,
        id: randomUUID(),
        text: `<${stepIndex}>`,
      });
      expectOwnNotesVisible(phone);
    }
    await waitForConvergence(phones);
    for (const phone of phones) {
      const serverRecords = await fetchServerRecords(phone.subject);
      const listRecords = entityType =>
        Object.values(serverRecords[entityType] ?? {});
      expectReplicaEqual(phone, serverRecords);
      expectNoLoss(phone, phones, listRecords);
      expectNoDuplicate(listRecords);
    }
  } finally {
    await Promise.all(phones.map(phone => phone.client.stop()));
  }
}

test('two phones converge on the server without loss or duplicate despite dropped responses, replays and crashes', async () => {
  test.setTimeout(RUN_COUNT * RUN_TIMEOUT_MS);
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 40, maxLength: 80 }),
      runScenario,
    ),
    {
      seed: SEED,
      numRuns: RUN_COUNT,
      // The seed fixes the steps but not the timing of requests, so shrinking is unreliable.
      endOnFailure: true,
    },
  );
});
