import { createHmac } from 'node:crypto';

import type { ErrorCode } from '@cuebird/domain/api/errors';
import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { rateLimitCounters } from './tables';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
  errorCode: ErrorCode;
}

function getCounterKey(context: ServerContext, limit: RateLimit, subject: string): string {
  return createHmac('sha256', context.config.SIGNING_SECRET)
    .update(`limit:${limit.name}:${subject}`)
    .digest('hex');
}

/** Counts one use by subject in a fixed window, and throws 429 past limit.maxCount. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.getNow();
  const isExpired = sql`${rateLimitCounters.expiresAt} <= ${now}`;
  const [counter] = await context.database
    .insert(rateLimitCounters)
    .values({
      key: getCounterKey(context, limit, subject),
      count: 1,
      expiresAt: new Date(now.getTime() + limit.windowSec * 1000),
    })
    .onConflictDoUpdate({
      target: rateLimitCounters.key,
      set: {
        count: sql`case when ${isExpired} then 1 else ${rateLimitCounters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimitCounters.expiresAt} end`,
      },
    })
    .returning();
  if (counter.count > limit.maxCount) {
    throw new ApiError(
      429,
      limit.errorCode,
      `${limit.name} is limited to ${limit.maxCount} in ${limit.windowSec} s`,
    );
  }
}

/** Takes back one use, after an operation failed through no fault of subject. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.database
    .update(rateLimitCounters)
    .set({ count: sql`${rateLimitCounters.count} - 1` })
    .where(eq(rateLimitCounters.key, getCounterKey(context, limit, subject)));
}
