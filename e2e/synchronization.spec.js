// Checks the data layer's requests against the real API, in the flows that the property test omits.
const { randomUUID } = require('node:crypto');

const { expect, test: baseTest } = require('@playwright/test');

const state = require('../src/state');
const { createNodeClient, setUpFamily } = require('./support/nodeClient');

const test = baseTest.extend({
  family: async ({}, provideFixture) => {
    const memberSubject = randomUUID();
    const [owner, member] = await Promise.all([
      createNodeClient(),
      createNodeClient({ subject: memberSubject }),
    ]);
    const child = await setUpFamily(owner, member);
    await provideFixture({ owner, member, memberSubject, childId: child.id });
    await Promise.all([owner.stop(), member.stop()]);
  },
  secondMemberPhone: async ({ family }, provideFixture) => {
    const client = await createNodeClient({ subject: family.memberSubject });
    await provideFixture(client);
    await client.stop();
  },
});

const pollSelector = (client, ...parameters) =>
  expect.poll(() => client.select(...parameters));

test('a note reaches the other member through the WebSocket', async ({
  family: { owner, member, childId },
}) => {
  const note = '🌱'.repeat(500);
  const id = await owner.dispatch(state.createObservation({ childId, note }));
  await pollSelector(member, state.selectObservationById, id).toMatchObject({
    note,
  });
});

test('offline edits of different fields of one entry are both applied', async ({
  family: { owner, member, childId },
}) => {
  const id = await owner.dispatch(
    state.createScheduleEntry({
      childId,
      weekday: 1,
      start: '09:00',
      end: '10:00',
      title: 'Park',
    }),
  );
  await pollSelector(member, state.selectScheduleEntries, childId).toHaveLength(
    1,
  );
  member.setConnected(false);
  await member.dispatch(
    state.updateScheduleEntry(id, { weekday: 2, title: 'Park' }),
  );
  await owner.dispatch(
    state.updateScheduleEntry(id, { weekday: 1, title: 'Library' }),
  );
  await owner.dispatch(state.synchronize());
  member.setConnected(true);
  await pollSelector(owner, state.selectScheduleEntries, childId).toMatchObject(
    [{ weekday: 2, title: 'Library' }],
  );
});

test('a readiness mark reaches the other member', async ({
  family: { owner, member, childId },
}) => {
  const [{ activity }] = owner.select(state.selectSuggestions, childId);
  await owner.dispatch(state.setReadiness(childId, activity.id, 'not_yet'));
  await pollSelector(member, state.selectReadiness, childId, activity.id).toBe(
    'not_yet',
  );
});

for (const thunkName of ['markInboxItemRead', 'markAllInboxItemsRead']) {
  test(`${thunkName} reaches the member's second phone`, async ({
    family: { owner, member, childId },
    secondMemberPhone,
  }) => {
    await owner.dispatch(
      state.createObservation({ childId, note: 'Folded a cloth.' }),
    );
    await pollSelector(member, state.selectUnreadCount).toBe(1);
    await pollSelector(secondMemberPhone, state.selectUnreadCount).toBe(1);
    await member.dispatch(
      state[thunkName](member.select(state.selectInboxItems)[0].id),
    );
    await pollSelector(secondMemberPhone, state.selectUnreadCount).toBe(0);
  });
}

test('a note for a child deleted meanwhile moves to "Not saved"', async ({
  family: { owner, member, childId },
}) => {
  member.setConnected(false);
  await member.dispatch(state.createObservation({ childId, note: 'Unsent' }));
  await owner.dispatch(state.deleteChild(childId));
  member.setConnected(true);
  await pollSelector(member, state.selectNotSavedItems).toMatchObject([
    { text: 'Unsent' },
  ]);
});

test('a connected member learns of their removal at once', async ({
  family: { owner, member },
}) => {
  await owner.dispatch(state.removeMember(member.select(state.selectUserId)));
  await pollSelector(member, state.selectAppPhase).toBe('needsFamily');
});

test('a member removed while offline keeps their unsent text', async ({
  family: { owner, member, childId },
}) => {
  member.setConnected(false);
  await member.dispatch(state.createObservation({ childId, note: 'Unsent' }));
  await owner.dispatch(state.removeMember(member.select(state.selectUserId)));
  member.setConnected(true);
  await pollSelector(member, state.selectRemovalNotice).toEqual({
    familyName: 'Test family',
    unsentTexts: ['Unsent'],
  });
});

test('an offline phone follows its user into another family', async ({
  family: { member },
  secondMemberPhone,
}) => {
  secondMemberPhone.setConnected(false);
  await member.dispatch(state.leaveFamily());
  await member.dispatch(state.createFamily('New family'));
  secondMemberPhone.setConnected(true);
  await pollSelector(secondMemberPhone, state.selectFamily).toMatchObject({
    name: 'New family',
  });
  expect(secondMemberPhone.select(state.selectChildren)).toEqual([]);
});

test('signing out everywhere signs out the second phone', async ({
  family: { member },
  secondMemberPhone,
}) => {
  await member.dispatch(state.signOutEverywhere());
  await pollSelector(secondMemberPhone, state.selectAppPhase).toBe('signedOut');
});

test('a transfer of ownership is visible when its thunk resolves', async ({
  family: { owner, member },
}) => {
  await owner.dispatch(
    state.transferOwnership(member.select(state.selectUserId)),
  );
  expect(owner.select(state.selectOwner).userId).toBe(
    member.select(state.selectUserId),
  );
});
