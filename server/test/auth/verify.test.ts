import { describe, expect, it } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db, findLastMail } = await setUpTestServer();

const EMAIL = 'driver@lorepike.test';
const INVALID_CODE = { status: 401, code: 'invalid_code' };

async function receiveCode() {
  await api.post('/auth/request-code').send({ email: EMAIL }).expect(204);
  return findLastMail(EMAIL).code;
}

function verifyCode(code, email = EMAIL) {
  return api.post('/auth/verify').send({ email, code });
}

function sendWrongCodes(correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(wrongCode)));
}

describe('POST /auth/verify', () => {
  it('creates a user with a generated display name at the first sign-in', async () => {
    const response = await verifyCode(await receiveCode());

    expect(response.body).toMatchObject({
      isNewUser: true,
      user: {
        email: EMAIL,
        role: 'user',
        isPremium: false,
        displayName: expect.stringMatching(/^\w+ \w+ \d\d$/),
      },
    });
  });

  it('returns a token that authenticates the user', async () => {
    const { body } = await verifyCode(await receiveCode());

    const response = await api.get('/me').auth(body.token, { type: 'bearer' });

    expect(response.body).toEqual(body.user);
  });

  it('signs in an existing user whatever the case and padding of email', async () => {
    const { id } = await createTestUser(db, { email: EMAIL });

    const response = await verifyCode(await receiveCode(), '  Driver@Lorepike.TEST ');

    expect(response.body).toMatchObject({ isNewUser: false, user: { id } });
  });

  it('accepts a code pasted with spaces', async () => {
    const code = await receiveCode();

    const response = await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it('rejects a wrong code', async () => {
    const [response] = await sendWrongCodes(await receiveCode(), 1);

    expect(response.body).toMatchObject(INVALID_CODE);
  });

  it("rejects another address's code", async () => {
    const response = await verifyCode(await receiveCode(), 'other@lorepike.test');

    expect(response.body).toMatchObject(INVALID_CODE);
  });

  it.each([
    { ageS: 599, expectedStatus: 200 },
    { ageS: 601, expectedStatus: 401 },
  ])('returns $expectedStatus for a code $ageS s old', async ({ ageS, expectedStatus }) => {
    advanceClock(0);
    const code = await receiveCode();
    advanceClock(ageS);

    const response = await verifyCode(code);

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects a reused code', async () => {
    const code = await receiveCode();
    await verifyCode(code).expect(200);

    const response = await verifyCode(code);

    expect(response.body).toMatchObject(INVALID_CODE);
  });

  it.each([
    { wrongCount: 4, expectedStatus: 200 },
    { wrongCount: 5, expectedStatus: 401 },
  ])(
    'returns $expectedStatus for the right code after $wrongCount simultaneous wrong ones',
    async ({ wrongCount, expectedStatus }) => {
      const code = await receiveCode();
      await sendWrongCodes(code, wrongCount);

      const response = await verifyCode(code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('compares only 5 of 20 simultaneous attempts', async () => {
    await sendWrongCodes(await receiveCode(), 20);

    const rows = await db.selectFrom('signInCodes').select('attemptCount').execute();

    expect(rows).toEqual([{ attemptCount: 5 }]);
  });

  it('accepts a new code after the previous one ran out of attempts', async () => {
    await sendWrongCodes(await receiveCode(), 5);
    advanceClock(61);

    const response = await verifyCode(await receiveCode());

    expect(response.status).toBe(200);
  });
});
