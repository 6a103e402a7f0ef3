import { randomInt } from 'node:crypto';
import { ApiError } from '../../common/apiError.js';
import { MINUTE_MS } from '../../common/durations.js';
import { computeHmac } from '../../common/hmac.js';
import type { RateLimit } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import { generateDisplayName } from '../users/displayNames.js';
import { findUserByEmail, insertUser } from '../users/users.repository.js';
import type { Credentials, SignInResult } from './auth.schemas.js';
import { createSession } from './sessions.service.js';
import {
  claimAttempt,
  deleteMatchingCode,
  upsertSignInCode,
  type CodeHashes,
} from './signInCodes.repository.js';
import { renderSignInEmail } from './signInEmail.js';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;

const IP_HOURLY_LIMIT: RateLimit = { name: 'codes_per_ip', maxCount: 100, windowS: 3600 };
const EMAIL_COOLDOWN: RateLimit = { name: 'code_cooldown', maxCount: 1, windowS: 60 };
const EMAIL_DAILY_LIMIT: RateLimit = { name: 'codes_per_email', maxCount: 10, windowS: 86_400 };

/** Only a code that was sent counts toward the limits, so a failure can be retried at once. */
export async function requestSignInCode(
  dependencies: Dependencies,
  email: string,
  clientSubnet: string,
): Promise<void> {
  const { rateLimiter } = dependencies;
  const uses = [
    { limit: IP_HOURLY_LIMIT, subject: clientSubnet },
    { limit: EMAIL_COOLDOWN, subject: email },
    { limit: EMAIL_DAILY_LIMIT, subject: email },
  ];
  const consumedUses = [];
  try {
    for (const use of uses) {
      await rateLimiter.consume(use.limit, use.subject);
      consumedUses.push(use);
    }
    await sendSignInCode(dependencies, email);
  } catch (error) {
    for (const { limit, subject } of consumedUses) await rateLimiter.refund(limit, subject);
    throw error;
  }
}

/** Exchanges a code for a session, and creates the account at the first sign-in. */
export async function verifySignInCode(
  { db, config }: Dependencies,
  credentials: Credentials,
): Promise<SignInResult> {
  const hashes = hashCredentials(config.AUTH_SECRET, credentials);
  // Outside the transaction, whose rollback would return the attempt.
  const hasAttempt = await claimAttempt(db, hashes.emailHash, MAX_ATTEMPT_COUNT);

  return db.transaction().execute(async (transaction) => {
    if (!hasAttempt || !(await deleteMatchingCode(transaction, hashes))) {
      throw new ApiError('invalid_code', 'code is wrong, expired, already used or out of attempts');
    }
    const existingUser = await findUserByEmail(transaction, credentials.email);
    const user =
      existingUser ?? (await insertUser(transaction, credentials.email, generateDisplayName()));
    return { token: await createSession(transaction, user.id), user, isNewUser: !existingUser };
  });
}

async function sendSignInCode({ db, config, mailer }: Dependencies, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  // Sent before it is stored, so that a failed resend leaves the previous code valid.
  await mailer.sendMail(renderSignInEmail(email, code, CODE_LIFETIME_MIN));
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_MIN * MINUTE_MS);
  await upsertSignInCode(db, hashCredentials(config.AUTH_SECRET, { email, code }), expiresAt);
}

function hashCredentials(secret: string, { email, code }: Credentials): CodeHashes {
  return {
    emailHash: computeHmac(secret, email),
    codeHash: computeHmac(secret, `${email} ${code}`),
  };
}
