const { randomUUID } = require('node:crypto');
const axios = require('axios');
const dayjs = require('dayjs');

/** Returns `request(method, path, body)`, which resolves to the response body. */
function createRequester(sessionToken) {
  const headers = sessionToken && { Authorization: `Bearer ${sessionToken}` };
  return async (method, url, data) =>
    (await axios({ baseURL: process.env.API_URL, method, url, data, headers }))
      .data;
}

const requestAnonymously = createRequester();

/** Signs in `subject`, by default a new user with no family, and returns `{ login, user, request }`. */
async function createAccount(displayName, subject = randomUUID()) {
  const login = { provider: 'google', subject, displayName };
  const identity = await requestAnonymously(
    'POST',
    '/dev/identity-token',
    login,
  );
  const { sessionToken, user } = await requestAnonymously(
    'POST',
    '/auth/google',
    { ...identity, displayName },
  );
  return { login, user, request: createRequester(sessionToken) };
}

function addChild(account, { name = 'Mira', ageMonths = 50, ...fields } = {}) {
  return account.request('POST', '/children', {
    name,
    birthDate: dayjs()
      .subtract(ageMonths, 'month')
      .subtract(5, 'day')
      .format('YYYY-MM-DD'),
    environment: ageMonths < 36 ? '0-3' : '3-6',
    ...fields,
  });
}

/** Creates a free family owned by Mom, with one child, and returns `{ owner, family, child }`. */
async function createFamily(childOptions) {
  const owner = await createAccount('Mom');
  const family = await owner.request('POST', '/families', {
    name: 'Our family',
  });
  return { owner, family, child: await addChild(owner, childOptions) };
}

async function addMember(family, displayName = 'Dad') {
  const member = await createAccount(displayName);
  await member.request('POST', '/families/join', { code: family.inviteCode });
  return member;
}

function addShelfItem(account, child, activityId) {
  return account.request(
    'PUT',
    `/children/${child.id}/shelf-items/${activityId}`,
    {
      status: 'on_shelf',
      occurredAt: new Date().toISOString(),
    },
  );
}

function addObservation(account, child, fields) {
  return account.request('POST', '/observations', {
    childId: child.id,
    observedAt: new Date().toISOString(),
    ...fields,
  });
}

async function grantPlus(owner) {
  const expiresAt = dayjs().add(1, 'month').toISOString();
  const entitlement = await requestAnonymously('POST', '/dev/entitlement', {
    userId: owner.user.id,
    expiresAt,
  });
  return owner.request('POST', '/family/plus', entitlement);
}

function lapsePlus(owner) {
  return requestAnonymously('PUT', '/dev/subscription', {
    userId: owner.user.id,
    expiresAt: dayjs().subtract(1, 'day').toISOString(),
  });
}

/** Returns the server's records of one entity type. */
async function listRecords(account, entityType) {
  const { changes } = await account.request('GET', '/sync');
  return changes
    .filter(change => change.entityType === entityType && change.record)
    .map(change => change.record);
}

module.exports = {
  addChild,
  addMember,
  addObservation,
  addShelfItem,
  createAccount,
  createFamily,
  grantPlus,
  lapsePlus,
  listRecords,
};
