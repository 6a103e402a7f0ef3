import { describe, expect, it } from 'vitest';
import { grantPremiumCommand } from '../../src/cli/commands/grantPremium.js';
import { createDependencies } from '../../src/dependencies.js';
import { grantPremium } from '../../src/modules/premium/premium.service.js';
import { runCommand } from '../support/commands.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer, startExtraServer } from '../support/setUp.js';

const { api, db, databaseUrl, dependencies } = await setUpTestServer();

const ACTIVE_RECEIPT = 'fake:store-1:2099-01-01T00:00:00.000Z';
const LAPSED_RECEIPT = 'fake:store-1:2020-01-01T00:00:00.000Z';

function postReceipt(user, receipt, intent = 'claim') {
  return api.post('/premium/receipts').set(user.headers).send({ receipt, intent });
}

async function getIsPremium(user) {
  return (await api.get('/me').set(user.headers)).body.isPremium;
}

describe('POST /premium/receipts', () => {
  it("returns the user with the receipt's expiry", async () => {
    const user = await createTestUser(db);

    const response = await postReceipt(user, ACTIVE_RECEIPT);

    expect(response.body).toMatchObject({
      id: user.id,
      isPremium: true,
      premiumExpiresAt: '2099-01-01T00:00:00.000Z',
    });
  });

  it('ends Premium on a refresh of a lapsed subscription', async () => {
    const user = await createTestUser(db);
    await postReceipt(user, ACTIVE_RECEIPT);

    const response = await postReceipt(user, LAPSED_RECEIPT, 'refresh');

    expect(response.body.isPremium).toBe(false);
  });

  it('keeps Premium when another subscription has lapsed', async () => {
    const user = await createTestUser(db);
    await postReceipt(user, ACTIVE_RECEIPT);

    const response = await postReceipt(user, 'fake:store-2:2020-01-01T00:00:00.000Z');

    expect(response.body.isPremium).toBe(true);
  });

  it('moves the subscription to the account that restores it', async () => {
    const buyer = await createTestUser(db);
    const restorer = await createTestUser(db);
    await postReceipt(buyer, ACTIVE_RECEIPT);

    await postReceipt(restorer, ACTIVE_RECEIPT);

    expect([await getIsPremium(buyer), await getIsPremium(restorer)]).toEqual([false, true]);
  });

  it("leaves another account's subscription unchanged on a refresh", async () => {
    const buyer = await createTestUser(db);
    const guest = await createTestUser(db);
    await postReceipt(buyer, ACTIVE_RECEIPT);

    await postReceipt(guest, ACTIVE_RECEIPT, 'refresh');

    expect([await getIsPremium(buyer), await getIsPremium(guest)]).toEqual([true, false]);
  });

  it('gives no Premium on a refresh of a subscription that nobody holds', async () => {
    const response = await postReceipt(await createTestUser(db), ACTIVE_RECEIPT, 'refresh');

    expect(response.body.isPremium).toBe(false);
  });

  it.each(['premium', 'fake:store-1:tomorrow'])(
    'returns 422 for the receipt %j',
    async (receipt) => {
      const response = await postReceipt(await createTestUser(db), receipt);

      expect(response.body).toMatchObject({ status: 422, code: 'invalid_receipt' });
    },
  );

  it("returns 422 for the fake store's receipt with the production dependencies", async () => {
    const user = await createTestUser(db);
    const production = await startExtraServer(databaseUrl, {
      dependencies: createDependencies(dependencies.config),
    });

    const response = await production.api
      .post('/premium/receipts')
      .set(user.headers)
      .send({ receipt: ACTIVE_RECEIPT, intent: 'claim' });

    expect(response.body).toMatchObject({ status: 422, code: 'invalid_receipt' });
  });
});

describe('a complimentary plan', () => {
  it('is not shortened by a lapsed receipt', async () => {
    const user = await createTestUser(db);
    const { premiumExpiresAt } = await grantPremium(db, user.id, 30);

    const response = await postReceipt(user, LAPSED_RECEIPT);

    expect(response.body).toMatchObject({
      isPremium: true,
      premiumExpiresAt: premiumExpiresAt.toISOString(),
    });
  });

  it('does not shorten a subscription', async () => {
    const user = await createTestUser(db);
    await postReceipt(user, ACTIVE_RECEIPT);

    const { premiumExpiresAt } = await grantPremium(db, user.id, 30);

    expect(premiumExpiresAt).toEqual(new Date('2099-01-01T00:00:00Z'));
  });

  it('ends with a grant of 0 days', async () => {
    const user = await createTestUser(db);
    await grantPremium(db, user.id, 30);

    await grantPremium(db, user.id, 0);

    expect(await getIsPremium(user)).toBe(false);
  });
});

describe('admin grant-premium', () => {
  function runGrantPremium(email, days) {
    return runCommand(grantPremiumCommand, databaseUrl, [email, '--days', days]);
  }

  it('gives Premium for the number of days, whatever the letter case of the email', async () => {
    const user = await createTestUser(db, { email: 'ada@lorepike.test' });

    await runGrantPremium('Ada@Lorepike.test', '30');

    const { body } = await api.get('/me').set(user.headers);
    expect(Math.round((Date.parse(body.premiumExpiresAt) - Date.now()) / 86_400_000)).toBe(30);
  });

  it('rejects an unknown email', async () => {
    await expect(runGrantPremium('ada@lorepike.test', '30')).rejects.toThrow('No user has email');
  });

  it.each(['-1', '1.5', 'month', '36501'])('rejects --days %s', async (days) => {
    await expect(runGrantPremium('ada@lorepike.test', days)).rejects.toThrow(
      'integer from 0 to 36500',
    );
  });
});
