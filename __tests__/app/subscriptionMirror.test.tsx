import { act, screen } from '@testing-library/react-native';

import type { Subscription } from '@/models/premium';
import { claimSubscription, mirrorSubscription } from '@/runtime/subscriptionMirror';

import { openTab, pressButton, renderApp, server, setUpApp } from '../support';
import { startSession, startSignedInRuntime } from '../support/testRuntime';

const EXPIRES_AT = '2099-06-15T12:00:00.000Z';
const SUBSCRIPTION = { receipt: `fake:store-account:${EXPIRES_AT}`, expiresAt: EXPIRES_AT };
const LAPSED_USER = { premiumExpiresAt: '2020-01-01T00:00:00.000Z' };

setUpApp();

/** A phone whose store account holds the subscription of `owner`, with another user signed in. */
async function signInOnOwnerDevice(guestOverrides: object) {
  const { user: owner, device, runtime } = await startSignedInRuntime();
  device.setConditions({ subscriptionExpiresAt: EXPIRES_AT });
  await claimSubscription(runtime, SUBSCRIPTION);
  startSession(runtime, await server.createUser(guestOverrides));
  return { owner, device, runtime };
}

const getHolders = () => server.runSql('SELECT user_id FROM subscriptions');

describe('mirrorSubscription leaves a subscription with its holder', () => {
  it.each([
    ['a lapsed plan', LAPSED_USER],
    ['a shorter plan', { premiumExpiresAt: '2098-01-01T00:00:00.000Z' }],
  ])('when the signed-in user has %s', async (_description, guestOverrides) => {
    const { owner, runtime } = await signInOnOwnerDevice(guestOverrides);

    await mirrorSubscription(runtime);

    expect(await getHolders()).toEqual([{ userId: owner.id }]);
  });

  it('after its previous request failed', async () => {
    const { owner, device, runtime } = await signInOnOwnerDevice(LAPSED_USER);
    device.failRequests('POST /premium/receipts', 'server_error', 1);
    await expect(mirrorSubscription(runtime)).rejects.toThrow('No API response');

    await mirrorSubscription(runtime);

    expect(await getHolders()).toEqual([{ userId: owner.id }]);
  });

  it("after the server refused the user's own receipt", async () => {
    const { owner, runtime } = await signInOnOwnerDevice({});
    const claim = claimSubscription(runtime, { ...SUBSCRIPTION, receipt: 'malformed' });
    await expect(claim).rejects.toThrow('invalid_receipt');

    await mirrorSubscription(runtime);

    expect(await getHolders()).toEqual([{ userId: owner.id }]);
  });
});

it('claims a purchase that completes after the paywall has closed', async () => {
  const device = await renderApp({ user: await server.createUser() });
  let resolvePurchase: (subscription: Subscription) => void;
  jest
    .spyOn(device.dependencies.billing, 'purchase')
    .mockReturnValue(new Promise((resolve) => (resolvePurchase = resolve)));
  await openTab('Profile');
  await pressButton('Go Premium');
  await pressButton(/^Subscribe/);
  await pressButton('Close');

  await act(async () => resolvePurchase(SUBSCRIPTION));

  expect(await screen.findByText('Premium member')).toBeOnTheScreen();
});
