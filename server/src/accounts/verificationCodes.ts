import { createHmac, randomInt } from 'node:crypto';

import {
  CODE_RESEND_INTERVAL_SEC,
  VERIFICATION_CODE_LENGTH,
} from '@cuebird/domain/accounts/endpoints';
import { parseRecipient, type Recipient } from '@cuebird/domain/accounts/recipient';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../rate-limits/rateLimits';
import { verificationCodes } from './tables';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;

const RESEND_LIMIT: RateLimit = {
  name: 'Resending a code',
  maxCount: 1,
  windowSec: CODE_RESEND_INTERVAL_SEC,
  errorCode: 'codeRequestedTooSoon',
};
const RECIPIENT_LIMIT: RateLimit = {
  name: 'Sending codes to one recipient',
  maxCount: 10,
  windowSec: 24 * 60 * 60,
  errorCode: 'codeLimitReached',
};
// Several classrooms can share one address.
export const CLIENT_ADDRESS_LIMIT: RateLimit = {
  name: 'Requesting codes from one address',
  maxCount: 300,
  windowSec: 60 * 60,
  errorCode: 'rateLimited',
};

export function requireRecipient(context: ServerContext, input: string): Recipient {
  const recipient = parseRecipient(input, context.config.DEFAULT_PHONE_COUNTRY);
  if (!recipient) {
    throw new ApiError(
      400,
      'recipientInvalid',
      'recipient must be an e-mail address or a mobile number with its country code',
    );
  }
  if (recipient.channel === 'phone' && !context.smsSender) {
    throw new ApiError(400, 'phoneSignInUnavailable', 'This server has no SMS gateway');
  }
  return recipient;
}

function hashCode(context: ServerContext, recipient: Recipient, code: string): string {
  return createHmac('sha256', context.config.SIGNING_SECRET)
    .update(`code:${recipient.address}:${code}`)
    .digest('hex');
}

async function deliverCode(
  context: ServerContext,
  { channel, address }: Recipient,
  code: string,
): Promise<void> {
  const english = `${code} is your Cuebird code. It works for ${CODE_LIFETIME_MIN} minutes.`;
  const chinese = `你的 Cuebird 验证码是 ${code}，${CODE_LIFETIME_MIN} 分钟内有效。`;
  if (channel === 'phone') {
    await context.smsSender?.sendSms({
      to: address,
      text: address.startsWith('+86') ? chinese : english,
    });
    return;
  }
  await context.mailSender.sendMail({
    to: address,
    subject: `${code} is your Cuebird code`,
    text: `${english}\nIf you did not ask for it, you can ignore this message.\n\n${chinese}\n如果不是你本人操作，请忽略这封邮件。\n`,
  });
}

export async function sendVerificationCode(
  context: ServerContext,
  recipient: Recipient,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit(context, CLIENT_ADDRESS_LIMIT, clientAddress);
  await consumeRateLimit(context, RESEND_LIMIT, recipient.address);
  await consumeRateLimit(context, RECIPIENT_LIMIT, recipient.address);

  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  const codeColumns = {
    codeHash: hashCode(context, recipient, code),
    attemptCount: 0,
    expiresAt: new Date(context.clock.getNow().getTime() + CODE_LIFETIME_MIN * 60_000),
  };
  await context.database
    .insert(verificationCodes)
    .values({ recipient: recipient.address, ...codeColumns })
    .onConflictDoUpdate({ target: verificationCodes.recipient, set: codeColumns });

  try {
    await deliverCode(context, recipient, code);
  } catch (error) {
    await refundRateLimit(context, RESEND_LIMIT, recipient.address);
    await refundRateLimit(context, RECIPIENT_LIMIT, recipient.address);
    const reason = String(error).replaceAll(recipient.address, '[recipient]');
    context.logger.error({ channel: recipient.channel, reason }, 'Code delivery failed');
    throw new ApiError(
      502,
      'codeDeliveryFailed',
      `The code could not be sent by ${recipient.channel}`,
    );
  }
}

/** Deletes the recipient's code if typedCode matches it, and throws otherwise. */
export async function consumeVerificationCode(
  context: ServerContext,
  recipient: Recipient,
  typedCode: string,
): Promise<void> {
  const isRecipient = eq(verificationCodes.recipient, recipient.address);
  // Counting the attempt first, in one statement, keeps concurrent guesses within the limit.
  const countedAttempts = await context.database
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(
      and(
        isRecipient,
        lt(verificationCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(verificationCodes.expiresAt, context.clock.getNow()),
      ),
    )
    .returning();
  if (countedAttempts.length === 0) {
    throw new ApiError(400, 'codeExpired', 'recipient has no valid code; request a new one');
  }

  const codeHash = hashCode(context, recipient, typedCode.normalize('NFKC').replace(/[\s-]/g, ''));
  const matchedCodes = await context.database
    .delete(verificationCodes)
    .where(and(isRecipient, eq(verificationCodes.codeHash, codeHash)))
    .returning();
  if (matchedCodes.length === 0)
    throw new ApiError(400, 'codeIncorrect', 'verificationCode does not match');
}
