import {
  createChild,
  createFamily,
  joinFamily,
  selectActivityById,
  selectAppPhase,
  selectChildById,
  selectFamily,
  selectSelectedChild,
  submitEntitlement,
} from '..';
import { createTestRuntime } from '../../testing/createTestRuntime';
import {
  ACTIVITY_ID,
  PLUS,
  buildActivity,
  buildChild,
  buildFamily,
  buildUser,
} from '../../testing/records';

const NEW_USER = buildUser({ familyId: null });
const CHILD_FIELDS = {
  name: ' Leo ',
  birthDate: '2026-04-10',
  environment: '0-3',
};
const PLUS_ACTIVITY = buildActivity({ isFree: false });

it('has the new family in the store when the phase becomes ready', async () => {
  const { dispatch, select, waitForState } = await createTestRuntime({
    user: NEW_USER,
  });
  dispatch(createFamily('Home'));
  await waitForState(state => selectAppPhase(state) === 'ready');
  expect(select(selectFamily)).toMatchObject({ name: 'Home' });
});

it('sends a normalized invite code', async () => {
  const { dispatch, server } = await createTestRuntime({ user: NEW_USER });
  await dispatch(joinFamily('k7m-2qx '));
  expect(server.listRequests('POST /families/join')[0].body).toEqual({
    code: 'K7M2QX',
  });
});

it('opens the family when an earlier join succeeded without a response', async () => {
  const { dispatch, select, server } = await createTestRuntime({
    user: NEW_USER,
  });
  server.user = buildUser();
  server.reject('POST /families/join', 409, 'already_in_family');
  await dispatch(joinFamily('K7M2QX'));
  expect(select(selectAppPhase)).toBe('ready');
});

it('resolves createChild with the child already selected', async () => {
  const { dispatch, select } = await createTestRuntime();
  await dispatch(createChild(CHILD_FIELDS));
  expect(select(selectSelectedChild)).toMatchObject({
    name: 'Leo',
    ageMonths: 9,
  });
});

it('rejects createChild with network_error while offline', async () => {
  const { dispatch, setConnected } = await createTestRuntime();
  setConnected(false);
  await expect(dispatch(createChild(CHILD_FIELDS))).rejects.toMatchObject({
    code: 'network_error',
  });
});

it('resolves submitEntitlement with the unlocked steps in the store', async () => {
  const { dispatch, select } = await createTestRuntime({
    activities: [PLUS_ACTIVITY],
  });
  await dispatch(submitEntitlement('entitlement'));
  expect(select(selectActivityById, ACTIVITY_ID)).toMatchObject({
    isLocked: false,
    steps: PLUS_ACTIVITY.steps,
  });
});

describe('when Plus expires offline', () => {
  async function createLapsedRuntime() {
    const runtime = await createTestRuntime({
      activities: [PLUS_ACTIVITY],
      records: {
        family: [buildFamily(PLUS)],
        child: [buildChild(), buildChild({ id: 'second' })],
      },
    });
    runtime.setNow(Date.parse(PLUS.plusExpiresAt));
    runtime.setConnected(false);
    return runtime;
  }

  it('locks the paid activities', async () => {
    expect(
      (await createLapsedRuntime()).select(selectActivityById, ACTIVITY_ID)
        .isLocked,
    ).toBe(true);
  });

  it('makes the second child read-only', async () => {
    expect(
      (await createLapsedRuntime()).select(selectChildById, 'second')
        .isReadOnly,
    ).toBe(true);
  });
});
