const axios = require('axios');

const sendRequest = axios.getAdapter('http');

const NETWORK_FAULTS = [
  'dropRequest',
  'dropResponse',
  'duplicateRequest',
  'crashBeforeResponse',
];

const createNetworkError = config =>
  new axios.AxiosError('Injected fault', 'ERR_NETWORK', config);

/**
 * Injects network faults and crashes into one Node client, through `getOverrides`.
 * After a crash, that launch can neither write to storage nor send a request.
 */
function createFaultInjector() {
  const acknowledgedWrites = [];
  let networkFaults = [];
  let launch;

  async function sendWithFault(config, requestLaunch) {
    const isSyncRequest =
      Boolean(config.idempotencyKey) || config.url === '/sync';
    const fault =
      isSyncRequest && !requestLaunch.hasCrashed ? networkFaults.shift() : null;
    if (requestLaunch.hasCrashed || fault === 'dropRequest') {
      throw createNetworkError(config);
    }
    const copies = fault === 'duplicateRequest' ? [config, config] : [config];
    const [result] = await Promise.allSettled(
      copies.map(copy => sendRequest(copy)),
    );
    if (result.status === 'fulfilled' && config.idempotencyKey) {
      acknowledgedWrites.push({ ...config, signal: undefined });
    }
    requestLaunch.hasCrashed ||= fault === 'crashBeforeResponse';
    if (requestLaunch.hasCrashed || fault === 'dropResponse') {
      throw createNetworkError(config);
    }
    if (result.status === 'rejected') {
      throw result.reason;
    }
    return result.value;
  }

  /** Applies a batch row by row, so that a crash can leave it half written. */
  const interruptWrites = (writeRows, writeLaunch) => async rows => {
    for (const row of rows) {
      writeLaunch.hasCrashed ||= writeLaunch.remainingWriteCount <= 0;
      if (writeLaunch.hasCrashed) {
        throw new Error('Injected crash');
      }
      writeLaunch.remainingWriteCount -= 1;
      await writeRows([row]);
    }
  };

  return {
    getOverrides({ keyValueStorage }) {
      const newLaunch = { hasCrashed: false, remainingWriteCount: Infinity };
      launch = newLaunch;
      return {
        httpAdapter: config => sendWithFault(config, newLaunch),
        keyValueStorage: {
          ...keyValueStorage,
          multiSet: interruptWrites(keyValueStorage.multiSet, newLaunch),
          multiRemove: interruptWrites(keyValueStorage.multiRemove, newLaunch),
        },
      };
    },
    hasCrashed: () => launch.hasCrashed,
    crash() {
      launch.hasCrashed = true;
    },
    crashAfterWrites(writeCount) {
      launch.remainingWriteCount = writeCount;
    },
    /** Each following queued write or pull takes one of `faults`; null delivers it. */
    addNetworkFaults(faults) {
      networkFaults.push(...faults);
    },
    /** Sends an acknowledged write again, as a proxy might long after the original. */
    async replayWrite(index) {
      if (acknowledgedWrites.length > 0) {
        await sendRequest(
          acknowledgedWrites[index % acknowledgedWrites.length],
        );
      }
    },
    clearFaults() {
      networkFaults = [];
      launch.remainingWriteCount = Infinity;
    },
  };
}

module.exports = { NETWORK_FAULTS, createFaultInjector, createNetworkError };
