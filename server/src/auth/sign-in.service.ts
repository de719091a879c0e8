import { randomInt } from 'node:crypto';
import {
  type RequestCodeRequest,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type VerifyCodeRequest,
} from '@endleaf/contracts/api/auth';
import { ApiError } from '../api-error';
import { computeKeyedDigest } from '../digests';
import { MINUTE_MS } from '../durations';
import { enforceRateLimit } from '../rate-limits';
import type { ServerContext } from '../server-context';
import type { AccountRow } from '../storage/data-store';

const MAX_CODE_ATTEMPT_COUNT = 5;

export async function sendSignInCode(
  context: ServerContext,
  { email }: RequestCodeRequest,
): Promise<void> {
  await enforceRateLimit(context, 'codeRequestsByEmail', email);
  await enforceRateLimit(context, 'dailyCodeRequestsByEmail', email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await context.dataStore.signInCodes.saveCode({
    emailDigest: computeKeyedDigest(context, email),
    codeDigest: computeKeyedDigest(context, email, code),
    remainingAttemptCount: MAX_CODE_ATTEMPT_COUNT,
    expiresAt: context.getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
  });
  try {
    await context.mailer.sendMail({
      to: email,
      subject: 'Your Endleaf sign-in code',
      text: [
        `Your code is ${code}`,
        `Enter it in Endleaf within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
        "If you didn't ask for a code, you can ignore this email.",
      ].join('\n\n'),
    });
  } catch (error) {
    context.logError(error, 'Mail delivery failed');
    throw new ApiError('unavailable', 'The mail server did not accept the message');
  }
}

/** Returns the account of the address, which the first sign-in creates. */
export async function redeemSignInCode(
  context: ServerContext,
  { email, code }: VerifyCodeRequest,
): Promise<AccountRow> {
  const isMatch = await context.dataStore.signInCodes.redeemCode({
    emailDigest: computeKeyedDigest(context, email),
    codeDigest: computeKeyedDigest(context, email, code),
    now: context.getTime(),
  });
  if (!isMatch) throw new ApiError('invalidCode', 'code is wrong, expired or out of attempts');
  return context.dataStore.accounts.findOrCreateAccount({ email });
}
