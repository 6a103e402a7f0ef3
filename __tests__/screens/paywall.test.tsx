import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/services/billing/unavailableBilling';

import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  returnToForeground,
  server,
  setUpApp,
  signIn,
} from '../support';
import {
  createTrip,
  expectServerStopTitles,
  FIVE_STOP_TITLES,
  renderTrip,
} from '../support/testTrips';

const PAST_EXPIRY = '2020-06-15T12:00:00.000Z';
const FUTURE_EXPIRY = '2099-06-15T12:00:00.000Z';

setUpApp();

async function openPaywall(conditions: Parameters<typeof renderApp>[0] = {}) {
  const device = await renderApp({ user: await server.createUser(), ...conditions });
  await openTab('Profile');
  await pressButton('Go Premium');
  return device;
}

describe('paywall states', () => {
  it('states the renewal terms of the chosen plan', async () => {
    await openPaywall();

    await pressRadio('Monthly');

    expect(
      await screen.findByText(/^Renews at \$4\.99 a month until you cancel/),
    ).toBeOnTheScreen();
  });

  it.each([
    [{ purchaseOutcome: 'canceled' }, 'Purchase canceled. You haven’t been charged.'],
    [{ purchaseOutcome: 'failed' }, 'The store couldn’t complete that. Please try again.'],
    [{ network: 'offline' }, 'Buying or restoring Premium needs a connection.'],
  ] as const)('explains a purchase with %j', async (conditions, expectedMessage) => {
    await openPaywall(conditions);

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    [null, 'This store account has no plan to restore.'],
    [PAST_EXPIRY, 'This store account’s plan has ended. Subscribe to renew it.'],
  ])(
    'explains a Restore when the store expiry is %s',
    async (subscriptionExpiresAt, expectedMessage) => {
      await openPaywall({ subscriptionExpiresAt });

      await pressButton('Restore');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it("says that Premium is not on sale with the release build's Billing", async () => {
    const device = await renderApp();
    Object.assign(device.dependencies.billing, unavailableBilling);
    await openTab('Profile');

    await pressButton('Go Premium');

    expect(await screen.findByText('Premium is not on sale yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  it('sends the receipt again on Retry, without a second purchase', async () => {
    const device = await openPaywall();
    const purchase = jest.spyOn(device.dependencies.billing, 'purchase');
    device.failRequests('POST /premium/receipts', 'server_error', 1);
    await pressButton(/^Subscribe/);

    await pressButton('Retry');

    expect(await screen.findByText('Premium member')).toBeOnTheScreen();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('makes no purchase when the user signs in to an account that has Premium', async () => {
    const member = await server.createUser({ isPremium: true });
    const device = await openPaywall({ user: undefined });
    const purchase = jest.spyOn(device.dependencies.billing, 'purchase');
    await pressButton(/^Subscribe/);

    await signIn(member.email);

    expect(await screen.findByText('Premium member')).toBeOnTheScreen();
    expect(purchase).not.toHaveBeenCalled();
  });
});

describe('the action that opened the paywall', () => {
  it.each([/^Subscribe/, /^Restore/])('completes after %s', async (buttonName) => {
    await server.createCase({ title: 'Fort' });
    const { user, device } = await renderTrip(FIVE_STOP_TITLES);
    device.setConditions({ subscriptionExpiresAt: FUTURE_EXPIRY });
    await pressButton('Add Fort');

    await pressButton(buttonName);

    await expectServerStopTitles(user, ['Fort', ...FIVE_STOP_TITLES]);
  });

  it('completes after sign-in and then a purchase', async () => {
    const user = await server.createUser();
    await renderApp();
    await openTab('Trips');
    await pressButton('Surprise Me, needs Premium');
    await signIn(user.email);

    await pressButton(/^Subscribe/);

    expect(await screen.findByRole('button', { name: 'Build my trip' })).toBeOnTheScreen();
  });

  it('completes when only the server knew that the free limit was reached', async () => {
    const user = await server.createUser();
    await renderApp({ user });
    await openTab('Trips');
    await pressButton('Plan a trip');
    await createTrip(user);
    await enterText('Trip name', 'Second trip');
    await pressButton('Create trip');

    await pressButton(/^Subscribe/);

    expect(await screen.findByRole('heading', { name: 'Second trip' })).toBeOnTheScreen();
  });

  it('is discarded when the paywall is closed', async () => {
    await renderApp({ user: await server.createUser() });
    await openTab('Trips');
    await pressButton('Surprise Me, needs Premium');
    await pressButton('Close');
    await openTab('Profile');
    await pressButton('Go Premium');

    await pressButton(/^Subscribe/);

    expect(await screen.findByText('Premium member')).toBeOnTheScreen();
    expect(screen.queryByText('Build my trip')).toBeNull();
  });
});

describe('mirroring the store', () => {
  it('confirms on the next launch a purchase whose receipt did not reach the server', async () => {
    const device = await openPaywall();
    const endFault = device.failRequests('POST /premium/receipts', 'server_error');
    await pressButton(/^Subscribe/);
    await screen.findByText(/couldn’t confirm your purchase yet/);
    endFault();

    await restartApp(device);
    await openTab('Profile');

    expect(await screen.findByText('Premium member')).toBeOnTheScreen();
  });

  it.each([
    ['renewal', FUTURE_EXPIRY, 'Active through Jun 15, 2099.'],
    ['lapse', PAST_EXPIRY, 'Your plan ended on Jun 15, 2020. Your trips are still here.'],
  ])(
    'records a %s on the next return to the app',
    async (_change, subscriptionExpiresAt, expectedMessage) => {
      const device = await openPaywall();
      await pressButton(/^Subscribe/);
      await screen.findByText('Premium member');
      device.setConditions({ subscriptionExpiresAt });

      await returnToForeground();

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});
