import { createHmac, timingSafeEqual } from 'node:crypto';

import type { ServerContext } from '../context';

// Expiry is rounded to whole periods, so that a URL stays the same long enough to be cached.
const URL_PERIOD_SEC = 24 * 60 * 60;

function calculateSignature(context: ServerContext, key: string, expiresAtSec: number): string {
  return createHmac('sha256', context.config.SIGNING_SECRET)
    .update(`media:${expiresAtSec}:${key}`)
    .digest('base64url');
}

function getNowSec(context: ServerContext): number {
  return context.clock.getNow().getTime() / 1000;
}

/** Returns a relative URL that serves key for 24 to 48 hours. Check access before calling it. */
export function signMediaUrl(context: ServerContext, key: string): string {
  const expiresAtSec = (Math.ceil(getNowSec(context) / URL_PERIOD_SEC) + 1) * URL_PERIOD_SEC;
  return `/media/${key}?expires=${expiresAtSec}&signature=${calculateSignature(context, key, expiresAtSec)}`;
}

export function signOptionalMediaUrl(context: ServerContext, key: string | null): string | null {
  return key === null ? null : signMediaUrl(context, key);
}

export function isMediaUrlValid(
  context: ServerContext,
  key: string,
  expiresAtSec: number,
  signature: string,
): boolean {
  const expected = Buffer.from(calculateSignature(context, key, expiresAtSec));
  const actual = Buffer.from(signature);
  return (
    actual.length === expected.length &&
    timingSafeEqual(actual, expected) &&
    getNowSec(context) < expiresAtSec
  );
}
