const { randomUUID } = require('node:crypto');

const axios = require('axios');
const { WebSocket } = require('ws');

const { createRuntime } = require('../../src/services/createRuntime');
const {
  createChild,
  createFamily,
  joinFamily,
  selectFamily,
  signIn,
  synchronize,
} = require('../../src/state');
const {
  createDeviceFlag,
  createMemoryPhotoFiles,
  createMemoryStorage,
} = require('../../src/testing/deviceDoubles');

const createDevIdentity = (apiUrl, subject, displayName) => ({
  async signIn(provider) {
    const response = await axios.post(`${apiUrl}/dev/identity-token`, {
      provider,
      subject,
      displayName,
    });
    return { ...response.data, provider, displayName };
  },
});

// In Node an 'error' event without a listener throws. The app handles the 'close' that follows.
// With compression, `ws` delivers one message per event loop turn, and signals pile up.
const openWebSocket = url =>
  new WebSocket(url, { perMessageDeflate: false }).on('error', () => {});

/**
 * Starts the app's data layer in Node, as one signed-in phone on the API at `apiUrl`.
 * At each launch, `getOverrides(dependencies)` can replace dependencies of `createRuntime`.
 */
async function createNodeClient({
  apiUrl = process.env.API_URL,
  subject = randomUUID(),
  displayName = 'Parent',
  getOverrides = () => ({}),
} = {}) {
  const dependencies = {
    appState: createDeviceFlag(),
    config: { apiUrl },
    connectivity: createDeviceFlag(),
    defaultUnitSystem: 'metric',
    generateId: randomUUID,
    getNow: Date.now,
    getTimeZone: () => 'UTC',
    identity: createDevIdentity(apiUrl, subject, displayName),
    keyValueStorage: createMemoryStorage(),
    openWebSocket,
    photoFiles: createMemoryPhotoFiles(),
    secureStorage: createMemoryStorage(),
  };
  let runtime;
  const client = {
    dispatch: action => runtime.store.dispatch(action),
    select: (selector, ...parameters) =>
      selector(runtime.store.getState(), ...parameters),
    subscribe: listener => runtime.store.subscribe(listener),
    setConnected: dependencies.connectivity.setValue,
    stop: () => runtime.stop(),
    /** Launches again on the same storage. */
    async restart() {
      await runtime?.stop();
      runtime = createRuntime({
        ...dependencies,
        ...getOverrides(dependencies),
      });
      await runtime.start();
    },
  };
  await client.restart();
  await client.dispatch(signIn('google'));
  return client;
}

/** Puts the clients in one new family with a child, and resolves with the child. */
async function setUpFamily(owner, ...members) {
  await owner.dispatch(createFamily('Test family'));
  const child = await owner.dispatch(
    createChild({ name: 'Mia', birthDate: '2022-11-05', environment: '3-6' }),
  );
  for (const member of members) {
    await member.dispatch(joinFamily(owner.select(selectFamily).inviteCode));
  }
  await Promise.all(
    [owner, ...members].map(client => client.dispatch(synchronize())),
  );
  return child;
}

/** Reads a user's records with plain requests, and returns `{ [entityType]: { [id]: record } }`. */
async function fetchServerRecords(subject, apiUrl = process.env.API_URL) {
  const credential = await createDevIdentity(apiUrl, subject).signIn('google');
  const { sessionToken } = (
    await axios.post(`${apiUrl}/auth/google`, credential)
  ).data;
  const headers = { Authorization: `Bearer ${sessionToken}` };
  const records = {};
  let page = { hasMore: true };
  while (page.hasMore) {
    page = (
      await axios.get(`${apiUrl}/sync`, {
        headers,
        params: { cursor: page.cursor },
      })
    ).data;
    for (const { entityType, entityId, record } of page.changes.filter(
      change => change.record,
    )) {
      records[entityType] ??= {};
      records[entityType][entityId] = record;
    }
  }
  return records;
}

module.exports = { createNodeClient, fetchServerRecords, setUpFamily };
