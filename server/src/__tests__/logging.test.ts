import { createTestApiClient } from '@cuebird/dev/server/testing/apiClient';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import {
  getProfileEndpoint,
  requestCodeEndpoint,
  verifyCodeEndpoint,
} from '@cuebird/domain/accounts/endpoints';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createLogger } from '../logger';

let logText = '';
const logger = createLogger('debug', { write: (line) => (logText += line) });
const server = await setUpTestServer({ overrides: { logger } });

async function requestCode(recipient) {
  await server.guest.call(requestCodeEndpoint, { body: { recipient } });
  return { recipient, verificationCode: server.codeInbox.getLatestCode(recipient) };
}

it.each(['private.name@example.com', '+447400123456'])(
  'logs no recipient, code or token when %s signs in',
  async (recipient) => {
    const body = await requestCode(recipient);

    const { token } = await server.guest.call(verifyCodeEndpoint, { body });
    await createTestApiClient(server.url, token).call(getProfileEndpoint);

    expect(logText).toContain('POST /auth/verify');
    expect(logText).not.toContain(recipient.slice(1));
    expect(logText).not.toContain(token);
    expect(logText).not.toMatch(new RegExp(`\\b${body.verificationCode}\\b`));
  },
);

it('logs a failed query without its parameters', async () => {
  const body = await requestCode('failed.query@example.com');
  await server.context.database.execute(
    sql`alter table users add constraint always_fails check (false) not valid`,
  );

  await expect(server.guest.call(verifyCodeEndpoint, { body })).rejects.toMatchObject({
    statusCode: 500,
  });

  expect(logText).toContain('always_fails');
  expect(logText).not.toContain('failed.query');
});
