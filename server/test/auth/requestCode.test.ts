import { describe, expect, it, vi } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer, startExtraServer } from '../support/setUp.js';
import { findTablesContaining } from '../support/tables.js';

const { api, db, databaseUrl, inbox, findLastMail } = await setUpTestServer({
  settings: { LOG_LEVEL: 'silent' },
});

const EMAIL = 'driver@lorepike.test';

function requestCode(email = EMAIL, client = api) {
  return client.post('/auth/request-code').send({ email });
}

describe('POST /auth/request-code', () => {
  it('delivers the code over SMTP in the subject, the text part and the HTML part', async () => {
    await requestCode().expect(204);

    const { code, source } = findLastMail(EMAIL);
    const [, textPart, htmlPart] = source.replaceAll('=\r\n', '').split(/Content-Type: text\/\w+/);
    expect(code).toMatch(/^\d{6}$/);
    expect(textPart).toContain(`Your Lorepike sign-in code is ${code}`);
    expect(htmlPart).toContain(`>${code}</p>`);
  });

  it('answers a known and an unknown address alike', async () => {
    await createTestUser(db, { email: EMAIL });

    const responses = await Promise.all([requestCode(EMAIL), requestCode('new@lorepike.test')]);

    expect(responses).toMatchObject([
      { status: 204, text: '' },
      { status: 204, text: '' },
    ]);
  });

  it('stores neither the code nor the address in clear text', async () => {
    await requestCode();

    expect(await findTablesContaining(db, findLastMail(EMAIL).code)).not.toContain('sign_in_codes');
    expect(await findTablesContaining(db, EMAIL)).toEqual([]);
  });

  it('returns 429 with Retry-After for a second request within a minute', async () => {
    advanceClock(0);
    await requestCode();
    advanceClock(15);

    const response = await requestCode(EMAIL.toUpperCase());

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited', retryAfterS: 45 });
    expect(response.headers['retry-after']).toBe('45');
  });

  it('returns 429 for the 101st code to an IP address in an hour, whatever X-Forwarded-For says', async () => {
    const emails = Array.from({ length: 100 }, (_, index) => `driver${index}@lorepike.test`);
    const { api: client } = await startExtraServer(databaseUrl, {
      dependencies: { mailer: { sendMail: vi.fn() } },
    });
    for (const email of emails) await requestCode(email, client).expect(204);

    const response = await requestCode().set('X-Forwarded-For', '203.0.113.7');

    expect(response.body).toMatchObject({
      status: 429,
      detail: 'Rate limit codes_per_ip allows 100 per 3600 s',
    });
  });

  describe('with SMTP down', () => {
    it('returns 503', async () => {
      await inbox.stop();

      const response = await requestCode();

      expect(response.body).toMatchObject({ status: 503, code: 'mail_unavailable' });
    });

    it('starts no cooldown and uses none of the daily limit', async () => {
      await inbox.stop();
      for (let count = 0; count < 10; count++) await requestCode().expect(503);
      await inbox.start();

      const response = await requestCode();

      expect(response.status).toBe(204);
    });

    it('keeps the previous code valid', async () => {
      await requestCode();
      advanceClock(61);
      await inbox.stop();
      await requestCode().expect(503);

      const response = await api
        .post('/auth/verify')
        .send({ email: EMAIL, code: findLastMail(EMAIL).code });

      expect(response.status).toBe(200);
    });
  });
});
