import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createBillingService } from '../../services/BillingService';
import { buildMemberScenario } from '../../testing/familyScenarios';
import {
  ACTIVITY_ID,
  buildActivity,
  buildFamily,
  PLUS,
} from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

const ACTIVITY_OPTIONS = {
  activities: [buildActivity({ isFree: false })],
  params: {
    activityId: ACTIVITY_ID,
    nextRoute: { name: 'ActivityDetail', params: { activityId: ACTIVITY_ID } },
  },
};

const renderPaywall = options => renderApp({ screen: 'Paywall', ...options });

const expectRouteNames = (navigation, expectedNames) =>
  waitFor(() =>
    expect(navigation.getRootState().routes.map(route => route.name)).toEqual(
      expectedNames,
    ),
  );

test('the owner sees the store’s price and the renewal terms', async () => {
  await renderPaywall();
  expect(await screen.findByText('$4.99 a month')).toBeOnTheScreen();
  expect(
    screen.getByText(/renews each month until you cancel/),
  ).toBeOnTheScreen();
});

test.each([
  ['Terms of Use', 'https://example.test/terms'],
  ['Privacy Policy', 'https://example.test/privacy'],
])('%s opens %s', async (label, url) => {
  Linking.openURL.mockResolvedValue();
  await renderPaywall();
  await pressControl(label, 'link');
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('a locked activity’s safety notes are shown', async () => {
  await renderPaywall(ACTIVITY_OPTIONS);
  expect(screen.getByText('Wipe up spills right away.')).toBeOnTheScreen();
});

test('a purchase replaces the Paywall with nextRoute', async () => {
  const { navigation } = await renderPaywall(ACTIVITY_OPTIONS);
  await pressControl('Subscribe');
  expect(await screen.findByText('Lift the full pitcher.')).toBeOnTheScreen();
  await expectRouteNames(navigation, ['Tabs', 'ActivityDetail']);
});

test('a restore closes a Paywall that has no nextRoute', async () => {
  const { navigation, services } = await renderPaywall();
  services.billing.restore.mockResolvedValue('entitlement');
  await pressControl('Restore purchases');
  await expectRouteNames(navigation, ['Tabs']);
});

test('Plus bought on another phone opens nextRoute', async () => {
  const { navigation, server } = await renderPaywall({
    ...buildMemberScenario(),
    params: { nextRoute: { name: 'ChildForm' } },
  });
  await act(async () => server.putRecord('family', buildFamily(PLUS)));
  await expectRouteNames(navigation, ['Tabs', 'ChildForm']);
});

test.each([
  ['cancelled', /Purchase canceled/],
  ['refused', /didn’t accept the payment/],
  ['unavailable', /can’t be reached/],
])(
  'purchase status %s is explained and submits no entitlement',
  async (status, expectedText) => {
    const { server, services } = await renderPaywall();
    services.billing.purchase.mockResolvedValue({ status });
    await pressControl('Subscribe');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(server.listRequests('POST /family/plus')).toEqual([]);
  },
);

test('a purchase that the server missed is confirmed without a second charge', async () => {
  const { navigation, server, services } = await renderPaywall();
  const restoreRoute = server.reject(
    'POST /family/plus',
    503,
    'service_unavailable',
  );
  await pressControl('Subscribe');
  await screen.findByText(/couldn’t confirm it yet/);

  restoreRoute();
  services.billing.restore.mockResolvedValue('entitlement');
  await pressControl('Confirm purchase');

  await expectRouteNames(navigation, ['Tabs']);
  expect(services.billing.purchase).toHaveBeenCalledTimes(1);
});

test('Subscribe is not offered again while a paid purchase is unconfirmed', async () => {
  const { server, services } = await renderPaywall();
  server.reject('POST /family/plus', 503, 'service_unavailable');
  services.billing.restore.mockResolvedValue('entitlement');
  await pressControl('Subscribe');
  await pressControl('Confirm purchase');
  await screen.findByText(/Our server is having a difficult moment/);
  expect(screen.queryByLabelText('Subscribe')).toBeNull();
});

test('a restore without a subscription says so', async () => {
  await renderPaywall();
  await pressControl('Restore purchases');
  expect(
    await screen.findByText(/no active subscription to restore/),
  ).toBeOnTheScreen();
});

test('while offline, Subscribe is disabled with “Connect to subscribe”', async () => {
  const { setConnected } = await renderPaywall();
  await act(async () => setConnected(false));
  expect(screen.getByText('Connect to subscribe')).toBeOnTheScreen();
  expect(screen.getByLabelText('Subscribe')).toBeDisabled();
});

test('a member is told whom to ask and cannot purchase', async () => {
  await renderPaywall(buildMemberScenario());
  expect(screen.getByText('Ask Mom about Plus')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Subscribe|Restore/)).toBeNull();
});

test('the release billing service makes subscriptions unavailable', async () => {
  await renderPaywall({ services: { billing: createBillingService() } });
  expect(
    await screen.findByText('Subscriptions are unavailable'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Subscribe')).toBeNull();
});
