const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');
const axios = require('axios');
const sharp = require('sharp');

const state = require('../../src/state');
const { createMemoryPhotoFiles } = require('../../src/testing/deviceDoubles');
const { createNetworkError } = require('../support/faultInjector');
const { createNodeClient } = require('../support/nodeClient');

// A kill rarely falls between a commit and its response, so responses are also dropped.
const WRITES_PER_DROPPED_RESPONSE = 100;

const sendRequest = axios.getAdapter('http');

/** Stores real bytes. A file's URI is its content as a data URL. */
function createPhotoFiles() {
  const photoFiles = createMemoryPhotoFiles();
  const { files } = photoFiles;
  return {
    ...photoFiles,
    getUri: async fileName => files.get(fileName) ?? null,
    getUploadPart: async fileName => (await fetch(files.get(fileName))).blob(),
    async downloadFile(url, fileName) {
      const { data } = await axios.get(url, { responseType: 'arraybuffer' });
      files.set(fileName, buildDataUrl(data));
    },
  };
}

const buildDataUrl = jpeg =>
  `data:image/jpeg;base64,${jpeg.toString('base64')}`;

/** Imports a photo that its width identifies, and resolves with its file name. */
async function importPhoto({ client }, width) {
  const jpeg = await sharp({
    create: { width, height: 100, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  return client.dispatch(state.importPhoto(buildDataUrl(jpeg)));
}

/** Loads a note's photo as the app does, and resolves with its width, or null without one. */
async function loadPhotoWidth({ client }, observationId) {
  const observation = client.select(state.selectObservationById, observationId);
  const uri = await client.dispatch(state.loadPhotoUri(observation, 'full'));
  return (
    uri &&
    (await sharp(await (await fetch(uri)).arrayBuffer()).metadata()).width
  );
}

/**
 * Starts the app's data layer for a new user. Like a load balancer, its transport
 * alternates between the API processes that are ready.
 */
async function createPhone({ apis }) {
  const photoFiles = createPhotoFiles();
  const phone = {
    subject: randomUUID(),
    acknowledgedKeys: new Set(),
    sessionTokens: new Set(),
    /** The status of each failed request, or 'no response'. */
    failures: [],
    failedUploadCount: 0,
    replayCount: 0,
  };
  let requestCount = 0;
  let writeCount = 0;

  function selectApiUrl() {
    const readyApis = apis.filter(api => api.isReady());
    requestCount += 1;
    return (readyApis[requestCount % readyApis.length] ?? apis[0]).url;
  }

  async function httpAdapter(config) {
    try {
      const response = await sendRequest({
        ...config,
        baseURL: selectApiUrl(),
      });
      if (config.idempotencyKey) {
        writeCount += 1;
        if (writeCount % WRITES_PER_DROPPED_RESPONSE === 0) {
          throw createNetworkError(config);
        }
        phone.acknowledgedKeys.add(config.idempotencyKey);
        phone.sessionTokens.add(config.sessionToken);
      }
      phone.replayCount += response.headers.has('Idempotency-Replayed') ? 1 : 0;
      return response;
    } catch (error) {
      phone.failures.push(error.response?.status ?? 'no response');
      phone.failedUploadCount += config.onUploadProgress ? 1 : 0;
      throw error;
    }
  }

  phone.client = await createNodeClient({
    apiUrl: apis[0].url,
    subject: phone.subject,
    getOverrides: ({ openWebSocket }) => ({
      httpAdapter,
      photoFiles,
      openWebSocket: () => openWebSocket(`${selectApiUrl()}/events`),
    }),
  });
  return phone;
}

/** Waits until no phone has anything to send, then has each one pull. */
async function waitUntilSynchronized(phones) {
  for (const { client } of phones) {
    await expect.poll(() => client.select(state.selectPendingCount)).toBe(0);
  }
  for (const { client } of phones) {
    await expect.poll(() => client.dispatch(state.synchronize())).toBe(true);
  }
}

/** Returns the confirmed records in the shape of `fetchServerRecords`. */
function readReplica({ client }) {
  const records = {};
  for (const [entityType, table] of Object.entries(
    client.select(appState => appState.replica),
  )) {
    for (const record of Object.values(table).flat()) {
      records[entityType] ??= {};
      records[entityType][record.id] = record;
    }
  }
  return records;
}

module.exports = {
  createPhone,
  importPhoto,
  loadPhotoWidth,
  readReplica,
  waitUntilSynchronized,
};
