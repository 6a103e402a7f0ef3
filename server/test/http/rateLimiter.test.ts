import { describe, expect, it } from 'vitest';
import { countRows } from '../../src/common/countRows.js';
import { getClientSubnet } from '../../src/common/subnet.js';
import { advanceClock } from '../support/clock.js';
import { TEST_POINT } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db, dependencies } = await setUpTestServer({ settings: { TRUST_PROXY: '1' } });
const { rateLimiter } = dependencies;

const LIMIT = { name: 'example', maxCount: 1, windowS: 60 };

describe('a refund', () => {
  it('frees a use although another was rejected meanwhile', async () => {
    await rateLimiter.consume(LIMIT, 'subject');
    await expect(rateLimiter.consume(LIMIT, 'subject')).rejects.toThrow('Rate limit example');

    await rateLimiter.refund(LIMIT, 'subject');

    await expect(rateLimiter.consume(LIMIT, 'subject')).resolves.toBeUndefined();
  });

  it('adds no use to the next window', async () => {
    await rateLimiter.consume(LIMIT, 'subject');
    advanceClock(61);

    await rateLimiter.refund(LIMIT, 'subject');

    await rateLimiter.consume(LIMIT, 'subject');
    await expect(rateLimiter.consume(LIMIT, 'subject')).rejects.toThrow('Rate limit example');
  });
});

describe('a limit by IP address', () => {
  it.each([
    ['203.0.113.7', '203.0.113.7'],
    ['::ffff:203.0.113.7', '203.0.113.7'],
    ['2001:DB8:0:1ff:a:b:c:d', '2001:db8:0:100::'],
    ['fe80::1%eth0', 'fe80::'],
    ['not an address', 'unknown'],
    [undefined, 'unknown'],
  ])('counts %s as %s', (ipAddress, expectedSubnet) => {
    expect(getClientSubnet(ipAddress)).toBe(expectedSubnet);
  });

  it.each([
    ['/auth/request-code', 'codes_per_ip', { email: 'driver@lorepike.test' }],
    ['/route', 'route_calculations', { points: [TEST_POINT, TEST_POINT] }],
  ])('keeps one counter of POST %s for an IPv6 subnet', async (path, limitName, body) => {
    for (const ipAddress of ['2001:db8::1', '2001:db8::2']) {
      await api.post(path).set('X-Forwarded-For', ipAddress).send(body);
    }

    expect(await countRows(db.selectFrom('rateLimits').where('key', '^@', limitName))).toBe(1);
  });
});
